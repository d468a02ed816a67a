import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone, tones } from '@/constants';

import { Text } from './Text';

interface RingedInitialProps {
  name: string;
  tone?: Tone;
  size?: number;
}

export function RingedInitial({
  name,
  tone = 'gold',
  size = sizes.touchTarget,
}: RingedInitialProps): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <View
      aria-hidden
      style={[styles.ring, { width: size, height: size, borderColor: tones[tone].solid }]}
    >
      <Text variant={size >= sizes.tile ? 'title' : 'bodyStrong'} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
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
