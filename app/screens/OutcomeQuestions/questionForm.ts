import { v4 } from 'uuid';

import type { QuestionCreate, QuestionRead, QuestionType } from '@/api/generated';

/** The key identifies an answer while its text is being edited. */
export interface OptionDraft {
  key: string;
  text: string;
}

export interface QuestionFormValues {
  label: string;
  type: QuestionType;
  options: OptionDraft[];
  required: boolean;
  /** "yes", "no", an option's key, or empty. */
  counts_as_sold_value: string;
  active: boolean;
}

export function createOptionDraft(text = ''): OptionDraft {
  return { key: v4(), text };
}

export function toFormValues(question: QuestionRead | undefined): QuestionFormValues {
  const options = (question?.options.length ? question.options : ['', '']).map((text) => createOptionDraft(text));
  const soldValue = question?.counts_as_sold_value;
  return {
    label: question?.label ?? '',
    type: question?.type ?? 'yes_no',
    options,
    required: question?.required ?? false,
    counts_as_sold_value: options.find(({ text }) => text === soldValue)?.key ?? soldValue ?? '',
    active: question?.active ?? true,
  };
}

export function listFilledOptions({ type, options }: Pick<QuestionFormValues, 'type' | 'options'>): OptionDraft[] {
  return type === 'single_choice' ? options.filter(({ text }) => text.trim()) : [];
}

export function toRequest(values: QuestionFormValues): QuestionCreate {
  const options = listFilledOptions(values);
  const soldKey = values.counts_as_sold_value;
  const soldValue = values.type === 'yes_no' ? soldKey : options.find(({ key }) => key === soldKey)?.text;
  return { ...values, options: options.map(({ text }) => text), counts_as_sold_value: soldValue || null };
}
