import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/core';
import { radii, sizes, spacing } from '@/constants';

import { ChipsSkeleton } from './ChipsSkeleton';

const ROW_COUNT = 5;

/** The loading layout of a shop's catalogue. */
export function ShopSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <ChipsSkeleton />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={sizes.tile} height={sizes.tile} radius={radii.tile} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="35%" />
          </View>
          <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
