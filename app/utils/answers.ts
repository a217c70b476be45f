import { t } from 'i18next';

import type { Answer, QuestionSnapshot } from '@/api/generated';

/** Input by question id. An empty value is no answer. */
export type AnswerValues = Record<string, string>;

/** Messages by question id, like the `fields` of the server's refusal. */
export type AnswerErrors = Record<string, string>;

/** The server's number format. The form checks it too, because an offline outcome is validated much later. */
const NUMBER_PATTERN = /^-?\d{1,12}(\.\d{1,4})?$/;
const GROUPED_NUMBER_PATTERN = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;

/** Removes a leading dollar sign and thousands separators. A decimal comma stays, so that validation refuses it. */
function normalizeNumber(text: string): string {
  const number = text.replace(/^(-?)\$\s*(?=\d)/, '$1');
  return GROUPED_NUMBER_PATTERN.test(number) ? number.replaceAll(',', '') : number;
}

function getAnswerValue(question: QuestionSnapshot, values: AnswerValues): string {
  const value = values[question.id]?.trim() ?? '';
  return question.type === 'number' ? normalizeNumber(value) : value;
}

export function findAnswerErrors(questions: readonly QuestionSnapshot[], values: AnswerValues): AnswerErrors {
  const errors: AnswerErrors = {};
  for (const question of questions) {
    const value = getAnswerValue(question, values);
    if (!value && question.required) {
      errors[question.id] = t('rep.outcome.answerRequired');
    } else if (value && question.type === 'number' && !NUMBER_PATTERN.test(value)) {
      errors[question.id] = t('rep.outcome.numberInvalid');
    }
  }
  return errors;
}

export function buildAnswers(questions: readonly QuestionSnapshot[], values: AnswerValues): Answer[] {
  return questions
    .map((question) => ({ question_id: question.id, value: getAnswerValue(question, values) }))
    .filter(({ value }) => value);
}

export function getAnswerValues(answers: readonly Answer[]): AnswerValues {
  return Object.fromEntries(answers.map((answer) => [answer.question_id, answer.value]));
}
