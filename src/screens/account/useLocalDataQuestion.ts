import { useTranslation } from 'react-i18next';
import { useDialog } from '../../components/DialogProvider';
import type { LocalDataChoice } from '../../features/session/useAccountSwitch';

interface LocalDataQuestion {
  title: string;
  message: string;
  keepLabel: string;
  eraseLabel: string;
}

/** Returns a function that names what erasing the phone's data deletes, and asks to go ahead. */
export function useConfirmErase(): () => Promise<boolean> {
  const { t } = useTranslation('account');
  const dialog = useDialog();
  return () =>
    dialog.confirm({
      title: t('erase.title'),
      message: t('erase.message'),
      confirmLabel: t('erase.confirm'),
      isDestructive: true,
    });
}

/** Returns a function that asks whether to keep or erase the phone's data. Null means cancel. */
export function useLocalDataQuestion(): (
  question: LocalDataQuestion,
) => Promise<LocalDataChoice | null> {
  const dialog = useDialog();
  const confirmErase = useConfirmErase();

  return async function askAboutLocalData({ title, message, keepLabel, eraseLabel }) {
    const choice = await dialog.choose<LocalDataChoice>({
      title,
      message,
      actions: [
        { value: 'keep', label: keepLabel },
        { value: 'erase', label: eraseLabel, variant: 'danger' },
      ],
    });
    return choice === 'erase' && !(await confirmErase()) ? null : choice;
  };
}
