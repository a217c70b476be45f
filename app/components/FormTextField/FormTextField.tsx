import type { ReactElement } from 'react';
import { useController, type FieldPathByValue, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/TextField/TextField';

type FormTextFieldProps<Values extends FieldValues, Name extends FieldPathByValue<Values, string>> = TextFieldProps &
  Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Name extends FieldPathByValue<Values, string>>({
  control,
  name,
  rules,
  ...textFieldProps
}: FormTextFieldProps<Values, Name>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...textFieldProps}
    />
  );
}
