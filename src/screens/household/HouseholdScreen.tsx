import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ConnectionError } from '../../api/errors';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { HeroCard } from '../../components/HeroCard';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import {
  useHousehold,
  useRefreshHousehold,
  useRefreshHouseholdOnFocus,
} from '../../features/household/hooks';
import { useLeaveHousehold } from '../../features/household/mutations';
import { useOverview } from '../../features/overview/useOverview';
import { getPeriodEndKind, type Subscription } from '../../features/plan/subscription';
import { OWN_PROFILE_ID } from '../../features/profiles/localProfile';
import { useProfile } from '../../features/profiles/useProfiles';
import { useIsSignedIn } from '../../features/session/hooks';
import { formatShortDate, toCalendarDate } from '../../format/calendarDate';
import { OverviewPlaceholder, SavedCopyNotice } from '../breaches/OverviewStates';
import { ErrorBanner, LoadError, useShowError } from '../shared/errorViews';
import { HouseholdIntro } from './HouseholdIntro';
import { InviteList } from './InviteList';
import { PeopleList } from './PeopleList';
import { PlanNotice } from './PlanNotice';
import { ReconnectNotice } from './ReconnectNotice';
import { SharingRow } from './SharingRow';
import { useOpenNewInvite } from './useOpenNewInvite';

export function HouseholdScreen() {
  const { t } = useTranslation('household');
  const overview = useOverview().data;
  const isSignedIn = useIsSignedIn();
  const subscription = overview?.subscription;

  if (isSignedIn && overview === undefined) {
    return (
      <Screen title={t('title')}>
        <OverviewPlaceholder />
      </Screen>
    );
  }
  const isShared = subscription && (subscription.seatCount > 1 || subscription.seats.length > 1);
  return isShared ? <SharedHousehold subscription={subscription} /> : <HouseholdIntro />;
}

function SharedHousehold({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('household');
  const navigation = useNavigation();
  const { view, error } = useHousehold();
  useRefreshHouseholdOnFocus();
  const refreshHousehold = useRefreshHousehold();
  const { openNewInvite, isCreating } = useOpenNewInvite();
  const isAdult = useProfile(OWN_PROFILE_ID)?.isAdult ?? true;

  const isOrganiser = subscription.role === 'organiser';
  const isExpired = subscription.status === 'expired';
  const hasFreeSeat = subscription.seats.length < subscription.seatCount;
  const canAddPeople = isOrganiser && !isExpired && hasFreeSeat;

  return (
    <Screen
      title={t('title')}
      onRefresh={refreshHousehold}
      footer={
        canAddPeople &&
        view?.isKeyMissing === false && (
          <Button label={t('invites.create')} isLoading={isCreating} onPress={openNewInvite} />
        )
      }
    >
      <SeatSummary subscription={subscription} />
      <PlanNotice subscription={subscription} />
      {view === undefined && error === null && (
        <SkeletonRows rowCount={subscription.seats.length} />
      )}
      {view === undefined && error !== null && (
        <LoadError error={error} onRetry={refreshHousehold} />
      )}
      {view && (
        <>
          {error instanceof ConnectionError ? (
            <SavedCopyNotice />
          ) : (
            <ErrorBanner error={error} onRetry={refreshHousehold} />
          )}
          {view.isKeyMissing && (isAdult || isOrganiser) && !isExpired && (
            <ReconnectNotice subscription={subscription} />
          )}
          <PeopleList subscription={subscription} view={view} canAddPeople={canAddPeople} />
          {isAdult && (
            <RowGroup>
              <SharingRow />
            </RowGroup>
          )}
          <Banner
            icon="lock-closed-outline"
            message={t(isAdult ? 'sharing.note' : 'sharing.childNote')}
          />
          <InviteList view={view} />
        </>
      )}
      {!isOrganiser && <LeaveButton />}
      {isExpired && (
        <Button
          label={t('intro.join')}
          variant="tinted"
          onPress={() => navigation.navigate('JoinHousehold')}
        />
      )}
    </Screen>
  );
}

function SeatSummary({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation(['household', 'plan']);
  const { tier, seats, seatCount, periodEnd, status } = subscription;
  const usedCount = Math.min(seats.length, seatCount);
  const places = t('places', { usedCount, seatCount });
  const date = formatShortDate(toCalendarDate(new Date(periodEnd)));
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="title">{t('plan:planName', { tier: t(`plan:tiers.${tier}`) })}</Text>
        <Text variant="secondary">
          {status === 'expired'
            ? places
            : `${places} · ${t(`plan:current.periodEnd.${getPeriodEndKind(subscription)}`, { date })}`}
        </Text>
      </Stack>
      <ProgressBar isSegmented label={places} value={usedCount} max={seatCount} />
    </HeroCard>
  );
}

function LeaveButton() {
  const { t } = useTranslation('household', { keyPrefix: 'leave' });
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const { mutateAsync, isPending } = useLeaveHousehold();

  async function leaveHousehold(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutateAsync();
      toast.show(t('done'));
    }
  }

  return (
    <Button
      label={t('action')}
      variant="dangerText"
      isLoading={isPending}
      onPress={() => leaveHousehold().catch(showError)}
    />
  );
}
