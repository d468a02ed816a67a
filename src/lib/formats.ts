// Hermes has Intl.NumberFormat and Intl.DateTimeFormat, but not Intl.RelativeTimeFormat or
// Intl.DurationFormat, and its `unit` style differs between platforms.
import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';

import { i18n, type Language } from '@/locales/i18n';

/** An ISO 8601 string, milliseconds since the epoch, or a Date. */
type Instant = string | number | Date;

/** `timeZone` defaults to the device's. */
type InstantFormatter = (instant: Instant, timeZone?: string) => string;

export interface Formatters {
  /** The BCP 47 tag, for a format that is not listed here. */
  locale: string;
  /** €7.10 or 7,10 € */
  formatMoney: (cents: number) => string;
  /** 1,234.5 or 1 234,5 */
  formatNumber: (value: number) => string;
  /** 12.5% or 12,5 %, from a ratio between 0 and 1 */
  formatPercent: (ratio: number) => string;
  /** 45 s, 1.5 min */
  formatDuration: (seconds: number) => string;
  /** 450 m, 1.2 km, 24 km */
  formatDistance: (meters: number) => string;
  /** 17:02 */
  formatTime: InstantFormatter;
  /** 10 Jan */
  formatShortDate: InstantFormatter;
  /** 10 January 2027 */
  formatDate: InstantFormatter;
  /** 10 Jan, 17:02 */
  formatDateTime: InstantFormatter;
  /** January 2027 */
  formatMonth: InstantFormatter;
  /** Sunday */
  formatWeekday: InstantFormatter;
  /** just now, 2 min ago, 3 h ago, 2 days ago */
  formatAge: (elapsedMs: number) => string;
}

const LOCALES: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };
const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit' } as const;
const SHORT_DATE_OPTIONS = { day: 'numeric', month: 'short' } as const;

function createInstantFormatter(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): InstantFormatter {
  // Constructing a format costs far more than using one, and lists format every row.
  const formatsByTimeZone = new Map<string | undefined, Intl.DateTimeFormat>();
  return (instant, timeZone) => {
    const format =
      formatsByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone });
    formatsByTimeZone.set(timeZone, format);
    return format.format(new Date(instant));
  };
}

function createFormatters(language: Language): Formatters {
  const locale = LOCALES[language];
  const t = i18n.getFixedT(language, 'common');
  const moneyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' });
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale, {
    style: 'percent',
    maximumFractionDigits: 1,
  });

  function formatDistance(meters: number): string {
    const roundedMeters = Math.round(meters / 10) * 10;
    if (roundedMeters < 1000) {
      return `${roundedMeters}\u00A0m`;
    }
    const kilometers = meters / 1000;
    return `${numberFormat.format(kilometers < 10 ? kilometers : Math.round(kilometers))}\u00A0km`;
  }

  function formatAge(elapsedMs: number): string {
    const minutes = millisecondsToMinutes(elapsedMs);
    const hours = millisecondsToHours(elapsedMs);
    if (minutes < 1) {
      return t('age.justNow');
    }
    if (hours < 1) {
      return t('age.minutes', { count: minutes });
    }
    if (hours < 24) {
      return t('age.hours', { count: hours });
    }
    return t('age.days', { count: Math.floor(hours / 24) });
  }

  return {
    locale,
    formatMoney: (cents) => moneyFormat.format(cents / 100),
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatDuration: (seconds) =>
      seconds < 60 ? `${seconds}\u00A0s` : `${numberFormat.format(seconds / 60)}\u00A0min`,
    formatDistance,
    formatTime: createInstantFormatter(locale, TIME_OPTIONS),
    formatShortDate: createInstantFormatter(locale, SHORT_DATE_OPTIONS),
    formatDate: createInstantFormatter(locale, { day: 'numeric', month: 'long', year: 'numeric' }),
    formatDateTime: createInstantFormatter(locale, { ...SHORT_DATE_OPTIONS, ...TIME_OPTIONS }),
    formatMonth: createInstantFormatter(locale, { month: 'long', year: 'numeric' }),
    formatWeekday: createInstantFormatter(locale, { weekday: 'long' }),
    formatAge,
  };
}

const formattersByLanguage: Partial<Record<Language, Formatters>> = {};

export function getFormatters(language: Language): Formatters {
  return (formattersByLanguage[language] ??= createFormatters(language));
}

/** Formats a timer as 0:42 or 1:05:09. A negative duration gives 0:00. */
export function formatTimer(durationMs: number): string {
  const totalSeconds = Math.max(Math.floor(durationMs / 1000), 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
