import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ShopOverview } from '@/apis/operations';
import {
  IconButton,
  ImageTile,
  Text,
  Touchable,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { sizes, spacing } from '@/constants';
import { useLinks } from '@/hooks/useLinks';
import { getTradeIllustration } from '@/lib/trades';

interface ShopHeadingProps {
  shop: Pick<ShopOverview, 'id' | 'name' | 'category' | 'address' | 'phone'>;
}

/** Opens the shop's partner page, or calls it. */
export function ShopHeading({ shop }: ShopHeadingProps): ReactElement {
  const { t } = useTranslation('operations');
  const { callPhone } = useLinks();
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  const { name, phone } = shop;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={name}
        accessibilityHint={shop.address}
        scaleOnPress={false}
        onPress={() => router.push(`/partner/${shop.id}`)}
        style={[styles.row, styles.grow]}
      >
        {!isScreenNarrow && !isTextLarge && (
          <ImageTile illustration={getTradeIllustration(shop.category)} size={sizes.tileSmall} />
        )}
        <View style={styles.grow}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {shop.address}
          </Text>
        </View>
      </Touchable>
      {phone && (
        <IconButton icon="call" label={t('call', { name })} onPress={() => callPhone(phone)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
});
