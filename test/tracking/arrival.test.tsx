import { screen, userEvent } from '@testing-library/react-native';

import { buildOrder } from '@test/factories/order';
import { buildUser, buildVehicle } from '@test/factories/user';
import { pressButton } from '@test/support/forms';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { chooseColour } from '@test/support/vehicleForm';

import { pollOrder, renderTracking } from './renderTracking';

const NOTE_LABEL = 'Parking note (optional)';
const ORDER_WITHOUT_VEHICLE = buildOrder({ status: 'ready', vehicleSnapshot: null });

function mockArrival() {
  return mockApi('POST /orders/order-1/arrive', buildOrder({ status: 'arrived' }));
}

async function confirmArrival() {
  await pressButton('Tell the shop');
  await screen.findByText('The shop knows you’re here');
}

test.each(['submitted', 'accepted'] as const)(
  'disables "I\'m outside" while the order is %s',
  async (status) => {
    await renderTracking(buildOrder({ status }));

    expect(screen.getByRole('button', { name: "I'm outside" })).toBeDisabled();
  },
);

test('enables "I\'m outside" at the first poll after the merchant taps Ready', async () => {
  jest.useFakeTimers();
  await renderTracking(buildOrder({ status: 'accepted' }));

  await pollOrder(buildOrder({ status: 'ready' }));

  expect(
    await screen.findByRole('button', { name: "I'm outside", disabled: false }),
  ).toBeOnTheScreen();
});

test('does not offer "I\'m outside" for a terminated order that kept the ready status', async () => {
  await renderTracking(buildOrder({ status: 'ready', terminationReason: 'no_show' }));

  expect(screen.queryByRole('button', { name: "I'm outside" })).not.toBeOnTheScreen();
});

test('sends the plate and the parking note', async () => {
  const request = mockArrival();
  await renderTracking(buildOrder({ status: 'ready' }));

  await pressButton("I'm outside");
  await userEvent.type(await screen.findByLabelText(NOTE_LABEL), 'spot 4');
  await confirmArrival();

  expect(request.mock.lastCall?.[0].body).toEqual({
    parkingNote: 'spot 4',
    vehicle: { plate: 'AB-123-CD', colour: 'blue', model: 'Clio' },
  });
});

test('fills the parking note from a suggestion', async () => {
  await renderTracking(buildOrder({ status: 'ready' }));

  await pressButton("I'm outside");
  await userEvent.press(await screen.findByRole('radio', { name: 'Opposite' }));

  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Opposite');
});

test('uses the profile’s vehicle when the order has none', async () => {
  const request = mockArrival();
  const user = buildUser({ vehicles: [buildVehicle({ plate: 'EF-456-GH' })] });
  await renderTracking(ORDER_WITHOUT_VEHICLE, { user });

  await pressButton("I'm outside");
  await screen.findByRole('button', { name: 'Change vehicle EF-456-GH' });
  await confirmArrival();

  expect(request.mock.lastCall?.[0].body).toMatchObject({ vehicle: { plate: 'EF-456-GH' } });
});

test('sends another saved vehicle when the driver changes it', async () => {
  const request = mockArrival();
  const vehicles = [buildVehicle(), buildVehicle({ id: 'vehicle-2', plate: 'EF-456-GH' })];
  await renderTracking(buildOrder({ status: 'ready' }), { user: buildUser({ vehicles }) });

  await pressButton("I'm outside");
  await pressButton('Change vehicle AB-123-CD');
  await userEvent.press(await screen.findByRole('radio', { name: 'EF-456-GH' }));
  await confirmArrival();

  expect(request.mock.lastCall?.[0].body).toMatchObject({ vehicle: { plate: 'EF-456-GH' } });
});

test('keeps the note and the ready status when there is no connection', async () => {
  mockApi('POST /orders/order-1/arrive', NO_CONNECTION);
  await renderTracking(buildOrder({ status: 'ready' }));

  await pressButton("I'm outside");
  await userEvent.type(await screen.findByLabelText(NOTE_LABEL), 'spot 4');
  await pressButton('Tell the shop');

  await screen.findAllByText('No connection');
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('spot 4');
  expect(screen.getByText('Ready for pickup', { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('with no vehicle', () => {
  test('sends nothing until the plate and the colour are given', async () => {
    const request = mockArrival();
    await renderTracking(ORDER_WITHOUT_VEHICLE);

    await pressButton("I'm outside");
    await pressButton('Tell the shop');

    expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the colour of your vehicle.')).toBeOnTheScreen();
    expect(request).not.toHaveBeenCalled();
  });

  test('sends the typed plate and colour', async () => {
    const request = mockArrival();
    await renderTracking(ORDER_WITHOUT_VEHICLE);

    await pressButton("I'm outside");
    await userEvent.type(await screen.findByLabelText('Plate'), 'AB-123-CD');
    chooseColour('blue');
    await confirmArrival();

    expect(request.mock.lastCall?.[0].body).toEqual({
      parkingNote: null,
      vehicle: { plate: 'AB-123-CD', colour: 'blue', model: null },
    });
  });

  test('shows the server’s refusal of the plate beside the field', async () => {
    const fields = [{ field: 'vehicle.plate', code: 'string_too_long' }];
    mockApi('POST /orders/order-1/arrive', buildErrorResponse(422, 'validation_error', { fields }));
    await renderTracking(ORDER_WITHOUT_VEHICLE);

    await pressButton("I'm outside");
    await userEvent.type(await screen.findByLabelText('Plate'), 'AB');
    chooseColour('blue');
    await pressButton('Tell the shop');

    expect(await screen.findByText('This text is too long.')).toBeOnTheScreen();
  });
});
