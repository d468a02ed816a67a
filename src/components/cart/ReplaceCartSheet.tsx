import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/core';
import { useCartStore } from '@/store/cart';

interface ReplaceCartSheetProps {
  visible: boolean;
  onClose: () => void;
  onConfirm: () => unknown;
}

export function ReplaceCartSheet(props: ReplaceCartSheetProps): ReactElement {
  const { t } = useTranslation('cart');
  const shopName = useCartStore((state) => state.shop?.name ?? '');
  return (
    <ConfirmSheet
      {...props}
      title={t('replace.title')}
      message={t('replace.message', { shopName })}
      confirmLabel={t('replace.confirm')}
      cancelLabel={t('replace.cancel')}
    />
  );
}
