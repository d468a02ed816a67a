import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, FormTextField, Section } from '@/components/core';
import { useFormatters } from '@/hooks/useFormatters';
import { parsePriceCents } from '@/lib/prices';
import { formatUnitPrice, UNITS } from '@/lib/unitPrice';

import { type ItemFormValues, parseNetQuantity, validateNetQuantity } from './itemFormValues';

export function NetQuantityField({ control }: { control: Control<ItemFormValues> }): ReactElement {
  const { t } = useTranslation('catalogue');
  const formatters = useFormatters();
  const [price, quantity] = useWatch({ control, name: ['price', 'netQuantity'] });
  const { field: unit } = useController({ control, name: 'netQuantityUnit' });
  const priceCents = parsePriceCents(price);
  const measure = { netQuantity: parseNetQuantity(quantity), netQuantityUnit: unit.value };
  const unitPrice = priceCents && formatUnitPrice({ priceCents, ...measure }, formatters);

  return (
    <Section
      title={t('form.quantityTitle')}
      caption={unitPrice ? t('form.unitPrice', { unitPrice }) : t('form.quantityHint')}
    >
      <FormTextField
        control={control}
        name="netQuantity"
        label={t('fields.netQuantity')}
        icon="scale"
        trailing={UNITS[unit.value].symbol}
        rules={{ validate: validateNetQuantity }}
        keyboardType="decimal-pad"
      />
      <ChipRow wrap>
        {Object.entries(UNITS).map(([value, { symbol }]) => (
          <Chip
            key={value}
            label={symbol}
            selected={value === unit.value}
            onPress={() => unit.onChange(value)}
          />
        ))}
      </ChipRow>
    </Section>
  );
}
