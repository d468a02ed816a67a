import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/core';
import type { OrderSheetProps } from '@/components/orders/orderSheet';
import { useOrderAction } from '@/hooks/useOrderActions';

export function CancellationSheet({ order, visible, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation('tracking');
  const { mutate: cancelOrder, isPending } = useOrderAction(order.id, 'cancel');

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('cancellation.title')}
      message={t(`cancellation.message.${order.paymentMethod}`)}
      confirmLabel={t('cancellation.confirm')}
      confirmVariant="danger"
      cancelLabel={t('cancellation.keep')}
      loading={isPending}
      onConfirm={() => cancelOrder(undefined, { onSuccess: onClose })}
    />
  );
}
