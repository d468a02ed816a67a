import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { constraints } from '@/apis/constraints';
import { FormTextField } from '@/components/core';
import { getEmailRules } from '@/lib/fieldRules';

type EmailFieldProps = Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'>;

/** The `email` field of the enclosing `FormProvider`. */
export function EmailField(inputProps: EmailFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormTextField
      name="email"
      rules={getEmailRules()}
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS saves a password under the value of the `username` field.
      textContentType="username"
      maxLength={constraints.SignUpRequest.email.maxLength}
      returnKeyType="next"
      {...inputProps}
    />
  );
}
