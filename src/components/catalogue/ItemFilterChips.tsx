import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Catalogue } from '@/apis/catalogue';
import { Chip, ChipRow } from '@/components/core';

import { ALL_ITEMS, type ItemFilter, listItems } from './itemFilter';

interface ItemFilterChipsProps {
  catalogue: Catalogue;
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

export function ItemFilterChips({
  catalogue,
  filter,
  onChange,
}: ItemFilterChipsProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const unavailableIds = listItems(catalogue)
    .filter((item) => !item.available)
    .map((item) => item.id);
  return (
    <ChipRow>
      <Chip
        label={t('filters.all')}
        selected={filter.type === 'all'}
        onPress={() => onChange(ALL_ITEMS)}
      />
      {(unavailableIds.length > 0 || filter.type === 'unavailable') && (
        <Chip
          label={t('filters.unavailable', { count: unavailableIds.length })}
          selected={filter.type === 'unavailable'}
          onPress={() => onChange({ type: 'unavailable', itemIds: new Set(unavailableIds) })}
        />
      )}
      {catalogue.categories.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={filter.type === 'category' && filter.categoryId === id}
          onPress={() => onChange({ type: 'category', categoryId: id })}
        />
      ))}
    </ChipRow>
  );
}
