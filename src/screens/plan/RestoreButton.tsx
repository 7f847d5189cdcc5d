import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import type { PurchaseActions } from './useStoreActions';

export function RestoreButton({ actions }: { actions: PurchaseActions }) {
  const { t } = useTranslation('plan');
  return (
    <Button
      variant="text"
      label={t('restore')}
      disabled={actions.isBuying}
      isLoading={actions.isRestoring}
      onPress={actions.startRestore}
    />
  );
}
