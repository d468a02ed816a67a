import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader, Header, Screen } from '@/components/core';
import { useMe } from '@/hooks/useMe';

import { AccountRows } from './AccountRows';
import { IdentityCard } from './IdentityCard';

/** Staff open it from Shop Settings. */
export function StaffAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { refetch } = useMe();
  return (
    <Screen header={<DetailHeader title={t('accountTitle')} />} onRefresh={refetch}>
      <IdentityCard />
      <AccountRows />
    </Screen>
  );
}

export function OperatorAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { refetch } = useMe();
  return (
    <Screen
      glow
      header={<Header title={t('accountTitle')} subtitle={t('accountSubtitle')} />}
      onRefresh={refetch}
    >
      <IdentityCard />
      <AccountRows />
    </Screen>
  );
}
