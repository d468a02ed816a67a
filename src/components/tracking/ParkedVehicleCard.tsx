import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import { Button, Card, Divider, IconTile, Text } from '@/components/core';
import { VehicleSummary } from '@/components/orders/VehicleSummary';
import { spacing } from '@/constants';

interface ParkedVehicleCardProps {
  order: Order;
  onEditNote: () => void;
}

/** What staff are looking for. */
export function ParkedVehicleCard({ order, onEditNote }: ParkedVehicleCardProps): ReactElement {
  const { t } = useTranslation('tracking');
  const { parkingNote, vehicleSnapshot } = order;

  return (
    <Card style={styles.card}>
      {vehicleSnapshot && <VehicleSummary vehicle={vehicleSnapshot} />}
      <Divider />
      <View style={styles.noteRow}>
        <IconTile name="local-parking" tone="gold" />
        <Text color={parkingNote ? 'primary' : 'muted'} style={styles.note}>
          {parkingNote ?? t('parkingNote.none')}
        </Text>
        <Button
          label={t(parkingNote ? 'parkingNote.edit' : 'parkingNote.add')}
          accessibilityLabel={t(parkingNote ? 'parkingNote.editLabel' : 'parkingNote.addLabel')}
          variant="secondary"
          size="small"
          onPress={onEditNote}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  noteRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  note: { flex: 1 },
});
