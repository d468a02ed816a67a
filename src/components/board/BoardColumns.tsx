import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Text } from '@/components/core';
import { spacing } from '@/constants';
import { BOARD_STATUSES } from './boardRules';

import { BoardNotices } from './BoardNotices';
import type { BoardLayoutProps } from './BoardTabs';
import { EmptyColumn } from './EmptyOrderList';
import { OrderList } from './OrderList';

export function BoardColumns({
  ordersByStatus,
  actions,
  onRefresh,
}: BoardLayoutProps): ReactElement {
  const { t } = useTranslation('board');
  return (
    <View style={styles.board}>
      <BoardNotices />
      <View style={styles.columns}>
        {BOARD_STATUSES.map((status) => {
          const orders = ordersByStatus[status];
          return (
            <View key={status} style={[styles.column, status === 'arrived' && styles.wideColumn]}>
              <View accessible role="heading" style={styles.heading}>
                <Text variant="bodyStrong" style={styles.title}>
                  {t(`columns.${status}`)}
                </Text>
                <Badge label={String(orders.length)} tone={orders.length ? 'gold' : 'neutral'} />
              </View>
              <OrderList
                status={status}
                orders={orders}
                actions={actions}
                onRefresh={onRefresh}
                emptyState={<EmptyColumn status={status} />}
              />
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, paddingHorizontal: spacing.screen },
  columns: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: spacing.md },
  // The plate needs the extra width.
  wideColumn: { flex: 1.35 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1 },
});
