import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FactList } from '../../components/FactList';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getBreachOrigin } from '../../features/breaches/advice';
import { isHandled, type AlertDetail } from '../../features/breaches/alerts';
import { formatAccountCount } from '../../features/breaches/formatAccountCount';
import { formatShortDate, toCalendarDate } from '../../format/calendarDate';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { AlertStatePill } from './AlertRow';
import { DataClassPills } from './DataClassPills';

export function BreachSummary({ alert }: { alert: AlertDetail }) {
  const { t } = useTranslation('breaches', { keyPrefix: 'alert' });
  const isLargeText = useIsLargeText();
  const { breach } = alert;
  const addedDate = toCalendarDate(new Date(breach.addedDate));
  return (
    <Card>
      <Stack direction="row">
        {!isLargeText && <Avatar name={breach.title} size={44} />}
        <Stack direction="row" gap="xs" justify="space-between" wrap fill>
          <Stack gap="none" style={styles.heading}>
            <Text role="heading" variant="headline">
              {breach.title}
            </Text>
            <Text variant="secondary">{alert.email.address}</Text>
          </Stack>
          <View>
            <AlertStatePill state={isHandled(alert) ? 'handled' : 'seen'} />
          </View>
        </Stack>
      </Stack>
      <FactList
        facts={[
          { label: t('happened'), value: formatShortDate(breach.breachDate) },
          { label: t('reported'), value: formatShortDate(addedDate) },
          { label: t('accounts'), value: formatAccountCount(breach.accountCount) },
        ]}
      />
      <Stack gap="sm">
        <Text variant="secondary">{t('dataClasses')}</Text>
        <DataClassPills dataClasses={breach.dataClasses} />
      </Stack>
    </Card>
  );
}

/** Explains a breach that is not a confirmed hack of one website. */
export function BreachOriginNotice({ breach }: { breach: Schemas['Breach'] }) {
  const { t } = useTranslation('breaches', { keyPrefix: 'origin' });
  const origin = getBreachOrigin(breach);
  if (origin === 'site' && breach.isVerified) {
    return null;
  }
  const key = origin === 'site' ? 'unverified' : origin;
  return (
    <Banner
      tone={origin === 'malware' ? 'warning' : 'neutral'}
      title={t(`${key}.title`)}
      message={t(`${key}.message`)}
    />
  );
}

export function BreachBackground({ breach }: { breach: Schemas['Breach'] }) {
  const { t } = useTranslation('breaches', { keyPrefix: 'alert' });
  const facts = [
    { label: t('website'), value: breach.domain ?? '' },
    { label: t('attribution'), value: breach.attribution ?? '' },
  ].filter(({ value }) => value !== '');
  return (
    <Section title={t('about')}>
      <Card>
        <Text>{breach.description}</Text>
        {facts.length > 0 && <FactList facts={facts} />}
        {getBreachOrigin(breach) === 'site' && <Text variant="secondary">{t('unfamiliar')}</Text>}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ heading: { maxWidth: '100%' } });
