import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order, TerminationReason } from '@/apis/orders';
import { Button, Checkbox, OptionCard, Sheet, Text, useIsTextLarge } from '@/components/core';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useOrderAction } from '@/hooks/useOrderActions';
import { showToast } from '@/lib/toast';

import { PHASE_APPEARANCES } from './orderPhase';
import type { OrderSheetProps } from './orderSheet';

const REASONS: TerminationReason[] = ['no_show', 'collected_inside', 'cannot_fulfil'];

export function canTerminateOrder(order: Order): boolean {
  return order.isActive && order.status !== 'submitted';
}

/** Lets staff or the operator close an order that will not be handed over at the car. */
export function TerminationSheet({ order, visible, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation('orders');
  const amount = useFormatters().formatMoney(order.totalCents);
  const isTextLarge = useIsTextLarge();
  const termination = useOrderAction(order.id, 'terminate');
  const [reason, setReason] = useState<TerminationReason | null>(null);
  const [isRefundChosen, setIsRefundChosen] = useState(false);
  const [isPaymentCollected, setIsPaymentCollected] = useState(false);

  const isCardOrder = order.paymentMethod === 'card_in_app';
  const isRefundOptional = isCardOrder && reason === 'no_show';
  const needsPayment = !isCardOrder && reason === 'collected_inside';
  const isRefunded = isRefundOptional ? isRefundChosen : isCardOrder && reason === 'cannot_fulfil';

  function closeSheet(): void {
    onClose();
    setReason(null);
    setIsRefundChosen(false);
    setIsPaymentCollected(false);
  }

  function terminateOrder(): void {
    if (reason === null) return;
    const body = { reason, refund: isRefunded, paymentCollected: needsPayment };
    termination.mutate(body, {
      onSuccess: () => {
        showToast({ type: 'success', title: t('termination.done', { number: order.number }) });
        closeSheet();
      },
    });
  }

  // With large text the warning scrolls, or the footer would leave no room for the reasons.
  const warning = (
    <Text variant="small" color="muted" align="center">
      {t('termination.warning')}
    </Text>
  );
  const footer = (
    <>
      {isRefundOptional && (
        <Checkbox
          label={t('termination.refund', { amount })}
          checked={isRefundChosen}
          onChange={setIsRefundChosen}
        />
      )}
      {needsPayment && (
        <Checkbox
          label={t('termination.paymentCollected', { amount })}
          checked={isPaymentCollected}
          onChange={setIsPaymentCollected}
        />
      )}
      <Button
        label={isRefunded ? t('termination.confirmRefund', { amount }) : t('termination.confirm')}
        variant="danger"
        disabled={reason === null || (needsPayment && !isPaymentCollected)}
        loading={termination.isPending}
        onPress={terminateOrder}
      />
      {!isTextLarge && warning}
    </>
  );

  return (
    <Sheet
      visible={visible && order.isActive}
      onClose={closeSheet}
      title={t('termination.title', { number: order.number })}
      subtitle={t('termination.reason')}
      footer={footer}
    >
      <View role="radiogroup" aria-label={t('termination.reason')} style={styles.reasons}>
        {REASONS.map((option) => (
          <OptionCard
            key={option}
            icon={PHASE_APPEARANCES[option].icon}
            title={t(`termination.reasons.${option}`)}
            description={t(`termination.effects.${order.paymentMethod}.${option}`, { amount })}
            selected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      {isTextLarge && warning}
    </Sheet>
  );
}

const styles = StyleSheet.create({ reasons: { gap: spacing.sm } });
