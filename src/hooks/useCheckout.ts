import { useAdapters } from '@/adapters/context';
import type { PlaceOrderRequest } from '@/apis/placement';
import type { Schemas } from '@/apis/types';
import { getCoveringBanknotes, getTotalCents } from '@/lib/cart';
import { useCartStore } from '@/store/cart';

import { useConfig } from './useConfig';
import { useMe } from './useMe';

export interface Checkout {
  /** True until the defaults, which come from the account and the server's settings, are known. */
  isLoading: boolean;
  isCardOffered: boolean;
  /** The smallest card payment, when the total is under it. */
  unmetCardMinimumCents: number | null;
  vehicle: Schemas['VehicleResponse'] | null;
  request: PlaceOrderRequest;
}

/** Combines the cart, the customer's choices and the account's defaults into the order to place. */
export function useCheckout(shopId: string): Checkout {
  const { cardEntry } = useAdapters();
  const configQuery = useConfig();
  const meQuery = useMe();
  const lines = useCartStore((state) => state.lines);
  const choices = useCartStore((state) => state.choices);

  const totalCents = getTotalCents(lines);
  const isCardOffered =
    cardEntry !== null && (configQuery.data?.paymentMethods.includes('card_in_app') ?? false);
  const cardMinimumCents = configQuery.data?.minimumCardAmountCents ?? 0;
  const isCardUsable = isCardOffered && totalCents >= cardMinimumCents;
  const preferredMethod = choices.paymentMethod ?? meQuery.data?.lastPaymentMethod ?? 'pay_at_car';
  const paymentMethod = isCardUsable ? preferredMethod : 'pay_at_car';
  const carPaymentMethod = paymentMethod === 'pay_at_car' ? choices.carPaymentMethod : null;
  // The chosen note lapses when the total grows past it.
  const banknoteCents = getCoveringBanknotes(totalCents).find(
    (cents) => cents === choices.tenderedCents,
  );

  const vehicles = meQuery.data?.vehicles ?? [];
  const vehicle = vehicles.find(({ id }) => id === choices.vehicleId) ?? vehicles[0] ?? null;

  return {
    isLoading: configQuery.isPending || meQuery.isPending,
    isCardOffered,
    unmetCardMinimumCents: totalCents < cardMinimumCents ? cardMinimumCents : null,
    vehicle,
    request: {
      shopId,
      lines: lines.map(({ itemId, qty, note }) => ({ itemId, qty, note: note || null })),
      expectedTotalCents: totalCents,
      paymentMethod,
      carPaymentMethod,
      tenderedCents: carPaymentMethod === 'cash' ? (banknoteCents ?? null) : null,
      vehicle: vehicle && { plate: vehicle.plate, colour: vehicle.colour, model: vehicle.model },
      allowMissingItems: choices.allowMissingItems,
      pickupAt: choices.pickupTime === null ? null : new Date(choices.pickupTime).toISOString(),
    },
  };
}
