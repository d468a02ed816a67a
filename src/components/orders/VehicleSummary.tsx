import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/apis/types';
import { NumberPlate, Text } from '@/components/core';
import { spacing } from '@/constants';
import { useLabels } from '@/hooks/useLabels';

interface VehicleSummaryProps {
  vehicle: Schemas['OrderVehicleResponse'];
  /** Names what pressing the enclosing card does. */
  actionLabel?: string;
}

export function VehicleSummary({ vehicle, actionLabel }: VehicleSummaryProps): ReactElement {
  const { getVehicleLabel } = useLabels();
  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.vehicle]}>
        <NumberPlate plate={vehicle.plate} />
        <Text variant="label">{getVehicleLabel(vehicle)}</Text>
      </View>
      {actionLabel && (
        <Text variant="label" color="action">
          {actionLabel}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  vehicle: { flex: 1, flexWrap: 'wrap' },
});
