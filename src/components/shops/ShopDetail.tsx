import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shop } from '@/apis/shops';
import { CartBar } from '@/components/cart/CartBar';
import { CartChangesBanner } from '@/components/cart/CartChanges';
import { ReplaceCartSheet } from '@/components/cart/ReplaceCartSheet';
import {
  DetailHeader,
  EmptyState,
  ErrorState,
  getIllustrationTint,
  IconButton,
  navigateBack,
  OfflineBanner,
  Screen,
} from '@/components/core';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/lib/errorMessages';
import { getTradeIllustration } from '@/lib/trades';

import { buildCatalogueRows } from './catalogueRows';
import { FavouriteButton } from './FavouriteButton';
import { ItemSheet } from './ItemSheet';
import { ShopCatalogueList } from './ShopCatalogueList';
import { ShopHero } from './ShopHero';
import { ShopSearchHeader } from './ShopSearchHeader';
import { ShopSkeleton } from './ShopSkeleton';
import { useAddToCart } from './useAddToCart';

interface ShopDetailProps {
  shop: Shop;
  onRefreshShop: () => Promise<unknown>;
}

export function ShopDetail({ shop, onRefreshShop }: ShopDetailProps): ReactElement {
  const { t } = useTranslation('shops');
  const isOnline = useIsOnline();
  const { data: catalogue, error, dataUpdatedAt, refetch } = useCatalogue(shop.id);
  const { addLine, isConfirming, confirmReplacement, cancelReplacement } = useAddToCart(shop);
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  const [itemSheet, setItemSheet] = useState({ itemId: '', visible: false });

  const rows = useMemo(
    () => (catalogue ? buildCatalogueRows(catalogue, query ?? '') : []),
    [catalogue, query],
  );
  const openedRow = rows.find((row) => row.id === itemSheet.itemId);
  const openItem = useCallback((itemId: string) => setItemSheet({ itemId, visible: true }), []);
  const refresh = (): Promise<unknown> => Promise.all([refetch(), onRefreshShop()]);
  const isSearching = query !== null;

  function closeSearch(): void {
    setQuery(null);
    setIsHeroHidden(false);
  }

  function renderEmptyState(): ReactElement {
    if (!catalogue)
      return error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={refresh} />
      ) : (
        <ShopSkeleton />
      );
    if (isSearching) {
      return (
        <EmptyState
          illustration="magnifying-glass-tilted-left"
          title={t('noItemMatch.title')}
          message={t('noItemMatch.message', { query })}
          action={{ label: t('noItemMatch.action'), onPress: closeSearch }}
        />
      );
    }
    return (
      <EmptyState
        illustration="basket"
        title={t('noItems.title')}
        message={t('noItems.message')}
        action={{ label: t('noItems.action'), onPress: navigateBack }}
      />
    );
  }

  const header = isSearching ? (
    <ShopSearchHeader query={query} onQueryChange={setQuery} onClose={closeSearch} />
  ) : (
    <DetailHeader
      title={isHeroHidden ? shop.name : undefined}
      titleLineCount={1}
      trailing={
        <>
          {rows.length > 0 && (
            <IconButton icon="search" label={t('searchItems')} onPress={() => setQuery('')} />
          )}
          <FavouriteButton shopId={shop.id} />
        </>
      }
    />
  );
  const hero = (
    <>
      <ShopHero shop={shop} />
      {catalogue && (!isOnline || error) && (
        <OfflineBanner updatedAt={dataUpdatedAt} onRetry={refresh} />
      )}
      <CartChangesBanner shopId={shop.id} />
    </>
  );

  return (
    <Screen
      scroll={false}
      glow={getIllustrationTint(getTradeIllustration(shop.category))}
      isGlowHidden={isSearching || isHeroHidden}
      header={header}
      footer={<CartBar shopId={shop.id} />}
    >
      <ShopCatalogueList
        // Results start from the top, and so does the catalogue after a search.
        key={isSearching ? 'results' : 'catalogue'}
        rows={rows}
        query={query}
        trade={shop.category}
        hero={isSearching ? undefined : hero}
        isHeroHidden={isHeroHidden}
        onHeroHiddenChange={setIsHeroHidden}
        emptyState={renderEmptyState()}
        onOpenItem={openItem}
        onAddLine={addLine}
        onRefresh={refresh}
      />
      {openedRow?.type === 'item' && (
        <ItemSheet
          key={openedRow.id}
          item={openedRow.item}
          categoryName={openedRow.categoryName}
          trade={shop.category}
          visible={itemSheet.visible}
          onClose={() => setItemSheet({ ...itemSheet, visible: false })}
          onSave={addLine}
        />
      )}
      <ReplaceCartSheet
        visible={isConfirming}
        onClose={cancelReplacement}
        onConfirm={confirmReplacement}
      />
    </Screen>
  );
}
