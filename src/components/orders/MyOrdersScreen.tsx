import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Order } from '@/apis/orders';
import {
  EmptyState,
  ErrorState,
  Header,
  List,
  OfflineBanner,
  Screen,
  Section,
  SkeletonCards,
  Button,
} from '@/components/core';
import { spacing } from '@/constants';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useActiveOrders, usePastOrders } from '@/hooks/useOrders';
import { getErrorMessage } from '@/lib/errorMessages';

import { OrderSummaryCard } from './OrderSummaryCard';

const ORDER_CARD_HEIGHT = 168;

interface OrderRow {
  order: Order;
  /** Set on the first order of a section. */
  section: 'active' | 'past' | null;
}

function buildRows(activeOrders: Order[], pastOrders: Order[]): OrderRow[] {
  // The two lists are fetched apart, so an order that has just closed can be in both.
  const pastOrderIds = new Set(pastOrders.map(({ id }) => id));
  const buildSection = (orders: Order[], section: OrderRow['section']): OrderRow[] =>
    orders.map((order, index) => ({ order, section: index === 0 ? section : null }));
  return [
    ...buildSection(
      activeOrders.filter(({ id }) => !pastOrderIds.has(id)),
      'active',
    ),
    ...buildSection(pastOrders, 'past'),
  ];
}

export function MyOrdersScreen(): ReactElement {
  const { t } = useTranslation('orders');
  const isOnline = useIsOnline();
  const activeOrders = useActiveOrders();
  const pastOrders = usePastOrders();
  const rows = useMemo(
    () => buildRows(activeOrders.data ?? [], pastOrders.data ?? []),
    [activeOrders.data, pastOrders.data],
  );

  const header = <Header title={t('myOrders.title')} subtitle={t('myOrders.subtitle')} />;
  const error = activeOrders.error ?? (pastOrders.isFetchNextPageError ? null : pastOrders.error);
  const hasLoaded = activeOrders.data !== undefined && pastOrders.data !== undefined;
  const refresh = (): Promise<unknown> =>
    Promise.all([activeOrders.refetch(), pastOrders.refetch()]);

  if (rows.length === 0 && !hasLoaded) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState message={getErrorMessage(error)} onRetry={refresh} />
        ) : (
          <SkeletonCards />
        )}
      </Screen>
    );
  }

  function loadNextPage(): void {
    if (pastOrders.hasNextPage) void pastOrders.fetchNextPage({ cancelRefetch: false });
  }

  function renderFooter(): ReactElement | null {
    if (pastOrders.isPending || pastOrders.isFetchingNextPage) {
      return <SkeletonCards count={1} style={styles.footer} />;
    }
    if (!pastOrders.hasNextPage) return null;
    return (
      <Button
        label={t('myOrders.loadMore')}
        variant="ghost"
        onPress={loadNextPage}
        style={styles.footer}
      />
    );
  }

  return (
    <Screen scroll={false} header={header}>
      {(!isOnline || error) && (
        <OfflineBanner
          updatedAt={activeOrders.dataUpdatedAt}
          onRetry={refresh}
          style={styles.banner}
        />
      )}
      <List
        // The list sizes its pool of rows from its first data, which may be the active orders alone.
        key={pastOrders.data ? 'all' : 'active'}
        data={rows}
        keyExtractor={({ order }) => order.id}
        renderItem={({ item: { order, section } }) => (
          <Section title={section ? t(`myOrders.${section}`) : undefined}>
            <OrderSummaryCard order={order} />
          </Section>
        )}
        extraData={t}
        estimatedItemSize={ORDER_CARD_HEIGHT}
        onRefresh={refresh}
        onEndReached={loadNextPage}
        ListFooterComponent={renderFooter()}
        ListEmptyComponent={
          <EmptyState
            illustration="basket"
            title={t('myOrders.emptyTitle')}
            message={t('myOrders.emptyMessage')}
            action={{ label: t('myOrders.findShop'), onPress: () => router.navigate('/shops') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
});
