import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '@/components/core';
import { radii, sizes, spacing } from '@/constants';

import { TIMELINE_STATUSES } from './timelineSteps';

export function TrackingSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.group}>
      <Card style={styles.hero}>
        <Skeleton width={sizes.heroRing} height={sizes.heroRing} radius={radii.pill} />
        <Skeleton width="60%" height={spacing.xxl} />
        <Skeleton width="80%" />
      </Card>
      <Card style={styles.timeline}>
        {TIMELINE_STATUSES.map((status) => (
          <Skeleton key={status} width={spacing.xxl} height={spacing.xxl} radius={radii.pill} />
        ))}
      </Card>
      <Card>
        <Skeleton height={sizes.mapPreview} radius={radii.tile} />
        <Skeleton width="55%" />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
  hero: { alignItems: 'center' },
  timeline: { flexDirection: 'row', justifyContent: 'space-around', paddingVertical: spacing.xl },
});
