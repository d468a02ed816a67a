import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/apis/orders';
import { Button } from '@/components/core';

import { ReplaceCartSheet } from './ReplaceCartSheet';
import { useOrderAgainPrompt } from './useOrderAgainPrompt';

interface OrderAgainButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'icon' | 'style'
> {
  order: Order;
}

export function OrderAgainButton({ order, ...buttonProps }: OrderAgainButtonProps): ReactElement {
  const { t } = useTranslation('cart');
  const { requestOrderAgain, isPending, sheetProps } = useOrderAgainPrompt(order);
  return (
    <>
      <Button
        {...buttonProps}
        label={t('orderAgain')}
        loading={isPending}
        onPress={requestOrderAgain}
      />
      <ReplaceCartSheet {...sheetProps} />
    </>
  );
}
