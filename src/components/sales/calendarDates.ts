/** A date with no time parses as midnight UTC, so any other zone could show the day before. */
export const CALENDAR_TIME_ZONE = 'UTC';
