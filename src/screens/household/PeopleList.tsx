import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { ScoreRing } from '../../components/ScoreRing';
import { Section } from '../../components/Section';
import { getScoreBand } from '../../features/checkup/score';
import { useCheckup } from '../../features/checkup/useCheckup';
import type { HouseholdView, MemberView } from '../../features/household/view';
import type { Subscription } from '../../features/plan/subscription';
import { OWN_PROFILE_ID } from '../../features/profiles/localProfile';
import { useProfile, useProfiles } from '../../features/profiles/useProfiles';
import { formatShortDate } from '../../format/calendarDate';
import { getProfileLabel } from '../profiles/getProfileLabel';
import { useProfileActions } from '../profiles/useProfileActions';
import { getNoScoreReason } from './memberStatus';

type Seat = Schemas['Seat'];

interface PeopleListProps {
  subscription: Subscription;
  view: HouseholdView;
  canAddPeople: boolean;
}

export function PeopleList({ subscription, view, canAddPeople }: PeopleListProps) {
  const { t } = useTranslation('household', { keyPrefix: 'people' });
  const { addProfile } = useProfileActions();
  const profiles = useProfiles();

  function renderSeat(seat: Seat) {
    const key = seat.profileId ?? seat.role;
    const localProfileId = seat.isOwn
      ? OWN_PROFILE_ID
      : profiles.find(({ registration }) => registration && registration.id === seat.profileId)?.id;
    if (localProfileId !== undefined) {
      return <LocalProfileRow key={key} seat={seat} profileId={localProfileId} />;
    }
    const member = view.members.find(({ profileId }) => profileId === seat.profileId);
    const name = seat.displayName ?? t('organiser');
    return member ? (
      <MemberRow key={key} seat={seat} member={member} />
    ) : (
      <Row
        key={key}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t(seat.role === 'managed' ? 'managedElsewhere' : seat.role)}
      />
    );
  }

  return (
    <Section title={t('title')}>
      <RowGroup>
        {subscription.seats.map(renderSeat)}
        {canAddPeople && (
          <Row
            icon="person-add-outline"
            title={t('addManaged')}
            arrow="chevron"
            onPress={addProfile}
          />
        )}
      </RowGroup>
    </Section>
  );
}

/** The user, or someone whose profile they keep. The score is this phone's own, shared or not. */
function LocalProfileRow({ seat, profileId }: { seat: Seat; profileId: string }) {
  const { t } = useTranslation('household', { keyPrefix: 'people' });
  const navigation = useNavigation();
  const profile = useProfile(profileId);
  const { score } = useCheckup(profileId);
  return (
    <Row
      leading={<Avatar name={profile?.displayName ?? t('you')} />}
      title={profile ? getProfileLabel(profile) : t('you')}
      subtitle={t(seat.role === 'managed' ? 'managedHere' : seat.role)}
      trailing={<SeatStatus seat={seat} score={score} />}
      arrow="chevron"
      onPress={() =>
        profile ? navigation.navigate('Profile', { profileId }) : navigation.navigate('ProfileForm')
      }
    />
  );
}

function MemberRow({ seat, member }: { seat: Seat; member: MemberView }) {
  const { t } = useTranslation('household', { keyPrefix: 'people' });
  const navigation = useNavigation();
  const isViewerAdult = useProfile(OWN_PROFILE_ID)?.isAdult ?? true;
  const { profileId, displayName, role, sharedScore } = member;
  return (
    <Row
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={
        sharedScore
          ? t('scoreDate', {
              role: t(role === 'organiser' ? 'organiser' : 'member'),
              date: formatShortDate(sharedScore.date),
            })
          : t(getNoScoreReason(member, isViewerAdult))
      }
      trailing={<SeatStatus seat={seat} score={sharedScore?.score ?? null} />}
      arrow="chevron"
      onPress={() => navigation.navigate('HouseholdMember', { profileId })}
    />
  );
}

function SeatStatus({ seat, score }: { seat: Seat; score: number | null }) {
  const { t } = useTranslation('household', { keyPrefix: 'people' });
  if (!seat.isWithinLimit) {
    return <Pill label={t('overLimit')} tone="warning" />;
  }
  if (score === null) {
    return null;
  }
  const color = getScoreBand(score) === 'wellProtected' ? 'success' : 'meter';
  return <ScoreRing score={score} size={44} color={color} />;
}
