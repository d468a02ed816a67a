import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IllustrationName, illustrations, radii, sizes, type Tone, tones } from '@/constants';

const RING_FILL_RATIO = 0.62;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps): ReactElement {
  return (
    <View aria-hidden>
      <Image
        accessibilityLabel=""
        source={illustrations[name].source}
        style={{ width: size, height: size }}
      />
    </View>
  );
}

interface RingedIllustrationProps {
  name: IllustrationName;
  tone?: Tone;
  size?: number;
}

export function RingedIllustration({
  name,
  tone = 'gold',
  size = sizes.illustrationRing,
}: RingedIllustrationProps): ReactElement {
  const { surface, border } = tones[tone];
  return (
    <View
      style={[
        styles.ring,
        { width: size, height: size, backgroundColor: surface, borderColor: border },
      ]}
    >
      <Illustration name={name} size={size * RING_FILL_RATIO} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
});
