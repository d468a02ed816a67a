import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonCards } from '@/components/core';
import { radii, sizes, spacing } from '@/constants';

const CHIP_WIDTHS = ['20%', '30%', '35%'] as const;

/** The loading layout of Shops: the search field, the filters and the cards. */
export function ShopsSkeleton(): ReactElement {
  const filterBar = (
    <>
      <Skeleton height={sizes.input} radius={radii.input} />
      <View style={styles.chips}>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={sizes.touchTarget} radius={radii.pill} />
        ))}
      </View>
    </>
  );
  return <SkeletonCards header={filterBar} />;
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
});
