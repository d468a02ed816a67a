import type { ReactElement } from 'react';
import {
  type CellRendererProps,
  FlatList,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  FadeInLeft,
  Keyframe,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';

import type { Order } from '@/apis/orders';
import { useRefreshControl } from '@/components/core';
import { durations, spacing } from '@/constants';
import type { BoardStatus } from './boardRules';

import type { CardActions } from './cardActions';
import { OrderCard } from './OrderCard';

const EXIT_DISTANCE = 120;
// Orders travel from left to right, as the tabs and the columns do. Cards are translucent, so the
// three animations run in sequence: one card exits, the others move, and then one enters.
const EXITING = new Keyframe({
  0: { opacity: 1, transform: [{ translateX: 0 }] },
  100: { opacity: 0, transform: [{ translateX: EXIT_DISTANCE }] },
}).duration(durations.normal);
const SLOW_START = Easing.bezier(0.9, 0, 0.3, 1);
const REORDERING = LinearTransition.easing(SLOW_START).duration(2 * durations.normal);
const ENTERING = FadeInLeft.delay(durations.fast + durations.normal).duration(durations.normal);
const EMPTY_STATE_ENTERING = FadeIn.delay(durations.normal).duration(durations.normal);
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

function AnimatedCell({ children, onLayout, style }: CellRendererProps<Order>): ReactElement {
  return (
    <Animated.View
      entering={ENTERING}
      exiting={EXITING}
      layout={REORDERING}
      onLayout={onLayout}
      style={style}
    >
      {children}
    </Animated.View>
  );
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
    <LayoutAnimationConfig skipEntering skipExiting>
      <FlatList
        data={orders}
        keyExtractor={(order) => order.id}
        renderItem={({ item }) => <OrderCard status={status} order={item} actions={actions} />}
        CellRendererComponent={AnimatedCell}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={MOUNTED_SCREEN_COUNT}
        refreshControl={refreshControl}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Animated.View entering={EMPTY_STATE_ENTERING} style={styles.emptyState}>
            {emptyState}
          </Animated.View>
        }
        contentContainerStyle={[styles.content, contentStyle]}
      />
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  emptyState: { flexGrow: 1 },
  gap: { height: spacing.md },
});
