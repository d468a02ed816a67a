import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { User } from '@/apis/account';
import { IdentityFields, type IdentityValues } from '@/components/auth/IdentityFields';
import {
  Button,
  DetailHeader,
  Footer,
  Row,
  RowGroup,
  Screen,
  UnsavedChangesGuard,
} from '@/components/core';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateProfile } from '@/hooks/useMe';
import { formatEmail } from '@/lib/email';
import { formatPhone } from '@/lib/phone';
import { showToast } from '@/lib/toast';

import { UserLoader } from './UserLoader';

function DetailsForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('account');
  const updateProfile = useUpdateProfile();
  const form = useForm<IdentityValues>({
    defaultValues: {
      lastName: user.lastName,
      firstName: user.firstName,
      phone: user.phone ? formatPhone(user.phone) : '',
    },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { isSubmitting, submitForm } = useFormSubmit(form, async (values) => {
    // The form may have started from a cached copy, so untouched fields are left out.
    await updateProfile.mutateAsync({
      lastName: dirtyFields.lastName ? values.lastName : undefined,
      firstName: dirtyFields.firstName ? values.firstName : undefined,
      phone: dirtyFields.phone ? values.phone : undefined,
    });
    showToast({ type: 'success', title: t('details.saved') });
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={<DetailHeader title={t('details.title')} />}
        footer={
          <Footer>
            <Button label={t('details.save')} loading={isSubmitting} onPress={submitForm} />
          </Footer>
        }
      >
        {/* An operator is created from the command line, with no phone. */}
        <IdentityFields
          isPhoneRequired={user.phone !== null}
          hint={user.role === 'customer' ? t('details.visibility') : undefined}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <RowGroup>
          <Row
            icon="mail-outline"
            tone="neutral"
            label={t('details.email')}
            description={formatEmail(user.email)}
          />
        </RowGroup>
      </Screen>
      <UnsavedChangesGuard hasChanges={isDirty} isSaved={updateProfile.isSuccess} />
    </FormProvider>
  );
}

export function DetailsScreen(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <UserLoader title={t('details.title')}>{(user) => <DetailsForm user={user} />}</UserLoader>
  );
}
