import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { useShowError } from '../../shared/errorViews';

interface DeleteButtonProps {
  label: string;
  /** Names what will be deleted. */
  message: string;
  onDelete: () => Promise<void>;
}

/** Asks first, deletes, and then leaves the screen. */
export function DeleteButton({ label, message, onDelete }: DeleteButtonProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const dialog = useDialog();
  const showError = useShowError();

  async function confirmDeletion(): Promise<void> {
    const options = { title: `${label}?`, message, confirmLabel: t('delete'), isDestructive: true };
    if (await dialog.confirm(options)) {
      await onDelete();
      navigation.goBack();
    }
  }

  return (
    <Button
      label={label}
      variant="dangerText"
      icon="trash-outline"
      onPress={() => confirmDeletion().catch(showError)}
    />
  );
}
