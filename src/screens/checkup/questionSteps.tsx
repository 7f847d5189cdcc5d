import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { RadioList } from '../../components/RadioList';
import { Divider } from '../../components/RowGroup';
import { Stack } from '../../components/Stack';
import { SOCIAL_APP_NAMES, SOCIAL_APPS, type SocialApp } from '../../content/checkup/areas';
import { QUESTIONS, type QuestionId } from '../../content/checkup/questions';
import { applyAnswer, applySocialApps, getEffectiveChoice } from '../../features/checkup/responses';
import { useNow } from '../../platform/useNow';
import { listChoiceOptions } from './choiceOptions';
import { QuestionFrame, type StepProps } from './QuestionFrame';

/** A single-choice question. A current answer starts selected; a stale one must be chosen again. */
export function ChoiceStep({ questionId, ...props }: StepProps & { questionId: QuestionId }) {
  const openedAt = useNow();
  const [choice, setChoice] = useState(getEffectiveChoice(questionId, props.responses, openedAt));
  return (
    <QuestionFrame
      {...props}
      promptId={questionId}
      applySelection={
        choice && ((responses, now) => applyAnswer(responses, questionId, choice, now))
      }
    >
      <RadioList
        label={QUESTIONS[questionId].prompt}
        isLabelHidden
        options={listChoiceOptions(questionId)}
        value={choice}
        onChange={setChoice}
      />
    </QuestionFrame>
  );
}

export function SocialAppsStep(props: StepProps) {
  const { t } = useTranslation('checkup');
  // An empty array means "None of these", and null means that nothing is selected.
  const [apps, setApps] = useState(props.responses.socialApps?.apps ?? null);

  function setAppSelected(changedApp: SocialApp, isSelected: boolean): void {
    const nextApps = SOCIAL_APPS.filter((app) =>
      app === changedApp ? isSelected : apps?.includes(app),
    );
    setApps(nextApps.length > 0 ? nextApps : null);
  }

  return (
    <QuestionFrame
      {...props}
      promptId="socialApps"
      applySelection={apps && ((responses, now) => applySocialApps(responses, apps, now))}
    >
      <Card>
        <Stack gap="none">
          {SOCIAL_APPS.map((app) => (
            <Checkbox
              key={app}
              label={SOCIAL_APP_NAMES[app]}
              value={apps?.includes(app) ?? false}
              onChange={(isSelected) => setAppSelected(app, isSelected)}
            />
          ))}
        </Stack>
        <Divider />
        <Checkbox
          label={t('questions.noApps')}
          value={apps?.length === 0}
          onChange={(isSelected) => setApps(isSelected ? [] : null)}
        />
      </Card>
    </QuestionFrame>
  );
}
