import type { ReactElement } from 'react';
import {
  type FieldPath,
  type FieldValues,
  useController,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = Pick<
  UseControllerProps<Values, Name>,
  'control' | 'name' | 'rules'
> &
  Omit<TextFieldProps, 'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'>;

/** A `TextField` bound to react-hook-form. `setFocus(name)` focuses it. */
export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  ...fieldProps
}: FormTextFieldProps<Values, Name>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      submitBehavior={fieldProps.returnKeyType === 'next' ? 'submit' : undefined}
      {...fieldProps}
    />
  );
}
