import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { FCA_HELPLINE_NUMBER } from '../../content/firmCheck/fca';
import type { CheckResult } from '../../features/firmCheck/types';
import { describeFinding, listNotableFindings } from '../../features/firmCheck/wording';
import { useLinks } from '../shared/useLinks';
import { TONE_ICONS } from './toneIcons';

/** The reasons for the verdict. Under "Can't tell", the worst is a banner so that it is not missed. */
export function Findings({ result }: { result: CheckResult }) {
  const { t } = useTranslation('firmCheck');
  const { callNumber } = useLinks();
  const reasons = listNotableFindings(result).map(describeFinding);
  const [worstReason] = reasons;
  const isConcerning = worstReason?.tone === 'danger' || worstReason?.tone === 'warning';
  const banner = result.verdict === 'unknown' && isConcerning ? worstReason : undefined;

  return (
    <>
      {banner?.tone === 'danger' && (
        <Banner
          tone="danger"
          title={t('result.doNotPay')}
          message={`${banner.title}. ${banner.detail}`}
        />
      )}
      {banner?.tone === 'warning' && (
        <Banner tone="warning" title={banner.title} message={banner.detail} />
      )}
      <RowGroup>
        {reasons.slice(banner ? 1 : 0).map(({ tone, title, detail }, index) => (
          <Row key={index} icon={TONE_ICONS[tone]} tone={tone} title={title} subtitle={detail} />
        ))}
      </RowGroup>
      {result.verdict === 'ok' && (
        <Banner
          title={t('result.permissionsTitle')}
          message={t('result.permissionsDetail')}
          action={{
            label: t('result.permissionsAction', { number: FCA_HELPLINE_NUMBER }),
            onPress: () => callNumber(FCA_HELPLINE_NUMBER),
          }}
        />
      )}
    </>
  );
}
