import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import { OrderAgainButton } from '@/components/cart/OrderAgainButton';
import { Button, Footer, Text } from '@/components/core';
import { spacing } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLinks } from '@/hooks/useLinks';

import { isWaitOverdue } from './waitingTimes';

function WaitingFooter({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracking');
  const { callPhone } = useLinks();
  const isOverdue = isWaitOverdue(order, useCurrentTime());
  const { phone } = order.shop;

  if (!isOverdue) return <Footer caption={t('waiting.screenStaysOn')}>{null}</Footer>;

  const wasReminded = order.arrivalRemindedAt !== null && order.arrivalRespondedAt === null;
  return (
    <Footer>
      <Text role="alert" variant="label" color="gold" align="center">
        {t(wasReminded ? 'waiting.remindedStaff' : 'waiting.overdue')}
      </Text>
      {phone && (
        <Button icon="call" label={t('callShop')} variant="gold" onPress={() => callPhone(phone)} />
      )}
    </Footer>
  );
}

interface TrackingFooterProps {
  order: Order;
  onArrive: () => void;
  onCancel: () => void;
}

export function TrackingFooter({ order, onArrive, onCancel }: TrackingFooterProps): ReactElement {
  const { t } = useTranslation('tracking');

  if (!order.isActive) {
    return (
      <Footer>
        <OrderAgainButton order={order} icon="replay" />
      </Footer>
    );
  }
  if (order.status === 'arrived') return <WaitingFooter order={order} />;

  const isReady = order.status === 'ready';
  return (
    <Footer caption={t(isReady ? 'arrival.enabledHint' : 'arrival.disabledHint')}>
      <View style={styles.actions}>
        {order.status === 'submitted' && (
          <Button
            label={t('cancellation.open')}
            variant="danger"
            onPress={onCancel}
            style={styles.action}
          />
        )}
        <Button
          icon="directions-car"
          label={t('arrival.open')}
          variant="gold"
          size={isReady ? 'large' : 'regular'}
          disabled={!isReady}
          onPress={onArrive}
          style={styles.action}
        />
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
