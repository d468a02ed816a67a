import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ImageTile,
  Sheet,
  Stepper,
  Text,
  Touchable,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { sizes, spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import type { CartLine } from '@/lib/cart';
import { getItemIllustration } from '@/lib/itemIllustration';
import { MAX_LINE_QUANTITY, updateCartLine } from '@/store/cart';

import { NoteField } from './NoteField';

interface CartLineRowProps {
  line: CartLine;
  trade: string;
}

export const CartLineRow = memo(function CartLineRow({
  line,
  trade,
}: CartLineRowProps): ReactElement {
  const { t } = useTranslation('cart');
  const { formatMoney } = useFormatters();
  const isTextLarge = useIsTextLarge();
  // Stacked, the price and the stepper share a line under the name.
  const isStacked = useIsScreenNarrow() || isTextLarge;
  // Null while the note's sheet is closed.
  const [typedNote, setTypedNote] = useState<string | null>(null);

  // Every way of closing the sheet saves, so that typed text is not lost.
  function saveNote(): void {
    if (typedNote !== null) updateCartLine(line.itemId, { note: typedNote.trim() });
    setTypedNote(null);
  }

  const price = (
    <Text variant="price" color="gold">
      {formatMoney(line.unitPriceCents * line.qty)}
    </Text>
  );

  return (
    <View style={styles.row}>
      <Touchable
        scaleOnPress={false}
        onPress={() => setTypedNote(line.note)}
        style={[styles.summary, isStacked && styles.fullWidth]}
      >
        {!isTextLarge && (
          <ImageTile
            illustration={getItemIllustration(line.name, line.categoryName, trade)}
            photoUrl={line.photoUrl}
            size={sizes.tileSmall}
          />
        )}
        <View style={styles.text}>
          <Text variant="bodyStrong">{line.name}</Text>
          <Text variant="caption" color={line.note ? 'muted' : 'action'}>
            {line.note ? t('note.quoted', { note: line.note }) : t('note.add')}
          </Text>
          {!isStacked && price}
        </View>
      </Touchable>
      {isStacked && price}
      <Stepper
        name={line.name}
        value={line.qty}
        max={MAX_LINE_QUANTITY}
        onChange={(qty) => updateCartLine(line.itemId, { qty })}
      />
      <Sheet
        visible={typedNote !== null}
        onClose={saveNote}
        title={line.name}
        footer={<Button label={t('note.save')} onPress={saveNote} />}
      >
        <NoteField
          autoFocus
          value={typedNote ?? ''}
          onChangeText={setTypedNote}
          onSubmitEditing={saveNote}
        />
      </Sheet>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flex: 1 },
});
