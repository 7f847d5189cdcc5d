import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { useToast } from '../../components/ToastProvider';
import { deleteAnswers } from '../../features/checkup/storage';
import { useDatabase } from '../../storage/hooks';
import { useShowError } from '../shared/errorViews';
import { useManagedName } from './ProfileSwitcher';

export function DeleteAnswersButton({ profileId }: { profileId: string }) {
  const { t } = useTranslation(['checkup', 'common']);
  const database = useDatabase();
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const name = useManagedName(profileId);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: name ? t('deletion.managedTitle', { name }) : t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAnswers(database, profileId);
      toast.show(t('deletion.done'));
    }
  }

  return (
    <Button
      variant="dangerText"
      label={t('deletion.action')}
      onPress={() => confirmDeletion().catch(showError)}
    />
  );
}
