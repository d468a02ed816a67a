import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/apis/catalogue';
import {
  Badge,
  IconButton,
  ImageTile,
  Switch,
  Text,
  Touchable,
  useIsTextLarge,
} from '@/components/core';
import { colors, opacities, sizes, spacing } from '@/constants';
import { useSetAvailability } from '@/hooks/useCatalogueEdits';
import { useFormatters } from '@/hooks/useFormatters';
import { getItemIllustration } from '@/lib/itemIllustration';

interface CatalogueItemRowProps {
  item: Item;
  categoryName: string;
  trade: string;
  onOpenActions: (item: Item) => void;
}

export const CatalogueItemRow = memo(function CatalogueItemRow({
  item,
  categoryName,
  trade,
  onOpenActions,
}: CatalogueItemRowProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const { formatMoney } = useFormatters();
  const setAvailability = useSetAvailability();
  const isTextLarge = useIsTextLarge();
  const { name, available } = item;
  const price = formatMoney(item.priceCents);
  const unavailableLabel = item.soldOutUntil ? t('soldOutToday') : t('unavailable');

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={available ? `${name}, ${price}` : `${name}, ${price}, ${unavailableLabel}`}
        accessibilityHint={t('actions.edit')}
        scaleOnPress={false}
        onPress={() => router.push(`/item/${item.id}`)}
        style={styles.summary}
      >
        {!isTextLarge && (
          <ImageTile
            size={sizes.tileSmall}
            illustration={getItemIllustration(name, categoryName, trade)}
            photoUrl={item.photoUrl}
            style={!available && styles.unavailableTile}
          />
        )}
        <View style={styles.text}>
          <Text variant="bodyStrong" color={available ? 'primary' : 'muted'} numberOfLines={3}>
            {name}
          </Text>
          <View style={styles.details}>
            <Text variant="label" color={available ? 'gold' : 'muted'} tabular>
              {price}
            </Text>
            {item.ageRestricted && <Badge label={t('ageBadge')} tone="danger" />}
            {!available && (
              <Badge label={unavailableLabel} tone={item.soldOutUntil ? 'gold' : 'neutral'} />
            )}
          </View>
        </View>
      </Touchable>
      <Switch
        label={t('availabilityOf', { name })}
        value={available}
        disabled={setAvailability.isPending}
        onValueChange={(isOn) =>
          setAvailability.mutate({ item, availability: isOn ? 'available' : 'unavailable' })
        }
      />
      <IconButton
        variant="ghost"
        color="muted"
        icon="more-vert"
        label={t('actions.open', { name })}
        onPress={() => onOpenActions(item)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  unavailableTile: { opacity: opacities.disabled },
  text: { flex: 1, gap: spacing.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
