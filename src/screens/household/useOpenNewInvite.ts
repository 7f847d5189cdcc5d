import { useNavigation } from '@react-navigation/native';
import { useCreateInvite } from '../../features/household/mutations';
import { useShowHouseholdError } from './householdErrors';

/** Creates an invite, to a free seat or to reconnect a member, and opens it. */
export function useOpenNewInvite() {
  const navigation = useNavigation();
  const showError = useShowHouseholdError();
  const { mutate, isPending } = useCreateInvite();

  function openNewInvite(reconnectProfileId?: string): void {
    mutate(reconnectProfileId, {
      onSuccess: ({ id }) => navigation.navigate('HouseholdInvite', { inviteId: id }),
      onError: showError,
    });
  }

  return { openNewInvite, isCreating: isPending };
}
