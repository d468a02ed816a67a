import { fireEvent, screen } from '@testing-library/react-native';

import { HoursScreen } from '@/components/settings/HoursScreen';
import { pressControl, waitForRequestBody } from '@test/support/controls';
import { pressButton } from '@test/support/forms';
import { mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { mockEditableShop } from '@test/support/mockShop';
import { renderApp } from '@test/support/render';

const TUESDAY = { day: 2, open: '07:00', close: '19:30' };

async function openTuesday() {
  const updateRequest = mockEditableShop({ hours: [TUESDAY] });
  await renderApp(<HoursScreen />, { role: 'merchant' });
  await pressButton(/^Tuesday/);
  return updateRequest;
}

test('adds a midday break in one tap', async () => {
  const updateRequest = await openTuesday();

  await pressButton('Add a midday break');
  await pressButton('Done');
  await pressButton('Save');

  const hours = [
    { ...TUESDAY, close: '13:00' },
    { ...TUESDAY, open: '15:30' },
  ];
  await waitForRequestBody(updateRequest, { hours });
});

test('copies a day to other days', async () => {
  const updateRequest = await openTuesday();

  await pressControl('Sat', 'checkbox');
  await pressControl('Sun', 'checkbox');
  await pressButton('Done');
  await pressButton('Save');

  await waitForRequestBody(updateRequest, { hours: [0, 2, 6].map((day) => ({ ...TUESDAY, day })) });
});

test('reads a time typed on the number pad', async () => {
  await openTuesday();

  fireEvent.changeText(await screen.findByLabelText('Opens'), '630');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Tuesday, 06:30 – 19:30' })).toBeOnTheScreen();
});

test('closes a day', async () => {
  await openTuesday();

  await pressControl('Open on this day', 'switch');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Tuesday, Closed' })).toBeOnTheScreen();
});

test('refuses an invalid time', async () => {
  await openTuesday();

  fireEvent.changeText(await screen.findByLabelText('Closes'), '2575');
  await pressButton('Done');

  expect(screen.getByText('Enter times such as 7:30 or 1900.')).toBeOnTheScreen();
});

test('marks only the time that is invalid', async () => {
  await openTuesday();

  fireEvent.changeText(await screen.findByLabelText('Closes'), '2575');
  await pressButton('Done');

  expect(screen.getByHintText('Enter times such as 7:30 or 1900.')).toHaveDisplayValue('2575');
});

test('refuses overlapping time slots', async () => {
  await openTuesday();

  await pressButton('Add a midday break');
  fireEvent.changeText(screen.getByLabelText('Reopens'), '12');
  await pressButton('Done');

  expect(screen.getByText('These time slots overlap.')).toBeOnTheScreen();
});

test('fills an empty week from a preset', async () => {
  mockEditableShop({ hours: [] });
  await renderApp(<HoursScreen />, { role: 'merchant' });

  await pressButton('Monday to Saturday');

  expect(screen.getAllByText('09:00 – 19:00')).toHaveLength(6);
});

test('keeps the edited hours when saving fails', async () => {
  await openTuesday();
  mockApi('PATCH /shops/shop-1', NO_CONNECTION);

  await pressControl('Open 24 hours', 'checkbox');
  await pressButton('Done');
  await pressButton('Save');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tuesday, 24 hours' })).toBeOnTheScreen();
});
