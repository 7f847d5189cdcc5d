import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SkeletonRows } from '../../components/Skeleton';
import { isHandled } from '../../features/breaches/alerts';
import { useAlerts } from '../../features/breaches/hooks';
import { useOverview } from '../../features/overview/useOverview';
import { useIsSignedIn } from '../../features/session/hooks';
import { formatShortDate, toCalendarDate } from '../../format/calendarDate';
import type { ScreenProps } from '../../routes/navigators';
import { SignInPrompt } from '../shared/SignInPrompt';
import { WatchNotices } from '../watch/WatchNotices';
import { AlertRow } from './AlertRow';
import { BreachCredit } from './BreachCredit';
import { OverviewPlaceholder, SavedCopyNotice } from './OverviewStates';
import { useMarkHandled } from './useMarkHandled';

const ALL_PROFILES = 'all';

export function AlertsScreen({ navigation, route }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation('breaches');
  const isSignedIn = useIsSignedIn();
  const { data: overview, refetch, isFetching } = useOverview();
  const alerts = useAlerts();
  const { markHandled, isPending } = useMarkHandled();
  const [filter, setFilter] = useState<'open' | 'handled'>('open');
  const [selectedProfileId, setSelectedProfileId] = useState(
    route.params?.serverProfileId ?? ALL_PROFILES,
  );
  const onRefresh = isSignedIn ? refetch : undefined;

  if (overview === undefined) {
    return (
      <Screen title={t('inbox.title')}>
        {isSignedIn ? (
          <OverviewPlaceholder />
        ) : (
          <SignInPrompt
            icon="notifications-outline"
            title={t('inbox.signInTitle')}
            message={t('inbox.signInMessage')}
          />
        )}
      </Screen>
    );
  }
  // An empty list is an all-clear, so it is not shown while a newer overview is on its way.
  if (alerts.length === 0) {
    return (
      <Screen title={t('inbox.title')} onRefresh={onRefresh}>
        <SavedCopyNotice />
        <WatchNotices />
        {isFetching ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon="notifications-outline"
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            action={{
              label: t('inbox.checkEmail'),
              onPress: () => navigation.navigate('BreachCheck'),
            }}
          />
        )}
      </Screen>
    );
  }

  const profileOptions = overview.profiles
    .filter(({ id }) => alerts.some((alert) => alert.profile.id === id))
    .map(({ id, displayName }) => ({ value: id, label: displayName }));
  // The selected profile's last alert may have been deleted.
  const profileId = profileOptions.find(({ value }) => value === selectedProfileId)?.value;
  const profileAlerts = alerts.filter((alert) => !profileId || alert.profile.id === profileId);
  const openAlerts = profileAlerts.filter((alert) => !isHandled(alert));
  const isOpenFilter = filter === 'open';
  const listedAlerts = isOpenFilter ? openAlerts : profileAlerts.filter(isHandled);

  const listHeader = (
    <>
      <SavedCopyNotice />
      <WatchNotices />
      <SegmentedControl
        label={t('inbox.filter')}
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'open', label: t('inbox.open', { count: openAlerts.length }) },
          { value: 'handled', label: t('inbox.handled') },
        ]}
      />
      {profileOptions.length > 1 && (
        <Chips
          label={t('inbox.person')}
          value={profileId ?? ALL_PROFILES}
          onChange={setSelectedProfileId}
          options={[{ value: ALL_PROFILES, label: t('inbox.everyone') }, ...profileOptions]}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t('inbox.title')}
      onRefresh={onRefresh}
      items={listedAlerts}
      getKey={(alert) => alert.id}
      renderRow={(alert) => {
        const date = formatShortDate(toCalendarDate(new Date(alert.createdAt)));
        return <AlertRow alert={alert} subtitle={`${alert.email.address} · ${date}`} />;
      }}
      listHeader={listHeader}
      listFooter={listedAlerts.length > 0 && <BreachCredit />}
      emptyState={
        isFetching ? (
          <SkeletonRows />
        ) : (
          <EmptyState
            icon={isOpenFilter ? 'checkmark' : 'file-tray-outline'}
            tone={isOpenFilter ? 'success' : 'primary'}
            title={t(`inbox.empty.${filter}.title`)}
            message={t(`inbox.empty.${filter}.message`)}
          />
        )
      }
      footer={
        isOpenFilter &&
        openAlerts.length > 1 && (
          <Button
            label={t('markAllHandled')}
            variant="tinted"
            isLoading={isPending}
            onPress={() => markHandled(openAlerts)}
          />
        )
      }
    />
  );
}
