import type { ReactElement } from 'react';

import { constraints } from '@/apis/constraints';
import { FormTextField } from '@/components/core';
import { getRequiredRules } from '@/lib/fieldRules';

interface CodeFieldProps {
  label: string;
  hint: string;
  onSubmitEditing: () => void;
}

/** The `code` field of the enclosing `FormProvider`, for a code received by email. */
export function CodeField(fieldProps: CodeFieldProps): ReactElement {
  return (
    <FormTextField
      name="code"
      rules={getRequiredRules()}
      icon="pin"
      inputMode="numeric"
      autoComplete="one-time-code"
      maxLength={constraints.ResetPasswordRequest.code.maxLength}
      returnKeyType="next"
      {...fieldProps}
    />
  );
}
