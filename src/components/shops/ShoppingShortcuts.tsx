import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shop } from '@/apis/shops';
import { OrderAgainButton } from '@/components/cart/OrderAgainButton';
import { Banner, Card, ImageTile, Text } from '@/components/core';
import { sizes, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveOrders, usePastOrders } from '@/hooks/useOrders';
import { getItemCount, getTotalCents } from '@/lib/cart';
import { getItemIllustration } from '@/lib/itemIllustration';
import { useCartStore } from '@/store/cart';

/** Leads back to an unfinished cart. */
export function CartBanner(): ReactElement | null {
  const { t } = useTranslation('cart');
  const { formatMoney } = useFormatters();
  const shop = useCartStore((state) => state.shop);
  const lines = useCartStore((state) => state.lines);
  if (!shop || lines.length === 0) return null;
  return (
    <Banner
      tone="action"
      icon="shopping-basket"
      title={t('viewCart', { count: getItemCount(lines) })}
      message={`${shop.name} · ${formatMoney(getTotalCents(lines))}`}
      onPress={() => router.push('/cart')}
    />
  );
}

/** Offers the last collected order from a shop with no order in progress, preferably an open one. */
export function LastOrderCard({ shops }: { shops: Shop[] }): ReactElement | null {
  const pastOrders = usePastOrders().data ?? [];
  const activeShopIds = useActiveOrders().data?.map((order) => order.shopId) ?? [];
  const findShop = (shopId: string): Shop | undefined => shops.find(({ id }) => id === shopId);
  const orders = pastOrders.filter(
    ({ status, shopId }) =>
      status === 'handed_over' && findShop(shopId) && !activeShopIds.includes(shopId),
  );
  const order = orders.find(({ shopId }) => findShop(shopId)?.isOpen) ?? orders[0];
  if (!order) return null;

  return (
    <Card tone="action" style={styles.card}>
      <View style={styles.summary}>
        <ImageTile
          illustration={getItemIllustration(
            order.lines[0]?.nameSnapshot ?? '',
            '',
            order.shop.category,
          )}
          size={sizes.tileSmall}
        />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {order.shop.name}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {order.lines.map((line) => `${line.qty}\u00A0×\u00A0${line.nameSnapshot}`).join(', ')}
          </Text>
        </View>
      </View>
      <OrderAgainButton order={order} size="small" style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: spacing.md + spacing.xxs,
  },
  // The button moves to a line of its own when the summary would be narrower than this basis.
  summary: {
    flexDirection: 'row',
    flexGrow: 100,
    flexBasis: 170,
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  button: { flexGrow: 1 },
});
