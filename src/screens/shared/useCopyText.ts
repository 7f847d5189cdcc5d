import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useServices } from '../../platform/ServicesContext';
import { useShowError } from './errorViews';

/** Returns a function that copies text and confirms it without showing the text. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation('shared');
  const { clipboard } = useServices();
  const toast = useToast();
  const showError = useShowError();
  return (text) => void clipboard.setText(text).then(() => toast.show(t('copied')), showError);
}
