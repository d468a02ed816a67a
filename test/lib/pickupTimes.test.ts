import type { Shop } from '@/apis/shops';
import { getFormatters } from '@/lib/formats';
import { getPickupTimes } from '@/lib/pickupTimes';
import { buildShop } from '@test/factories/shop';

function getLocalPickupTimes(overrides: Partial<Shop>, currentTime: string) {
  const shop = buildShop(overrides);
  return getPickupTimes(shop, Date.parse(currentTime)).map((time) =>
    getFormatters('en').formatTime(time, shop.timeZone),
  );
}

test('skips the midday break and the closing time', () => {
  const hours = [
    { day: 2, open: '07:00', close: '13:00' },
    { day: 2, open: '15:30', close: '16:00' },
  ];

  expect(getLocalPickupTimes({ hours }, '2027-01-12T12:25:00+01:00')).toEqual([
    '12:45',
    '15:30',
    '15:45',
  ]);
});

test('leaves the shop its preparation time', () => {
  expect(getLocalPickupTimes({ preparationMinutes: 40 }, '2027-01-12T12:00:00+01:00')[0]).toBe(
    '12:45',
  );
});

test('stops at midnight', () => {
  expect(getLocalPickupTimes({}, '2027-01-12T23:10:00+01:00')).toEqual(['23:30', '23:45']);
});

test("includes the end of the previous day's overnight interval", () => {
  const hours = [{ day: 5, open: '18:00', close: '02:00' }];

  expect(getLocalPickupTimes({ hours }, '2027-01-16T01:10:00+01:00')).toEqual(['01:30', '01:45']);
});

test("ends with the day of the shop's time zone", () => {
  expect(getLocalPickupTimes({ timeZone: 'Indian/Reunion' }, '2027-01-12T20:25:00+01:00')).toEqual([
    '23:45',
  ]);
});
