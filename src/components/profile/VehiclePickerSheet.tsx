import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Vehicle } from '@/apis/vehicles';
import {
  Button,
  ColourSwatch,
  DiscardChangesSheet,
  OptionCard,
  Sheet,
  Text,
} from '@/components/core';
import { sizes, spacing } from '@/constants';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useLabels } from '@/hooks/useLabels';
import { useMe, useSaveVehicle } from '@/hooks/useMe';
import { EMPTY_VEHICLE, VEHICLE_FIELD_NAMES } from '@/lib/vehicles';

import { VehicleFields } from './VehicleFields';
import { MAX_VEHICLE_COUNT } from './vehicleLimit';

interface VehiclePickerSheetProps {
  visible: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
  selected: Pick<Vehicle, 'plate'> | null;
  onSelect: (vehicle: Vehicle) => void;
}

/** Chooses one of the customer's vehicles, or saves a new one and chooses it. */
export function VehiclePickerSheet({
  visible,
  onClose,
  selected,
  onSelect,
}: VehiclePickerSheetProps): ReactElement {
  const { t } = useTranslation('account');
  const { getVehicleLabel } = useLabels();
  const vehicles = useMe().data?.vehicles ?? [];
  const saveVehicle = useSaveVehicle();
  const [hasOpenedForm, setHasOpenedForm] = useState(false);
  const [isDiscardVisible, setIsDiscardVisible] = useState(false);
  const form = useForm({ defaultValues: { vehicle: EMPTY_VEHICLE } });
  const { isDirty } = form.formState;
  const { isSubmitting, submitForm } = useFormSubmit(
    form,
    async (values) => {
      const { vehicle } = await saveVehicle.mutateAsync(values.vehicle);
      if (vehicle) selectVehicle(vehicle);
    },
    VEHICLE_FIELD_NAMES,
  );

  function closeSheet(): void {
    onClose();
    setHasOpenedForm(false);
    setIsDiscardVisible(false);
    form.reset();
  }

  function selectVehicle(vehicle: Vehicle): void {
    onSelect(vehicle);
    closeSheet();
  }

  if (hasOpenedForm || vehicles.length === 0 || isDirty) {
    return (
      <Sheet
        visible={visible}
        onClose={isDirty ? () => setIsDiscardVisible(true) : closeSheet}
        title={t('vehicle.add')}
        subtitle={t('vehicle.purpose')}
        footer={<Button label={t('vehicle.save')} loading={isSubmitting} onPress={submitForm} />}
      >
        <FormProvider {...form}>
          <VehicleFields />
        </FormProvider>
        <DiscardChangesSheet
          visible={isDiscardVisible}
          onClose={() => setIsDiscardVisible(false)}
          onDiscard={closeSheet}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      visible={visible}
      onClose={closeSheet}
      title={t('vehicle.choose')}
      subtitle={t('vehicle.purpose')}
      footer={
        vehicles.length < MAX_VEHICLE_COUNT ? (
          <Button
            label={t('vehicle.add')}
            icon="add"
            variant="secondary"
            onPress={() => setHasOpenedForm(true)}
          />
        ) : (
          <Text variant="small" color="muted" align="center">
            {t('vehicle.limit', { limit: MAX_VEHICLE_COUNT })}
          </Text>
        )
      }
    >
      <View role="radiogroup" aria-label={t('vehicle.choose')} style={styles.options}>
        {vehicles.map((vehicle) => (
          <OptionCard
            key={vehicle.id}
            title={vehicle.plate}
            description={getVehicleLabel(vehicle)}
            leading={<ColourSwatch colour={vehicle.colour} size={sizes.iconLarge} />}
            selected={vehicle.plate === selected?.plate}
            onPress={() => selectVehicle(vehicle)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
