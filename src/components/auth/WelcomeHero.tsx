import { type ReactElement, useEffect, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Illustration, ImageTile } from '@/components/core';
import { applyOpacity, colors, durations, radii, sizes } from '@/constants';

const MIN_SIZE = 140;
const MAX_SIZE = 380;

// Sizes and offsets from the centre are fractions of the picture's side.
const CAR_SIZE = 0.46;
const OUTER_RING_SIZE = 0.86;
const INNER_RING_SIZE = 0.62;
const GLOW_RADIUS = 0.24;
const TILES = [
  { illustration: 'baguette-bread', size: 0.2, x: -0.35, y: -0.25, degrees: -10 },
  { illustration: 'bouquet', size: 0.2, x: 0.32, y: -0.31, degrees: 9 },
  { illustration: 'leafy-green', size: 0.17, x: -0.33, y: 0.28, degrees: 7 },
  { illustration: 'cheese-wedge', size: 0.18, x: 0.36, y: 0.24, degrees: -8 },
] as const;

interface OrbitTileProps {
  tile: (typeof TILES)[number];
  heroSize: number;
  progress: SharedValue<number>;
}

function OrbitTile({ tile, heroSize, progress }: OrbitTileProps): ReactElement {
  const entrance = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateX: tile.x * heroSize * progress.get() },
      { translateY: tile.y * heroSize * progress.get() },
      { rotate: `${tile.degrees * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View style={[styles.layer, entrance]}>
      <ImageTile illustration={tile.illustration} size={tile.size * heroSize} style={styles.tile} />
    </Animated.View>
  );
}

/** A car, and the goods of four shops that spread out around it. Fills the height left over. */
export function WelcomeHero(): ReactElement {
  const [size, setSize] = useState(MIN_SIZE);
  const progress = useSharedValue(0);
  const glow = {
    offsetX: 0,
    offsetY: 0,
    blurRadius: GLOW_RADIUS * size,
    spreadDistance: GLOW_RADIUS * size,
    color: applyOpacity(colors.action, 0.36),
  };

  useEffect(() => {
    progress.set(withTiming(1, { duration: durations.pulse, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setSize(Math.min(layout.width, layout.height, MAX_SIZE));
  }

  return (
    <View aria-hidden onLayout={updateSize} style={styles.hero}>
      <View style={[styles.ring, styles.outerRing, { width: OUTER_RING_SIZE * size }]} />
      <View style={[styles.ring, styles.innerRing, { width: INNER_RING_SIZE * size }]} />
      <View style={[styles.glow, { boxShadow: [glow] }]} />
      {TILES.map((tile) => (
        <OrbitTile key={tile.illustration} tile={tile} heroSize={size} progress={progress} />
      ))}
      {/* The car is drawn in the lower part of its image. */}
      <View style={[styles.layer, { paddingBottom: (CAR_SIZE * size) / 3 }]}>
        <Illustration name="automobile" size={CAR_SIZE * size} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, minHeight: MIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
  outerRing: { borderColor: colors.borderStrong },
  innerRing: { borderColor: colors.border },
  // Only its shadow shows: the car covers the view itself.
  glow: { position: 'absolute', width: sizes.icon, aspectRatio: 1, borderRadius: radii.pill },
  tile: { backgroundColor: colors.background },
});
