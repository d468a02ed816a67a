import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { map } from '@/adapters/native/map';
import type { MapViewProps } from '@/adapters/types';

const mockAnimateToRegion = jest.fn();
const mockRedraw = jest.fn();

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');

  function NativeView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion, redraw: mockRedraw }));
    return <View {...props} />;
  }
  return { __esModule: true, default: NativeView, Marker: NativeView };
});

const BAKERY = { id: 'bakery', label: 'Maison Garnier', lat: 48, lng: 2 };
const BUTCHER = { id: 'butcher', label: 'Boucherie Morel', lat: 50, lng: 4 };

function ShopMap(props: Partial<MapViewProps>) {
  return <map.MapView accessibilityLabel="Map" pins={[BAKERY, BUTCHER]} {...props} />;
}

function pressMap(nativeEvent: object) {
  fireEvent.press(screen.getByLabelText('Map'), { nativeEvent });
}

test('with no maps key, the map is available on iOS only', () => {
  expect(map.isAvailable).toBe(Platform.OS === 'ios');
});

test('the map opens on the region of its pins', () => {
  render(<ShopMap />);

  expect(screen.getByLabelText('Map').props.initialRegion).toMatchObject({
    latitude: 49,
    longitude: 3,
  });
});

test('the camera follows a change of pins', () => {
  render(<ShopMap />);
  fireEvent(screen.getByLabelText('Map'), 'mapReady');

  screen.rerender(<ShopMap pins={[BUTCHER]} />);

  expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 50, longitude: 4 });
});

test('a refetch of the same pins leaves the camera where the user put it', () => {
  render(<ShopMap />);
  fireEvent(screen.getByLabelText('Map'), 'mapReady');
  mockAnimateToRegion.mockClear();

  screen.rerender(<ShopMap pins={[{ ...BAKERY }, { ...BUTCHER }]} />);

  expect(mockAnimateToRegion).not.toHaveBeenCalled();
});

test('pressing a pin selects it, although the press also reaches the map', () => {
  const onSelectPin = jest.fn();
  render(<ShopMap onSelectPin={onSelectPin} />);

  fireEvent.press(screen.getByLabelText('Maison Garnier'));
  pressMap({ action: 'marker-press' });

  expect(onSelectPin.mock.calls).toEqual([['bakery']]);
});

test('selecting a pin redraws that marker alone', () => {
  render(<ShopMap />);
  mockRedraw.mockClear();

  screen.rerender(<ShopMap selectedPinId="bakery" />);

  expect(mockRedraw).toHaveBeenCalledTimes(1);
});

test('pressing the map reports the coordinates', () => {
  const onPressPoint = jest.fn();
  render(<ShopMap onPressPoint={onPressPoint} />);

  pressMap({ coordinate: { latitude: 48.5, longitude: 2.5 } });

  expect(onPressPoint).toHaveBeenCalledWith({ lat: 48.5, lng: 2.5 });
});
