// Calendar dates are "YYYY-MM-DD" and months "YYYY-MM". Both are computed in UTC, so that the
// device's time zone cannot shift them.

export interface DateRange {
  startDate: string;
  endDate: string;
}

const DAYS_PER_WEEK = 7;
const DAY_MS = 24 * 3_600_000;

/** Returns the calendar date of `instant` in `timeZone`. */
export function getLocalDate(instant: number, timeZone: string): string {
  const options = { timeZone, day: '2-digit', month: '2-digit', year: 'numeric' } as const;
  const dayMonthYear = new Intl.DateTimeFormat('en-GB', options).format(instant);
  return dayMonthYear.split('/').reverse().join('-');
}

export function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

export function addMonths(month: string, count: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + count);
  return getMonth(date.toISOString());
}

/** Returns the month as weeks that start on Monday, with null for the days of other months. */
export function listWeeks(month: string): (string | null)[][] {
  const leadingDayCount = (new Date(`${month}-01`).getUTCDay() + 6) % DAYS_PER_WEEK;
  const dayCount = new Date(Date.parse(`${addMonths(month, 1)}-01`) - 1).getUTCDate();
  const weekCount = Math.ceil((leadingDayCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}

/** A first date selects one day, a later one extends it, and any other starts again. */
export function selectDate(range: DateRange | null, date: string): DateRange {
  const extendsRange = range && range.startDate === range.endDate && date > range.startDate;
  return { startDate: extendsRange ? range.startDate : date, endDate: date };
}

export function countDays({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
}
