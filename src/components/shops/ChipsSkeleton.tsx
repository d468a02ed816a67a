import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/core';
import { radii, sizes, spacing } from '@/constants';

const CHIP_WIDTHS = ['20%', '30%', '35%'] as const;

export function ChipsSkeleton(): ReactElement {
  return (
    <View style={styles.chips}>
      {CHIP_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} height={sizes.touchTarget} radius={radii.pill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: spacing.sm },
});
