import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { HotlineRow } from '../../components/HotlineRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { CheckResult } from '../../features/firmCheck/types';
import { canContactRegisteredFirm, formatFirmNumber } from '../../features/firmCheck/wording';
import { useLinks } from '../shared/useLinks';

/** The register's notices and contact details. A website is text, because it may be the checked link. */
export function RegisterDetails({ result }: { result: CheckResult }) {
  const { t } = useTranslation('firmCheck', { keyPrefix: 'result' });
  const { callNumber } = useLinks();
  if (result.registeredFirm === undefined) {
    return null;
  }
  const { name, tradingNames, notices, websites, phones } = result.registeredFirm;

  return (
    <>
      {notices.length > 0 && (
        <Section title={t('notices')}>
          <Card>
            {notices.map((notice) => (
              <Text key={notice}>{notice}</Text>
            ))}
          </Card>
        </Section>
      )}
      {canContactRegisteredFirm(result) && websites.length + phones.length > 0 && (
        <Section title={t('register')}>
          <RowGroup>
            <Row title={name} subtitle={formatFirmNumber(result.registeredFirm)} />
            {phones.map((phone) => (
              <HotlineRow
                key={phone}
                title={t('registerPhone')}
                phoneNumber={phone}
                onCall={() => callNumber(phone)}
              />
            ))}
            {websites.map((website) => (
              <Row key={website} title={t('registerWebsite')}>
                <Text selectable>{website}</Text>
              </Row>
            ))}
            {tradingNames && <Row title={t('tradingNames')} subtitle={tradingNames.join(', ')} />}
          </RowGroup>
          <Text variant="secondary">{t('registerDetail')}</Text>
        </Section>
      )}
    </>
  );
}
