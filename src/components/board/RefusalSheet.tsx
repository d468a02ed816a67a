import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { constraints } from '@/apis/constraints';
import { Button, type IconName, Sheet, TextField } from '@/components/core';
import { spacing } from '@/constants';
import { useOrderAction } from '@/hooks/useOrderActions';

import type { OrderSheetProps } from './cardActions';

const COMMON_REASONS = [
  { key: 'outOfStock', icon: 'remove-shopping-cart' },
  { key: 'tooBusy', icon: 'groups' },
  { key: 'closingSoon', icon: 'schedule' },
  { key: 'specialRequest', icon: 'edit-note' },
] as const satisfies { key: string; icon: IconName }[];

export function RefusalSheet({ order, visible, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation('board');
  const refusal = useOrderAction(order.id, 'refuse');
  const [typedReason, setTypedReason] = useState('');
  const [isReasonMissing, setIsReasonMissing] = useState(false);
  const pendingReason = refusal.isPending ? refusal.variables.reason : undefined;

  function refuseOrder(reason: string): void {
    setIsReasonMissing(reason === '');
    if (reason !== '' && !refusal.isPending) refusal.mutate({ reason });
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('refusal.title', { number: order.number })}
      subtitle={t('refusal.subtitle')}
      footer={
        <Button
          label={t('refusal.confirm')}
          variant="danger"
          loading={pendingReason === typedReason.trim()}
          onPress={() => refuseOrder(typedReason.trim())}
        />
      }
    >
      <View style={styles.reasons}>
        {COMMON_REASONS.map(({ key, icon }) => {
          const reason = t(`refusal.reasons.${key}`);
          return (
            <Button
              key={key}
              label={reason}
              icon={icon}
              variant="secondary"
              loading={pendingReason === reason}
              onPress={() => refuseOrder(reason)}
            />
          );
        })}
      </View>
      <TextField
        label={t('refusal.otherReason')}
        icon="edit"
        value={typedReason}
        maxLength={constraints.RefuseOrderRequest.reason.maxLength}
        error={
          isReasonMissing && typedReason.trim() === '' ? t('refusal.reasonRequired') : undefined
        }
        returnKeyType="send"
        onChangeText={setTypedReason}
        onSubmitEditing={() => refuseOrder(typedReason.trim())}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ reasons: { gap: spacing.sm } });
