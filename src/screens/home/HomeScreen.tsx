import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Wordmark } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { countNewAlerts } from '../../features/breaches/alerts';
import { useCheckup } from '../../features/checkup/useCheckup';
import { useOverview } from '../../features/overview/useOverview';
import { OWN_PROFILE_ID } from '../../features/profiles/localProfile';
import { useIsSignedIn } from '../../features/session/hooks';
import type { TabScreenProps } from '../../routes/navigators';
import { SavedCopyNotice } from '../breaches/OverviewStates';
import { ScoreHero } from '../checkup/ScoreHero';
import { TopActions } from '../checkup/TopActions';
import { NextDeadlineSection } from '../scamHelp/NextDeadlineSection';
import { PeopleRows } from '../shared/PeopleRows';
import { BackupReminder } from '../tools/backup/BackupReminder';
import { WatchNotices } from '../watch/WatchNotices';
import { WatchHeroRow, WatchStatusRow } from '../watch/WatchStatusRow';
import { ManagedAlerts } from './ManagedAlerts';
import { QuickActions } from './QuickActions';
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation('home');
  const { data: overview, refetch } = useOverview();
  const isSignedIn = useIsSignedIn();
  const hasScore = useCheckup(OWN_PROFILE_ID).score !== null;
  const hasSubscription = overview?.subscription !== undefined;

  return (
    <Screen
      title={<Wordmark />}
      onRefresh={isSignedIn ? refetch : undefined}
      action={
        <>
          <IconButton
            icon="notifications-outline"
            label={t('alerts')}
            badgeCount={countNewAlerts(overview)}
            onPress={() => navigation.navigate('Alerts')}
          />
          <IconButton
            icon="settings-outline"
            label={t('settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <UnreadableRecordsNotice />
      <ScoreHero>
        <WatchHeroRow />
      </ScoreHero>
      <SavedCopyNotice offlineMessage={t('offlineMessage')} />
      <WatchNotices />
      {!hasScore && hasSubscription && <WatchStatusRow />}
      <NextDeadlineSection />
      <TopActions />
      <ManagedAlerts />
      <BackupReminder />
      <QuickActions />
      {!hasScore && !hasSubscription && <WatchStatusRow />}
      <PeopleRows />
    </Screen>
  );
}
