import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, UnsavedChangesGuard } from '@/components/core';
import { useSignUp } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { AuthScreen } from './AuthScreen';
import { EmailField } from './EmailField';
import { IdentityFields } from './IdentityFields';
import { EMPTY_NEW_PASSWORD, NewPasswordFields } from './NewPasswordFields';
import { useTypedEmail } from './TypedEmailProvider';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const [email] = useTypedEmail();
  const signUp = useSignUp();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { lastName: '', firstName: '', phone: '', email, ...EMPTY_NEW_PASSWORD },
  });
  const { errors, isDirty } = form.formState;
  const { isSubmitting, submitForm } = useFormSubmit(form, ({ passwordConfirmation, ...body }) =>
    signUp.mutateAsync(body),
  );

  return (
    <FormProvider {...form}>
      <AuthScreen
        title={t('signUp.title')}
        subtitle={t('signUp.subtitle')}
        submitLabel={t('signUp.action')}
        isSubmitting={isSubmitting}
        onSubmit={submitForm}
      >
        <IdentityFields returnKeyType="next" onSubmitEditing={() => form.setFocus('email')} />
        <EmailField onSubmitEditing={() => form.setFocus('password')} />
        {errors.email?.type === 'email_taken' && (
          <Button
            label={t('signUp.signInInstead')}
            variant="secondary"
            size="small"
            onPress={() => router.navigate('/sign-in')}
          />
        )}
        <NewPasswordFields label={t('fields.password')} onSubmit={submitForm} />
      </AuthScreen>
      <UnsavedChangesGuard hasChanges={isDirty} />
    </FormProvider>
  );
}
