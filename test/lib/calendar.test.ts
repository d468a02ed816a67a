import { addMonths, countDays, getLocalDate, listWeeks, selectDate } from '@/lib/calendar';

test('the local date follows the time zone', () => {
  expect(getLocalDate(Date.parse('2027-07-31T22:30:00Z'), 'Europe/Paris')).toBe('2027-08-01');
});

test('adding a month passes the end of the year', () => {
  expect(addMonths('2027-12', 1)).toBe('2028-01');
});

test('a month that starts on a Sunday has six empty days first', () => {
  expect(listWeeks('2027-08')[0]).toEqual([...Array(6).fill(null), '2027-08-01']);
});

test('February of a leap year ends on the 29th', () => {
  expect(listWeeks('2028-02').flat().findLast(Boolean)).toBe('2028-02-29');
});

test('a date before the selected one starts a new range', () => {
  const range = { startDate: '2027-08-10', endDate: '2027-08-10' };

  expect(selectDate(range, '2027-08-02')).toEqual({
    startDate: '2027-08-02',
    endDate: '2027-08-02',
  });
});

test('the day count includes both ends', () => {
  expect(countDays({ startDate: '2027-03-27', endDate: '2027-03-29' })).toBe(3);
});
