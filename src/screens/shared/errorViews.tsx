import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useDialog } from '../../components/DialogProvider';
import { ErrorState } from '../../components/ErrorState';
import { describeError } from '../../features/errors/describeError';

interface ErrorViewProps {
  error: unknown;
  onRetry?: () => void;
}

/** Says why an action failed, beside content that is still usable. A null `error` draws nothing. */
export function ErrorBanner({ error, onRetry }: ErrorViewProps) {
  const { t } = useTranslation('common');
  if (error === null || error === undefined) {
    return null;
  }
  const { title, message, isOffline } = describeError(error);
  return (
    <Banner
      tone="danger"
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      title={title}
      message={message}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}

/** Replaces content that could not be loaded. */
export function LoadError({ error, ...retry }: ErrorViewProps & { isRetrying?: boolean }) {
  const { title, message, isOffline } = describeError(error);
  return (
    <ErrorState
      title={title}
      message={message}
      icon={isOffline ? 'cloud-offline-outline' : undefined}
      {...retry}
    />
  );
}

/** Returns a function that shows any error in a dialog: `save().catch(showError)`. */
export function useShowError(): (error: unknown) => void {
  const dialog = useDialog();
  return (error) => void dialog.showMessage(describeError(error));
}
