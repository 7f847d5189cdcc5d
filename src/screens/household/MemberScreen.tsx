import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDialog } from '../../components/DialogProvider';
import { EmptyState } from '../../components/EmptyState';
import { FactList } from '../../components/FactList';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScoreRing } from '../../components/ScoreRing';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { getScoreBand } from '../../features/checkup/score';
import { useHousehold } from '../../features/household/hooks';
import { useRemoveMember } from '../../features/household/mutations';
import type { MemberView } from '../../features/household/view';
import { useOverview } from '../../features/overview/useOverview';
import { OWN_PROFILE_ID } from '../../features/profiles/localProfile';
import { useProfile } from '../../features/profiles/useProfiles';
import { formatLongDate, formatTimestampDate } from '../../format/calendarDate';
import type { ScreenProps } from '../../routes/navigators';
import { useShowError } from '../shared/errorViews';
import { getNoScoreReason } from './memberStatus';
import { useOpenNewInvite } from './useOpenNewInvite';

export function MemberScreen({ route }: ScreenProps<'HouseholdMember'>) {
  const { t } = useTranslation('household');
  const { view } = useHousehold();
  const isOrganiser = useOverview().data?.subscription?.role === 'organiser';
  const member = view?.members.find(({ profileId }) => profileId === route.params.profileId);

  if (member === undefined) {
    return (
      <Screen title={t('member.title')}>
        <EmptyState
          icon="people-outline"
          title={t('member.missingTitle')}
          message={t('member.missingMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('member.title')}>
      <MemberHero member={member} />
      <Card>
        <FactList
          facts={[
            {
              label: t('member.role'),
              value: t(member.role === 'organiser' ? 'people.organiser' : 'people.member'),
            },
            { label: t('member.joined'), value: formatTimestampDate(member.joinedAt) },
          ]}
        />
      </Card>
      <Banner
        icon="lock-closed-outline"
        message={t('member.privacy', { name: member.displayName })}
      />
      {isOrganiser && <OrganiserActions member={member} />}
    </Screen>
  );
}

function MemberHero({ member }: { member: MemberView }) {
  const { t } = useTranslation(['household', 'checkup']);
  const isViewerAdult = useProfile(OWN_PROFILE_ID)?.isAdult ?? true;
  const { displayName, sharedScore } = member;
  return (
    <HeroCard>
      <Stack align="center" gap="xs">
        {sharedScore ? (
          <ScoreRing score={sharedScore.score} />
        ) : (
          <Avatar name={displayName} size={72} />
        )}
        <Text role="heading" variant="headline" align="center">
          {displayName}
        </Text>
        {sharedScore && (
          <Text variant="rowTitle">{t(`checkup:bands.${getScoreBand(sharedScore.score)}`)}</Text>
        )}
        <Text variant="secondary" align="center">
          {sharedScore
            ? t('member.scoreDate', { date: formatLongDate(sharedScore.date) })
            : t(`people.${getNoScoreReason(member, isViewerAdult)}`)}
        </Text>
      </Stack>
    </HeroCard>
  );
}

function OrganiserActions({
  member: { profileId, displayName: name, isAdult },
}: {
  member: MemberView;
}) {
  const { t } = useTranslation('household', { keyPrefix: 'member' });
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const { openNewInvite, isCreating } = useOpenNewInvite();
  const { mutateAsync, isPending } = useRemoveMember();

  async function removeMember(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('removeTitle', { name }),
      message: t('removeMessage', { name }),
      confirmLabel: t('removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutateAsync(profileId);
      navigation.goBack();
      toast.show(t('removed', { name }));
    }
  }

  return (
    <>
      {isAdult && (
        <RowGroup>
          <Row
            icon="key-outline"
            title={t('reconnect')}
            subtitle={t('reconnectDetail', { name })}
            trailing={isCreating && <ActivityIndicator />}
            disabled={isCreating}
            arrow="chevron"
            onPress={() => openNewInvite(profileId)}
          />
        </RowGroup>
      )}
      <Button
        label={t('remove')}
        variant="dangerText"
        isLoading={isPending}
        onPress={() => removeMember().catch(showError)}
      />
    </>
  );
}
