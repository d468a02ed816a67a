import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { constraints } from '@/apis/constraints';
import { FormTextField } from '@/components/core';
import { getRequiredRules } from '@/lib/fieldRules';

import { ColourField } from './ColourField';

/** The `VehicleFormValues` of the enclosing `FormProvider`. */
export function VehicleFields(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <FormTextField
        name="vehicle.plate"
        rules={getRequiredRules()}
        label={t('vehicle.plate')}
        placeholder={t('vehicle.platePlaceholder')}
        icon="pin"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        maxLength={constraints.VehicleRequest.plate.maxLength}
        returnKeyType="done"
      />
      <ColourField />
      <FormTextField
        name="vehicle.model"
        label={t('vehicle.model')}
        placeholder={t('vehicle.modelPlaceholder')}
        icon="directions-car"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        maxLength={constraints.VehicleRequest.model.maxLength}
        returnKeyType="done"
      />
    </>
  );
}
