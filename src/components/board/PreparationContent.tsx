import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/core';
import { useOrderAction } from '@/hooks/useOrderActions';

import type { OrderCardProps } from './cardActions';
import { CardLines } from './CardLines';
import { CardBadges, CardHeader, CardRow, SecondaryActions } from './CardParts';
import { OrderTotal } from './CardPayment';

export function PreparationContent({ order, actions }: OrderCardProps): ReactElement {
  const { t } = useTranslation('board');
  const readiness = useOrderAction(order.id, 'ready');
  const isPacked = order.lines.every((line) => line.packed || line.acceptedQty === 0);

  return (
    <>
      <CardHeader order={order} />
      <CardBadges order={order} />
      <CardLines order={order} />
      <OrderTotal order={order} />
      <CardRow>
        <Button
          label={t('card.ready')}
          variant={isPacked ? 'success' : 'primary'}
          icon="shopping-bag"
          loading={readiness.isPending}
          onPress={() => readiness.mutate()}
          style={styles.readyButton}
        />
        <SecondaryActions order={order} actions={actions} />
      </CardRow>
    </>
  );
}

const styles = StyleSheet.create({ readyButton: { flexGrow: 1 } });
