import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/components/core';
import { ActiveOrderBanner } from '@/components/orders/ActiveOrderBanner';
import { useMe } from '@/hooks/useMe';

import { AccountRows } from './AccountRows';
import { IdentityCard } from './IdentityCard';
import { VehicleRows } from './VehicleRows';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { data: user, refetch } = useMe();

  return (
    <Screen
      header={<Header title={t('profileTitle')} subtitle={t('profileSubtitle')} />}
      onRefresh={refetch}
    >
      <ActiveOrderBanner />
      <IdentityCard />
      {user && <VehicleRows vehicles={user.vehicles} />}
      <AccountRows />
    </Screen>
  );
}
