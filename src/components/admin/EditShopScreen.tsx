import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Shop } from '@/apis/shops';
import { DetailHeader, QueryFallbackScreen } from '@/components/core';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { usePartner } from '@/hooks/usePartners';
import { useUpdateShop } from '@/hooks/useShopUpdates';

import { buildShopFormValues, buildShopRequest, ShopFormFields } from './ShopFormFields';

function EditShopForm({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('admin');
  const form = useForm({ defaultValues: buildShopFormValues(shop) });
  const mutation = useUpdateShop(shop.id, ['validation_error']);
  const { submitForm } = useFormSubmit(form, (values) =>
    mutation.mutateAsync(buildShopRequest(values)),
  );

  return (
    <SettingsFormScreen
      glow
      title={t('form.editTitle')}
      subtitle={shop.name}
      hasChanges={form.formState.isDirty}
      mutation={mutation}
      onSave={submitForm}
    >
      <FormProvider {...form}>
        <ShopFormFields onSubmit={submitForm} />
      </FormProvider>
    </SettingsFormScreen>
  );
}

export function EditShopScreen({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation('admin');
  const query = usePartner(shopId);
  if (query.data) return <EditShopForm shop={query.data} />;
  return (
    <QueryFallbackScreen glow query={query} header={<DetailHeader title={t('form.editTitle')} />} />
  );
}
