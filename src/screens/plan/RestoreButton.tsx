import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { restorePlan } from '../../features/plan/purchases';
import { usePurchaseFlow } from './useStoreActions';

export function RestoreButton({ onRestored }: { onRestored?: () => void }) {
  const { t } = useTranslation('plan');
  const { startFlow, isRunning } = usePurchaseFlow(onRestored);
  return (
    <Button
      variant="text"
      label={t('restore')}
      isLoading={isRunning}
      onPress={() => void startFlow(restorePlan, t('outcomes.restored'))}
    />
  );
}
