import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Shop } from '@/apis/shops';
import { Card, Divider, Illustration, Row, Text, useIsTextLarge } from '@/components/core';
import { sizes, spacing } from '@/constants';
import { useCatalogue } from '@/hooks/useCatalogue';

interface SetupChecklistProps {
  shop: Shop;
  style?: StyleProp<ViewStyle>;
}

/** What a shop lacks before customers can order from it. Renders nothing once it is ready. */
export function SetupChecklist({ shop, style }: SetupChecklistProps): ReactElement | null {
  const { t } = useTranslation('settings');
  const { data: catalogue } = useCatalogue(shop.id);
  const isTextLarge = useIsTextLarge();
  if (!catalogue) return null;

  const hasItems = catalogue.categories.some(({ items }) => items.length > 0);
  const steps = [
    { key: 'hours', icon: 'schedule', path: '/shop-hours', isDone: shop.hours.length > 0 },
    { key: 'items', icon: 'sell', path: '/catalogue', isDone: hasItems },
  ] as const;
  const remainingCount = steps.filter(({ isDone }) => !isDone).length;
  if (remainingCount === 0) return null;

  return (
    <Card tone="gold" style={[styles.card, style]}>
      <View style={styles.header}>
        {!isTextLarge && <Illustration name="key" size={sizes.iconTile} />}
        <View style={styles.titles}>
          <Text role="heading" variant="bodyStrong" color="gold">
            {t('setup.title', { count: remainingCount })}
          </Text>
          <Text variant="caption" color="secondary">
            {t('setup.message')}
          </Text>
        </View>
      </View>
      {steps.map(({ key, icon, path, isDone }) => (
        <View key={key}>
          <Divider />
          <Row
            icon={isDone ? 'check' : icon}
            tone={isDone ? 'success' : 'gold'}
            label={t(`setup.${key}.${isDone ? 'done' : 'pending'}`)}
            onPress={isDone ? undefined : () => router.navigate(path)}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingBottom: spacing.lg,
  },
  titles: { flex: 1, gap: spacing.xxs },
});
