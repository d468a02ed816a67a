import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrentPasswordField } from '@/components/auth/CurrentPasswordField';
import { EMPTY_NEW_PASSWORD, NewPasswordFields } from '@/components/auth/NewPasswordFields';
import { Button, DetailHeader, Footer, Screen, UnsavedChangesGuard } from '@/components/core';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useChangePassword } from '@/hooks/useMe';
import { showToast } from '@/lib/toast';

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth']);
  const changePassword = useChangePassword();
  const form = useForm({ defaultValues: { currentPassword: '', ...EMPTY_NEW_PASSWORD } });
  const { isDirty } = form.formState;
  const { isSubmitting, submitForm } = useFormSubmit(
    form,
    async ({ currentPassword, password }) => {
      await changePassword.mutateAsync({ currentPassword, newPassword: password });
      showToast({ type: 'success', title: t('password.saved') });
    },
    { newPassword: 'password' },
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<DetailHeader title={t('password.title')} />}
        footer={
          <Footer caption={t('password.consequence')}>
            <Button label={t('password.save')} loading={isSubmitting} onPress={submitForm} />
          </Footer>
        }
      >
        <CurrentPasswordField
          name="currentPassword"
          label={t('password.current')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordFields label={t('auth:fields.newPassword')} onSubmit={submitForm} />
      </Screen>
      <UnsavedChangesGuard hasChanges={isDirty} isSaved={changePassword.isSuccess} />
    </FormProvider>
  );
}
