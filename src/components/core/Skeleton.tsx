import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durations, opacities, radii, sizes, spacing } from '@/constants';

import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One block of a loading layout. Put blocks in a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  height = spacing.lg,
  radius = radii.sm,
}: SkeletonProps): ReactElement {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

interface SkeletonGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Pulses its blocks together and announces them once, as "Loading". */
export function SkeletonGroup({ children, style }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation('core');
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(opacities.disabled, { duration: durations.pulse }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonCardsProps {
  count?: number;
  style?: StyleProp<ViewStyle>;
  /** Blocks above the cards, which pulse with them. */
  header?: ReactNode;
}

/** The loading layout of a list of cards that have a picture and three lines. */
export function SkeletonCards({ count = 4, style, header }: SkeletonCardsProps): ReactElement {
  return (
    <SkeletonGroup style={style}>
      {header}
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={sizes.tileLarge} height={sizes.tileLarge} radius={radii.tile} />
          <View style={styles.lines}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={spacing.md} />
            <Skeleton width="55%" height={spacing.md} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

/** The blocks of rows that have a small tile and two lines. Put them in a `SkeletonGroup`. */
export function SkeletonRows({ count }: { count: number }): ReactElement[] {
  return Array.from({ length: count }, (_, index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={sizes.tileSmall} height={sizes.tileSmall} radius={radii.input} />
      <View style={styles.lines}>
        <Skeleton width="60%" />
        <Skeleton width="30%" height={spacing.md} />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.control },
  group: { gap: spacing.md },
  card: { flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  lines: { flex: 1, gap: spacing.sm },
});
