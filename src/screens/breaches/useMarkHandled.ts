import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import type { AlertDetail } from '../../features/breaches/alerts';
import { useSetAlertState } from '../../features/breaches/hooks';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import { useShowError } from '../shared/errorViews';

/** Marks alerts as handled or not. Each function resolves to whether the server accepted it. */
export function useMarkHandled() {
  const { t } = useTranslation(['breaches', 'common']);
  const toast = useToast();
  const showError = useShowError();
  const requireSignIn = useRequireSignIn();
  const { mutateAsync, isPending } = useSetAlertState();

  async function setState(alerts: AlertDetail[], state: 'handled' | 'seen'): Promise<boolean> {
    if (!(await requireSignIn())) {
      return false;
    }
    try {
      await mutateAsync({ alertIds: alerts.map(({ id }) => id), state });
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  function markUnhandled(alerts: AlertDetail[]): Promise<boolean> {
    return setState(alerts, 'seen');
  }

  async function markHandled(alerts: AlertDetail[]): Promise<boolean> {
    const isAccepted = await setState(alerts, 'handled');
    if (isAccepted) {
      toast.show(t('markedHandled', { count: alerts.length }), {
        label: t('common:undo'),
        onPress: () => markUnhandled(alerts),
      });
    }
    return isAccepted;
  }

  return { markHandled, markUnhandled, isPending };
}
