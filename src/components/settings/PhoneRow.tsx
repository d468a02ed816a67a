import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Shop } from '@/apis/shops';
import { Button, Row, Sheet } from '@/components/core';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateShop } from '@/hooks/useShopUpdates';
import { formatPhone } from '@/lib/phone';

import { ShopPhoneField } from './ShopPhoneField';

export function PhoneRow({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('settings');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const storedPhone = shop.phone ? formatPhone(shop.phone) : '';
  // The form outlives the sheet, so closing it by accident loses nothing.
  const form = useForm({ values: { phone: storedPhone } });
  const { mutateAsync } = useUpdateShop(shop.id, ['validation_error']);
  const closeSheet = (): void => setIsSheetVisible(false);
  const { isSubmitting, submitForm } = useFormSubmit(form, ({ phone }) =>
    mutateAsync({ phone: phone.trim() || null }, { onSuccess: closeSheet }),
  );

  return (
    <>
      <Row
        icon="call"
        label={t('phone.title')}
        description={storedPhone || t('notSet')}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={closeSheet}
        title={t('phone.title')}
        footer={<Button label={t('save')} loading={isSubmitting} onPress={submitForm} />}
      >
        <FormProvider {...form}>
          <ShopPhoneField onSubmit={submitForm} />
        </FormProvider>
      </Sheet>
    </>
  );
}
