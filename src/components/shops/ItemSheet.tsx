import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/apis/catalogue';
import { NoteField } from '@/components/cart/NoteField';
import {
  Badge,
  Banner,
  Button,
  ImageTile,
  Section,
  Sheet,
  Stepper,
  Text,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { radii, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { buildCartLine, type CartLine } from '@/lib/cart';
import { getItemIllustration } from '@/lib/itemIllustration';
import { formatUnitPrice } from '@/lib/unitPrice';
import { MAX_LINE_QUANTITY, useCartLine } from '@/store/cart';

import type { ItemEntry } from './catalogueRows';

const ILLUSTRATION_HEIGHT = 150;
const PHOTO_HEIGHT = 220;

function Allergens({ allergens }: Pick<Item, 'allergens'>): ReactElement {
  const { t } = useTranslation(['shops', 'core']);
  return (
    <Section title={t('item.allergens')}>
      {allergens?.length ? (
        <View style={styles.allergens}>
          {allergens.map((allergen) => (
            <Badge key={allergen} tone="gold" label={t(`core:allergens.${allergen}`)} />
          ))}
        </View>
      ) : (
        <Text variant="caption" color="secondary">
          {allergens ? t('item.noAllergens') : t('item.allergensNotProvided')}
        </Text>
      )}
    </Section>
  );
}

interface ItemSheetProps extends ItemEntry {
  trade: string;
  visible: boolean;
  onClose: () => void;
  onSave: (line: CartLine) => void;
}

/** Give it the item's id as its key. A typed note outlives an accidental close. */
export function ItemSheet({
  item,
  categoryName,
  trade,
  visible,
  onClose,
  onSave,
}: ItemSheetProps): ReactElement {
  const { t } = useTranslation('shops');
  const formatters = useFormatters();
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  const cartLine = useCartLine(item.id);
  const [chosenQuantity, setChosenQuantity] = useState<number | null>(null);
  const [typedNote, setTypedNote] = useState<string | null>(null);
  const qty = chosenQuantity ?? cartLine?.qty ?? 1;
  const note = typedNote ?? cartLine?.note ?? '';

  function handleClose(): void {
    setChosenQuantity(null);
    onClose();
  }

  function handleSave(): void {
    handleClose();
    setTypedNote(null);
    onSave(buildCartLine(item, categoryName, qty, note.trim()));
  }

  // The stepper moves beside the price where the button needs the whole footer.
  const isStepperInFooter = !isScreenNarrow && !isTextLarge;
  const stepper = item.available && (
    <Stepper
      name={t('item.quantity')}
      value={qty}
      min={1}
      max={MAX_LINE_QUANTITY}
      onChange={setChosenQuantity}
    />
  );
  const addLabel = isTextLarge ? t('item.addToCartShort') : t('item.addToCart');
  const footer = item.available ? (
    <View style={styles.row}>
      {isStepperInFooter && stepper}
      <Button
        label={cartLine ? t('item.update') : addLabel}
        trailingText={formatters.formatMoney(item.priceCents * qty)}
        onPress={handleSave}
        style={styles.saveButton}
      />
    </View>
  ) : (
    <Button
      disabled
      label={item.soldOutUntil ? t('item.soldOutToday') : t('item.soldOut')}
      onPress={handleClose}
    />
  );

  return (
    <Sheet
      visible={visible}
      onClose={handleClose}
      title={item.name}
      subtitle={categoryName}
      footer={footer}
    >
      <ImageTile
        illustration={getItemIllustration(item.name, categoryName, trade)}
        photoUrl={item.photoUrl}
        size={item.photoUrl ? PHOTO_HEIGHT : ILLUSTRATION_HEIGHT}
        style={styles.picture}
      />
      <View style={styles.description}>
        <View style={styles.row}>
          <View style={styles.prices}>
            <Text variant="heading" color="gold" tabular>
              {formatters.formatMoney(item.priceCents)}
            </Text>
            <Text variant="caption" color="muted">
              {formatUnitPrice(item, formatters)}
            </Text>
          </View>
          {!isStepperInFooter && stepper}
        </View>
        {item.description ? <Text color="secondary">{item.description}</Text> : null}
      </View>
      {item.ageRestricted && (
        <Banner
          tone="danger"
          icon="18-up-rating"
          title={t('item.ageTitle')}
          message={t('item.ageMessage')}
        />
      )}
      <Allergens allergens={item.allergens} />
      {item.available && <NoteField value={note} onChangeText={setTypedNote} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', borderRadius: radii.card },
  description: { gap: spacing.sm },
  prices: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  allergens: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  saveButton: { flex: 1 },
});
