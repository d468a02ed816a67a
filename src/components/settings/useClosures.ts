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
}

export function useClosures(shop: Shop): Closures {
  const { t } = useTranslation('settings');
  const { formatShortDate } = useFormatters();
  const currentDate = getLocalDate(useCurrentTime(60_000), shop.timeZone);

  function describeClosure({ startDate, endDate }: DateRange): string {
    // A date with no time is parsed as midnight UTC.
    const start = formatShortDate(startDate, 'UTC');
    const end = formatShortDate(endDate, 'UTC');
    return startDate === endDate ? start : t('closures.range', { start, end });
  }

  const closures = shop.closures.filter(({ endDate }) => endDate >= currentDate);
  return { currentDate, closures, describeClosure };
}
