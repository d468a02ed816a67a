import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Catalogue, Item } from '@/apis/catalogue';
import { EmptyState, List, SearchField, Text } from '@/components/core';
import { spacing } from '@/constants';

import { CatalogueItemRow } from './CatalogueItemRow';
import { ItemActionsSheet } from './ItemActionsSheet';
import { ALL_ITEMS, buildListRows, type ItemFilter, type ListRow } from './itemFilter';
import { ItemFilterChips } from './ItemFilterChips';

/** Low on purpose: it sizes LegendList's pool of rows, which an import can fill at once. */
const ESTIMATED_ROW_HEIGHT = 32;

interface CatalogueListProps {
  catalogue: Catalogue;
  trade: string;
  filter: ItemFilter;
  onFilterChange: (filter: ItemFilter) => void;
  onRefresh: () => Promise<unknown>;
}

export function CatalogueList({
  catalogue,
  trade,
  filter,
  onFilterChange,
  onRefresh,
}: CatalogueListProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const [searchText, setSearchText] = useState('');
  const [selectedItem, setSelectedItem] = useState<Item | null>(null);
  const query = useDeferredValue(searchText.trim());
  const rows = useMemo(() => buildListRows(catalogue, filter, query), [catalogue, filter, query]);

  function showAllItems(): void {
    setSearchText('');
    onFilterChange(ALL_ITEMS);
  }

  function renderRow({ item: row }: { item: ListRow }): ReactElement {
    if (row.type === 'item') {
      return (
        <CatalogueItemRow
          item={row.item}
          categoryName={row.categoryName}
          trade={trade}
          onOpenActions={setSelectedItem}
        />
      );
    }
    return (
      <View style={styles.heading}>
        <Text role="heading" variant="heading" style={styles.headingName}>
          {row.name}
        </Text>
        <Text variant="caption" color="muted">
          {t('itemCount', { count: row.itemCount })}
        </Text>
      </View>
    );
  }

  const emptyCause = query ? 'search' : filter.type;
  return (
    <>
      <View style={styles.controls}>
        <SearchField label={t('search')} value={searchText} onChangeText={setSearchText} />
        {!query && (
          <ItemFilterChips catalogue={catalogue} filter={filter} onChange={onFilterChange} />
        )}
      </View>
      <List
        // A new key starts each selection at its first row.
        key={`${query} ${JSON.stringify(filter)}`}
        gap={0}
        data={rows}
        extraData={trade}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        renderItem={renderRow}
        onRefresh={onRefresh}
        ListEmptyComponent={
          emptyCause === 'all' ? null : (
            <EmptyState
              illustration={
                emptyCause === 'unavailable' ? 'check-mark-button' : 'magnifying-glass-tilted-left'
              }
              title={t(`noMatch.${emptyCause}`)}
              message={query && t('noMatch.searchMessage', { query })}
              action={{ label: t('noMatch.showAll'), onPress: showAllItems }}
            />
          )
        }
      />
      <ItemActionsSheet item={selectedItem} onClose={() => setSelectedItem(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  headingName: { flex: 1 },
});
