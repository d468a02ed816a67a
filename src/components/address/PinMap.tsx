import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/context';
import type { MapPin } from '@/adapters/types';
import { Card, Text } from '@/components/core';
import { spacing, type Tone } from '@/constants';
import type { Coordinates } from '@/lib/geo';
import { playHaptic } from '@/lib/haptics';

const MAP_HEIGHT = 220;

interface PinMapProps {
  label: string;
  pins: MapPin[];
  /** The camera stays on these points while the pin moves. */
  fitPoints: Coordinates[];
  onPlacePin: (point: Coordinates) => void;
  tone?: Tone;
  /** Shown under the map. */
  children: ReactNode;
}

/** A card with a map on which a tap places a pin. */
export function PinMap({
  label,
  pins,
  fitPoints,
  onPlacePin,
  tone,
  children,
}: PinMapProps): ReactElement {
  const { t } = useTranslation('address');
  const { map } = useAdapters();

  function placePin(point: Coordinates): void {
    playHaptic('selection');
    onPlacePin(point);
  }

  return (
    <Card tone={tone} style={styles.card}>
      {map.isAvailable && (
        <map.MapView
          accessibilityLabel={label}
          pins={pins}
          fitPoints={fitPoints}
          onPressPoint={placePin}
          style={styles.map}
        />
      )}
      <View style={styles.details}>
        {children}
        {!map.isAvailable && (
          <Text variant="caption" color="gold">
            {t('mapUnavailable')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  map: { height: MAP_HEIGHT },
  details: { padding: spacing.lg, gap: spacing.sm },
});
