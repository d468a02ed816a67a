import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/apis/orders';
import { Banner } from '@/components/core';
import { useFormatters } from '@/hooks/useFormatters';

/** Says what staff left out when they accepted the order, and nothing if they accepted it all. */
export function MissingItemsBanner({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('tracking');
  const { formatMoney } = useFormatters();
  const shortLines = order.lines.filter((line) => line.acceptedQty < line.qty);
  if (shortLines.length === 0) return null;

  const missingCount = shortLines.reduce((sum, line) => sum + line.qty - line.acceptedQty, 0);
  return (
    <Banner
      icon="remove-shopping-cart"
      tone="gold"
      title={t('missingItems.title', { count: missingCount })}
      message={t('missingItems.message', {
        items: shortLines
          .map((line) => `${line.qty - line.acceptedQty}\u00A0×\u00A0${line.nameSnapshot}`)
          .join(', '),
        total: formatMoney(order.totalCents),
        orderedTotal: formatMoney(order.orderedTotalCents),
      })}
    />
  );
}
