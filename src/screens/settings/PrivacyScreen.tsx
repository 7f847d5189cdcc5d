import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { PHONE_ONLY_DATA, PRIVACY_SECTIONS, type PrivacyRow } from '../../content/settings/privacy';
import { useIsSignedIn } from '../../features/session/hooks';
import { spacing } from '../../theme/tokens';
import { DeleteAccountRow, ExportRow } from './dataRows';

export function PrivacyScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  const isSignedIn = useIsSignedIn();
  return (
    <Screen title={t('title')}>
      <HeroCard>
        <Stack gap="xs">
          <Text variant="headline">{t('heading')}</Text>
          <Text color="textSecondary">{t('subheading')}</Text>
        </Stack>
      </HeroCard>
      <Section title={t('phoneOnly')}>
        <Card>
          {PHONE_ONLY_DATA.map((data) => (
            <Stack key={data} direction="row" gap="md">
              <Icon name="lock-closed" size={18} color="success" />
              <Stack fill>
                <Text>{data}</Text>
              </Stack>
            </Stack>
          ))}
        </Card>
      </Section>
      {PRIVACY_SECTIONS.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <RowGroup>
            {rows.map((row) => (
              <OutboundDataRow key={row.data} row={row} />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Section title={t('choices')}>
        <RowGroup>
          <ExportRow />
          {isSignedIn && <DeleteAccountRow />}
        </RowGroup>
      </Section>
    </Screen>
  );
}

function OutboundDataRow({ row }: { row: PrivacyRow }) {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  return (
    <Row title={row.data} subtitle={row.when}>
      <Stack direction="row" gap="xs" wrap style={{ paddingVertical: spacing.xs }}>
        <Text variant="label">{t('recipients')}</Text>
        {row.recipients.map((recipient) => (
          <Pill key={recipient} label={recipient} tone="primary" />
        ))}
      </Stack>
    </Row>
  );
}
