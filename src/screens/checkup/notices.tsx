import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { AREAS } from '../../content/checkup/areas';
import { ANSWER_MAX_AGE_DAYS } from '../../features/checkup/responses';
import type { ProfileCheckup } from '../../features/checkup/useCheckup';
import { useOverview } from '../../features/overview/useOverview';
import { describeNextStep } from './summaries';

/** Names the areas with stale answers, or else those with none, and resumes the questions. */
export function PendingQuestionsNotice({ checkup }: { checkup: ProfileCheckup }) {
  const { t } = useTranslation('checkup');
  const navigation = useNavigation();
  const { profileId, results, pendingPromptIds: promptIds } = checkup;
  if (promptIds.length === 0) {
    return null;
  }
  const isStale = checkup.stalePromptIds.length > 0;
  const areaNames = AREAS.filter(
    (area) => results[area][isStale ? 'stalePromptIds' : 'pendingPromptIds'].length > 0,
  )
    .map((area) => t(`areas.${area}.title`))
    .join(', ');

  return (
    <Banner
      tone={isStale ? 'warning' : 'primary'}
      icon={isStale ? 'time-outline' : 'list-outline'}
      title={describeNextStep(checkup)}
      message={
        isStale
          ? t('pending.staleMessage', { areaNames, dayCount: ANSWER_MAX_AGE_DAYS })
          : t('pending.unansweredMessage', { areaNames })
      }
      action={{
        label: t(isStale ? 'pending.answerAgain' : 'pending.resume'),
        arrow: 'chevron',
        onPress: () =>
          navigation.navigate('CheckupQuestions', { profileId, promptIds, showsResult: true }),
      }}
    />
  );
}

/** Says that the score omits breaches because the overview failed to load and is not cached. */
export function MissingAlertsNotice() {
  const { t } = useTranslation(['checkup', 'common']);
  const { isLoadingError, refetch } = useOverview();
  if (!isLoadingError) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      icon="cloud-offline-outline"
      title={t('missingAlerts.title')}
      message={t('missingAlerts.message')}
      action={{ label: t('common:retry'), onPress: () => void refetch() }}
    />
  );
}
