import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Order, postOrderAction } from '@/apis/orders';
import { Button, ColourSwatch, Icon, NumberPlate, Text } from '@/components/core';
import { sizes, spacing } from '@/constants';
import { useLabels } from '@/hooks/useLabels';
import { useOrderMutation } from '@/hooks/useOrderActions';
import { needsAgeCheck } from './boardRules';

import { ArrivalAnswers } from './ArrivalAnswers';
import type { OrderCardProps } from './cardActions';
import { CardLines } from './CardLines';
import { CardHeader, CardNote, CardRow, SecondaryActions } from './CardParts';
import { AmountDue } from './CardPayment';
import { WaitTimer } from './OrderTimers';
import { useBoardLayout } from './useBoardLayout';

/** Heading type would spread a longer text over the whole card. */
const MAX_HEADING_LENGTH = 24;

function WaitingVehicle({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('board');
  const { getVehicleLabel } = useLabels();
  const { plateSize } = useBoardLayout();
  const { vehicleSnapshot: vehicle, parkingNote } = order;
  const vehicleLabel = vehicle ? getVehicleLabel(vehicle) : '';
  const hasLongText = Math.max(vehicleLabel.length, parkingNote?.length ?? 0) > MAX_HEADING_LENGTH;
  const variant = hasLongText ? 'bodyStrong' : 'heading';

  return (
    <View style={styles.vehicle}>
      {vehicle && <NumberPlate plate={vehicle.plate} size={plateSize} />}
      <View style={hasLongText ? styles.longDetails : styles.details}>
        {vehicle && (
          <View style={styles.detail}>
            <ColourSwatch colour={vehicle.colour} size={sizes.iconLarge} />
            <Text variant={variant} style={styles.detailText}>
              {vehicleLabel}
            </Text>
          </View>
        )}
        {parkingNote ? (
          <View style={styles.detail}>
            <Icon name="local-parking" size={sizes.iconLarge} color="gold" />
            <Text
              variant={variant}
              accessibilityLabel={t('outside.parkingNote', { note: parkingNote })}
              style={styles.detailText}
            >
              {parkingNote}
            </Text>
          </View>
        ) : null}
      </View>
    </View>
  );
}

export function OutsideContent({ order, actions }: OrderCardProps): ReactElement {
  const { t } = useTranslation('board');
  // Not a callback of `mutate`, which is dropped if the live event removes this card first.
  const handover = useOrderMutation<void>(async () => {
    const handedOverOrder = await postOrderAction(order.id, 'handover', {});
    actions.confirmHandover(handedOverOrder);
    return handedOverOrder;
  });

  function handOverOrder(): void {
    if (order.paymentMethod === 'pay_at_car') actions.openSheet('handover', order);
    else handover.mutate();
  }

  const waitTime = (
    <View accessible style={styles.waitTime}>
      <WaitTimer order={order} variant="title" />
      <Text variant="small" color="muted">
        {t('outside.waiting')}
      </Text>
    </View>
  );

  return (
    <>
      <CardHeader order={order} trailing={waitTime} />
      <WaitingVehicle order={order} />
      <CardLines order={order} />
      {needsAgeCheck(order) && (
        <CardNote icon="badge" color="danger" text={t('outside.ageCheck')} />
      )}
      <AmountDue order={order} />
      <ArrivalAnswers order={order} />
      <CardRow>
        <Button
          label={t('outside.handedOver')}
          variant="success"
          icon="check"
          loading={handover.isPending}
          onPress={handOverOrder}
          style={styles.handoverButton}
        />
        <SecondaryActions order={order} actions={actions} />
      </CardRow>
    </>
  );
}

const styles = StyleSheet.create({
  waitTime: { alignItems: 'flex-end' },
  vehicle: { alignItems: 'center', gap: spacing.md },
  details: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  longDetails: { alignSelf: 'stretch', gap: spacing.sm },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  detailText: { flexShrink: 1 },
  handoverButton: { flexGrow: 1 },
});
