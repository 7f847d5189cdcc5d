import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Replaces a screen whose alert was deleted, perhaps on another phone. */
export function MissingAlertScreen() {
  const { t } = useTranslation('breaches', { keyPrefix: 'alert' });
  return (
    <Screen title={t('title')}>
      <EmptyState
        icon="notifications-off-outline"
        title={t('missingTitle')}
        message={t('missingMessage')}
      />
    </Screen>
  );
}
