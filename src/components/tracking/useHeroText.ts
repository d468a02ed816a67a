import { useTranslation } from 'react-i18next';

import type { Order } from '@/apis/orders';
import { getOrderPhase } from '@/components/orders/orderPhase';
import { useFormatters } from '@/hooks/useFormatters';

interface HeroText {
  title: string;
  message: string;
}

/** What the top of Order Tracking says, which is also what a screen reader announces. */
export function useHeroText(order: Order): HeroText {
  const { t } = useTranslation('tracking');
  const { formatTime } = useFormatters();
  const phase = getOrderPhase(order);

  if (phase === 'arrived' && order.waitMinutes !== null) {
    return {
      title:
        order.waitMinutes === 0
          ? t('waiting.comingNow')
          : t('waiting.comingIn', { count: order.waitMinutes }),
      message: t('waiting.stayInCar'),
    };
  }
  const title = t(`hero.${phase}.title`);
  if (phase === 'accepted' && order.expectedReadyAt) {
    const time = formatTime(order.expectedReadyAt, order.shop.timeZone);
    return { title, message: t('hero.accepted.readyAt', { time }) };
  }
  if (phase === 'ready' && order.shop.pickupInstructions) {
    return { title, message: order.shop.pickupInstructions };
  }
  if (phase === 'refused') {
    return { title, message: t('hero.refused.message', { reason: order.refuseReason ?? '…' }) };
  }
  return { title, message: t(`hero.${phase}.message`) };
}
