import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useShowError } from './errorViews';

/** Says that a form holds unsaved values from an earlier visit, and offers to drop them. */
export function DraftNotice({ discardDraft }: { discardDraft: () => Promise<void> }) {
  const { t } = useTranslation('shared', { keyPrefix: 'form' });
  const showError = useShowError();
  return (
    <Banner
      message={t('draftRestored')}
      action={{ label: t('discardDraft'), onPress: () => discardDraft().catch(showError) }}
    />
  );
}
