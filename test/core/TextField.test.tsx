import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { SearchField, TextField } from '@/components/core';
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

describe('at 200% text', () => {
  const window = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...window, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window }));

  test('shows a long placeholder under the field', async () => {
    await renderApp(<TextField label="Address" placeholder="e.g. 8 rue Royale, Lille" />);

    expect(screen.getByText('e.g. 8 rue Royale, Lille')).toBeOnTheScreen();
    expect(screen.queryByPlaceholderText('e.g. 8 rue Royale, Lille')).toBeNull();
  });

  test('shortens the placeholder of a search field', async () => {
    await renderApp(
      <SearchField label="Search by name or address" value="" onChangeText={jest.fn()} />,
    );

    expect(screen.getByLabelText('Search by name or address')).toHaveProp('placeholder', 'Search');
  });
});
