import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

/** Replaces a screen whose profile was deleted, perhaps on another phone. */
export function MissingProfileScreen() {
  const { t } = useTranslation('profiles', { keyPrefix: 'detail' });
  return (
    <Screen title={t('title')}>
      <EmptyState icon="person-outline" title={t('missingTitle')} message={t('missingMessage')} />
    </Screen>
  );
}
