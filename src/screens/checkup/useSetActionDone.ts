import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import type { GuideId } from '../../content/checkup/guides/guides';
import { applyCompletion, removeCompletion } from '../../features/checkup/responses';
import { updateResponses } from '../../features/checkup/storage';
import { useServices } from '../../platform/ServicesContext';
import { useDatabase } from '../../storage/hooks';
import { useShowError } from '../shared/errorViews';

/** Returns a function that marks an action done or not done, and resolves to whether it saved. */
export function useSetActionDone(profileId: string) {
  const { t } = useTranslation(['checkup', 'common']);
  const { clock } = useServices();
  const database = useDatabase();
  const toast = useToast();
  const showError = useShowError();

  return async function setActionDone(guideId: GuideId, isDone: boolean): Promise<boolean> {
    try {
      await updateResponses(database, profileId, (responses) =>
        isDone
          ? applyCompletion(responses, guideId, clock.getNow())
          : removeCompletion(responses, guideId),
      );
    } catch (error) {
      void showError(error);
      return false;
    }
    if (isDone) {
      toast.show(t('plan.markedDone'), {
        label: t('common:undo'),
        onPress: () => void setActionDone(guideId, false),
      });
    } else {
      toast.show(t('plan.markedNotDone'));
    }
    return true;
  };
}
