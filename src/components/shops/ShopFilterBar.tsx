import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shop } from '@/apis/shops';
import { Chip, ChipRow, SearchField } from '@/components/core';
import { spacing } from '@/constants';
import { useLabels } from '@/hooks/useLabels';
import { NO_SHOP_FILTERS, type ShopFilters } from '@/lib/shopList';

interface ShopFilterBarProps {
  shops: Shop[];
  filters: ShopFilters;
  onChange: (filters: ShopFilters) => void;
}

export function ShopFilterBar({ shops, filters, onChange }: ShopFilterBarProps): ReactElement {
  const { t } = useTranslation('shops');
  const { getTradeLabel } = useLabels();
  const { query, trade, isOpenOnly, isFavouriteOnly } = filters;
  const trades = [...new Set(shops.map((shop) => shop.category))].sort((first, second) =>
    getTradeLabel(first).localeCompare(getTradeLabel(second)),
  );

  return (
    <View style={styles.bar}>
      <SearchField
        label={t('search')}
        value={query}
        onChangeText={(text) => onChange({ ...filters, query: text })}
      />
      <ChipRow>
        <Chip
          label={t('filters.all')}
          selected={trade === null && !isOpenOnly && !isFavouriteOnly}
          onPress={() => onChange({ ...NO_SHOP_FILTERS, query })}
        />
        <Chip
          multiple
          label={t('filters.openNow')}
          selected={isOpenOnly}
          onPress={() => onChange({ ...filters, isOpenOnly: !isOpenOnly })}
        />
        <Chip
          multiple
          icon="favorite-border"
          label={t('filters.favourites')}
          selected={isFavouriteOnly}
          onPress={() => onChange({ ...filters, isFavouriteOnly: !isFavouriteOnly })}
        />
        {trades.map((option) => (
          <Chip
            key={option}
            label={getTradeLabel(option)}
            selected={option === trade}
            onPress={() => onChange({ ...filters, trade: option === trade ? null : option })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
