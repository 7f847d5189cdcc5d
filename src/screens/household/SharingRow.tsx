import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import { useCheckup } from '../../features/checkup/useCheckup';
import { useSetScoreSharing } from '../../features/household/mutations';
import { OWN_PROFILE_ID } from '../../features/profiles/localProfile';
import { useProfile } from '../../features/profiles/useProfiles';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import { useShowHouseholdError } from './householdErrors';

/** The switch shows the server's value, so it moves only once the server has agreed. */
export function SharingRow() {
  const { t } = useTranslation('household', { keyPrefix: 'sharing' });
  const isSharing = useProfile(OWN_PROFILE_ID)?.registration?.shareScore ?? false;
  const { score } = useCheckup(OWN_PROFILE_ID);
  const requireSignIn = useRequireSignIn();
  const showError = useShowHouseholdError();
  const { mutate, isPending } = useSetScoreSharing();

  async function setSharing(isEnabled: boolean): Promise<void> {
    if (await requireSignIn()) {
      mutate(isEnabled, { onError: showError });
    }
  }

  return (
    <SwitchRow
      title={t('title')}
      subtitle={t(isSharing && score === null ? 'noScore' : 'detail')}
      value={isSharing}
      isLoading={isPending}
      onChange={setSharing}
    />
  );
}
