import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/apis/types';
import { Chip, ChipRow, FieldError, Section, SegmentedControl } from '@/components/core';

import type { AllergenMode, ItemFormValues } from './itemFormValues';

type Allergen = Schemas['Allergen'];

const MODES: AllergenMode[] = ['notProvided', 'none', 'some'];

export function AllergensField({ control }: { control: Control<ItemFormValues> }): ReactElement {
  const { t } = useTranslation(['catalogue', 'core']);
  const { field: mode } = useController({ control, name: 'allergenMode' });
  const { field: allergens, fieldState } = useController({
    control,
    name: 'allergens',
    rules: {
      // An empty list would be saved as "none", which must be chosen on purpose.
      validate: (selection, { allergenMode }) =>
        allergenMode !== 'some' || selection.length > 0 || t('allergens.required'),
    },
  });
  const labels: Record<Allergen, string> = t('core:allergens', { returnObjects: true });
  const allAllergens = Object.keys(labels) as Allergen[];

  function toggleAllergen(toggled: Allergen): void {
    allergens.onChange(
      allAllergens.filter((entry) => allergens.value.includes(entry) !== (entry === toggled)),
    );
  }

  return (
    <Section title={t('fields.allergens')} caption={t(`allergens.${mode.value}Hint`)}>
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`allergens.${value}`) }))}
        value={mode.value}
        onChange={mode.onChange}
      />
      {mode.value === 'some' && (
        <>
          <ChipRow wrap>
            {allAllergens.map((allergen) => (
              <Chip
                key={allergen}
                multiple
                label={labels[allergen]}
                selected={allergens.value.includes(allergen)}
                onPress={() => toggleAllergen(allergen)}
              />
            ))}
          </ChipRow>
          {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
        </>
      )}
    </Section>
  );
}
