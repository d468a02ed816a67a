import { useTranslation } from 'react-i18next';

import type { Partner } from '@/apis/partners';

/** Returns what the shop lacks before it can sell, as a sentence, or null if it lacks nothing. */
export function useMissingSetup(partner: Partner): string | null {
  const { t } = useTranslation('admin');
  const steps = [
    partner.staffCount === 0 && t('steps.staff'),
    partner.hours.length === 0 && t('steps.hours'),
    !partner.hasItems && t('steps.items'),
  ].filter(Boolean);
  return steps.length > 0 ? t('missing', { steps: steps.join(', ') }) : null;
}
