import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { constraints } from '@/apis/constraints';
import { Button, Icon, type IconName, Row, RowGroup, Sheet, TextField } from '@/components/core';
import { colors } from '@/constants';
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
      <RowGroup title={t('refusal.commonReasons')}>
        {COMMON_REASONS.map(({ key, icon }) => {
          const reason = t(`refusal.reasons.${key}`, { lng: order.customer.language });
          return (
            <Row
              key={key}
              label={t(`refusal.reasons.${key}`)}
              icon={icon}
              tone="neutral"
              trailing={
                pendingReason === reason ? (
                  <ActivityIndicator color={colors.danger} />
                ) : (
                  <Icon name="send" color="danger" />
                )
              }
              onPress={() => refuseOrder(reason)}
            />
          );
        })}
      </RowGroup>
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
