import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useDialog } from '../../components/DialogProvider';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { describeError } from '../../features/errors/describeError';
import { useIsSignedIn } from '../../features/session/hooks';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';

interface ErrorViewProps {
  error: unknown;
  onRetry?: () => void;
}

/** Returns the action for an ended session, where retrying without signing in cannot help. */
function useSignInAction(onSignedIn?: () => void) {
  const { t } = useTranslation('account');
  const requireSignIn = useRequireSignIn();
  return {
    label: t('signIn.title'),
    async onPress() {
      if (await requireSignIn()) {
        onSignedIn?.();
      }
    },
  };
}

/** Says why an action failed, beside content that is still usable. A null `error` draws nothing. */
export function ErrorBanner({ error, onRetry }: ErrorViewProps) {
  const { t } = useTranslation('common');
  const signInAction = useSignInAction(onRetry);
  const isSignedIn = useIsSignedIn();
  if (error === null || error === undefined) {
    return null;
  }
  const { title, message, isOffline, isSessionEnded } = describeError(error);
  if (isSessionEnded) {
    return isSignedIn ? null : (
      <Banner
        scrollsIntoView
        tone="warning"
        title={title}
        message={message}
        action={signInAction}
      />
    );
  }
  return (
    <Banner
      scrollsIntoView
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
  const signInAction = useSignInAction(retry.onRetry);
  const { title, message, isOffline, isSessionEnded } = describeError(error);
  if (isSessionEnded) {
    return (
      <EmptyState icon="log-in-outline" title={title} message={message} action={signInAction} />
    );
  }
  return (
    <ErrorState
      title={title}
      message={message}
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      {...retry}
    />
  );
}

/** Returns a function that shows any error in a dialog: `save().catch(showError)`. */
export function useShowError(): (error: unknown) => void {
  const dialog = useDialog();
  const signInAction = useSignInAction();

  async function showError(error: unknown): Promise<void> {
    const { title, message, isSessionEnded } = describeError(error);
    if (!isSessionEnded) {
      await dialog.showMessage({ title, message });
    } else if (await dialog.confirm({ title, message, confirmLabel: signInAction.label })) {
      await signInAction.onPress();
    }
  }

  return (error) => void showError(error);
}
