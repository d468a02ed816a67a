import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/core';
import { useFavouriteShopIds, useSetFavouriteShop } from '@/hooks/useFavourites';

export function FavouriteButton({ shopId }: { shopId: string }): ReactElement {
  const { t } = useTranslation('shops');
  const isFavourite = useFavouriteShopIds().data?.includes(shopId) ?? false;
  const { mutate: setFavourite, isPending } = useSetFavouriteShop(shopId);
  return (
    <IconButton
      icon={isFavourite ? 'favorite' : 'favorite-border'}
      color={isFavourite ? 'danger' : 'primary'}
      label={isFavourite ? t('removeFavourite') : t('addFavourite')}
      disabled={isPending}
      onPress={() => setFavourite(!isFavourite)}
    />
  );
}
