import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';

import { constraints } from '@/apis/constraints';
import { FormTextField } from '@/components/core';
import { getRequiredRules } from '@/lib/fieldRules';

interface CurrentPasswordFieldProps extends Pick<
  TextInputProps,
  'returnKeyType' | 'onSubmitEditing'
> {
  name: string;
  label: string;
}

export function CurrentPasswordField(fieldProps: CurrentPasswordFieldProps): ReactElement {
  return (
    <FormTextField
      rules={getRequiredRules()}
      icon="lock-outline"
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      maxLength={constraints.SignInRequest.password.maxLength}
      {...fieldProps}
    />
  );
}
