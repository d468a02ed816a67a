import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@/apis/catalogue';
import { Chip, ChipRow, FieldError, Text } from '@/components/core';
import { spacing } from '@/constants';

import { CategoryNameSheet } from '../categories/CategoryNameSheet';
import type { ItemFormValues } from './itemFormValues';

/** With more categories than this, the field shows the selected one until it is expanded. */
const COLLAPSED_CATEGORY_COUNT = 6;

interface CategoryFieldProps {
  control: Control<ItemFormValues>;
  categories: Category[];
}

export function CategoryField({ control, categories }: CategoryFieldProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const { field, fieldState } = useController({
    control,
    name: 'categoryId',
    rules: { required: t('form.categoryRequired') },
  });
  const [isCreating, setIsCreating] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && categories.length > COLLAPSED_CATEGORY_COUNT;
  const shownCategories = categories.filter(({ id }) => !isCollapsed || id === field.value);

  function selectCategory(categoryId: string): void {
    field.onChange(categoryId);
    setIsExpanded(false);
  }

  return (
    <View>
      <View style={styles.field}>
        <Text variant="label" color="secondary">
          {t('fields.category')}
        </Text>
        <ChipRow wrap>
          {shownCategories.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              selected={id === field.value}
              onPress={() => selectCategory(id)}
            />
          ))}
          {isCollapsed ? (
            <Chip
              icon="expand-more"
              label={t('form.changeCategory')}
              onPress={() => setIsExpanded(true)}
            />
          ) : (
            <Chip icon="add" label={t('categories.new')} onPress={() => setIsCreating(true)} />
          )}
        </ChipRow>
        {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      </View>
      <CategoryNameSheet
        visible={isCreating}
        onClose={() => setIsCreating(false)}
        categories={categories}
        onSaved={({ id }) => selectCategory(id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
