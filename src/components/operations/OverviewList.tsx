import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Overview, ShopOverview } from '@/apis/operations';
import {
  EmptyState,
  List,
  SearchField,
  Section,
  StatTile,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { createSearchMatcher } from '@/lib/search';

import { ShopOverviewCard } from './ShopOverviewCard';

const SHOP_CARD_HEIGHT = 204;

interface ShopRow {
  shop: ShopOverview;
  /** Set on the first shop of a section. */
  section: 'needsAttention' | 'otherShops' | null;
}

function getSection(shop: ShopOverview): ShopRow['section'] {
  return shop.attentionReasons.length > 0 ? 'needsAttention' : 'otherShops';
}

/** The server has already put the shops that need attention first. */
function buildRows(shops: ShopOverview[], searchText: string): ShopRow[] {
  const matchesSearch = createSearchMatcher(searchText);
  const matchingShops = shops.filter((shop) => matchesSearch(`${shop.name} ${shop.address}`));
  const sections = matchingShops.map(getSection);
  return matchingShops.map((shop, index) => ({
    shop,
    section: sections[index] === sections[index - 1] ? null : getSection(shop),
  }));
}

function OverviewTotals({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation('operations');
  const { formatNumber, formatPercent } = useFormatters();
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  const tileStyle = [isScreenNarrow && styles.narrowTile, isTextLarge && styles.wideTile];
  const attentionCount = overview.shops.filter((shop) => shop.attentionReasons.length > 0).length;

  return (
    <View style={styles.totals}>
      <StatTile
        icon="receipt-long"
        label={t('figures.orders', { count: overview.orderCount })}
        value={formatNumber(overview.orderCount)}
        style={[tileStyle, isTextLarge && styles.fullWidthTile]}
      />
      <StatTile
        icon="timer-off"
        label={t('figures.expired')}
        value={overview.expiryRate === null ? '–' : formatPercent(overview.expiryRate)}
        style={tileStyle}
      />
      <StatTile
        icon={attentionCount > 0 ? 'flag' : 'check-circle'}
        color={attentionCount > 0 ? 'gold' : 'success'}
        label={t('figures.toCheck')}
        value={formatNumber(attentionCount)}
        style={tileStyle}
      />
    </View>
  );
}

interface OverviewListProps {
  overview: Overview;
  searchText: string;
  onSearch: (text: string) => void;
  onRefresh: () => Promise<unknown>;
}

export function OverviewList({
  overview,
  searchText,
  onSearch,
  onRefresh,
}: OverviewListProps): ReactElement {
  const { t } = useTranslation('operations');
  const rows = useMemo(() => buildRows(overview.shops, searchText), [overview.shops, searchText]);

  return (
    <List
      data={rows}
      keyExtractor={({ shop }) => shop.id}
      renderItem={({ item: { shop, section } }) => (
        <Section title={section ? t(`overview.${section}`) : undefined}>
          <ShopOverviewCard shop={shop} />
        </Section>
      )}
      extraData={t}
      estimatedItemSize={SHOP_CARD_HEIGHT}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <View style={styles.header}>
          <OverviewTotals overview={overview} />
          <SearchField label={t('overview.search')} value={searchText} onChangeText={onSearch} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          illustration="magnifying-glass-tilted-left"
          title={t('overview.noMatch')}
          message={t('overview.noMatchMessage')}
          action={{ label: t('overview.showAll'), onPress: () => onSearch('') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Sized by its content, so that a long figure takes room from the short ones.
  narrowTile: {
    flex: 0,
    flexGrow: 1,
    flexBasis: 'auto',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  wideTile: { minWidth: '45%' },
  fullWidthTile: { minWidth: '100%' },
});
