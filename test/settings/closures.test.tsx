import { screen } from '@testing-library/react-native';

import { ClosuresScreen } from '@/components/settings/ClosuresScreen';
import { addMonths, getLocalDate, getMonth } from '@/lib/calendar';
import { pressControl, waitForRequestBody } from '@test/support/controls';
import { pressButton } from '@test/support/forms';
import { mockEditableShop } from '@test/support/mockShop';
import { renderApp } from '@test/support/render';

const SUMMER = { startDate: '2099-08-01', endDate: '2099-08-21' };
const CHRISTMAS = { startDate: '2099-12-25', endDate: '2099-12-25' };

test('adds the range between two tapped days', async () => {
  const nextMonth = addMonths(getMonth(getLocalDate(Date.now(), 'Europe/Paris')), 1);
  const updateRequest = mockEditableShop({ closures: [SUMMER] });
  await renderApp(<ClosuresScreen />, { role: 'merchant' });

  await pressButton('Add a closure');
  await pressButton('Next month');
  await pressControl(/^10 /, 'checkbox');
  await pressControl(/^14 /, 'checkbox');
  await pressButton(/^Close 10/);

  const newClosure = { startDate: `${nextMonth}-10`, endDate: `${nextMonth}-14` };
  await waitForRequestBody(updateRequest, { closures: [SUMMER, newClosure] });
});

test('removes a closure after a confirmation', async () => {
  const updateRequest = mockEditableShop({ closures: [SUMMER, CHRISTMAS] });
  await renderApp(<ClosuresScreen />, { role: 'merchant' });

  await pressButton('Remove the closure of 25 Dec');
  await pressButton('Remove');

  await waitForRequestBody(updateRequest, { closures: [SUMMER] });
});

test('hides a closure that has ended', async () => {
  mockEditableShop({ closures: [{ startDate: '2020-08-01', endDate: '2020-08-21' }] });
  await renderApp(<ClosuresScreen />, { role: 'merchant' });

  expect(await screen.findByText('No closures planned')).toBeOnTheScreen();
});
