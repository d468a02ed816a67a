import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Vehicle } from '@/apis/vehicles';
import {
  Button,
  Card,
  ColourSwatch,
  ConfirmSheet,
  DetailHeader,
  Footer,
  IconButton,
  NumberPlate,
  RingedIllustration,
  Screen,
  Text,
  UnsavedChangesGuard,
  useIsScreenNarrow,
} from '@/components/core';
import { sizes, spacing } from '@/constants';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useLabels } from '@/hooks/useLabels';
import { useDeleteVehicle, useSaveVehicle } from '@/hooks/useMe';
import { showToast } from '@/lib/toast';
import { EMPTY_VEHICLE, VEHICLE_FIELD_NAMES, type VehicleFormValues } from '@/lib/vehicles';

import { UserLoader } from './UserLoader';
import { VehicleFields } from './VehicleFields';

/** The vehicle as the shop's staff will see it. */
function VehiclePreview(): ReactElement {
  const { t } = useTranslation('account');
  const isScreenNarrow = useIsScreenNarrow();
  const { getVehicleLabel } = useLabels();
  const vehicle = useWatch<VehicleFormValues, 'vehicle'>({ name: 'vehicle' });
  const plate = vehicle.plate.trim();
  return (
    <Card style={styles.preview}>
      <View style={styles.picture}>
        {plate ? (
          <NumberPlate plate={plate.toUpperCase()} size={isScreenNarrow ? 'medium' : 'large'} />
        ) : (
          <RingedIllustration name="oncoming-automobile" tone="action" size={sizes.heroRing} />
        )}
      </View>
      {vehicle.colour ? (
        <View style={styles.description}>
          <ColourSwatch colour={vehicle.colour} />
          <Text variant="label" style={styles.label}>
            {getVehicleLabel(vehicle)}
          </Text>
        </View>
      ) : (
        <Text variant="caption" color="muted" align="center">
          {t('vehicle.purpose')}
        </Text>
      )}
    </Card>
  );
}

function VehicleForm({ initialVehicle }: { initialVehicle?: Vehicle }): ReactElement {
  const { t } = useTranslation('account');
  // A deletion removes the vehicle from the cache while this screen is still sliding out.
  const [vehicle] = useState(initialVehicle);
  const [isDeletionVisible, setIsDeletionVisible] = useState(false);
  const saveVehicle = useSaveVehicle(vehicle?.id);
  const deleteVehicle = useDeleteVehicle();
  const form = useForm<VehicleFormValues>({
    defaultValues: {
      vehicle: vehicle
        ? { plate: vehicle.plate, colour: vehicle.colour, model: vehicle.model ?? '' }
        : EMPTY_VEHICLE,
    },
  });
  const { isDirty } = form.formState;
  const { isSubmitting, submitForm } = useFormSubmit(
    form,
    async (values) => {
      await saveVehicle.mutateAsync(values.vehicle);
      showToast({ type: 'success', title: t('vehicle.saved') });
    },
    VEHICLE_FIELD_NAMES,
  );

  function confirmDeletion(vehicleId: string): void {
    deleteVehicle.mutate(vehicleId, {
      onSuccess() {
        setIsDeletionVisible(false);
        showToast({ type: 'success', title: t('vehicle.deleted') });
      },
    });
  }

  const deleteButton = vehicle && (
    <IconButton
      icon="delete-outline"
      color="danger"
      label={t('vehicle.delete')}
      onPress={() => setIsDeletionVisible(true)}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <DetailHeader
            title={vehicle ? t('vehicle.edit') : t('vehicle.add')}
            trailing={deleteButton}
          />
        }
        footer={
          <Footer>
            <Button label={t('vehicle.save')} loading={isSubmitting} onPress={submitForm} />
          </Footer>
        }
      >
        <VehiclePreview />
        <VehicleFields />
      </Screen>
      {vehicle && (
        <ConfirmSheet
          visible={isDeletionVisible}
          onClose={() => setIsDeletionVisible(false)}
          title={t('vehicle.deleteTitle')}
          subtitle={vehicle.plate}
          message={t('vehicle.deleteMessage')}
          confirmLabel={t('vehicle.deleteConfirm')}
          confirmVariant="danger"
          loading={deleteVehicle.isPending}
          onConfirm={() => confirmDeletion(vehicle.id)}
        />
      )}
      <UnsavedChangesGuard
        hasChanges={isDirty}
        isSaved={saveVehicle.isSuccess || deleteVehicle.isSuccess}
      />
    </FormProvider>
  );
}

/** Edits the vehicle that the `id` parameter names, or adds one. */
export function VehicleScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <UserLoader title={id ? t('vehicle.edit') : t('vehicle.add')}>
      {(user) => (
        <VehicleForm initialVehicle={user.vehicles.find((vehicle) => vehicle.id === id)} />
      )}
    </UserLoader>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.sm },
  // One height for the illustration and the plate, so that the fields stay put while typing.
  picture: { height: sizes.heroRing, maxWidth: '100%', justifyContent: 'center' },
  description: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
