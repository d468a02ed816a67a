import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Vehicle } from '@/apis/vehicles';
import { ColourSwatch, Row, RowGroup } from '@/components/core';
import { sizes } from '@/constants';
import { useLabels } from '@/hooks/useLabels';

import { MAX_VEHICLE_COUNT } from './vehicleLimit';

export function VehicleRows({ vehicles }: { vehicles: Vehicle[] }): ReactElement {
  const { t } = useTranslation('account');
  const { getVehicleLabel } = useLabels();
  const isFull = vehicles.length >= MAX_VEHICLE_COUNT;

  return (
    <RowGroup
      title={t('groups.vehicles')}
      caption={isFull ? t('vehicle.limitInProfile', { limit: MAX_VEHICLE_COUNT }) : undefined}
    >
      {vehicles.map((vehicle) => (
        <Row
          key={vehicle.id}
          label={vehicle.plate}
          description={getVehicleLabel(vehicle)}
          leading={
            <View style={styles.swatch}>
              <ColourSwatch colour={vehicle.colour} size={sizes.iconLarge} />
            </View>
          }
          onPress={() =>
            router.navigate({ pathname: '/account/vehicle', params: { id: vehicle.id } })
          }
        />
      ))}
      {!isFull && (
        <Row
          icon="add"
          tone="gold"
          label={t('vehicle.add')}
          description={vehicles.length === 0 ? t('vehicle.purpose') : undefined}
          onPress={() => router.navigate('/account/vehicle')}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  swatch: { width: sizes.iconTile, alignItems: 'center' },
});
