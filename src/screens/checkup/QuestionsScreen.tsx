import { useState } from 'react';
import { listFlowPromptIds } from '../../features/checkup/responses';
import { useResponses } from '../../features/checkup/useCheckup';
import type { ScreenProps } from '../../routes/navigators';
import { CheckupResult } from './CheckupResult';
import { ChoiceStep, SocialAppsStep } from './questionSteps';

/** Asks the requested prompts one at a time. Each answer is saved before the next is asked. */
export function QuestionsScreen({ navigation, route }: ScreenProps<'CheckupQuestions'>) {
  const { profileId, promptIds: requestedIds, showsResult } = route.params;
  const responses = useResponses(profileId);
  const [index, setIndex] = useState(0);
  const promptIds = listFlowPromptIds(requestedIds, responses);
  const promptId = promptIds[index];

  if (promptId === undefined) {
    return (
      <CheckupResult
        profileId={profileId}
        onOpenPlan={() => navigation.replace('ActionPlan', { profileId })}
      />
    );
  }

  const stepProps = {
    profileId,
    responses,
    index,
    promptCount: promptIds.length,
    onBack: () => (index > 0 ? setIndex(index - 1) : navigation.goBack()),
    onClose: navigation.goBack,
    onSaved(savedResponses: typeof responses) {
      // Choosing apps can add or remove the prompts that follow.
      const isLast = index + 1 >= listFlowPromptIds(requestedIds, savedResponses).length;
      if (isLast && !showsResult) {
        navigation.goBack();
      } else {
        setIndex(index + 1);
      }
    },
  };
  return promptId === 'socialApps' ? (
    <SocialAppsStep {...stepProps} />
  ) : (
    <ChoiceStep key={promptId} questionId={promptId} {...stepProps} />
  );
}
