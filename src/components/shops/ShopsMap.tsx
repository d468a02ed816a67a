import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/context';
import type { Shop } from '@/apis/shops';
import { colors, illustrations, radii, spacing } from '@/constants';
import type { Coordinates } from '@/lib/geo';
import type { ShopEntry } from '@/lib/shopList';
import { getTradeIllustration } from '@/lib/trades';

import { ShopCard } from './ShopCard';

/** With a position, the camera fits only the nearest shops, not the whole country. */
const FITTED_SHOP_COUNT = 10;

interface ShopsMapProps {
  entries: ShopEntry<Shop>[];
  position: Coordinates | null;
}

export function ShopsMap({ entries, position }: ShopsMapProps): ReactElement {
  const { t } = useTranslation('shops');
  const { map } = useAdapters();
  const [selectedShopId, setSelectedShopId] = useState<string | null>(null);
  const selectedEntry = entries.find(({ shop }) => shop.id === selectedShopId);
  const pins = useMemo(
    () =>
      entries.map(({ shop }) => ({
        id: shop.id,
        lat: shop.lat,
        lng: shop.lng,
        label: shop.name,
        image: illustrations[getTradeIllustration(shop.category)].source,
        isMuted: !shop.isOpen,
      })),
    [entries],
  );

  return (
    <View style={styles.container}>
      <map.MapView
        accessibilityLabel={t('mapLabel')}
        pins={pins}
        fitPoints={position ? pins.slice(0, FITTED_SHOP_COUNT) : pins}
        userPosition={position}
        selectedPinId={selectedShopId}
        onSelectPin={setSelectedShopId}
        style={styles.container}
      />
      {selectedEntry && (
        <View style={styles.selection}>
          <ShopCard {...selectedEntry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  selection: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    bottom: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
