import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import {
  useHasSchedulingFailed,
  useRequestReminderPermission,
} from '../../../features/scamHelp/useDeadlineReminders';
import { useServices } from '../../../platform/ServicesContext';
import { useNotificationPermission } from '../../../platform/useNotificationPermission';
import { useShowError } from '../../shared/errorViews';

/** Says why reminders will not arrive. While they will, it shows `children` instead. */
export function ReminderNotice({ children }: { children?: ReactNode }) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'reminders' });
  const { links } = useServices();
  const { permission } = useNotificationPermission();
  const requestPermission = useRequestReminderPermission();
  const hasFailed = useHasSchedulingFailed();
  const showError = useShowError();

  if (permission === 'denied' || permission === 'undetermined') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        title={t('offTitle')}
        message={t(permission)}
        action={
          permission === 'denied'
            ? {
                label: t('openSettings'),
                arrow: 'external',
                onPress: () => links.openSettings().catch(showError),
              }
            : { label: t('allow'), onPress: requestPermission }
        }
      />
    );
  }
  return hasFailed ? (
    <Banner tone="warning" title={t('failedTitle')} message={t('failedMessage')} />
  ) : (
    children
  );
}
