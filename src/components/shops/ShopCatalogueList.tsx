import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { List, type ListRef, Text } from '@/components/core';
import { colors, sizes, spacing } from '@/constants';
import type { CartLine } from '@/lib/cart';

import type { CatalogueRow, HeadingRow } from './catalogueRows';
import { CategoryChips } from './CategoryChips';
import { ShopItemRow } from './ShopItemRow';

const ITEM_ROW_HEIGHT = 89;
const CHIP_BAR_HEIGHT = sizes.touchTarget + spacing.sm;

interface ShopCatalogueListProps {
  rows: CatalogueRow[];
  /** A new search text scrolls the results back to the top. */
  query: string | null;
  trade: string;
  /** Scrolls away above the category chips. Without it there are no chips, as in search results. */
  hero?: ReactNode;
  isHeroHidden: boolean;
  onHeroHiddenChange: (isHidden: boolean) => void;
  emptyState: ReactElement;
  onOpenItem: (itemId: string) => void;
  onAddLine: (line: CartLine) => void;
  onRefresh: () => Promise<unknown>;
}

export function ShopCatalogueList({
  rows,
  query,
  trade,
  hero,
  isHeroHidden,
  onHeroHiddenChange,
  emptyState,
  onOpenItem,
  onAddLine,
  onRefresh,
}: ShopCatalogueListProps): ReactElement {
  const listRef = useRef<ListRef>(null);
  const heroHeight = useRef(0);
  // While the list moves to a pressed chip, the categories on the way must not become selected.
  const isJumping = useRef(false);
  const isMotionReduced = useReducedMotion();
  const [currentHeadingId, setCurrentHeadingId] = useState<string>();
  const headings = useMemo(() => rows.filter((row) => row.type === 'heading'), [rows]);

  useEffect(() => {
    if (query) void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    // Row positions start under the chips, which is also where the pinned chips end.
    const rowOffset = nativeEvent.contentOffset.y - heroHeight.current;
    onHeroHiddenChange(rowOffset >= -1);
    const listState = listRef.current?.getState();
    if (!listState || isJumping.current) return;
    const passedHeadings = headings.filter(
      ({ index }) => listState.positionAtIndex(index) <= rowOffset + spacing.xl,
    );
    setCurrentHeadingId(passedHeadings.at(-1)?.id);
  }

  async function scrollToHeading({ id, index }: HeadingRow): Promise<void> {
    setCurrentHeadingId(id);
    isJumping.current = true;
    await listRef.current?.scrollToIndex({
      index,
      viewOffset: CHIP_BAR_HEIGHT,
      animated: !isMotionReduced,
    });
    isJumping.current = false;
  }

  function renderRow({ item: row }: { item: CatalogueRow }): ReactElement {
    if (row.type === 'item') {
      return (
        <ShopItemRow
          item={row.item}
          categoryName={row.categoryName}
          trade={trade}
          onOpen={onOpenItem}
          onAdd={onAddLine}
        />
      );
    }
    return (
      <Text
        role="heading"
        variant="heading"
        style={row.index === 0 ? styles.firstHeading : styles.heading}
      >
        {row.name}
      </Text>
    );
  }

  const chips = headings.length > 1 && (
    <CategoryChips
      headings={headings}
      selectedId={currentHeadingId ?? headings[0]?.id}
      onSelect={(heading) => void scrollToHeading(heading)}
    />
  );
  const listHeader = (
    <>
      <View
        onLayout={({ nativeEvent }) => {
          heroHeight.current = nativeEvent.layout.height;
        }}
        style={styles.hero}
      >
        {hero}
      </View>
      {chips && <View style={styles.inlineChips}>{!isHeroHidden && chips}</View>}
    </>
  );

  return (
    <View style={styles.container}>
      <List
        ref={listRef}
        gap={0}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        estimatedItemSize={ITEM_ROW_HEIGHT}
        onScroll={hero ? handleScroll : undefined}
        maintainVisibleContentPosition={isHeroHidden}
        onRefresh={onRefresh}
        ListHeaderComponent={hero ? listHeader : null}
        ListEmptyComponent={emptyState}
      />
      {hero && isHeroHidden && chips ? <View style={styles.pinnedChips}>{chips}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  hero: { gap: spacing.md, paddingBottom: spacing.lg },
  inlineChips: { minHeight: CHIP_BAR_HEIGHT },
  pinnedChips: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    minHeight: CHIP_BAR_HEIGHT,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.background,
  },
  firstHeading: { paddingTop: spacing.sm },
  heading: { paddingTop: spacing.xl },
});
