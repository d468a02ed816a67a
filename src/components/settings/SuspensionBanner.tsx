import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shop } from '@/apis/shops';
import { Banner } from '@/components/core';

export function SuspensionBanner({ shop }: { shop: Shop }): ReactElement | null {
  const { t } = useTranslation('settings');
  if (shop.status !== 'suspended') return null;
  const reason = shop.suspensionReason && t('suspension.reason', { reason: shop.suspensionReason });
  return (
    <Banner
      icon="block"
      tone="danger"
      title={t('suspension.title')}
      message={[reason, t('suspension.message')].filter(Boolean).join('\n')}
    />
  );
}
