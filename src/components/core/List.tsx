import {
  LegendList,
  type LegendListProps,
  type LegendListRef,
  type LegendListRenderItemProps,
} from '@legendapp/list/react-native';
import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants';

import { useRefreshControl } from './useRefreshControl';

export type ListRef = LegendListRef;

type ListProps<Item> = Omit<
  LegendListProps<Item>,
  'data' | 'renderItem' | 'children' | 'onRefresh' | 'refreshing'
> & {
  data: readonly Item[];
  renderItem: (props: LegendListRenderItemProps<Item>) => ReactNode;
  ref?: Ref<ListRef>;
  /** Space between rows. */
  gap?: number;
  onRefresh?: () => Promise<unknown>;
};

/** A result can be pressed while the keyboard of a search field is open. */
function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" {...props} />
  );
}

/**
 * Holds back new data while another screen covers this one. A row that mounts in a hidden screen
 * measures zero, so LegendList would go on to mount every row.
 */
function useDataWhileFocused<Data>(data: Data): Data {
  const isFocused = useIsFocused();
  const [heldData, setHeldData] = useState<Data | null>(null);
  if (isFocused && heldData !== null) setHeldData(null);
  if (!isFocused && heldData === null) setHeldData(data);
  return isFocused ? data : (heldData ?? data);
}

/**
 * A virtualised list with the screen's margins and pull to refresh, for `<Screen scroll={false}>`.
 * A row renders again only when its item or `extraData` changes.
 */
export function List<Item>({
  data,
  gap = spacing.md,
  onRefresh,
  contentContainerStyle,
  ...listProps
}: ListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const shownData = useDataWhileFocused(data);
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <LegendList
      data={shownData}
      recycleItems={false}
      // Anchoring the rows would push a banner that appears in the header out of view.
      maintainVisibleContentPosition={false}
      renderScrollComponent={renderScrollView}
      refreshControl={refreshControl}
      style={styles.list}
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        { gap, paddingBottom: spacing.xl + insets.bottom },
        contentContainerStyle,
      ])}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { flexGrow: 1, paddingLeft: spacing.screen, paddingRight: spacing.screen },
});
