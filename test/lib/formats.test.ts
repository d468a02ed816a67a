import { formatTimer, getFormatters } from '@/lib/formats';

const english = getFormatters('en');
const french = getFormatters('fr');

test('money follows the language', () => {
  expect(english.formatMoney(123_450)).toBe('€1,234.50');
  expect(french.formatMoney(123_450)).toBe('1\u202F234,50\u00A0€');
});

test.each([
  [447, '450\u00A0m'],
  [996, '1\u00A0km'],
  [1240, '1,2\u00A0km'],
  [24_400, '24\u00A0km'],
])('%d metres read %s in French', (meters, expectedText) => {
  expect(french.formatDistance(meters)).toBe(expectedText);
});

test('English times use the 24-hour clock', () => {
  expect(english.formatTime('2027-01-12T16:02:00Z')).toBe('17:02');
});

test("a time can be shown in the shop's time zone", () => {
  expect(french.formatTime('2027-01-12T16:02:00Z', 'Indian/Reunion')).toBe('20:02');
});

test('dates follow the language', () => {
  expect(english.formatDate('2027-01-12T16:02:00Z')).toBe('12 January 2027');
  expect(french.formatDate('2027-01-12T16:02:00Z')).toBe('12 janvier 2027');
});

test.each([
  [-5000, 'just now'],
  [59_000, 'just now'],
  [120_000, '2 min ago'],
  [3 * 3_600_000, '3 h ago'],
  [24 * 3_600_000, '1 day ago'],
  [48 * 3_600_000, '2 days ago'],
])('an age of %d ms reads %s', (elapsedMs, expectedText) => {
  expect(english.formatAge(elapsedMs)).toBe(expectedText);
});

test.each([
  [-1000, '0:00'],
  [42_900, '0:42'],
  [3_909_000, '1:05:09'],
])('a timer of %d ms reads %s', (durationMs, expectedText) => {
  expect(formatTimer(durationMs)).toBe(expectedText);
});
