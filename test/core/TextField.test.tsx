import { fireEvent, screen } from '@testing-library/react-native';

import { TextField } from '@/components/core';
import { renderApp } from '@test/support/render';

test('reveals a password on request', async () => {
  await renderApp(<TextField label="Password" secureTextEntry />);

  fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('replaces its hint with an error alert', async () => {
  await renderApp(<TextField label="Email" hint="For receipts" error="Check this address" />);

  expect(screen.getByRole('alert')).toHaveTextContent('Check this address');
  expect(screen.queryByText('For receipts')).toBeNull();
});
