import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/core';
import { radii, sizes, spacing } from '@/constants';
import { BOARD_STATUSES } from './boardRules';

import { useBoardLayout } from './useBoardLayout';

function CardSkeleton(): ReactElement {
  return (
    <Card>
      <View style={styles.row}>
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.pill} />
        <View style={styles.stack}>
          <Skeleton width="40%" />
          <Skeleton width="60%" height={spacing.md} />
        </View>
      </View>
      <Skeleton height={sizes.tileLarge} radius={radii.tile} />
      <Skeleton width="30%" height={spacing.xl} />
      <Skeleton height={sizes.button} radius={radii.pill} />
    </Card>
  );
}

export function BoardSkeleton(): ReactElement {
  if (useBoardLayout().hasColumns) {
    return (
      <SkeletonGroup style={[styles.board, styles.row]}>
        {BOARD_STATUSES.map((status) => (
          <View key={status} style={styles.stack}>
            <Skeleton width="50%" height={spacing.xl} />
            <CardSkeleton />
          </View>
        ))}
      </SkeletonGroup>
    );
  }
  return (
    <SkeletonGroup style={styles.board}>
      <Skeleton height={sizes.tileSmall} radius={radii.pill} />
      <CardSkeleton />
      <CardSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  board: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: spacing.screen },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stack: { flex: 1, gap: spacing.sm },
});
