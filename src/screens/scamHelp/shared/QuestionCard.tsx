import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { Option } from '../../../components/option';
import { QUESTION_ANSWERS, type QuestionId } from '../../../features/scamHelp/records';
import { updateCase } from '../../../features/scamHelp/writes';
import { useDatabase } from '../../../storage/hooks';
import { useShowError } from '../../shared/errorViews';
import { PromptCard } from './PromptCard';

export interface QuestionProps {
  caseId: string;
  questionId: QuestionId;
}

/** Returns the text and options of a question, and a function that stores an answer. */
export function useQuestion({ caseId, questionId }: QuestionProps) {
  const { t } = useTranslation('scamHelp');
  const database = useDatabase();
  const showError = useShowError();
  const answerLabels: Record<string, string> = t(`questions.${questionId}.answers`, {
    returnObjects: true,
  });
  return {
    label: t(`questions.${questionId}.label`),
    hint: t(`questions.${questionId}.hint`),
    options: QUESTION_ANSWERS[questionId].map((value): Option<string> => ({
      value,
      label: answerLabels[value] ?? value,
    })),
    onChange: (answer: string) =>
      void updateCase(database, caseId, { [questionId]: answer }).catch(showError),
  };
}

export function QuestionCard(props: QuestionProps) {
  const { t } = useTranslation('scamHelp');
  const { label, hint, options, onChange } = useQuestion(props);
  return (
    <PromptCard eyebrow={t('questions.eyebrow')} title={label} message={hint}>
      {options.map((option) => (
        <Button
          key={option.value}
          label={option.label}
          variant="tinted"
          isCompact
          onPress={() => onChange(option.value)}
        />
      ))}
    </PromptCard>
  );
}
