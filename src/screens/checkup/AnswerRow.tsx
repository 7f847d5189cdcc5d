import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { SOCIAL_APP_NAMES } from '../../content/checkup/areas';
import { PROMPTS, type PromptId } from '../../content/checkup/questions';
import { getEffectiveChoice, getPromptStatus } from '../../features/checkup/responses';
import type { ProfileCheckup } from '../../features/checkup/useCheckup';
import { listChoiceOptions } from './choiceOptions';

interface AnswerRowProps {
  promptId: PromptId;
  checkup: ProfileCheckup;
}

/** Shows the answer to one prompt, and opens the prompt to change it. */
export function AnswerRow({ promptId, checkup: { profileId, responses, now } }: AnswerRowProps) {
  const { t } = useTranslation('checkup');
  const navigation = useNavigation();
  const status = getPromptStatus(promptId, responses, now);

  function describeAnswer(): string | undefined {
    if (status !== 'current') {
      return status === 'unanswered' ? t('bases.unanswered') : undefined;
    }
    if (promptId === 'socialApps') {
      const appNames = responses.socialApps?.apps.map((app) => SOCIAL_APP_NAMES[app]).join(', ');
      return appNames || t('questions.noApps');
    }
    const choice = getEffectiveChoice(promptId, responses, now);
    return listChoiceOptions(promptId).find(({ value }) => value === choice)?.label;
  }

  return (
    <Row
      title={PROMPTS[promptId].topic}
      subtitle={describeAnswer()}
      trailing={status === 'stale' && <Pill tone="warning" label={t('bases.stale')} />}
      arrow="chevron"
      onPress={() =>
        navigation.navigate('CheckupQuestions', {
          profileId,
          promptIds: [promptId],
          showsResult: false,
        })
      }
    />
  );
}
