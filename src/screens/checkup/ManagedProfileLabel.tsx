import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { useManagedName } from './ProfileSwitcher';

/** Says whose check-up a screen shows, unless it is the phone owner's. */
export function ManagedProfileLabel({ profileId }: { profileId: string }) {
  const { t } = useTranslation('checkup');
  const name = useManagedName(profileId);
  return name ? <Pill icon="person" label={t('forProfile', { name })} /> : null;
}
