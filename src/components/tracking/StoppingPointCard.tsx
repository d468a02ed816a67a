import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/context';
import { getApiUrl } from '@/apis/client';
import type { Order } from '@/apis/orders';
import { Button, Card, Divider, IconTile, Text, useIsTextLarge } from '@/components/core';
import { colors, durations, radii, sizes, spacing } from '@/constants';
import { useLinks } from '@/hooks/useLinks';
import { getStoppingPoint } from '@/lib/geo';

export function StoppingPointCard({ shop }: { shop: Order['shop'] }): ReactElement {
  const { t } = useTranslation('tracking');
  const { map } = useAdapters();
  const { openDirections } = useLinks();
  const isTextLarge = useIsTextLarge();
  const stoppingPoint = getStoppingPoint(shop);
  const [street, ...localityParts] = shop.address.split(', ');

  return (
    <Card style={styles.card}>
      {map.isAvailable && (
        <map.MapView
          isInteractive={false}
          accessibilityLabel={t('stoppingPoint.map', { name: shop.name })}
          pins={[{ id: shop.id, label: t('stoppingPoint.title'), ...stoppingPoint }]}
          style={styles.map}
        />
      )}
      <View style={styles.content}>
        <View style={[styles.row, styles.wrapping]}>
          <View accessible style={styles.address}>
            <Text variant="bodyStrong">{street}</Text>
            {localityParts.length > 0 && (
              <Text variant="caption" color="muted">
                {localityParts.join(', ')}
              </Text>
            )}
          </View>
          <Button
            icon="directions"
            label={t('stoppingPoint.directions')}
            variant="secondary"
            size="small"
            onPress={() => openDirections(stoppingPoint)}
            style={styles.directions}
          />
        </View>
        {shop.pickupInstructions ? (
          <>
            <Divider />
            <View accessible style={styles.row}>
              {!isTextLarge && <IconTile name="local-parking" tone="gold" />}
              <View style={styles.instructions}>
                <Text variant="label">{t('stoppingPoint.title')}</Text>
                <Text variant="caption" color="secondary">
                  {shop.pickupInstructions}
                </Text>
              </View>
            </View>
          </>
        ) : null}
        {shop.pickupPhotoUrl && (
          <Image
            accessible
            accessibilityLabel={t('stoppingPoint.photo')}
            source={{ uri: getApiUrl(shop.pickupPhotoUrl) }}
            transition={durations.fast}
            style={styles.photo}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: sizes.mapPreview },
  content: { gap: spacing.md, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrapping: { flexWrap: 'wrap' },
  // The button keeps its width beside the address, and fills a line of its own when it wraps.
  address: { flexGrow: 100, flexShrink: 1 },
  directions: { flexGrow: 1 },
  instructions: { flex: 1 },
  photo: { aspectRatio: 16 / 10, borderRadius: radii.tile, backgroundColor: colors.control },
});
