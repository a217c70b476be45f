import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { QuestionSnapshot } from '@/api/generated';
import { ChoiceGroup } from '@/components/ChoiceGroup/ChoiceGroup';
import { TextField } from '@/components/TextField/TextField';
import { spacing } from '@/config/layout';
import type { AnswerErrors, AnswerValues } from '@/utils/answers';

export type FormQuestion = Pick<QuestionSnapshot, 'id' | 'label' | 'type' | 'options' | 'required'>;

interface OutcomeQuestionFormProps {
  questions: readonly FormQuestion[];
  values: AnswerValues;
  errors?: AnswerErrors;
  /** `value` is empty when the answer was cleared. */
  onChange: (questionId: string, value: string) => void;
}

interface QuestionFieldProps {
  question: FormQuestion;
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
}

const MAX_NUMBER_LENGTH = 22;
const TWO_COLUMN_MAX_OPTION_LENGTH = 24;
// The decimal pad of iOS has no minus key.
const NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'decimal-pad';

function QuestionField({ question, value, error, onChange }: QuestionFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldProps = {
    label: question.label,
    labelAccessory: question.required ? t('common.required') : undefined,
    prominent: true,
    error,
    value,
  };

  if (question.type === 'number') {
    return (
      <TextField
        {...fieldProps}
        onChangeText={onChange}
        keyboardType={NUMBER_KEYBOARD}
        maxLength={MAX_NUMBER_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
      />
    );
  }

  const options =
    question.type === 'yes_no'
      ? (['yes', 'no'] as const).map((option) => ({ value: option, label: t(`common.${option}`) }))
      : question.options.map((option) => ({ value: option, label: option }));
  return (
    <ChoiceGroup
      {...fieldProps}
      options={options}
      columnCount={options.some(({ label }) => label.length > TWO_COLUMN_MAX_OPTION_LENGTH) ? 1 : 2}
      onChange={onChange}
      onClear={question.required ? undefined : () => onChange('')}
    />
  );
}

export function OutcomeQuestionForm({ questions, values, errors, onChange }: OutcomeQuestionFormProps): ReactElement {
  return (
    <View style={styles.questions}>
      {questions.map((question) => (
        <QuestionField
          key={question.id}
          question={question}
          value={values[question.id] ?? ''}
          error={errors?.[question.id]}
          onChange={(value) => onChange(question.id, value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  questions: { gap: spacing.lg },
});
