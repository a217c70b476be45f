import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { setFormErrors } from '@/api/formErrors';

import { useIsOffline } from './useIsOffline';

/** Returns the form's submit handler. A rejection of `saveValues` is shown at the fields, or in `errors.root`. */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  saveValues: (values: Values) => Promise<void>,
): () => void {
  const isOffline = useIsOffline();
  const { isSubmitting } = form.formState;
  const submitForm = form.handleSubmit((values) => saveValues(values).catch((error) => setFormErrors(form, error)));
  // The Enter key submits even while the button is disabled.
  return () => void (!isSubmitting && !isOffline && submitForm());
}
