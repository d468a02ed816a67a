import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shop } from '@/apis/shops';
import {
  Badge,
  Card,
  Icon,
  ImageTile,
  Text,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { sizes, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useLabels } from '@/hooks/useLabels';
import { useShopStatus } from '@/hooks/useShopStatus';
import type { ShopEntry } from '@/lib/shopList';
import { getTradeIllustration } from '@/lib/trades';

export const ShopCard = memo(function ShopCard({
  shop,
  distanceMeters,
  isFavourite,
}: ShopEntry<Shop>): ReactElement {
  const { t } = useTranslation('shops');
  const { formatDistance } = useFormatters();
  const { getTradeLabel } = useLabels();
  const status = useShopStatus(shop);
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  const trade = getTradeLabel(shop.category);
  const summary = distanceMeters === null ? trade : `${trade} · ${formatDistance(distanceMeters)}`;
  const detail = shop.isOpen ? t('readyIn', { count: shop.preparationMinutes }) : status.detail;

  return (
    <Card
      aria-label={[shop.name, summary, status.label, detail, isFavourite && t('favourite')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/shop/${shop.id}`)}
      style={styles.card}
    >
      <ImageTile
        illustration={getTradeIllustration(shop.category)}
        photoUrl={shop.coverPhotoUrl}
        size={isScreenNarrow || isTextLarge ? sizes.tile : sizes.tileLarge}
      />
      <View style={styles.details}>
        <View style={styles.nameRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {shop.name}
          </Text>
          {isFavourite && <Icon name="favorite" color="danger" size={sizes.iconSmall} />}
        </View>
        <Text variant="caption" color="muted">
          {summary}
        </Text>
        <View style={styles.status}>
          <Badge label={status.label} tone={status.tone} />
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md + spacing.xxs },
  details: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
