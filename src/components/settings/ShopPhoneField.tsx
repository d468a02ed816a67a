import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { constraints } from '@/apis/constraints';
import { FormTextField } from '@/components/core';
import { getPhoneRules } from '@/lib/fieldRules';

/** The optional `phone` field of the enclosing FormProvider. */
export function ShopPhoneField({ onSubmit }: { onSubmit: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  const { control } = useFormContext<{ phone: string }>();
  return (
    <FormTextField
      control={control}
      name="phone"
      rules={{ validate: (phone) => !phone.trim() || getPhoneRules().validate(phone) }}
      label={t('phone.label')}
      hint={t('phone.help')}
      icon="call"
      keyboardType="phone-pad"
      autoComplete="off"
      maxLength={constraints.UpdateShopRequest.phone.maxLength}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
