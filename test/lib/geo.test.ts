import { getBoundingRegion, getDistanceMeters } from '@/lib/geo';

const PARIS = { lat: 48.8566, lng: 2.3522 };
const LYON = { lat: 45.764, lng: 4.8357 };

test('Paris is 391 km from Lyon', () => {
  expect(Math.round(getDistanceMeters(PARIS, LYON) / 1000)).toBe(391);
});

test('a region is centred between its points and spans beyond them', () => {
  const points = [
    { lat: 48, lng: 2 },
    { lat: 50, lng: 6 },
  ];

  expect(getBoundingRegion(points)).toEqual({
    latitude: 49,
    longitude: 4,
    latitudeDelta: 3,
    longitudeDelta: 6,
  });
});

test('the region of one point spans a few streets', () => {
  expect(getBoundingRegion([PARIS])).toMatchObject({ latitudeDelta: 0.005, longitudeDelta: 0.005 });
});

test('the region of no point is France', () => {
  expect(getBoundingRegion([])).toMatchObject({ latitude: 46.6, longitude: 2.4 });
});
