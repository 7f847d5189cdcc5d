import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title: string;
  message: string;
  icon?: IconName;
  onRetry?: () => void;
  isRetrying?: boolean;
}

/** Replaces content that could not be loaded. It is announced when it appears. */
export function ErrorState({
  title,
  message,
  icon = 'cloud-offline-outline',
  onRetry,
  isRetrying,
}: ErrorStateProps) {
  const { t } = useTranslation('common');
  useAnnouncement(title, message);
  return (
    <EmptyState
      icon={icon}
      tone="neutral"
      title={title}
      message={message}
      action={onRetry && { label: t('retry'), onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
