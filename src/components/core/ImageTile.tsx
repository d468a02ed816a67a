import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getApiUrl } from '@/apis/client';
import {
  applyOpacity,
  durations,
  type IllustrationName,
  illustrations,
  illustrationTints,
  radii,
  sizes,
} from '@/constants';

import { Illustration } from './Illustration';

const TILE_FILL_RATIO = 0.66;

export function getIllustrationTint(name: IllustrationName): string {
  return illustrationTints[illustrations[name].tint];
}

interface ImageTileProps {
  illustration: IllustrationName;
  /** A path on the server. */
  photoUrl?: string | null;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** The photo covers the illustration, which therefore shows while it loads and if it fails. */
export function ImageTile({
  illustration,
  photoUrl,
  size = sizes.tile,
  style,
}: ImageTileProps): ReactElement {
  const tint = getIllustrationTint(illustration);
  return (
    <LinearGradient
      aria-hidden
      colors={[applyOpacity(tint, 0.34), applyOpacity(tint, 0.08)]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[styles.tile, { width: size, height: size }, style]}
    >
      <Illustration name={illustration} size={size * TILE_FILL_RATIO} />
      {photoUrl ? (
        <Image
          accessibilityLabel=""
          source={{ uri: getApiUrl(photoUrl) }}
          recyclingKey={photoUrl}
          transition={durations.fast}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
  },
});
