import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, UnsavedChangesGuard } from '@/components/core';
import { useRequestResetCode, useResetPassword } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { formatEmail } from '@/lib/email';
import { showToast } from '@/lib/toast';

import { AuthScreen } from './AuthScreen';
import { CodeField } from './CodeField';
import { EMPTY_NEW_PASSWORD, NewPasswordFields } from './NewPasswordFields';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { email = '', code = '' } = useLocalSearchParams<{ email?: string; code?: string }>();
  const requestResetCode = useRequestResetCode();
  const resetPassword = useResetPassword();
  const form = useForm({ defaultValues: { code, ...EMPTY_NEW_PASSWORD } });
  const { isDirty } = form.formState;
  const { isSubmitting, submitForm } = useFormSubmit(
    form,
    async (values) => {
      await resetPassword.mutateAsync({ email, code: values.code, password: values.password });
      showToast({ type: 'success', title: t('reset.done') });
    },
    { email: 'code' },
  );

  function resendCode(): void {
    requestResetCode.mutate(
      { email },
      { onSuccess: () => showToast({ type: 'info', title: t('reset.resent') }) },
    );
  }

  if (!email) return <Redirect href="/forgot-password" />;
  return (
    <FormProvider {...form}>
      <AuthScreen
        illustration="envelope"
        title={t('reset.title')}
        subtitle={t('reset.subtitle', { email: formatEmail(email) })}
        submitLabel={t('reset.action')}
        isSubmitting={isSubmitting}
        onSubmit={submitForm}
      >
        <CodeField
          label={t('reset.code')}
          hint={t('reset.codeHint')}
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordFields label={t('fields.newPassword')} onSubmit={submitForm} />
        <Button
          label={t('reset.resend')}
          variant="ghost"
          size="small"
          loading={requestResetCode.isPending}
          onPress={resendCode}
        />
      </AuthScreen>
      <UnsavedChangesGuard hasChanges={isDirty} />
    </FormProvider>
  );
}
