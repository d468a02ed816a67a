import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { constraints } from '@/apis/constraints';
import type { NewShop } from '@/apis/partners';
import type { Shop } from '@/apis/shops';
import {
  type AddressDraft,
  buildAddressChanges,
  createAddressDraft,
} from '@/components/address/addressDraft';
import { AddressField } from '@/components/address/AddressField';
import { Chip, ChipRow, FieldError, FormTextField, Illustration, Text } from '@/components/core';
import { ShopPhoneField } from '@/components/settings/ShopPhoneField';
import { sizes, spacing } from '@/constants';
import { useLabels } from '@/hooks/useLabels';
import { getRequiredRules } from '@/lib/fieldRules';
import { formatPhone } from '@/lib/phone';
import { getTradeIllustration, isKnownTrade, TRADES } from '@/lib/trades';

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

function CategoryField(): ReactElement {
  const { t } = useTranslation('admin');
  const { getTradeLabel } = useLabels();
  const { field, fieldState, formState } = useController<ShopFormValues, 'category'>({
    name: 'category',
    rules: { required: t('form.categoryMissing') },
  });
  // A shop created through the API may have a category of its own.
  const storedCategory = formState.defaultValues?.category;
  const categories =
    storedCategory && !isKnownTrade(storedCategory) ? [storedCategory, ...TRADES] : TRADES;

  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary">
        {t('form.category')}
      </Text>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      <ChipRow wrap>
        {categories.map((category) => (
          <Chip
            key={category}
            label={getTradeLabel(category)}
            leading={<Illustration name={getTradeIllustration(category)} size={sizes.icon} />}
            selected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipRow>
    </View>
  );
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

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
