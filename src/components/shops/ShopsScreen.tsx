import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/context';
import { ErrorState, Header, List, OfflineBanner, Screen } from '@/components/core';
import { ActiveOrderBanner } from '@/components/orders/ActiveOrderBanner';
import { spacing } from '@/constants';
import { useDevicePosition } from '@/hooks/useDevicePosition';
import { useFavouriteShopIds } from '@/hooks/useFavourites';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useShops } from '@/hooks/useShops';
import { getErrorMessage } from '@/lib/errorMessages';
import { buildShopEntries, filterShopEntries, NO_SHOP_FILTERS } from '@/lib/shopList';

import { LocationBanner } from './LocationBanner';
import { ShopCard } from './ShopCard';
import { ShopFilterBar } from './ShopFilterBar';
import { CartBanner, LastOrderCard } from './ShoppingShortcuts';
import { ShopsEmptyState } from './ShopsEmptyState';
import { ShopsMap } from './ShopsMap';
import { ShopsSkeleton } from './ShopsSkeleton';
import { type ShopView, ShopViewSwitch } from './ShopViewSwitch';

const SHOP_CARD_HEIGHT = 114;

export function ShopsScreen(): ReactElement {
  const { t } = useTranslation('shops');
  const { map } = useAdapters();
  const isOnline = useIsOnline();
  const { data: shops, error, dataUpdatedAt, refetch } = useShops();
  const { data: favouriteShopIds } = useFavouriteShopIds();
  const { position, status: positionStatus, refresh: refreshPosition } = useDevicePosition();
  const [view, setView] = useState<ShopView>('list');
  const [filters, setFilters] = useState(NO_SHOP_FILTERS);

  const allEntries = useMemo(
    () => buildShopEntries(shops ?? [], favouriteShopIds ?? [], position),
    [shops, favouriteShopIds, position],
  );
  const entries = useMemo(() => filterShopEntries(allEntries, filters), [allEntries, filters]);
  const hasShops = allEntries.length > 0;

  const viewSwitch = map.isAvailable && hasShops && (
    <ShopViewSwitch value={view} onChange={setView} />
  );
  const sortLabel = position ? t('nearestFirst') : t('sortedByName');
  const header = (
    <Header
      title={t('title')}
      subtitle={hasShops ? sortLabel : t('subtitle')}
      trailing={viewSwitch}
    />
  );

  if (!shops) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={refetch} />
        ) : (
          <ShopsSkeleton />
        )}
      </Screen>
    );
  }

  const offlineBanner = (!isOnline || error) && (
    <OfflineBanner updatedAt={dataUpdatedAt} onRetry={refetch} />
  );
  const isUnfiltered = entries.length === allEntries.length;
  const hasNoFavourites = filters.isFavouriteOnly && !allEntries.some((entry) => entry.isFavourite);
  const filterCause = hasNoFavourites ? 'no_favourites' : 'no_match';

  function refresh(): Promise<unknown> {
    void refreshPosition();
    return refetch();
  }

  return (
    <Screen scroll={false} header={header}>
      {hasShops && <ShopFilterBar shops={shops} filters={filters} onChange={setFilters} />}
      {view === 'map' && entries.length > 0 ? (
        <>
          {offlineBanner && <View style={styles.mapBanner}>{offlineBanner}</View>}
          <ShopsMap entries={entries} position={position} />
        </>
      ) : (
        <List
          data={entries}
          keyExtractor={(entry) => entry.shop.id}
          renderItem={({ item }) => <ShopCard {...item} />}
          estimatedItemSize={SHOP_CARD_HEIGHT}
          onRefresh={refresh}
          ListHeaderComponent={
            <View style={styles.banners}>
              {offlineBanner}
              <ActiveOrderBanner />
              <CartBanner />
              {isUnfiltered && <LastOrderCard shops={shops} />}
              {hasShops &&
                isUnfiltered &&
                (positionStatus === 'denied' || positionStatus === 'unavailable') && (
                  <LocationBanner status={positionStatus} onRetry={refreshPosition} />
                )}
              {/* Gives the last banner a gap, and takes no room when there is none. */}
              <View />
            </View>
          }
          ListEmptyComponent={
            <ShopsEmptyState
              cause={hasShops ? filterCause : 'no_shops'}
              onRefresh={refresh}
              onClearFilters={() => setFilters(NO_SHOP_FILTERS)}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.md },
  mapBanner: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
});
