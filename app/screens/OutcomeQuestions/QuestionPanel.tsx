import { useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateQuestionMutation, useUpdateQuestionMutation, type QuestionRead } from '@/api/generated';
import { ChoiceGroup } from '@/components/ChoiceGroup/ChoiceGroup';
import { FormPanel } from '@/components/FormPanel/FormPanel';
import { useFormPanel } from '@/components/FormPanel/useFormPanel';
import { FormTextField } from '@/components/FormTextField/FormTextField';
import { MenuGroup } from '@/components/MenuGroup/MenuGroup';
import { SelectField } from '@/components/SelectField/SelectField';
import { SwitchRow } from '@/components/SwitchRow/SwitchRow';
import { showToast } from '@/components/Toast/showToast';

import { OptionsField } from './OptionsField';
import { listFilledOptions, toFormValues, toRequest } from './questionForm';

const QUESTION_TYPES = ['yes_no', 'single_choice', 'number'] as const;

interface QuestionPanelProps {
  storeId: string;
  /** The question to edit. Without it, the panel creates one. */
  question?: QuestionRead;
  onClose: () => void;
}

export function QuestionPanel({ storeId, question, onClose }: QuestionPanelProps): ReactElement {
  const { t } = useTranslation();
  const [createQuestion] = useCreateQuestionMutation();
  const [updateQuestion] = useUpdateQuestionMutation();
  const [defaultValues] = useState(() => toFormValues(question));
  const form = useForm({ defaultValues });
  const { control } = form;
  const { errors } = form.formState;
  const [type, options, soldKey] = useWatch({ control, name: ['type', 'options', 'counts_as_sold_value'] });

  const answerChoices =
    type === 'yes_no'
      ? (['yes', 'no'] as const).map((value) => ({ value, label: t(`common.${value}`) }))
      : listFilledOptions({ type, options }).map(({ key, text }) => ({ value: key, label: text }));
  const decidesSale = answerChoices.some(({ value }) => value === soldKey);
  // These fields take no focus, so their message may be scrolled out of view.
  const hasPickerError = !!(errors.options ?? errors.counts_as_sold_value);

  function selectSoldKey(key: string): void {
    form.setValue('counts_as_sold_value', key, { shouldDirty: true, shouldValidate: true });
    if (key) {
      form.setValue('required', true);
      form.setValue('active', true);
    }
  }

  const panelProps = useFormPanel(form, async (values) => {
    const { label } = question
      ? await updateQuestion({ questionId: question.id, questionUpdate: toRequest(values) }).unwrap()
      : await createQuestion({ storeId, questionCreate: toRequest(values) }).unwrap();
    showToast({ title: t(question ? 'manage.saved' : 'manage.added', { name: `“${label}”` }) });
    onClose();
  });

  return (
    <FormPanel
      title={t(question ? 'manage.questions.edit' : 'manage.questions.new')}
      subtitle={question && t('manage.questions.editHint')}
      submitLabel={t('common.save')}
      {...panelProps}
      error={
        (errors.root ?? errors.required ?? errors.active)?.message ??
        (hasPickerError ? t('manage.checkFields') : undefined)
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="label"
        rules={{ required: t('manage.questions.labelRequired') }}
        label={t('manage.questions.label')}
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="type"
        render={({ field: { value, onChange } }) => (
          <ChoiceGroup
            label={t('manage.questions.answerType')}
            columnCount={3}
            options={QUESTION_TYPES.map((each) => ({ value: each, label: t(`manage.questions.type.${each}`) }))}
            value={value}
            onChange={(newType) => {
              onChange(newType);
              form.clearErrors();
              selectSoldKey('');
            }}
          />
        )}
      />
      {type === 'single_choice' && (
        <Controller
          control={control}
          name="options"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <OptionsField options={value} onChange={onChange} error={error?.message} />
          )}
        />
      )}
      <Controller
        control={control}
        name="counts_as_sold_value"
        render={({ fieldState: { error } }) => (
          <SelectField
            label={t('manage.questions.soldAnswer')}
            hint={t(`manage.questions.soldHint.${type === 'number' ? 'number' : decidesSale ? 'on' : 'off'}`)}
            options={[{ value: '', label: t('manage.questions.noSoldAnswer') }, ...answerChoices]}
            value={decidesSale ? soldKey : ''}
            onChange={selectSoldKey}
            error={error?.message}
          />
        )}
      />
      <MenuGroup>
        {(question ? (['required', 'active'] as const) : (['required'] as const)).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field: { value, onChange } }) => (
              <SwitchRow
                label={t(`manage.questions.switches.${name}.label`)}
                hint={t(decidesSale ? 'manage.questions.lockedHint' : `manage.questions.switches.${name}.hint`)}
                value={value}
                disabled={decidesSale}
                onValueChange={onChange}
              />
            )}
          />
        ))}
      </MenuGroup>
    </FormPanel>
  );
}
