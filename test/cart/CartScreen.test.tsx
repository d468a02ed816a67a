import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CartScreen } from '@/components/cart/CartScreen';
import { synchroniseServerClock } from '@/lib/serverClock';
import { buildLine } from '@test/factories/cart';
import { buildOrder } from '@test/factories/order';
import { buildShop } from '@test/factories/shop';
import { buildUser, buildVehicle } from '@test/factories/user';
import { createFakeAdapters } from '@test/support/fakeAdapters';
import { mockApi } from '@test/support/mockApi';
import { getCurrentLocation, renderApp } from '@test/support/render';

import { choose, pressPlaceOrder, renderCart } from './renderCart';

async function placeOrderAndGetBody() {
  const placeOrder = mockApi('POST /orders', buildOrder());
  await pressPlaceOrder();
  await waitFor(() => expect(getCurrentLocation().pathname).toBe('/order/order-1'));
  return placeOrder.mock.calls[0]?.[0].body;
}

test('offers to find a shop when it is empty', async () => {
  await renderApp(<CartScreen />, { role: 'customer' });

  expect(screen.getByRole('button', { name: 'Find a shop' })).toBeOnTheScreen();
});

test('totals two items at €4.50 to €9.00', async () => {
  await renderCart();

  expect(screen.getByLabelText('Total €9.00')).toBeOnTheScreen();
});

test('disables "Place order" while the shop is not accepting orders', async () => {
  await renderCart({ shop: buildShop({ isOpen: false, closedReason: 'not_accepting' }) });

  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
});

test('states the obligation to pay on the French button', async () => {
  await renderCart({ language: 'fr' });

  expect(
    screen.getByRole('button', { name: 'Commander avec obligation de paiement' }),
  ).toBeEnabled();
});

test('mentions items for adults', async () => {
  await renderCart({ lines: [buildLine({ ageRestricted: true })] });

  expect(screen.getByText('This order has items for adults only (18+)')).toBeOnTheScreen();
});

test('sends the lines and the total that the customer saw', async () => {
  await renderCart();

  expect(await placeOrderAndGetBody()).toEqual({
    shopId: 'shop-1',
    lines: [{ itemId: 'item-1', qty: 2, note: null }],
    expectedTotalCents: 900,
    paymentMethod: 'pay_at_car',
    carPaymentMethod: null,
    tenderedCents: null,
    vehicle: null,
    allowMissingItems: false,
    pickupAt: null,
  });
});

test('sends a note typed in the cart', async () => {
  await renderCart();
  fireEvent.press(screen.getByText('Add a note'));

  fireEvent.changeText(await screen.findByLabelText('Note for the shop'), 'Sliced');
  fireEvent.press(screen.getByRole('button', { name: 'Save note' }));

  expect(await placeOrderAndGetBody()).toMatchObject({ lines: [{ note: 'Sliced' }] });
});

test('sends the permission to leave out missing items', async () => {
  await renderCart();

  fireEvent.press(screen.getByRole('switch', { name: 'Allow missing items' }));

  expect(await placeOrderAndGetBody()).toMatchObject({ allowMissingItems: true });
});

test('sends a chosen pickup time', async () => {
  synchroniseServerClock('2027-01-12T21:00:00Z');
  await renderCart();
  fireEvent.press(screen.getByRole('button', { name: 'As soon as possible' }));

  fireEvent.press(await screen.findByRole('radio', { name: '22:30' }));

  expect(await placeOrderAndGetBody()).toMatchObject({ pickupAt: '2027-01-12T21:30:00.000Z' });
});

describe('vehicle', () => {
  const user = buildUser({
    vehicles: [buildVehicle(), buildVehicle({ id: 'vehicle-2', plate: 'EF-456-GH' })],
  });

  test('defaults to the last one used', async () => {
    await renderCart({ user });

    expect(await placeOrderAndGetBody()).toMatchObject({
      vehicle: { plate: 'AB-123-CD', colour: 'blue', model: 'Clio' },
    });
  });

  test('can be changed to another saved one', async () => {
    await renderCart({ user });
    fireEvent.press(screen.getByRole('button', { name: /^Change vehicle/ }));

    fireEvent.press(await screen.findByRole('radio', { name: /EF-456-GH/ }));

    expect(await placeOrderAndGetBody()).toMatchObject({ vehicle: { plate: 'EF-456-GH' } });
  });
});

describe('payment', () => {
  const cardUser = buildUser({ lastPaymentMethod: 'card_in_app' });

  test('defaults to the last method used', async () => {
    await renderCart({ user: cardUser });

    expect(screen.getByRole('radio', { name: 'Pay now by card' })).toBeChecked();
  });

  test('by card sends the token from card entry', async () => {
    await renderCart();

    choose('Pay now by card');

    expect(await placeOrderAndGetBody()).toMatchObject({
      paymentMethod: 'card_in_app',
      paymentToken: 'test_approve',
    });
  });

  test.each([
    [
      'the server has no gateway',
      { config: { paymentMethods: ['pay_at_car' as const], minimumCardAmountCents: null } },
    ],
    ['the app has no card entry', { adapters: { ...createFakeAdapters(), cardEntry: null } }],
  ])('by card is not offered when %s', async (_cause, options) => {
    await renderCart({ user: cardUser, ...options });

    expect(screen.queryByText('Pay now by card')).toBeNull();
    expect(screen.getByRole('radio', { name: 'Pay at the car' })).toBeChecked();
  });

  test("by card is disabled under the gateway's minimum", async () => {
    await renderCart({ user: cardUser, lines: [buildLine({ unitPriceCents: 20, qty: 1 })] });

    expect(screen.getByRole('radio', { name: 'Pay now by card' })).toBeDisabled();
  });

  test('in cash sends the chosen note', async () => {
    await renderCart();

    choose('Cash');
    choose('€20');

    expect(await placeOrderAndGetBody()).toMatchObject({
      carPaymentMethod: 'cash',
      tenderedCents: 2000,
    });
  });

  test('in cash drops a note that the total has outgrown', async () => {
    await renderCart();
    choose('Cash');
    choose('€10');

    fireEvent.press(screen.getByRole('button', { name: 'Increase Pain de campagne' }));

    expect(await placeOrderAndGetBody()).toMatchObject({ tenderedCents: null });
  });
});
