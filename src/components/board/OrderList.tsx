import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { Order } from '@/apis/orders';
import { useRefreshControl } from '@/components/core';
import { durations, spacing } from '@/constants';
import type { BoardStatus } from './boardRules';

import type { CardActions } from './cardActions';
import { OrderCard } from './OrderCard';

const REORDERING = LinearTransition.duration(durations.normal);
/** A screen shows about two cards. */
const INITIAL_CARD_COUNT = 4;
const MOUNTED_SCREEN_COUNT = 5;

interface OrderListProps {
  status: BoardStatus;
  orders: Order[];
  actions: CardActions;
  onRefresh: () => Promise<unknown>;
  header?: ReactElement;
  emptyState: ReactElement;
  contentStyle?: StyleProp<ViewStyle>;
}

function CardGap(): ReactElement {
  return <View style={styles.gap} />;
}

/** Not the core `List`, whose rows are positioned by hand and so cannot animate out. */
export function OrderList({
  status,
  orders,
  actions,
  onRefresh,
  header,
  emptyState,
  contentStyle,
}: OrderListProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <Animated.FlatList
      data={orders}
      keyExtractor={(order) => order.id}
      renderItem={({ item }) => <OrderCard status={status} order={item} actions={actions} />}
      itemLayoutAnimation={REORDERING}
      skipEnteringExitingAnimations
      initialNumToRender={INITIAL_CARD_COUNT}
      windowSize={MOUNTED_SCREEN_COUNT}
      refreshControl={refreshControl}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[styles.content, contentStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  gap: { height: spacing.md },
});
