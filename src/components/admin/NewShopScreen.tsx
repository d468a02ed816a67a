import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, DetailHeader, Footer, Screen, UnsavedChangesGuard } from '@/components/core';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCreateShop } from '@/hooks/usePartners';
import { showToast } from '@/lib/toast';

import { buildShopFormValues, buildShopRequest, ShopFormFields } from './ShopFormFields';

export function NewShopScreen(): ReactElement {
  const { t } = useTranslation('admin');
  const form = useForm({ defaultValues: buildShopFormValues() });
  const { mutateAsync, data: createdShop } = useCreateShop();
  const { isSubmitting, submitForm } = useFormSubmit(form, (values) =>
    mutateAsync(buildShopRequest(values)),
  );

  // An effect, so that the guard has been lifted by the time the screen is replaced.
  useEffect(() => {
    if (createdShop) {
      showToast({ type: 'success', title: t('form.created'), message: t('form.createdMessage') });
      router.replace(`/partner/${createdShop.id}`);
    }
  }, [createdShop, t]);

  return (
    <Screen
      glow
      header={<DetailHeader title={t('form.newTitle')} />}
      footer={
        <Footer>
          <Button label={t('form.create')} loading={isSubmitting} onPress={submitForm} />
        </Footer>
      }
    >
      <UnsavedChangesGuard hasChanges={form.formState.isDirty && !createdShop} />
      <FormProvider {...form}>
        <ShopFormFields onSubmit={submitForm} />
      </FormProvider>
    </Screen>
  );
}
