import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';

import { constraints } from '@/apis/constraints';
import { FormTextField } from '@/components/core';
import { getEmailRules } from '@/lib/fieldRules';

import { useTypedEmail } from './TypedEmailProvider';

type EmailFieldProps = Pick<TextInputProps, 'returnKeyType' | 'onSubmitEditing'>;

/** The `email` field of the enclosing `FormProvider`. Its text is kept for the next screen. */
export function EmailField(inputProps: EmailFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const [, setTypedEmail] = useTypedEmail();
  return (
    <FormTextField
      name="email"
      rules={{ ...getEmailRules(), onChange: ({ target }) => setTypedEmail(target.value.trim()) }}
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
