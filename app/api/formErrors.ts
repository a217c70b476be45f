import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getApiError } from './errors';

/** Puts each of the server's field messages at its field, and any other failure in `errors.root`. */
export function setFormErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  const { fields, message } = getApiError(error);
  const fieldNames = Object.keys(fields).filter((name) => name in form.getValues());
  for (const name of fieldNames) {
    form.setError(name as Path<Values>, { message: fields[name] }, { shouldFocus: name === fieldNames[0] });
  }
  if (fieldNames.length === 0) {
    form.setError('root', { message });
  }
}
