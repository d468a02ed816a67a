import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Shop } from '@/apis/shops';
import { buildAddressChanges, createAddressDraft } from '@/components/address/addressDraft';
import { AddressField } from '@/components/address/AddressField';
import { useUpdateShop } from '@/hooks/useShopUpdates';

import { SettingsFormScreen } from './SettingsFormScreen';
import { StaffShopLoader } from './StaffShopLoader';

function AddressForm({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('settings');
  const form = useForm({ defaultValues: { address: createAddressDraft(shop) } });
  const mutation = useUpdateShop(shop.id);

  return (
    <SettingsFormScreen
      title={t('address.title')}
      subtitle={t('address.subtitle')}
      hasChanges={form.formState.isDirty}
      mutation={mutation}
      onSave={form.handleSubmit(({ address }) => mutation.mutate(buildAddressChanges(address)))}
    >
      <FormProvider {...form}>
        <AddressField />
      </FormProvider>
    </SettingsFormScreen>
  );
}

export function ShopAddressScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <StaffShopLoader title={t('address.title')}>
      {(shop) => <AddressForm shop={shop} />}
    </StaffShopLoader>
  );
}
