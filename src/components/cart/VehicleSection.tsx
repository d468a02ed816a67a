import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/apis/vehicles';
import { Card, Row, RowGroup, Section } from '@/components/core';
import { VehicleSummary } from '@/components/orders/VehicleSummary';
import { VehiclePickerSheet } from '@/components/profile/VehiclePickerSheet';
import { setCheckoutChoices } from '@/store/cart';

export function VehicleSection({ vehicle }: { vehicle: Vehicle | null }): ReactElement {
  const { t } = useTranslation('cart');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);

  return (
    <Section title={t('vehicle.title')}>
      {vehicle ? (
        <Card aria-label={t('vehicle.changeLabel', { plate: vehicle.plate })} onPress={openPicker}>
          <VehicleSummary vehicle={vehicle} actionLabel={t('vehicle.change')} />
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
