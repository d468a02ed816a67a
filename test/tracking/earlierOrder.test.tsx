import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildOrder } from '@test/factories/order';
import { getCurrentLocation } from '@test/support/render';

import { renderTracking } from './renderTracking';

const EARLIER_ORDER_OPTIONS = { params: { isEarlierOrder: 'true' } };

test('says that the cart is saved when it shows an earlier order instead', async () => {
  await renderTracking(buildOrder(), EARLIER_ORDER_OPTIONS);

  expect(await screen.findByText(/cart is saved and has not been ordered/)).toBeOnTheScreen();
});

test('returns to the cart from an earlier order', async () => {
  await renderTracking(buildOrder(), EARLIER_ORDER_OPTIONS);

  await userEvent.press(await screen.findByRole('button', { name: 'Back to my cart' }));

  await waitFor(() => expect(getCurrentLocation().pathname).toBe('/cart'));
});

test('says nothing about the cart for any other order', async () => {
  await renderTracking(buildOrder());

  expect(screen.queryByText('Your earlier order went through')).not.toBeOnTheScreen();
});
