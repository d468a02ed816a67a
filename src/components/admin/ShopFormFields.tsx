import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { constraints } from '@/apis/constraints';
import type { NewShop } from '@/apis/partners';
import type { Shop } from '@/apis/shops';
import {
  type AddressDraft,
  buildAddressChanges,
  createAddressDraft,
} from '@/components/address/addressDraft';
import { AddressField } from '@/components/address/AddressField';
import { FormTextField } from '@/components/core';
import { ShopPhoneField } from '@/components/settings/ShopPhoneField';
import { getRequiredRules } from '@/lib/fieldRules';
import { formatPhone } from '@/lib/phone';

import { CategoryField } from './CategoryField';

interface ShopFormValues {
  name: string;
  address: AddressDraft;
  category: string;
  phone: string;
}

export function buildShopFormValues(shop?: Shop): ShopFormValues {
  return {
    name: shop?.name ?? '',
    address: createAddressDraft(shop),
    category: shop?.category ?? '',
    phone: shop?.phone ? formatPhone(shop.phone) : '',
  };
}

export function buildShopRequest({ name, address, category, phone }: ShopFormValues): NewShop {
  return { name, category, phone: phone.trim() || null, ...buildAddressChanges(address) };
}

/** The fields of a shop, for an enclosing FormProvider made from `buildShopFormValues`. */
export function ShopFormFields({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { t } = useTranslation('admin');
  const { control, setFocus } = useFormContext<ShopFormValues>();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={getRequiredRules()}
        label={t('form.name')}
        icon="storefront"
        maxLength={constraints.CreateShopRequest.name.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('address')}
      />
      <AddressField />
      <CategoryField />
      <ShopPhoneField onSubmit={onSubmit} />
    </>
  );
}
