import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/core';
import { useRequestResetCode } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { AuthScreen } from './AuthScreen';
import { EmailField } from './EmailField';
import { useTypedEmail } from './TypedEmailProvider';

function openResetPassword({ email }: { email: string }): void {
  router.navigate({ pathname: '/reset-password', params: { email: email.trim() } });
}

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const [email] = useTypedEmail();
  const requestResetCode = useRequestResetCode();
  const form = useForm({ defaultValues: { email } });
  const { isSubmitting, submitForm } = useFormSubmit(form, async (values) => {
    await requestResetCode.mutateAsync(values);
    openResetPassword(values);
  });

  return (
    <FormProvider {...form}>
      <AuthScreen
        illustration="key"
        title={t('forgot.title')}
        subtitle={t('forgot.subtitle')}
        submitLabel={t('forgot.action')}
        isSubmitting={isSubmitting}
        onSubmit={submitForm}
      >
        <EmailField returnKeyType="send" onSubmitEditing={submitForm} />
        <Button
          label={t('forgot.hasCode')}
          variant="ghost"
          size="small"
          onPress={() => void form.handleSubmit(openResetPassword)()}
        />
      </AuthScreen>
    </FormProvider>
  );
}
