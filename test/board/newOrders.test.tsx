import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildOrder, buildOrderLine, getTimeFromNow } from '@test/factories/order';
import { waitForRequestBody } from '@test/support/controls';
import { pressButton } from '@test/support/forms';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';

import { getCard, listCardLabels, mockBoard, mockOrderChange, renderBoard } from './renderBoard';

const ACCEPT_ROUTE = 'POST /orders/order-1/accept';
const REFUSE_ROUTE = 'POST /orders/order-1/refuse';

const TWO_LINES = [
  buildOrderLine({ id: 'line-1', nameSnapshot: 'Croissant', unitPriceCents: 120, qty: 2 }),
  buildOrderLine({ id: 'line-2', nameSnapshot: 'Pain de campagne', unitPriceCents: 450, qty: 1 }),
];

describe('the card', () => {
  test('shows the customer, the lines with their notes, the total and the payment', async () => {
    await renderBoard([buildOrder({ lines: [buildOrderLine({ note: 'Sliced' })] })]);

    for (const text of ['Camille', '2 × Pain de campagne', '“Sliced”', '€9.00', 'Pay at the car']) {
      expect(getCard().getByText(text)).toBeOnTheScreen();
    }
  });

  test('names the card as the payment method while the amount is only held', async () => {
    await renderBoard([buildOrder({ paymentMethod: 'card_in_app', paymentStatus: 'authorised' })]);

    expect(getCard().getByText('Card')).toBeOnTheScreen();
  });

  test('shows the time elapsed and the time left', async () => {
    const times = { submittedAt: getTimeFromNow(-2.5), expiresAt: getTimeFromNow(12.5) };

    await renderBoard([buildOrder(times)]);

    expect(screen.getByText('K7M2P9 · 2 min ago')).toBeOnTheScreen();
    expect(screen.getByText('13 min left')).toBeOnTheScreen();
  });

  test('shows the chosen pickup time in the time zone of the shop', async () => {
    await renderBoard([buildOrder({ pickupAt: '2027-01-12T16:30:00Z' })]);

    expect(screen.getByText('Pickup at 17:30')).toBeOnTheScreen();
  });

  test('calls the customer', async () => {
    const customer = { firstName: 'Camille', phone: '+33199001234', language: 'en' } as const;
    const { links } = await renderBoard([buildOrder({ customer })]);

    await pressButton('Call Camille');

    expect(links.callPhone).toHaveBeenCalledWith('+33199001234');
  });

  test('says that the bank declined the capture', async () => {
    await renderBoard([buildOrder({ captureDeclineReason: 'insufficient_funds' })]);

    expect(screen.getByText(/bank declined the payment/)).toBeOnTheScreen();
  });

  test('says that an acceptance is waiting for its capture', async () => {
    await renderBoard([buildOrder({ isAcceptancePending: true })]);

    expect(screen.getByText(/Confirming the card payment/)).toBeOnTheScreen();
  });
});

describe('accepting', () => {
  test('one tap moves the order to In preparation', async () => {
    mockOrderChange(ACCEPT_ROUTE, buildOrder({ status: 'accepted' }));
    await renderBoard([buildOrder()]);

    await pressButton('Accept');

    expect(await screen.findByRole('tab', { name: 'In preparation, 1' })).toBeOnTheScreen();
    expect(listCardLabels()).toEqual([]);
  });

  test('with no connection the order stays new', async () => {
    mockApi(ACCEPT_ROUTE, NO_CONNECTION);
    await renderBoard([buildOrder()]);

    await pressButton('Accept');

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'New, 1' })).toBeOnTheScreen();
  });

  test('a stale card of a cancelled order gives a message and goes', async () => {
    mockApi(ACCEPT_ROUTE, buildErrorResponse(409, 'invalid_transition'));
    await renderBoard([buildOrder()]);
    mockBoard([]);

    await pressButton('Accept');

    expect(await screen.findByText('This order has changed in the meantime.')).toBeOnTheScreen();
    expect(await screen.findByText('No new orders')).toBeOnTheScreen();
  });

  test('sends the chosen preparation time', async () => {
    const request = mockOrderChange(ACCEPT_ROUTE, buildOrder({ status: 'accepted' }));
    await renderBoard([buildOrder()]);

    await pressButton(/Adjust/);
    await userEvent.press(await screen.findByRole('radio', { name: '30 min' }));
    await pressButton('Accept, €9.00');

    await waitForRequestBody(request, expect.objectContaining({ preparationMinutes: 30 }));
  });

  test('accepts the rest of an order when an item has run out', async () => {
    const request = mockOrderChange(ACCEPT_ROUTE, buildOrder({ status: 'accepted' }));
    await renderBoard([buildOrder({ lines: TWO_LINES, allowMissingItems: true })]);

    await pressButton(/Adjust/);
    await pressButton('Decrease Pain de campagne');
    await pressButton('Accept, €2.40');

    await waitForRequestBody(
      request,
      expect.objectContaining({
        lines: [
          { lineId: 'line-1', acceptedQty: 2 },
          { lineId: 'line-2', acceptedQty: 0 },
        ],
      }),
    );
  });

  test('offers no quantities when the customer wants the whole order', async () => {
    await renderBoard([buildOrder({ allowMissingItems: false })]);

    await pressButton(/Adjust/);

    expect(await screen.findByText(/whole order or nothing/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Decrease/ })).not.toBeOnTheScreen();
  });

  test('cannot accept an order with no item left', async () => {
    await renderBoard([buildOrder({ lines: TWO_LINES.slice(1), allowMissingItems: true })]);

    await pressButton(/Adjust/);
    await pressButton('Decrease Pain de campagne');

    expect(screen.getByRole('button', { name: 'Accept, €0.00' })).toBeDisabled();
  });

  test('says in the sheet that a total is too low for a card', async () => {
    const fields = [{ field: 'lines', code: 'below_minimum_amount' }];
    mockApi(ACCEPT_ROUTE, buildErrorResponse(422, 'validation_error', { fields }));
    await renderBoard([buildOrder({ allowMissingItems: true })]);

    await pressButton(/Adjust/);
    await pressButton('Accept, €9.00');

    expect(await screen.findByRole('alert')).toHaveTextContent(/card/);
  });
});

describe('refusing', () => {
  test('a common reason is sent in one tap', async () => {
    const request = mockOrderChange(REFUSE_ROUTE, buildOrder({ status: 'refused' }));
    await renderBoard([buildOrder()]);

    await pressButton('Refuse');
    await pressButton('Out of stock');

    await waitForRequestBody(request, { reason: 'Out of stock' });
    await waitFor(() => expect(listCardLabels()).toEqual([]));
  });

  test('a common reason is sent in the language of the customer', async () => {
    const request = mockOrderChange(REFUSE_ROUTE, buildOrder({ status: 'refused' }));
    await renderBoard([buildOrder({ customer: { ...buildOrder().customer, language: 'fr' } })]);

    await pressButton('Refuse');
    await pressButton('Out of stock');

    await waitForRequestBody(request, { reason: 'Rupture de stock' });
  });

  test('a typed reason is sent', async () => {
    const request = mockOrderChange(REFUSE_ROUTE, buildOrder({ status: 'refused' }));
    await renderBoard([buildOrder()]);

    await pressButton('Refuse');
    await userEvent.paste(await screen.findByLabelText('Another reason'), 'The oven is broken');
    await pressButton('Refuse order');

    await waitForRequestBody(request, { reason: 'The oven is broken' });
  });

  test('a reason is required', async () => {
    const request = mockApi(REFUSE_ROUTE);
    await renderBoard([buildOrder()]);

    await pressButton('Refuse');
    await pressButton('Refuse order');

    expect(screen.getByText('Choose a reason or write one.')).toBeOnTheScreen();
    expect(request).not.toHaveBeenCalled();
  });

  test('a typed reason survives a failed request', async () => {
    mockApi(REFUSE_ROUTE, NO_CONNECTION);
    await renderBoard([buildOrder()]);

    await pressButton('Refuse');
    await userEvent.paste(await screen.findByLabelText('Another reason'), 'The oven is broken');
    await pressButton('Refuse order');

    await screen.findByText('No connection');
    expect(screen.getByLabelText('Another reason')).toHaveDisplayValue('The oven is broken');
  });
});
