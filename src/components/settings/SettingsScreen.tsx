import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shop } from '@/apis/shops';
import {
  Card,
  ErrorState,
  Header,
  OfflineBanner,
  Row,
  RowGroup,
  Screen,
  SkeletonGroup,
  SkeletonRows,
  useIsTextLarge,
} from '@/components/core';
import { useIsOffline } from '@/hooks/useIsOnline';
import { useShop } from '@/hooks/useShops';
import { useStaffShopId } from '@/hooks/useStaffShopId';
import { getErrorMessage } from '@/lib/errorMessages';

import { OrderCapRow, PreparationTimeRow } from './ChoiceRows';
import { OrderTakingBadge } from './OrderTakingBadge';
import { OrderTakingControls } from './OrderTakingControls';
import { PhoneRow } from './PhoneRow';
import { SetupChecklist } from './SetupChecklist';
import { ShopPhotoRow } from './ShopPhotoRow';
import { SuspensionBanner } from './SuspensionBanner';
import { useClosures } from './useClosures';

function ShopSettings({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('settings');
  const { closures, describeClosure } = useClosures(shop);
  const openDayCount = new Set(shop.hours.map(({ day }) => day)).size;

  return (
    <>
      <SuspensionBanner shop={shop} />
      <SetupChecklist shop={shop} />
      <OrderTakingControls shop={shop} />
      <RowGroup title={t('groups.opening')}>
        <Row
          icon="schedule"
          label={t('hours.title')}
          description={openDayCount ? t('hours.dayCount', { count: openDayCount }) : t('notSet')}
          onPress={() => router.push('/shop-hours')}
        />
        <Row
          icon="beach-access"
          label={t('closures.title')}
          description={closures[0] ? describeClosure(closures[0]) : t('closures.none')}
          onPress={() => router.push('/shop-closures')}
        />
      </RowGroup>
      <RowGroup title={t('groups.orders')}>
        <PreparationTimeRow shop={shop} />
        <OrderCapRow shop={shop} />
        <Row
          icon="local-parking"
          label={t('stoppingPoint.title')}
          description={shop.pickupInstructions ?? t('stoppingPoint.summary')}
          onPress={() => router.push('/stopping-point')}
        />
      </RowGroup>
      <RowGroup title={t('groups.shop')}>
        <Row
          icon="place"
          label={t('address.title')}
          description={shop.address}
          onPress={() => router.push('/shop-address')}
        />
        <PhoneRow shop={shop} />
        <ShopPhotoRow shop={shop} kind="cover" label={t('cover.title')} help={t('cover.help')} />
      </RowGroup>
    </>
  );
}

function SettingsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card>
        <SkeletonRows count={2} />
      </Card>
      <Card>
        <SkeletonRows count={4} />
      </Card>
    </SkeletonGroup>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { data: shop, dataUpdatedAt, error, refetch } = useShop(useStaffShopId());
  const isOffline = useIsOffline(error);
  const subtitle = useIsTextLarge() ? undefined : shop?.name;
  const badge = shop && <OrderTakingBadge shop={shop} />;

  return (
    <Screen
      header={<Header title={t('title')} subtitle={subtitle} trailing={badge} />}
      onRefresh={refetch}
    >
      {shop && isOffline && <OfflineBanner updatedAt={dataUpdatedAt} onRetry={refetch} />}
      {shop && <ShopSettings shop={shop} />}
      {!shop && error && <ErrorState message={getErrorMessage(error)} onRetry={refetch} />}
      {!shop && !error && <SettingsSkeleton />}
      <RowGroup title={t('groups.account')}>
        <Row
          icon="person"
          label={t('account.label')}
          description={t('account.description')}
          onPress={() => router.push('/account')}
        />
      </RowGroup>
    </Screen>
  );
}
