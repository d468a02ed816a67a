import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shop } from '@/apis/shops';
import { NotificationsDeniedBanner } from '@/components/app/NotificationsDeniedBanner';
import { Banner } from '@/components/core';
import { SetupChecklist } from '@/components/settings/SetupChecklist';
import { SuspensionBanner } from '@/components/settings/SuspensionBanner';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useShop } from '@/hooks/useShops';
import { useUpdateShop } from '@/hooks/useShopUpdates';
import { useStaffShopId } from '@/hooks/useStaffShopId';

function PauseNotice({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('board');
  const { formatTime } = useFormatters();
  const update = useUpdateShop(shop.id);
  const isSelfPaused = shop.pauseReason === 'expired_orders';

  function getTitle(): string {
    if (isSelfPaused) return t('notices.selfPaused');
    if (!shop.acceptingOrders || !shop.pausedUntil) return t('notices.notAccepting');
    return t('notices.paused', { time: formatTime(shop.pausedUntil, shop.timeZone) });
  }

  return (
    <Banner
      icon="pause-circle"
      tone={isSelfPaused ? 'danger' : 'gold'}
      title={getTitle()}
      message={isSelfPaused ? t('notices.selfPausedMessage') : undefined}
      action={{
        label: t('notices.resume'),
        onPress: () => update.mutate({ acceptingOrders: true }),
      }}
      style={styles.notice}
    />
  );
}

/** Everything, apart from the connection, that keeps new orders from reaching the shop. */
export function BoardNotices(): ReactElement {
  const { data: shop } = useShop(useStaffShopId());
  const closedReason = shop?.closedReason;
  const isPaused = closedReason === 'paused' || closedReason === 'not_accepting';

  return (
    <>
      {shop?.status === 'suspended' && (
        <View style={styles.notice}>
          <SuspensionBanner shop={shop} />
        </View>
      )}
      {shop && isPaused && <PauseNotice shop={shop} />}
      <NotificationsDeniedBanner style={styles.notice} />
      {shop && <SetupChecklist shop={shop} style={styles.notice} />}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
