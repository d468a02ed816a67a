import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { constraints } from '@/apis/constraints';
import type { Shop } from '@/apis/shops';
import { PinMap } from '@/components/address/PinMap';
import { Badge, Button, FieldError, FormTextField, RowGroup, Text } from '@/components/core';
import { illustrations } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateShop } from '@/hooks/useShopUpdates';
import { type Coordinates, getDistanceMeters } from '@/lib/geo';
import { getTradeIllustration } from '@/lib/trades';

import { SettingsFormScreen } from './SettingsFormScreen';
import { ShopPhotoRow } from './ShopPhotoRow';
import { StaffShopLoader } from './StaffShopLoader';

interface StoppingPointValues {
  pickupInstructions: string;
  /** Null is the shop's door. */
  pin: Coordinates | null;
}

interface StoppingPointMapProps {
  shop: Shop;
  pin: Coordinates | null;
  error?: string;
  onChange: (pin: Coordinates | null) => void;
}

function StoppingPointMap({ shop, pin, error, onChange }: StoppingPointMapProps): ReactElement {
  const { t } = useTranslation('settings');
  const { formatDistance } = useFormatters();
  const door = { lat: shop.lat, lng: shop.lng };
  const image = illustrations[getTradeIllustration(shop.category)].source;
  const doorPin = { id: 'door', label: shop.name, image, ...door };
  const position = pin
    ? t('stoppingPoint.fromDoor', { distance: formatDistance(getDistanceMeters(door, pin)) })
    : t('stoppingPoint.atDoor');

  return (
    <PinMap
      label={t('stoppingPoint.mapLabel')}
      pins={pin ? [doorPin, { id: 'stop', label: t('stoppingPoint.title'), ...pin }] : [doorPin]}
      fitPoints={[door]}
      onPlacePin={onChange}
    >
      <Badge label={position} tone="gold" icon="local-parking" />
      {error ? <FieldError message={error} /> : null}
      <Text variant="caption" color="secondary">
        {t('stoppingPoint.mapHelp')}
      </Text>
      {pin && (
        <Button
          label={t('stoppingPoint.useDoor')}
          variant="secondary"
          size="small"
          onPress={() => onChange(null)}
        />
      )}
    </PinMap>
  );
}

function StoppingPointForm({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('settings');
  const { pickupLat: lat, pickupLng: lng } = shop;
  const form = useForm<StoppingPointValues>({
    defaultValues: {
      pickupInstructions: shop.pickupInstructions ?? '',
      pin: lat === null || lng === null ? null : { lat, lng },
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'pin' });
  const mutation = useUpdateShop(shop.id, ['validation_error']);
  const { submitForm } = useFormSubmit(
    form,
    ({ pickupInstructions, pin }) =>
      mutation.mutateAsync({
        pickupInstructions,
        pickupLat: pin?.lat ?? null,
        pickupLng: pin?.lng ?? null,
      }),
    { pickupLat: 'pin' },
  );

  return (
    <SettingsFormScreen
      title={t('stoppingPoint.title')}
      subtitle={t('stoppingPoint.subtitle')}
      hasChanges={form.formState.isDirty}
      mutation={mutation}
      onSave={submitForm}
    >
      <FormTextField
        control={form.control}
        name="pickupInstructions"
        label={t('stoppingPoint.instructions')}
        hint={t('stoppingPoint.example')}
        maxLength={constraints.UpdateShopRequest.pickupInstructions.maxLength}
        multiline
      />
      <StoppingPointMap
        shop={shop}
        pin={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <RowGroup>
        <ShopPhotoRow
          shop={shop}
          kind="pickup"
          label={t('stoppingPoint.photo')}
          help={t('stoppingPoint.photoHelp')}
        />
      </RowGroup>
    </SettingsFormScreen>
  );
}

export function StoppingPointScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <StaffShopLoader title={t('stoppingPoint.title')}>
      {(shop) => <StoppingPointForm shop={shop} />}
    </StaffShopLoader>
  );
}
