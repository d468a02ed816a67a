import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components/core';

/** Says why "Place order" opened an order other than the cart's: its response had been lost. */
export function EarlierOrderSheet(): ReactElement {
  const { t } = useTranslation('tracking');
  const { isEarlierOrder } = useLocalSearchParams<{ isEarlierOrder?: string }>();
  const [isVisible, setIsVisible] = useState(isEarlierOrder === 'true');
  const closeSheet = (): void => setIsVisible(false);

  function openCart(): void {
    closeSheet();
    router.dismissTo('/cart');
  }

  return (
    <Sheet
      visible={isVisible}
      onClose={closeSheet}
      title={t('earlierOrder.title')}
      footer={
        <>
          <Button label={t('earlierOrder.viewOrder')} onPress={closeSheet} />
          <Button label={t('earlierOrder.viewCart')} variant="secondary" onPress={openCart} />
        </>
      }
    >
      <Text color="secondary">{t('earlierOrder.message')}</Text>
    </Sheet>
  );
}
