import { useTranslation } from 'react-i18next';

import type { Shop } from '@/apis/shops';
import type { Tone } from '@/constants';

import { useCurrentTime } from './useCurrentTime';
import { useFormatters } from './useFormatters';

const DAY_MS = 24 * 3_600_000;
/** Beyond it, a weekday alone could be mistaken for this week's. */
const WEEKDAY_HORIZON_MS = 6 * DAY_MS;

interface ShopStatus {
  label: string;
  tone: Tone;
  /** When the shop closes or takes orders again. */
  detail: string;
}

export function useShopStatus({ isOpen, closedReason, nextChangeAt, timeZone }: Shop): ShopStatus {
  const { t } = useTranslation('shops');
  const { formatDate, formatShortDate, formatTime, formatWeekday } = useFormatters();
  const currentTime = useCurrentTime(60_000);
  const changeTime = nextChangeAt ? Date.parse(nextChangeAt) : null;

  function describeOpening(openingTime: number): string {
    const time = formatTime(openingTime, timeZone);
    const date = formatDate(openingTime, timeZone);
    if (date === formatDate(currentTime, timeZone)) {
      return closedReason === 'paused'
        ? t('status.backAt', { time })
        : t('status.opensAt', { time });
    }
    if (date === formatDate(currentTime + DAY_MS, timeZone))
      return t('status.opensTomorrow', { time });
    if (openingTime - currentTime < WEEKDAY_HORIZON_MS) {
      return t('status.opensOnWeekday', { weekday: formatWeekday(openingTime, timeZone), time });
    }
    return t('status.opensOnDate', { date: formatShortDate(openingTime, timeZone) });
  }

  if (isOpen) {
    const detail =
      changeTime !== null && changeTime - currentTime < DAY_MS
        ? t('status.until', { time: formatTime(changeTime, timeZone) })
        : t('status.openAllDay');
    return { label: t('status.open'), tone: 'success', detail };
  }
  const detail = changeTime === null ? t('status.notTakingOrders') : describeOpening(changeTime);
  return closedReason === 'paused'
    ? { label: t('status.paused'), tone: 'gold', detail }
    : { label: t('status.closed'), tone: 'neutral', detail };
}
