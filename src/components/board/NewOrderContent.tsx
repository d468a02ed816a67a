import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core';
import { spacing } from '@/constants';
import { useOrderAction } from '@/hooks/useOrderActions';

import type { OrderCardProps } from './cardActions';
import { CardLines } from './CardLines';
import { CallButton, CardBadges, CardHeader, CardNote, CardRow } from './CardParts';
import { OrderTotal } from './CardPayment';
import { TimeLeftBadge } from './OrderTimers';
import { useBoardLayout } from './useBoardLayout';

export function NewOrderContent({ order, actions }: OrderCardProps): ReactElement {
  const { t } = useTranslation('board');
  const acceptance = useOrderAction(order.id, 'accept');
  const { isNarrow } = useBoardLayout();
  const adjustLabel = t('card.adjust', { minutes: order.shop.preparationMinutes });

  return (
    <>
      <CardHeader order={order} badge={<TimeLeftBadge order={order} />} />
      <CardBadges order={order} />
      <CardLines order={order} />
      <OrderTotal order={order} />
      {order.isAcceptancePending && (
        <CardNote icon="hourglass-top" color="gold" text={t('card.acceptancePending')} />
      )}
      {order.captureDeclineReason !== null && (
        <CardNote icon="credit-card-off" color="danger" text={t('card.captureDeclined')} />
      )}
      <CardRow>
        <Button
          label={t('card.refuse')}
          variant="secondary"
          onPress={() => actions.openSheet('refusal', order)}
          style={styles.refuseButton}
        />
        <Button
          label={t('card.accept')}
          loading={acceptance.isPending}
          onPress={() => acceptance.mutate({})}
          style={styles.acceptButton}
        />
      </CardRow>
      <View style={styles.options}>
        <Button
          label={isNarrow ? t('card.adjustShort') : adjustLabel}
          variant="ghost"
          size="small"
          icon="tune"
          disabled={order.isAcceptancePending}
          onPress={() => actions.openSheet('acceptance', order)}
          style={styles.adjustButton}
        />
        <CallButton order={order} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  refuseButton: { flexGrow: 1 },
  acceptButton: { flexGrow: 3 },
  options: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
  },
  adjustButton: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
