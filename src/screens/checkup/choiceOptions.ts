import type { Option } from '../../components/option';
import { type Choice, CHOICES, QUESTIONS, type QuestionId } from '../../content/checkup/questions';
import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'checkup');

function findChoiceLabel(questionId: QuestionId, choice: Choice): string | undefined {
  return choice === 'unsure' || choice === 'notApplicable'
    ? t(`choices.${choice}`)
    : QUESTIONS[questionId].labels[choice];
}

/** Returns the choices that `questionId` offers, with their labels. */
export function listChoiceOptions(questionId: QuestionId): Option<Choice>[] {
  return CHOICES.flatMap((value) => {
    const label = findChoiceLabel(questionId, value);
    return label ? [{ value, label }] : [];
  });
}
