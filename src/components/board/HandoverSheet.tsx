import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/apis/orders';
import { Card, ConfirmSheet } from '@/components/core';
import { useOrderAction } from '@/hooks/useOrderActions';
import { needsAgeCheck } from './boardRules';

import type { OrderSheetProps } from './cardActions';
import { CardHeader, CardNote } from './CardParts';
import { AmountDue } from './CardPayment';

interface HandoverSheetProps extends OrderSheetProps {
  onHandedOver: (order: Order) => void;
}

/** Asks whether a pay-at-car order has been paid. */
export function HandoverSheet({
  order,
  visible,
  onClose,
  onHandedOver,
}: HandoverSheetProps): ReactElement {
  const { t } = useTranslation('board');
  const handover = useOrderAction(order.id, 'handover');

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('handover.title')}
      confirmLabel={t('handover.confirm')}
      confirmVariant="success"
      cancelLabel={t('handover.cancel')}
      loading={handover.isPending}
      onConfirm={() => handover.mutate({ paymentCollected: true }, { onSuccess: onHandedOver })}
    >
      <Card tone="gold">
        <CardHeader order={order} />
        <AmountDue order={order} />
      </Card>
      {needsAgeCheck(order) && (
        <CardNote icon="badge" color="danger" text={t('outside.ageCheck')} />
      )}
    </ConfirmSheet>
  );
}
