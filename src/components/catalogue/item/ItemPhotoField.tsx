import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Category } from '@/apis/catalogue';
import {
  Card,
  Icon,
  ImageTile,
  PhotoSheet,
  Text,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { radii, sizes, spacing } from '@/constants';
import type { PhotoChange } from '@/hooks/useCatalogueEdits';
import { useShop } from '@/hooks/useShops';
import { useStaffShopId } from '@/hooks/useStaffShopId';
import { getItemIllustration } from '@/lib/itemIllustration';

import type { ItemFormValues } from './itemFormValues';

interface ItemPhotoFieldProps {
  control: Control<ItemFormValues>;
  categories: Category[];
  savedPhotoUrl: string | null;
  value: PhotoChange;
  onChange: (photo: PhotoChange) => void;
}

/** Shows the picture that customers will see: the photo, or the illustration for the typed name. */
export function ItemPhotoField({
  control,
  categories,
  savedPhotoUrl,
  value,
  onChange,
}: ItemPhotoFieldProps): ReactElement {
  const { t } = useTranslation('catalogue');
  const { data: shop } = useShop(useStaffShopId());
  const [name, categoryId] = useWatch({ control, name: ['name', 'categoryId'] });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  const categoryName = categories.find(({ id }) => id === categoryId)?.name ?? '';
  const photoUrl = value === undefined ? savedPhotoUrl : null;
  const hasPhoto = Boolean(value ?? photoUrl);
  const label = t(hasPhoto ? 'form.changePhoto' : 'form.addPhoto');

  return (
    <View>
      <Card aria-label={label} onPress={() => setIsSheetVisible(true)} style={styles.card}>
        <View>
          <ImageTile
            size={sizes.tileLarge}
            illustration={getItemIllustration(name, categoryName, shop?.category ?? 'other')}
            photoUrl={photoUrl}
          />
          {value && (
            <Image accessibilityLabel="" source={{ uri: value.uri }} style={styles.photo} />
          )}
        </View>
        <View style={styles.text}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="muted">
            {t(hasPhoto ? 'form.photoHint' : 'form.illustrationHint')}
          </Text>
        </View>
        {!isScreenNarrow && !isTextLarge && (
          <Icon name="photo-camera" size={sizes.iconLarge} color="action" />
        )}
      </Card>
      <PhotoSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={label}
        onPick={onChange}
        onRemove={hasPhoto ? () => onChange(savedPhotoUrl ? null : undefined) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  photo: { position: 'absolute', inset: 0, borderRadius: radii.tile },
  text: { flex: 1 },
});
