import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shop } from '@/apis/shops';
import { Sheet } from '@/components/core';

import { OrderTakingControls } from './OrderTakingControls';
import { SuspensionBanner } from './SuspensionBanner';

interface OrderTakingSheetProps {
  shop: Shop;
  visible: boolean;
  onClose: () => void;
}

export function OrderTakingSheet({ shop, visible, onClose }: OrderTakingSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t(`orderTaking.states.${shop.closedReason ?? 'open'}`)}
      subtitle={t('orderTaking.openOrdersContinue')}
    >
      <SuspensionBanner shop={shop} />
      <OrderTakingControls shop={shop} onChanged={onClose} />
    </Sheet>
  );
}
