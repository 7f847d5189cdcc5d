import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { hasActivePlan, useOverview } from '../../features/overview/useOverview';
import { useProfiles } from '../../features/profiles/useProfiles';
import { useIsSignedIn } from '../../features/session/hooks';
import { SEAT_REASONS, type WatchSummary } from '../../features/watch/status';
import { OverviewPlaceholder, SavedCopyNotice } from '../breaches/OverviewStates';
import { useProfileActions } from '../profiles/useProfileActions';
import { AddPeopleRows } from './AddPeopleRows';
import { ProfileWatchCard } from './ProfileWatchCard';
import { WatchNotices } from './WatchNotices';
import { getWatchAppearance, useWatchSummary } from './WatchStatusRow';

const FEATURES = [
  { key: 'daily', icon: 'calendar-outline' },
  { key: 'private', icon: 'lock-closed-outline' },
  { key: 'activity', icon: 'time-outline' },
] as const;

export function WatchScreen() {
  const { t } = useTranslation('watch');
  const { data: overview, refetch } = useOverview();
  const isSignedIn = useIsSignedIn();
  const summary = useWatchSummary();
  // Without a plan, a profile is listed only so that its consent can be withdrawn.
  const profiles = useProfiles().filter(
    ({ registration }) => hasActivePlan(overview) || registration?.watchConsent,
  );

  if (summary === undefined) {
    return (
      <Screen title={t('title')}>
        <OverviewPlaceholder />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')} onRefresh={isSignedIn ? refetch : undefined}>
      <HeroCard>
        <Stack direction="row">
          <IconTile icon={getWatchAppearance(summary).icon} />
          <Stack fill gap="none">
            <Text role="heading" variant="headline">
              {summary.title}
            </Text>
            {summary.state === 'active' && <Text variant="secondary">{summary.detail}</Text>}
          </Stack>
        </Stack>
        <Text color="textSecondary">{summary.explanation}</Text>
        <NextStepButton summary={summary} />
      </HeroCard>
      {overview && <SavedCopyNotice />}
      <WatchNotices hasPlanLink={hasActivePlan(overview)} />
      {profiles.length > 0 && (
        <Section title={t('screen.people')}>
          {profiles.map((profile) => (
            <ProfileWatchCard key={profile.id} profile={profile} />
          ))}
        </Section>
      )}
      <AddPeopleRows />
      <Section title={t('screen.howItWorks')}>
        <RowGroup>
          {FEATURES.map(({ key, icon }) => (
            <Row
              key={key}
              icon={icon}
              title={t(`screen.${key}Title`)}
              subtitle={t(`screen.${key}Detail`)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}

function NextStepButton({ summary: { condition } }: { summary: WatchSummary }) {
  const { t } = useTranslation('watch', { keyPrefix: 'screen' });
  const navigation = useNavigation();
  const hasPlan = hasActivePlan(useOverview().data);
  const { allowance, addProfile } = useProfileActions();

  if (SEAT_REASONS.includes(condition) && !hasPlan) {
    return <Button label={t('seePlans')} onPress={() => navigation.navigate('Plan')} />;
  }
  if (condition === 'stale') {
    return <Button label={t('checkNow')} onPress={() => navigation.navigate('BreachCheck')} />;
  }
  if (allowance.canAddOwn) {
    return <Button label={t('setUpOwn')} onPress={() => addProfile({ purpose: 'watch' })} />;
  }
  return null;
}
