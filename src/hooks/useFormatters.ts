import { useTranslation } from 'react-i18next';

import { type Formatters, getFormatters } from '@/lib/formats';
import { getLanguage } from '@/locales/i18n';

export function useFormatters(): Formatters {
  // Subscribes the caller to language changes.
  useTranslation();
  return getFormatters(getLanguage());
}
