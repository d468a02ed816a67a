import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Vehicle } from '@/apis/vehicles';
import { Card, NumberPlate, Row, RowGroup, Section, Text } from '@/components/core';
import { VehiclePickerSheet } from '@/components/profile/VehiclePickerSheet';
import { spacing } from '@/constants';
import { useLabels } from '@/hooks/useLabels';
import { setCheckoutChoices } from '@/store/cart';

export function VehicleSection({ vehicle }: { vehicle: Vehicle | null }): ReactElement {
  const { t } = useTranslation('cart');
  const { getVehicleLabel } = useLabels();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);

  return (
    <Section title={t('vehicle.title')}>
      {vehicle ? (
        <Card
          aria-label={t('vehicle.changeLabel', { plate: vehicle.plate })}
          onPress={openPicker}
          style={styles.card}
        >
          <View style={styles.vehicle}>
            <NumberPlate plate={vehicle.plate} />
            <Text variant="label">{getVehicleLabel(vehicle)}</Text>
          </View>
          <Text variant="label" color="action">
            {t('vehicle.change')}
          </Text>
        </Card>
      ) : (
        <RowGroup>
          <Row
            icon="directions-car"
            label={t('vehicle.add')}
            description={t('vehicle.addDetail')}
            onPress={openPicker}
          />
        </RowGroup>
      )}
      <VehiclePickerSheet
        visible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selected={vehicle}
        onSelect={({ id }) => setCheckoutChoices({ vehicleId: id })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  vehicle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
