import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError, Illustration, Text, Touchable, useIsTextLarge } from '@/components/core';
import { colors, radii, sizes, spacing, tones } from '@/constants';
import { useLabels } from '@/hooks/useLabels';
import { getTradeIllustration, isKnownTrade, TRADES } from '@/lib/trades';

/** The `category` field of the enclosing FormProvider, as a grid of illustrated trades. */
export function CategoryField(): ReactElement {
  const { t } = useTranslation('admin');
  const { getTradeLabel } = useLabels();
  const isTextLarge = useIsTextLarge();
  const { field, fieldState, formState } = useController<{ category: string }>({
    name: 'category',
    rules: { required: t('form.categoryMissing') },
  });
  // A shop created through the API may have a category of its own.
  const storedCategory = formState.defaultValues?.category;
  const categories =
    storedCategory && !isKnownTrade(storedCategory) ? [storedCategory, ...TRADES] : TRADES;

  return (
    <View style={styles.field}>
      <Text variant="label" color="secondary">
        {t('form.category')}
      </Text>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      <View role="radiogroup" aria-label={t('form.category')} style={styles.grid}>
        {categories.map((category) => {
          const isSelected = category === field.value;
          return (
            <Touchable
              key={category}
              role="radio"
              aria-label={getTradeLabel(category)}
              aria-checked={isSelected}
              onPress={() => field.onChange(category)}
              style={[styles.tile, isTextLarge && styles.wideTile, isSelected && styles.selected]}
            >
              <Illustration name={getTradeIllustration(category)} size={sizes.iconTile} />
              <Text variant="smallStrong" color={isSelected ? 'gold' : 'secondary'} align="center">
                {getTradeLabel(category)}
              </Text>
            </Touchable>
          );
        })}
        {/* Keeps the tiles of an incomplete last row as wide as the others. */}
        {!isTextLarge && <View style={styles.filler} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  filler: { flexBasis: '30%', flexGrow: 1 },
  wideTile: { flexBasis: '45%' },
  selected: { borderColor: colors.gold, backgroundColor: tones.gold.surface },
});
