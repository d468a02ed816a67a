import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useAdapters } from '@/adapters/context';
import { Banner } from '@/components/core';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useSessionStore } from '@/store/session';

interface NotificationsDeniedBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing unless the user has refused notifications. */
export function NotificationsDeniedBanner({
  style,
}: NotificationsDeniedBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { permission } = useNotificationPermission();
  const isCustomer = useSessionStore((state) => state.session?.role === 'customer');

  if (permission !== 'denied') {
    return null;
  }
  return (
    <Banner
      icon="notifications-off"
      title={t('notifications.deniedTitle')}
      message={t(isCustomer ? 'notifications.customerBenefit' : 'notifications.staffBenefit')}
      onPress={() => void links.openAppSettings()}
      style={style}
    />
  );
}
