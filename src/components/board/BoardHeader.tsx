import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, useIsTextLarge } from '@/components/core';
import { spacing } from '@/constants';
import { useShop } from '@/hooks/useShops';
import { useStaffShopId } from '@/hooks/useStaffShopId';

import { LiveIndicator } from './ConnectionState';
import { ShopStateControl } from './ShopStateControl';

export function BoardHeader(): ReactElement {
  const { t } = useTranslation('board');
  const { data: shop } = useShop(useStaffShopId());
  // With large text, the shop's name would take one more line from the orders.
  const isTextLarge = useIsTextLarge();

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title">
          {t('title')}
        </Text>
        {isTextLarge && <LiveIndicator />}
        {shop && <ShopStateControl shop={shop} />}
      </View>
      {!isTextLarge && (
        <View style={styles.subtitleRow}>
          {shop && (
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.shopName}>
              {shop.name}
            </Text>
          )}
          <LiveIndicator />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  shopName: { flexShrink: 1 },
});
