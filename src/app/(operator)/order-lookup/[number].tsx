import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader, Screen } from '@/components/core';
import { LookupResult } from '@/components/operations/LookupResult';

export default function OrderLookupRoute(): ReactElement {
  const { t } = useTranslation('orders');
  const { number } = useLocalSearchParams<{ number: string }>();
  return (
    <Screen glow header={<DetailHeader title={t('orderNumber', { number })} />}>
      <LookupResult orderNumber={number} />
    </Screen>
  );
}
