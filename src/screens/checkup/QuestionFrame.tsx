import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { PROMPTS, type PromptId } from '../../content/checkup/questions';
import { readResponses, updateResponses } from '../../features/checkup/storage';
import type { Responses } from '../../features/checkup/types';
import { useServices } from '../../platform/ServicesContext';
import { useDatabase } from '../../storage/hooks';
import { ErrorBanner } from '../shared/errorViews';
import { StepScreen } from '../shared/StepScreen';
import { ManagedProfileLabel } from './ManagedProfileLabel';

export interface StepProps {
  profileId: string;
  responses: Responses;
  index: number;
  promptCount: number;
  onBack: () => void;
  onClose: () => void;
  onSaved: (savedResponses: Responses) => void;
}

type ApplySelection = (responses: Responses, now: Date) => Responses;

interface QuestionFrameProps extends StepProps {
  promptId: PromptId;
  /** Null until the user has made a selection. */
  applySelection: ApplySelection | null;
  /** The options. */
  children: ReactNode;
}

/** The progress, wording and save button that every prompt shares. */
export function QuestionFrame({
  profileId,
  promptId,
  index,
  promptCount,
  applySelection,
  onBack,
  onClose,
  onSaved,
  children,
}: QuestionFrameProps) {
  const { t } = useTranslation(['checkup', 'common']);
  const { clock } = useServices();
  const database = useDatabase();
  const { area, prompt, hint } = PROMPTS[promptId];
  const position = t('questions.position', { number: index + 1, total: promptCount });
  const save = useMutation({
    async mutationFn(apply: ApplySelection) {
      await updateResponses(database, profileId, (current) => apply(current, clock.getNow()));
      return readResponses(database, profileId);
    },
  });
  useAnnouncement(position, prompt);

  return (
    <StepScreen
      title={t(`areas.${area}.title`)}
      onBack={onBack}
      action={
        index > 0 && <IconButton icon="close" label={t('questions.close')} onPress={onClose} />
      }
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button
            label={index + 1 < promptCount ? t('questions.next') : t('questions.finish')}
            disabled={applySelection === null}
            isLoading={save.isPending}
            onPress={() => applySelection && save.mutate(applySelection, { onSuccess: onSaved })}
          />
        </>
      }
    >
      {promptCount > 1 && (
        <Stack gap="sm">
          <ProgressBar label={position} value={index + 1} max={promptCount} />
          <Text aria-hidden variant="secondary">
            {position}
          </Text>
        </Stack>
      )}
      <ManagedProfileLabel profileId={profileId} />
      <Stack gap="sm">
        <Text role="heading" variant="headline">
          {prompt}
        </Text>
        <Text color="textSecondary">{hint}</Text>
      </Stack>
      {children}
    </StepScreen>
  );
}
