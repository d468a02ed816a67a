import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/apis/errors';
import type { Shop } from '@/apis/shops';
import {
  Banner,
  Button,
  ConfirmSheet,
  DetailHeader,
  Footer,
  IconButton,
  Row,
  RowGroup,
  Screen,
  SkeletonCards,
  SwitchRow,
  waitForSheetToClose,
} from '@/components/core';
import { useCheckout } from '@/hooks/useCheckout';
import type { PlaceOrderMutation } from '@/hooks/usePlaceOrder';
import { useShop } from '@/hooks/useShops';
import { useShopStatus } from '@/hooks/useShopStatus';
import {
  type CartShop,
  clearCart,
  dismissCartChanges,
  setCheckoutChoices,
  useCartStore,
} from '@/store/cart';

import { CartChangesBanner, CartChangesSheet } from './CartChanges';
import { CartLineRow } from './CartLineRow';
import { CartTotal } from './CartTotal';
import { PaymentSection } from './PaymentSection';
import { PickupTimeRow } from './PickupTimeRow';
import { PlacementError } from './PlacementError';
import { VehicleSection } from './VehicleSection';

function ClosedShopBanner({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('shops');
  const { detail } = useShopStatus(shop);
  const title = t(`closed.${shop.closedReason ?? 'outside_hours'}`);
  return (
    <Banner
      tone="gold"
      icon="schedule"
      title={title}
      message={shop.nextChangeAt ? detail : undefined}
    />
  );
}

function ClearCartButton(): ReactElement {
  const { t } = useTranslation('cart');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="delete-outline"
        label={t('clear.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('clear.title')}
        message={t('clear.message')}
        confirmLabel={t('clear.confirm')}
        confirmVariant="danger"
        onConfirm={clearCart}
      />
    </>
  );
}

interface CheckoutFormProps {
  cartShop: CartShop;
  placement: PlaceOrderMutation;
  onPlaceOrder: PlaceOrderMutation['mutate'];
}

export function CheckoutForm({
  cartShop,
  placement,
  onPlaceOrder,
}: CheckoutFormProps): ReactElement {
  const { t } = useTranslation(['cart', 'shops']);
  const lines = useCartStore((state) => state.lines);
  const checkout = useCheckout(cartShop.id);
  const { data: shop, error: shopError } = useShop(cartShop.id);
  const { request } = checkout;
  const isShopGone = isApiError(shopError, 'not_found');
  const isCardErrorObsolete =
    request.paymentMethod === 'pay_at_car' &&
    isApiError(placement.error, 'payment_declined', 'payment_timeout');
  const closedShop = shop?.isOpen === false && !isShopGone ? shop : null;

  async function confirmChanges(): Promise<void> {
    placement.reset();
    dismissCartChanges();
    await waitForSheetToClose();
    onPlaceOrder(request);
  }

  const footer = (
    <Footer caption={t('placeOrderCaption')}>
      {isShopGone && <Banner tone="danger" icon="block" title={t('shops:notFound.title')} />}
      {closedShop ? (
        <ClosedShopBanner shop={closedShop} />
      ) : (
        !isCardErrorObsolete && <PlacementError error={placement.error} />
      )}
      <CartTotal totalCents={request.expectedTotalCents} />
      <Button
        label={t('placeOrder')}
        detail={t('placeOrderDetail')}
        disabled={isShopGone || closedShop !== null}
        loading={placement.isPending || checkout.isLoading}
        onPress={() => onPlaceOrder(request)}
      />
    </Footer>
  );

  return (
    <Screen
      header={
        <DetailHeader title={t('title')} subtitle={cartShop.name} trailing={<ClearCartButton />} />
      }
      footer={footer}
    >
      <CartChangesBanner shopId={cartShop.id} />
      <RowGroup>
        {lines.map((line) => (
          <CartLineRow key={line.itemId} line={line} trade={cartShop.category} />
        ))}
        <Row
          icon="add"
          label={t('addItems')}
          onPress={() => router.dismissTo(`/shop/${cartShop.id}`)}
        />
      </RowGroup>
      {lines.some((line) => line.ageRestricted) && (
        <Banner
          tone="danger"
          icon="18-up-rating"
          title={t('age.title')}
          message={t('shops:item.ageMessage')}
        />
      )}
      {checkout.isLoading ? (
        <SkeletonCards count={2} />
      ) : (
        <>
          <PaymentSection checkout={checkout} />
          <VehicleSection vehicle={checkout.vehicle} />
        </>
      )}
      <RowGroup title={t('pickup.title')}>
        {shop && <PickupTimeRow shop={shop} />}
        <SwitchRow
          icon="rule"
          label={t('missingItems.label')}
          description={t('missingItems.description')}
          value={request.allowMissingItems === true}
          onValueChange={(allowMissingItems) => setCheckoutChoices({ allowMissingItems })}
        />
      </RowGroup>
      <CartChangesSheet
        visible={placement.data?.outcome === 'cart_changed'}
        totalCents={request.expectedTotalCents}
        onClose={placement.reset}
        onConfirm={() => void confirmChanges()}
      />
    </Screen>
  );
}
