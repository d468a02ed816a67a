import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, NumberPlate } from '@/components/core';
import { spacing } from '@/constants';

import type { OrderCardProps } from './cardActions';
import { CardLines } from './CardLines';
import { CallButton, CardBadges, CardHeader } from './CardParts';
import { AmountDue } from './CardPayment';

export function ReadyContent({ order, actions }: OrderCardProps): ReactElement {
  const { t } = useTranslation('board');
  const vehicle = order.vehicleSnapshot;

  return (
    <>
      <CardHeader order={order} />
      <CardBadges order={order} />
      <CardLines order={order} />
      <AmountDue order={order} />
      <View style={styles.footer}>
        {vehicle && <NumberPlate plate={vehicle.plate} />}
        <View style={styles.actions}>
          <Button
            label={t('card.closeOrder')}
            variant="secondary"
            size="small"
            onPress={() => actions.openSheet('termination', order)}
            style={styles.closeButton}
          />
          <CallButton order={order} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  actions: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm, maxWidth: '100%' },
  closeButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
