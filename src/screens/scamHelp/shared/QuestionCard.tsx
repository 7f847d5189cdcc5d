import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { Option } from '../../../components/option';
import { TextLink } from '../../../components/TextLink';
import {
  QUESTION_ANSWERS,
  type CaseFile,
  type QuestionId,
} from '../../../features/scamHelp/records';
import { listQuestions } from '../../../features/scamHelp/rights';
import { updateCase } from '../../../features/scamHelp/writes';
import { useDatabase } from '../../../storage/hooks';
import { useShowError } from '../../shared/errorViews';
import { PromptCard } from './PromptCard';

export interface QuestionProps {
  file: CaseFile;
  questionId: QuestionId;
}

function useSaveAnswer(caseId: string) {
  const database = useDatabase();
  const showError = useShowError();
  return (questionId: QuestionId, answer: string | null) =>
    void updateCase(database, caseId, { [questionId]: answer }).catch(showError);
}

/** Returns the text and options of a question, and a function that stores an answer. */
export function useQuestion({ file, questionId }: QuestionProps) {
  const { t } = useTranslation('scamHelp');
  const saveAnswer = useSaveAnswer(file.scamCase.id);
  const answerLabels: Record<string, string> = {
    ...t(`questions.${questionId}.answers`, { returnObjects: true }),
    ...(file.personName ? t('questions.answersOnBehalf', { returnObjects: true }) : {}),
  };
  return {
    label: t(`questions.${questionId}.label`),
    hint: t(`questions.${questionId}.hint`),
    options: QUESTION_ANSWERS[questionId].map((value): Option<string> => ({
      value,
      label: answerLabels[value] ?? value,
    })),
    onChange: (answer: string) => saveAnswer(questionId, answer),
  };
}

export function QuestionCard({ file, questionId }: QuestionProps) {
  const { t } = useTranslation('scamHelp');
  const navigation = useNavigation();
  const { label, hint, options, onChange } = useQuestion({ file, questionId });
  const saveAnswer = useSaveAnswer(file.scamCase.id);
  const questionIds = listQuestions(file.scamCase);
  const index = questionIds.indexOf(questionId);
  const previousQuestionId = questionIds[index - 1];
  return (
    <PromptCard
      eyebrow={t('questions.eyebrow', { number: index + 1, total: questionIds.length })}
      title={label}
      message={hint}
    >
      {options.map((option) => (
        <Button
          key={option.value}
          label={option.label}
          variant="tinted"
          isCompact
          onPress={() => onChange(option.value)}
        />
      ))}
      {index === 0 && !file.personName && (
        <TextLink
          label={t('questions.helpingSomeone')}
          align="center"
          arrow="chevron"
          onPress={() =>
            navigation.navigate('ScamIncident', { incidentId: file.scamCase.incidentId })
          }
        />
      )}
      {previousQuestionId && (
        <TextLink
          label={t('questions.previous')}
          align="center"
          onPress={() => saveAnswer(previousQuestionId, null)}
        />
      )}
    </PromptCard>
  );
}
