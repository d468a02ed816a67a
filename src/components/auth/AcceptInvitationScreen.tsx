import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { UnsavedChangesGuard } from '@/components/core';
import { useAcceptInvitation } from '@/hooks/useAuth';
import { useFormSubmit } from '@/hooks/useFormSubmit';

import { AuthScreen } from './AuthScreen';
import { CodeField } from './CodeField';
import { EmailField } from './EmailField';
import { IdentityFields } from './IdentityFields';
import { EMPTY_NEW_PASSWORD, NewPasswordFields } from './NewPasswordFields';
import { useTypedEmail } from './TypedEmailProvider';

/** The link auvolant://accept-invitation?email=…&code=… fills the first two fields. */
export function AcceptInvitationScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const [typedEmail] = useTypedEmail();
  const { email = typedEmail, code = '' } = useLocalSearchParams<{
    email?: string;
    code?: string;
  }>();
  const acceptInvitation = useAcceptInvitation();
  const form = useForm({
    mode: 'onTouched',
    defaultValues: { email, code, lastName: '', firstName: '', phone: '', ...EMPTY_NEW_PASSWORD },
  });
  const { isDirty } = form.formState;
  const { isSubmitting, submitForm } = useFormSubmit(form, ({ passwordConfirmation, ...body }) =>
    acceptInvitation.mutateAsync(body),
  );

  return (
    <FormProvider {...form}>
      <AuthScreen
        title={t('invitation.title')}
        subtitle={t('invitation.subtitle')}
        submitLabel={t('invitation.action')}
        isSubmitting={isSubmitting}
        onSubmit={submitForm}
      >
        <EmailField onSubmitEditing={() => form.setFocus('code')} />
        <CodeField
          label={t('invitation.code')}
          hint={t('invitation.codeHint')}
          onSubmitEditing={() => form.setFocus('lastName')}
        />
        <IdentityFields returnKeyType="next" onSubmitEditing={() => form.setFocus('password')} />
        <NewPasswordFields label={t('fields.password')} onSubmit={submitForm} />
      </AuthScreen>
      <UnsavedChangesGuard hasChanges={isDirty} />
    </FormProvider>
  );
}
