import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, typography } from '@/constants';

import { Text } from './Text';

/** A French plate has 9 characters. One longer than this is drawn smaller, to keep its width. */
const MAX_FULL_SIZE_LENGTH = 10;

const SIZES = {
  small: {
    height: 32,
    bandWidth: 14,
    text: 'price',
    country: 'smallStrong',
    borderRadius: spacing.xs,
  },
  medium: {
    height: 54,
    bandWidth: 12,
    text: 'title',
    country: 'smallStrong',
    borderRadius: radii.sm,
  },
  large: { height: 70, bandWidth: 22, text: 'plate', country: 'price', borderRadius: radii.sm },
} as const;

interface NumberPlateProps {
  plate: string;
  size?: keyof typeof SIZES;
}

export function NumberPlate({ plate, size = 'small' }: NumberPlateProps): ReactElement {
  const { t } = useTranslation('core');
  const { height, bandWidth, text, country, borderRadius } = SIZES[size];
  const fontSize = typography[text].fontSize * Math.min(1, MAX_FULL_SIZE_LENGTH / plate.length);
  return (
    <View accessible role="img" aria-label={t('numberPlate', { plate })} style={styles.container}>
      <View style={[styles.plate, { height, borderRadius }]}>
        <View style={[styles.band, { width: bandWidth }]}>
          <Text variant={country} color="onAction" allowFontScaling={false}>
            F
          </Text>
        </View>
        <Text
          variant={text}
          color="onBright"
          tabular={false}
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={1}
          style={[styles.number, { fontSize, marginHorizontal: bandWidth / 2 }]}
        >
          {plate}
        </Text>
        <View style={[styles.band, { width: bandWidth }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  plate: { flexDirection: 'row', flexShrink: 1, overflow: 'hidden', backgroundColor: colors.plate },
  band: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xxs,
    backgroundColor: colors.plateBand,
  },
  number: { flexShrink: 1, alignSelf: 'center' },
});
