import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup, SkeletonRows } from '@/components/core';
import { sizes, spacing } from '@/constants';

const STATISTIC_COUNT = 3;
const BAR_HEIGHTS = [48, 40, 64, 56, 72, 104, 80];

export function SalesSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.report}>
      <Card>
        <SkeletonRows count={1} />
        <Skeleton height={spacing.sm} />
        <Skeleton width="70%" />
        <Skeleton width="55%" />
      </Card>
      <View style={styles.row}>
        {Array.from({ length: STATISTIC_COUNT }, (_, index) => (
          <Card key={index} style={styles.cell}>
            <Skeleton width={sizes.iconLarge} height={sizes.iconLarge} />
            <Skeleton />
          </Card>
        ))}
      </View>
      <Card style={styles.row}>
        {BAR_HEIGHTS.map((height) => (
          <View key={height} style={styles.cell}>
            <Skeleton height={height} />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  report: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  cell: { flex: 1 },
});
