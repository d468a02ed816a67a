import { useTranslation } from 'react-i18next';

import type { Shop } from '@/apis/shops';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { type DateRange, getLocalDate } from '@/lib/calendar';

interface Closures {
  /** Today in the shop's time zone. */
  currentDate: string;
  /** Those that have not ended, earliest first. */
  closures: DateRange[];
  describeClosure: (closure: DateRange) => string;
  /** For use inside a sentence, where French needs "le" or "du … au". */
  describePeriod: (closure: DateRange) => string;
}

export function useClosures(shop: Shop): Closures {
  const { t } = useTranslation('settings');
  const { formatShortDate } = useFormatters();
  const currentDate = getLocalDate(useCurrentTime(60_000), shop.timeZone);

  function formatDates({ startDate, endDate }: DateRange): { start: string; end: string } {
    // A date with no time is parsed as midnight UTC.
    return { start: formatShortDate(startDate, 'UTC'), end: formatShortDate(endDate, 'UTC') };
  }

  function describeClosure(closure: DateRange): string {
    const dates = formatDates(closure);
    return closure.startDate === closure.endDate ? dates.start : t('closures.range', dates);
  }

  function describePeriod(closure: DateRange): string {
    const key = closure.startDate === closure.endDate ? 'periodDay' : 'periodRange';
    return t(`closures.${key}`, formatDates(closure));
  }

  const closures = shop.closures.filter(({ endDate }) => endDate >= currentDate);
  return { currentDate, closures, describeClosure, describePeriod };
}
