import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  ErrorState,
  Header,
  IconButton,
  OfflineBanner,
  Screen,
  Skeleton,
  SkeletonGroup,
  SkeletonRows,
} from '@/components/core';
import { radii, sizes, spacing } from '@/constants';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOffline } from '@/hooks/useIsOnline';
import { useShop } from '@/hooks/useShops';
import { useStaffShopId } from '@/hooks/useStaffShopId';
import { getErrorMessage } from '@/lib/errorMessages';

import { CatalogueList } from './CatalogueList';
import { CatalogueToolsSheet } from './CatalogueToolsSheet';
import { EmptyCatalogue } from './EmptyCatalogue';
import { ALL_ITEMS, type ItemFilter } from './itemFilter';

function CatalogueSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={[styles.inset, styles.skeleton]}>
      <Skeleton height={sizes.input} radius={radii.input} />
      <Skeleton width="75%" height={sizes.touchTarget} radius={radii.pill} />
      <SkeletonRows count={8} />
    </SkeletonGroup>
  );
}

export function CatalogueScreen(): ReactElement {
  const { t } = useTranslation('catalogue');
  const { formatShortDate } = useFormatters();
  const shopId = useStaffShopId();
  const { data: shop } = useShop(shopId);
  const { data: catalogue, dataUpdatedAt, error, refetch } = useCatalogue(shopId);
  const isOffline = useIsOffline(error);
  const [areToolsVisible, setAreToolsVisible] = useState(false);
  const [filter, setFilter] = useState<ItemFilter>(ALL_ITEMS);
  const hasItems = catalogue?.categories.some(({ items }) => items.length > 0) ?? false;

  function openNewItem(): void {
    const categoryId = filter.type === 'category' ? filter.categoryId : undefined;
    router.push({ pathname: '/item/new', params: categoryId ? { categoryId } : {} });
  }

  function renderContent(): ReactElement {
    if (!catalogue && error) {
      return <ErrorState message={getErrorMessage(error)} onRetry={refetch} />;
    }
    if (!catalogue) return <CatalogueSkeleton />;
    if (!hasItems) return <EmptyCatalogue />;
    return (
      <CatalogueList
        catalogue={catalogue}
        trade={shop?.category ?? 'other'}
        filter={filter}
        onFilterChange={setFilter}
        onRefresh={refetch}
      />
    );
  }

  const header = (
    <Header
      title={t('title')}
      subtitle={
        hasItems && shop?.pricesUpdatedAt
          ? t('pricesUpdatedOn', { date: formatShortDate(shop.pricesUpdatedAt, shop.timeZone) })
          : shop?.name
      }
      trailing={
        <>
          <IconButton
            icon="more-horiz"
            label={t('tools.title')}
            onPress={() => setAreToolsVisible(true)}
          />
          <IconButton variant="primary" icon="add" label={t('addItem')} onPress={openNewItem} />
        </>
      }
    />
  );

  return (
    <Screen scroll={catalogue ? !hasItems : Boolean(error)} header={header}>
      {hasItems && isOffline && (
        <OfflineBanner updatedAt={dataUpdatedAt} onRetry={refetch} style={styles.inset} />
      )}
      {renderContent()}
      <CatalogueToolsSheet
        visible={areToolsVisible}
        onClose={() => setAreToolsVisible(false)}
        canExport={hasItems}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
  skeleton: { flexShrink: 1, overflow: 'hidden' },
});
