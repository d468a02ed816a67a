import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LayoutAnimationConfig } from 'react-native-reanimated';

import {
  Badge,
  IconButton,
  ImageTile,
  Stepper,
  Text,
  Touchable,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { colors, durations, opacities, sizes, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { buildCartLine, type CartLine } from '@/lib/cart';
import { getItemIllustration } from '@/lib/itemIllustration';
import { formatUnitPrice } from '@/lib/unitPrice';
import { MAX_LINE_QUANTITY, updateCartLine, useCartLine } from '@/store/cart';

import type { ItemEntry } from './catalogueRows';

interface ShopItemRowProps extends ItemEntry {
  trade: string;
  onOpen: (itemId: string) => void;
  onAdd: (line: CartLine) => void;
}

/** Subscribes to its own cart line, so that a change of quantity renders no other row. */
export const ShopItemRow = memo(function ShopItemRow({
  item,
  categoryName,
  trade,
  onOpen,
  onAdd,
}: ShopItemRowProps): ReactElement {
  const { t } = useTranslation('shops');
  const formatters = useFormatters();
  const isTextLarge = useIsTextLarge();
  const isNarrow = useIsScreenNarrow();
  const cartLine = useCartLine(item.id);
  const detail = formatUnitPrice(item, formatters) ?? item.description;
  const price = formatters.formatMoney(item.priceCents);

  function renderControl(): ReactElement {
    if (!item.available) return <Badge label={t('item.soldOut')} />;
    if (cartLine) {
      // It fades in without moving, so that a quick second tap still lands on its "+".
      return (
        <Animated.View entering={FadeIn.duration(durations.fast)}>
          <Stepper
            name={item.name}
            value={cartLine.qty}
            max={MAX_LINE_QUANTITY}
            onChange={(qty) => updateCartLine(item.id, { qty })}
          />
        </Animated.View>
      );
    }
    return (
      <IconButton
        variant="primary"
        icon="add"
        label={t('item.add', { name: item.name })}
        onPress={() => onAdd(buildCartLine(item, categoryName, 1))}
      />
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${item.name}, ${price}`}
        accessibilityHint={detail}
        scaleOnPress={false}
        onPress={() => onOpen(item.id)}
        style={styles.summary}
      >
        {!isTextLarge && (
          <ImageTile
            size={isNarrow ? sizes.tileSmall : sizes.tile}
            illustration={getItemIllustration(item.name, categoryName, trade)}
            photoUrl={item.photoUrl}
            style={!item.available && styles.soldOutTile}
          />
        )}
        <View style={styles.text}>
          <Text variant="bodyStrong" color={item.available ? 'primary' : 'muted'} numberOfLines={3}>
            {item.name}
          </Text>
          {detail ? (
            <Text variant="small" color="muted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
          <View style={styles.priceRow}>
            <Text variant="price" color={item.available ? 'gold' : 'muted'}>
              {price}
            </Text>
            {item.ageRestricted && <Badge label={t('item.ageBadge')} tone="danger" />}
          </View>
        </View>
      </Touchable>
      {/* A row that scrolls into view shows its stepper at once. */}
      <LayoutAnimationConfig skipEntering>{renderControl()}</LayoutAnimationConfig>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  soldOutTile: { opacity: opacities.disabled },
  text: { flex: 1, gap: spacing.xxs },
  priceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
