import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from '@/components/core';

function renderButtonWithPendingAction() {
  let finishAction = () => {};
  const onPress = jest.fn(() => new Promise<void>((resolve) => (finishAction = resolve)));
  render(<Button label="Save" onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return { onPress, finishAction };
}

test('is busy while its action is pending', () => {
  renderButtonWithPendingAction();

  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('ignores a second press while its action is pending', () => {
  const { onPress } = renderButtonWithPendingAction();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('is enabled again once its action has finished', async () => {
  const { finishAction } = renderButtonWithPendingAction();

  await act(async () => finishAction());

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
