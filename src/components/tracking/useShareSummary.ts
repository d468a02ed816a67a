import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/context';
import type { Order } from '@/apis/orders';
import { getOrderPhase } from '@/components/orders/orderPhase';
import { getPaymentState } from '@/components/orders/paymentState';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns a function that opens the phone's share sheet with the order as plain text. */
export function useShareSummary(order: Order): () => void {
  const { t } = useTranslation(['tracking', 'orders']);
  const { formatDate, formatMoney } = useFormatters();
  const { fileSharing } = useAdapters();

  function buildSummary(): string {
    const lines = order.lines
      .filter((line) => line.acceptedQty > 0)
      .map(({ acceptedQty, nameSnapshot, unitPriceCents }) => {
        return `${acceptedQty} × ${nameSnapshot} · ${formatMoney(acceptedQty * unitPriceCents)}`;
      });
    const phase = t(`orders:phases.${getOrderPhase(order)}`);
    const paymentState = t(`orders:paymentStates.${getPaymentState(order)}`);
    return [
      order.shop.name,
      order.shop.address,
      t('orders:orderNumber', { number: order.number }),
      `${formatDate(order.submittedAt, order.shop.timeZone)} · ${phase}`,
      '',
      ...lines,
      '',
      `${t('orders:total')} ${formatMoney(order.totalCents)} · ${paymentState}`,
      t('summary.signature'),
    ].join('\n');
  }

  const { mutate } = useMutation({ mutationFn: () => fileSharing.shareText(buildSummary()) });
  return mutate;
}
