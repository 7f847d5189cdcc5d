import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useShowError } from '../shared/errorViews';

export function DraftNotice({ onDiscard }: { onDiscard: () => Promise<void> }) {
  const { t } = useTranslation('tools', { keyPrefix: 'form' });
  const showError = useShowError();
  return (
    <Banner
      message={t('draftRestored')}
      action={{ label: t('discardDraft'), onPress: () => onDiscard().catch(showError) }}
    />
  );
}
