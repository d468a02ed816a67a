import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Adapters } from '@/adapters/types';
import type { User } from '@/apis/account';
import type { Config } from '@/apis/config';
import type { Shop } from '@/apis/shops';
import { CartScreen } from '@/components/cart/CartScreen';
import type { CartLine } from '@/lib/cart';
import { replaceCart } from '@/store/cart';
import { buildLine } from '@test/factories/cart';
import { buildShop } from '@test/factories/shop';
import { buildUser } from '@test/factories/user';
import { mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';

interface CartOptions {
  lines?: CartLine[];
  shop?: Shop;
  user?: User;
  config?: Config;
  adapters?: Adapters;
  language?: 'en' | 'fr';
}

/** By default, a cart of 2 × €4.50 at an open shop, with both payment methods on offer. */
export async function renderCart({
  lines = [buildLine()],
  shop = buildShop(),
  user = buildUser(),
  config = { paymentMethods: ['card_in_app', 'pay_at_car'], minimumCardAmountCents: 50 },
  ...renderOptions
}: CartOptions = {}) {
  mockApi('GET /shops/shop-1', shop);
  mockApi('GET /me', user);
  mockApi('GET /config', config);
  await renderApp(<CartScreen />, { role: 'customer', ...renderOptions });
  act(() => replaceCart(shop, { lines, changes: [] }));
  await screen.findByText(/^(As soon as possible|Dès que possible)$/);
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
}

export function choose(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

export async function pressPlaceOrder() {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Place order' })));
}
