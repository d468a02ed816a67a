import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sales } from '@/apis/sales';
import { ImageTile, Row, RowGroup, Text, useIsTextLarge } from '@/components/core';
import { sizes } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShops';
import { useStaffShopId } from '@/hooks/useStaffShopId';
import { getItemIllustration } from '@/lib/itemIllustration';

export function BestSellers({ sales }: { sales: Sales }): ReactElement {
  const { t } = useTranslation('sales');
  const { formatMoney } = useFormatters();
  const isTextLarge = useIsTextLarge();
  const trade = useShop(useStaffShopId()).data?.category ?? '';

  return (
    <RowGroup title={t('bestSellers.title')}>
      {sales.bestSellers.map(({ itemId, name, qty, totalCents }) => {
        const qtySold = t('bestSellers.qty', { count: qty });
        const total = formatMoney(totalCents);
        if (isTextLarge)
          return <Row key={itemId} label={name} description={`${qtySold} · ${total}`} />;
        return (
          <Row
            key={itemId}
            label={name}
            description={qtySold}
            leading={
              <ImageTile
                illustration={getItemIllustration(name, '', trade)}
                size={sizes.tileSmall}
              />
            }
            trailing={
              <Text variant="price" color="gold">
                {total}
              </Text>
            }
          />
        );
      })}
    </RowGroup>
  );
}
