import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from './controls';

/** Types each value in the field that has its key as label. */
export function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
  }
}

export function pressButton(name: string | RegExp) {
  return pressControl(name, 'button');
}
