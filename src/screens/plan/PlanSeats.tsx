import { useTranslation } from 'react-i18next';
import { getProblemCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { useDialog } from '../../components/DialogProvider';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import type { Subscription } from '../../features/plan/subscription';
import { useSeatMutation } from '../../features/plan/useSeatMutation';
import { isOwnProfile, type Profile } from '../../features/profiles/profiles';
import { useProfiles } from '../../features/profiles/useProfiles';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import { getProfileLabel } from '../profiles/getProfileLabel';
import { useShowError } from '../shared/errorViews';

/** Lists the organiser's people, with a switch for the seat of each managed profile. */
export function PlanSeats({ subscription: { seats } }: { subscription: Subscription }) {
  const { t } = useTranslation('plan');
  const profiles = useProfiles();
  const ownProfile = profiles.find(isOwnProfile);
  const managedProfiles = profiles.filter((profile) => !isOwnProfile(profile));
  const memberSeats = seats.filter((seat) => seat.role === 'member');

  if (managedProfiles.length === 0 && memberSeats.length === 0) {
    return null;
  }
  return (
    <Section title={t('seats.title')}>
      <RowGroup>
        <Row
          leading={<Avatar name={ownProfile?.displayName ?? t('seats.you')} />}
          title={ownProfile ? getProfileLabel(ownProfile) : t('seats.you')}
          subtitle={t('seats.roles.organiser')}
        />
        {memberSeats.map(({ profileId, joinedAt, displayName = '', isWithinLimit }) => (
          <Row
            key={profileId ?? joinedAt}
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={isWithinLimit ? t('seats.roles.member') : t('seats.overLimit')}
          />
        ))}
        {managedProfiles.map((profile) => (
          <ManagedSeatRow
            key={profile.id}
            profile={profile}
            seat={seats.find(
              ({ profileId }) => profileId && profileId === profile.registration?.id,
            )}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ManagedSeatRow({ profile, seat }: { profile: Profile; seat?: Schemas['Seat'] }) {
  const { t } = useTranslation('plan');
  const dialog = useDialog();
  const showError = useShowError();
  const requireSignIn = useRequireSignIn();
  const mutation = useSeatMutation(profile);
  const name = profile.displayName;

  function reportError(error: unknown) {
    const code = getProblemCode(error);
    if (code === 'noSeatAvailable' || code === 'profileLimitReached') {
      void dialog.showMessage({ title: t('seats.full.title'), message: t('seats.full.message') });
    } else {
      showError(error);
    }
  }

  function confirmRelease() {
    return dialog.confirm({
      title: t('seats.release.title', { name }),
      message: t('seats.release.message', { name }),
      confirmLabel: t('seats.release.confirm'),
    });
  }

  async function setSeated(isSeated: boolean) {
    if ((isSeated || (await confirmRelease())) && (await requireSignIn())) {
      mutation.mutate(isSeated, { onError: reportError });
    }
  }

  const seatedText = seat?.isWithinLimit ? t('seats.seated') : t('seats.overLimit');
  return (
    <SwitchRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={seat ? seatedText : t('seats.unseated')}
      value={seat !== undefined}
      isLoading={mutation.isPending}
      onChange={(isSeated) => void setSeated(isSeated)}
    />
  );
}
