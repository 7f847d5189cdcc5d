import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { isHandled, type AlertDetail } from '../../features/breaches/alerts';
import { useAlert, useDeleteAlert, useSetAlertState } from '../../features/breaches/hooks';
import { hasActivePlan, useOverview } from '../../features/overview/useOverview';
import { useIsSignedIn } from '../../features/session/hooks';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import type { ScreenProps } from '../../routes/navigators';
import { useShowError } from '../shared/errorViews';
import { AdviceList, ResponsePack } from './AlertAdvice';
import { BreachCredit } from './BreachCredit';
import { BreachBackground, BreachOriginNotice, BreachSummary } from './BreachFacts';
import { MissingAlertScreen } from './MissingAlertScreen';
import { useMarkHandled } from './useMarkHandled';

/** Marks a new alert as seen. Offline, it stays new until it is next opened. */
function useMarkSeen(alert: AlertDetail | undefined): void {
  const isSignedIn = useIsSignedIn();
  const { mutate: setAlertState } = useSetAlertState();
  const newAlertId = isSignedIn && alert?.state === 'new' ? alert.id : undefined;
  useEffect(() => {
    if (newAlertId !== undefined) {
      setAlertState({ alertIds: [newAlertId], state: 'seen' });
    }
  }, [newAlertId, setAlertState]);
}

export function AlertScreen({ navigation, route }: ScreenProps<'Alert'>) {
  const { t } = useTranslation(['breaches', 'common']);
  const deletion = useDeleteAlert();
  // The deleted alert stays on screen while the screen closes.
  const alert = useAlert(route.params.alertId) ?? deletion.variables;
  const hasResponsePack = hasActivePlan(useOverview().data);
  const { markHandled, markUnhandled, isPending } = useMarkHandled();
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const requireSignIn = useRequireSignIn();
  useMarkSeen(alert);

  async function toggleHandled(target: AlertDetail): Promise<void> {
    if (isHandled(target)) {
      await markUnhandled([target]);
    } else if ((await markHandled([target])) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function deleteAlert(target: AlertDetail): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('alert.deleteTitle', { title: target.breach.title }),
      message: t('alert.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await requireSignIn())) {
      deletion.mutate(target, {
        onSuccess() {
          toast.show(t('alert.deleted'));
          navigation.goBack();
        },
        onError: showError,
      });
    }
  }

  if (alert === undefined) {
    return <MissingAlertScreen />;
  }
  return (
    <Screen
      title={t('alert.title')}
      action={
        <IconButton
          icon="trash-outline"
          label={t('alert.delete')}
          disabled={deletion.isPending}
          onPress={() => deleteAlert(alert)}
        />
      }
      footer={
        <Button
          label={isHandled(alert) ? t('alert.markOpen') : t('alert.markHandled')}
          variant={isHandled(alert) ? 'tinted' : 'primary'}
          isLoading={isPending}
          onPress={() => toggleHandled(alert)}
        />
      }
    >
      <BreachSummary alert={alert} />
      <BreachOriginNotice breach={alert.breach} />
      {hasResponsePack ? <ResponsePack alert={alert} /> : <AdviceList breach={alert.breach} />}
      <BreachBackground breach={alert.breach} />
      <BreachCredit />
    </Screen>
  );
}
