/** Times are "HH:MM". A `close` at or before `open` is on the next day. */
export interface TimeRange {
  open: string;
  close: string;
}

/** `day` 0 is Sunday. */
export interface OpeningInterval extends TimeRange {
  day: number;
}

export const MINUTES_PER_DAY = 24 * 60;
export const MAX_RANGE_COUNT = 4;
export const DEFAULT_RANGE: TimeRange = { open: '09:00', close: '19:00' };
export const WHOLE_DAY_RANGE: TimeRange = { open: '00:00', close: '00:00' };
const MIDDAY_BREAK = { start: '13:00', end: '15:30' };

/** In display order. */
export const WEEKDAYS = [
  { day: 1, key: 'monday' },
  { day: 2, key: 'tuesday' },
  { day: 3, key: 'wednesday' },
  { day: 4, key: 'thursday' },
  { day: 5, key: 'friday' },
  { day: 6, key: 'saturday' },
  { day: 0, key: 'sunday' },
] as const;

export type Weekday = (typeof WEEKDAYS)[number];

/** Reads "7", "730", "7h30", "7.30" or "07:30" as "HH:MM". Returns null for anything else. */
export function parseTime(text: string): string | null {
  const match = /^(\d{1,2}?)[:.,h]?(\d{2})?$/i.exec(text.replaceAll(' ', ''));
  const [, hours = '', minutes = '00'] = match ?? [];
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  if (time === '24:00') return '00:00';
  return match && Number(hours) < 24 && Number(minutes) < 60 ? time : null;
}

function convertToMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Minutes from the day's midnight; `end` exceeds a day for a range that passes midnight. */
export function getMinuteSpan({ open, close }: TimeRange): { start: number; end: number } {
  const extraMinutes = close <= open ? MINUTES_PER_DAY : 0;
  return { start: convertToMinutes(open), end: convertToMinutes(close) + extraMinutes };
}

function sortRanges(ranges: TimeRange[]): TimeRange[] {
  return [...ranges].sort((first, second) => first.open.localeCompare(second.open));
}

export function isWholeDay({ open, close }: TimeRange): boolean {
  return open === WHOLE_DAY_RANGE.open && close === WHOLE_DAY_RANGE.close;
}

export function hasOverlap(ranges: TimeRange[]): boolean {
  const spans = sortRanges(ranges).map(getMinuteSpan);
  return spans.some(({ end }, index) => end > (spans[index + 1]?.start ?? Infinity));
}

export function getDayRanges(hours: OpeningInterval[], day: number): TimeRange[] {
  const intervals = hours.filter((interval) => interval.day === day);
  return sortRanges(intervals.map(({ open, close }) => ({ open, close })));
}

/** Returns `hours` with `ranges` on each of `days`, in the order that the server stores. */
export function setDayRanges(
  hours: OpeningInterval[],
  days: number[],
  ranges: TimeRange[],
): OpeningInterval[] {
  const keptIntervals = hours.filter(({ day }) => !days.includes(day));
  const newIntervals = days.flatMap((day) =>
    sortRanges(ranges).map((range) => ({ day, ...range })),
  );
  return [...keptIntervals, ...newIntervals].sort((first, second) => first.day - second.day);
}

/** Returns the morning and the afternoon of `range`, or null if it does not span midday. */
export function splitAtMidday(range: TimeRange): TimeRange[] | null {
  const { start, end } = getMinuteSpan(range);
  if (start >= convertToMinutes(MIDDAY_BREAK.start) || end <= convertToMinutes(MIDDAY_BREAK.end)) {
    return null;
  }
  return [
    { open: range.open, close: MIDDAY_BREAK.start },
    { open: MIDDAY_BREAK.end, close: range.close },
  ];
}

export function formatRange({ open, close }: TimeRange): string {
  return `${open} – ${close}`;
}

/** Returns the typed ranges with their times as "HH:MM", or null if any time is invalid. */
export function parseRanges(typedRanges: TimeRange[]): TimeRange[] | null {
  const ranges = typedRanges.flatMap((range) => {
    const [open, close] = [parseTime(range.open), parseTime(range.close)];
    return open && close ? [{ open, close }] : [];
  });
  return ranges.length === typedRanges.length ? ranges : null;
}
