import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { Shop, ShopPhotoKind } from '@/apis/shops';
import { ImageTile, PhotoSheet, Row } from '@/components/core';
import { colors, sizes } from '@/constants';
import { useSetShopPhoto } from '@/hooks/useShopUpdates';
import { getTradeIllustration } from '@/lib/trades';

interface ShopPhotoRowProps {
  shop: Shop;
  kind: ShopPhotoKind;
  label: string;
  help: string;
}

/** Uploads a photo as soon as it is chosen. */
export function ShopPhotoRow({ shop, kind, label, help }: ShopPhotoRowProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { mutate: setPhoto, isPending } = useSetShopPhoto(shop.id, kind);
  const photoUrl = kind === 'cover' ? shop.coverPhotoUrl : shop.pickupPhotoUrl;
  const thumbnail = photoUrl ? (
    <ImageTile
      illustration={getTradeIllustration(shop.category)}
      photoUrl={photoUrl}
      size={sizes.tile}
    />
  ) : undefined;

  return (
    <>
      <Row
        icon="photo-camera"
        label={label}
        description={help}
        trailing={isPending ? <ActivityIndicator aria-hidden color={colors.gold} /> : thumbnail}
        disabled={isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <PhotoSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={label}
        onPick={(file) => setPhoto(file)}
        onRemove={photoUrl ? () => setPhoto(null) : undefined}
      />
    </>
  );
}
