import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses `colour` in the picker of `VehicleFields`. On iOS, opens its wheel first. */
export function chooseColour(colour: string) {
  if (Platform.OS === 'ios') {
    fireEvent.press(screen.getByRole('button', { name: /^Colour, / }));
  }
  fireEvent(screen.getByLabelText('Colour'), 'valueChange', colour);
}
