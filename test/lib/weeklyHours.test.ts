import { hasOverlap, parseTime, setDayRanges, splitAtMidday } from '@/lib/weeklyHours';

test.each([
  ['7', '07:00'],
  ['19', '19:00'],
  ['730', '07:30'],
  ['1930', '19:30'],
  ['7h30', '07:30'],
  ['19 h', '19:00'],
  ['07:30', '07:30'],
  ['24', '00:00'],
])('reads the time %s as %s', (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime);
});

test.each(['', '25', '7:3', '7:60', '24:30', 'noon'])('rejects the time "%s"', (text) => {
  expect(parseTime(text)).toBeNull();
});

test('adjacent ranges do not overlap', () => {
  const ranges = [
    { open: '13:00', close: '19:00' },
    { open: '07:00', close: '13:00' },
  ];

  expect(hasOverlap(ranges)).toBe(false);
});

test('a range that passes midnight overlaps a later one', () => {
  const ranges = [
    { open: '18:00', close: '02:00' },
    { open: '22:00', close: '23:00' },
  ];

  expect(hasOverlap(ranges)).toBe(true);
});

test('a morning has no midday break to add', () => {
  expect(splitAtMidday({ open: '07:00', close: '13:00' })).toBeNull();
});

test('closing one day keeps the others', () => {
  const monday = { day: 1, open: '09:00', close: '19:00' };

  expect(setDayRanges([monday, { ...monday, day: 2 }], [2], [])).toEqual([monday]);
});
