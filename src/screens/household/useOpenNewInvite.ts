import { useNavigation } from '@react-navigation/native';
import { useCreateInvite } from '../../features/household/mutations';
import { OWN_PROFILE_ID } from '../../features/profiles/localProfile';
import { useProfile } from '../../features/profiles/useProfiles';
import { useShowHouseholdError } from './householdErrors';

/** Creates an invite, to a free seat or to reconnect a member, and opens it. */
export function useOpenNewInvite() {
  const navigation = useNavigation();
  const showError = useShowHouseholdError();
  const ownProfile = useProfile(OWN_PROFILE_ID);
  const { mutate, isPending } = useCreateInvite();

  function openNewInvite(reconnectProfileId?: string): void {
    if (ownProfile === undefined) {
      navigation.navigate('HouseholdOwnName');
      return;
    }
    mutate(reconnectProfileId, {
      onSuccess: ({ id }) => navigation.navigate('HouseholdInvite', { inviteId: id }),
      onError: showError,
    });
  }

  return { openNewInvite, isCreating: isPending };
}
