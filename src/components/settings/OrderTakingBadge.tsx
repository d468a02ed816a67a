import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shop } from '@/apis/shops';
import { Badge } from '@/components/core';
import type { Tone } from '@/constants';

const TONES = {
  open: 'success',
  paused: 'gold',
  not_accepting: 'danger',
  suspended: 'danger',
  holiday: 'neutral',
  outside_hours: 'neutral',
} as const satisfies Record<string, Tone>;

/** Whether customers can order now, in the staff's words. */
export function OrderTakingBadge({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('settings');
  const state = shop.closedReason ?? 'open';
  return <Badge dot label={t(`orderTaking.states.${state}`)} tone={TONES[state]} />;
}
