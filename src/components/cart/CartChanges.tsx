import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Row, RowGroup, Sheet, Text } from '@/components/core';
import { useFormatters } from '@/hooks/useFormatters';
import type { CartChange } from '@/lib/cart';
import { dismissCartChanges, useCartStore } from '@/store/cart';

import { CartTotal } from './CartTotal';

function useChangeDescriber(): (change: CartChange) => string {
  const { t } = useTranslation('cart');
  const { formatMoney } = useFormatters();
  return (change) =>
    change.kind === 'removed'
      ? t('changes.removed')
      : t('changes.repriced', {
          price: formatMoney(change.priceCents),
          previousPrice: formatMoney(change.previousPriceCents),
        });
}

/** Says which lines were repriced or removed, when the cart is that of `shopId`. */
export function CartChangesBanner({ shopId }: { shopId: string }): ReactElement | null {
  const { t } = useTranslation('cart');
  const describeChange = useChangeDescriber();
  const changes = useCartStore((state) => (state.shop?.id === shopId ? state.changes : null));
  if (!changes?.length) return null;
  return (
    <Banner
      tone="gold"
      icon="sync-alt"
      title={t('changes.title')}
      message={changes
        .map((change) => t('changes.line', { name: change.name, change: describeChange(change) }))
        .join('\n')}
      action={{ label: t('changes.dismiss'), onPress: dismissCartChanges }}
    />
  );
}

interface CartChangesSheetProps {
  visible: boolean;
  totalCents: number;
  onClose: () => void;
  onConfirm: () => void;
}

/** Asks again after the server refused an order whose total the customer had not seen. */
export function CartChangesSheet({
  visible,
  totalCents,
  onClose,
  onConfirm,
}: CartChangesSheetProps): ReactElement {
  const { t } = useTranslation('cart');
  const describeChange = useChangeDescriber();
  const changes = useCartStore((state) => state.changes);
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('changes.title')}
      footer={
        <>
          <CartTotal totalCents={totalCents} />
          <Button label={t('placeOrder')} detail={t('placeOrderDetail')} onPress={onConfirm} />
          <Button label={t('changes.review')} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text color="secondary">{t('changes.notPlaced')}</Text>
      <RowGroup>
        {changes.map((change) => (
          <Row
            key={change.itemId}
            icon={change.kind === 'removed' ? 'remove-shopping-cart' : 'sell'}
            tone="gold"
            label={change.name}
            description={describeChange(change)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
