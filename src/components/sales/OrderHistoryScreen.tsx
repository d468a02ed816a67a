import { router } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import {
  Card,
  DetailHeader,
  EmptyState,
  ErrorState,
  List,
  OfflineBanner,
  Screen,
  SearchField,
  Skeleton,
  SkeletonGroup,
} from '@/components/core';
import { radii, spacing } from '@/constants';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useIsOffline } from '@/hooks/useIsOnline';
import { useOrderHistory } from '@/hooks/useSales';
import { getErrorMessage } from '@/lib/errorMessages';

import { HistoryRow } from './HistoryRow';
import { OrderDetailSheet } from './OrderDetailSheet';

const ROW_HEIGHT = 76;
/** The longest searchable value is a first name. */
const MAX_QUERY_LENGTH = 50;

function RowSkeletons({ count }: { count: number }): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.skeletonRow}>
          <Skeleton width="35%" />
          <Skeleton width="60%" height={spacing.md} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

function EmptyHistory({ query, onClear }: { query: string; onClear: () => void }): ReactElement {
  const { t } = useTranslation('sales');
  if (query) {
    return (
      <EmptyState
        illustration="magnifying-glass-tilted-left"
        title={t('history.noMatchTitle')}
        message={t('history.noMatchMessage', { query })}
        action={{ label: t('history.noMatchAction'), onPress: onClear }}
      />
    );
  }
  return (
    <EmptyState
      illustration="receipt"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      action={{ label: t('history.emptyAction'), onPress: () => router.dismissTo('/board') }}
    />
  );
}

export function OrderHistoryScreen(): ReactElement {
  const { t } = useTranslation('sales');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const history = useOrderHistory(query);
  const { data: orders, error } = history;
  const isOffline = useIsOffline(error);
  const [detail, setDetail] = useState<{ order: Order; isOpen: boolean } | null>(null);
  const openDetail = useCallback((order: Order) => setDetail({ order, isOpen: true }), []);

  function loadNextPage(): void {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  }

  return (
    <Screen scroll={false} header={<DetailHeader title={t('history.title')} />}>
      <View style={styles.controls}>
        <SearchField
          label={t('history.search')}
          value={searchText}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={setSearchText}
        />
        {orders && isOffline && (
          <OfflineBanner updatedAt={history.dataUpdatedAt} onRetry={() => history.refetch()} />
        )}
        {!orders && !error && <RowSkeletons count={6} />}
      </View>
      {!orders && error && (
        <View style={styles.error}>
          <ErrorState message={getErrorMessage(error)} onRetry={() => history.refetch()} />
        </View>
      )}
      {orders && (
        <List
          data={orders}
          keyExtractor={(order) => order.id}
          renderItem={({ item }) => <HistoryRow order={item} onPress={openDetail} />}
          estimatedItemSize={ROW_HEIGHT}
          gap={spacing.sm}
          onRefresh={history.refetch}
          onEndReached={loadNextPage}
          ListEmptyComponent={<EmptyHistory query={query} onClear={() => setSearchText('')} />}
          ListFooterComponent={history.isFetchingNextPage ? <RowSkeletons count={1} /> : null}
        />
      )}
      {detail && (
        <OrderDetailSheet
          order={detail.order}
          visible={detail.isOpen}
          onClose={() => setDetail({ ...detail, isOpen: false })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  error: { flex: 1, paddingHorizontal: spacing.screen },
  skeletonRow: { height: ROW_HEIGHT, borderRadius: radii.banner },
});
