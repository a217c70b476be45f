import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { useFormSubmit } from '@/hooks/useFormSubmit';

/** Returns the `FormPanel` props that follow from the form's state. */
export function useFormPanel<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<void>,
) {
  const onSubmit = useFormSubmit(form, saveValues);
  const { errors, isDirty, isSubmitting } = form.formState;
  return { onSubmit, loading: isSubmitting, error: errors.root?.message, hasUnsavedInput: isDirty };
}
