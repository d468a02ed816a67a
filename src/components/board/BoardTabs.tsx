import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/core';
import { spacing } from '@/constants';
import { BOARD_STATUSES, type BoardStatus, type OrdersByStatus } from './boardRules';

import { BoardNotices } from './BoardNotices';
import type { CardActions } from './cardActions';
import { EmptyTab } from './EmptyOrderList';
import { OrderList } from './OrderList';
import { WaitingCarBanner } from './WaitingCarBanner';

export interface BoardLayoutProps {
  ordersByStatus: OrdersByStatus;
  actions: CardActions;
  onRefresh: () => Promise<unknown>;
}

/** The selected tab, which follows the `orderId` parameter of a notification once. */
function useSelectedStatus(
  ordersByStatus: OrdersByStatus,
): [BoardStatus, (status: BoardStatus) => void] {
  const [selectedStatus, setSelectedStatus] = useState<BoardStatus>('submitted');
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();
  const linkedStatus = BOARD_STATUSES.find((status) =>
    ordersByStatus[status].some((order) => order.id === orderId),
  );
  if (linkedStatus && linkedStatus !== selectedStatus) setSelectedStatus(linkedStatus);

  useEffect(() => {
    if (linkedStatus) router.setParams({ orderId: undefined });
  }, [linkedStatus]);

  return [selectedStatus, setSelectedStatus];
}

export function BoardTabs({ ordersByStatus, actions, onRefresh }: BoardLayoutProps): ReactElement {
  const { t } = useTranslation('board');
  const [status, selectStatus] = useSelectedStatus(ordersByStatus);
  const options = BOARD_STATUSES.map((value) => ({
    value,
    label: t(`columns.${value}`),
    count: ordersByStatus[value].length,
  }));

  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl options={options} value={status} onChange={selectStatus} />
        {status !== 'arrived' && (
          <WaitingCarBanner
            orders={ordersByStatus.arrived}
            onPress={() => selectStatus('arrived')}
          />
        )}
      </View>
      <OrderList
        key={status}
        status={status}
        orders={ordersByStatus[status]}
        actions={actions}
        onRefresh={onRefresh}
        header={status === 'submitted' ? <BoardNotices /> : undefined}
        emptyState={
          <EmptyTab status={status} ordersByStatus={ordersByStatus} onSelectStatus={selectStatus} />
        }
        contentStyle={styles.listContent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  listContent: { paddingHorizontal: spacing.screen },
});
