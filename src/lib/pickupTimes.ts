import { getFormatters } from './formats';
import type { OpeningInterval } from './weeklyHours';

const SLOT_INTERVAL_MS = 15 * 60_000;
const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

interface ShopSchedule {
  hours: OpeningInterval[];
  timeZone: string;
  preparationMinutes: number;
}

/** Returns the day of the week of `time` in `timeZone`; 0 is Sunday. */
export function getLocalWeekday(time: number, timeZone: string): number {
  return WEEKDAY_NAMES.indexOf(getFormatters('en').formatWeekday(time, timeZone));
}

/** `localTime` is HH:MM. An interval with `close <= open` ends on the next day. */
function containsTime(
  { day, open, close }: OpeningInterval,
  weekday: number,
  localTime: string,
): boolean {
  if (open < close) return day === weekday && open <= localTime && localTime < close;
  return (day === weekday && open <= localTime) || ((day + 1) % 7 === weekday && localTime < close);
}

/** Returns the quarter hours left in the shop's day that are within its hours and leave time to prepare. */
export function getPickupTimes(
  { hours, timeZone, preparationMinutes }: ShopSchedule,
  currentTime: number,
): number[] {
  const { formatTime } = getFormatters('en');
  const weekday = getLocalWeekday(currentTime, timeZone);
  const readyTime = currentTime + preparationMinutes * 60_000;
  const firstTime = (Math.floor(readyTime / SLOT_INTERVAL_MS) + 1) * SLOT_INTERVAL_MS;
  const pickupTimes: number[] = [];
  for (
    let time = firstTime;
    getLocalWeekday(time, timeZone) === weekday;
    time += SLOT_INTERVAL_MS
  ) {
    const localTime = formatTime(time, timeZone);
    if (hours.some((interval) => containsTime(interval, weekday, localTime)))
      pickupTimes.push(time);
  }
  return pickupTimes;
}
