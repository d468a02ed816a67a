import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Vehicle } from '@/apis/vehicles';
import { Button, Card, Sheet } from '@/components/core';
import type { OrderSheetProps } from '@/components/orders/orderSheet';
import { VehicleSummary } from '@/components/orders/VehicleSummary';
import { VehicleFields } from '@/components/profile/VehicleFields';
import { VehiclePickerSheet } from '@/components/profile/VehiclePickerSheet';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { meKeys, useMe } from '@/hooks/useMe';
import { useOrderAction } from '@/hooks/useOrderActions';
import { EMPTY_VEHICLE } from '@/lib/vehicles';

import { ParkingNoteField } from './ParkingNoteField';

/** The "I'm outside" sheet. What was typed stays if the sheet is closed and opened again. */
export function ArrivalSheet({ order, visible, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation('tracking');
  const queryClient = useQueryClient();
  const { data: user } = useMe();
  const form = useForm({ defaultValues: { vehicle: EMPTY_VEHICLE } });
  const [note, setNote] = useState('');
  const [pickedVehicle, setPickedVehicle] = useState<Vehicle | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const knownVehicle = pickedVehicle ?? order.vehicleSnapshot ?? user?.vehicle;
  const arrival = useOrderAction(order.id, 'arrive', {
    // Field errors have a place only while the vehicle fields are shown.
    handledErrorCodes: knownVehicle ? [] : ['validation_error'],
  });

  const { isSubmitting, submitForm } = useFormSubmit(form, async (values) => {
    const { plate, colour, model } = knownVehicle ?? values.vehicle;
    await arrival.mutateAsync({
      parkingNote: note.trim() || null,
      vehicle: { plate, colour, model: model || null },
    });
    // The server saves the vehicle in the profile.
    void queryClient.invalidateQueries({ queryKey: meKeys.all });
    onClose();
  });

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('arrival.title')}
      subtitle={t(knownVehicle ? 'arrival.subtitle' : 'arrival.vehicleNeeded')}
      footer={
        <Button
          icon="notifications-active"
          label={t('arrival.confirm')}
          variant="gold"
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {knownVehicle ? (
        <>
          <Card
            aria-label={t('arrival.changeVehicleLabel', { plate: knownVehicle.plate })}
            onPress={() => setIsPickerOpen(true)}
          >
            <VehicleSummary vehicle={knownVehicle} actionLabel={t('arrival.changeVehicle')} />
          </Card>
          <VehiclePickerSheet
            visible={isPickerOpen}
            onClose={() => setIsPickerOpen(false)}
            selected={knownVehicle}
            onSelect={setPickedVehicle}
          />
        </>
      ) : (
        <FormProvider {...form}>
          <VehicleFields />
        </FormProvider>
      )}
      <ParkingNoteField value={note} onChange={setNote} onSubmit={submitForm} />
    </Sheet>
  );
}
