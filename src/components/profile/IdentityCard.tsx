import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Banner,
  Card,
  OfflineBanner,
  RingedInitial,
  Skeleton,
  SkeletonGroup,
  Text,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { radii, sizes, spacing } from '@/constants';
import { useIsOffline } from '@/hooks/useIsOnline';
import { useMe } from '@/hooks/useMe';
import { formatEmail } from '@/lib/email';
import { getErrorMessage } from '@/lib/errorMessages';
import { formatPhone } from '@/lib/phone';

/** Who is signed in. A failure stays inside the card, so that signing out is always within reach. */
export function IdentityCard(): ReactElement {
  const { t } = useTranslation(['account', 'core']);
  const { data: user, error, dataUpdatedAt, refetch } = useMe();
  const isOffline = useIsOffline(error);
  const isTextLarge = useIsTextLarge();
  const initialSize = useIsScreenNarrow() ? sizes.touchTarget : sizes.tile;

  if (!user && error) {
    return (
      <Banner
        icon="error-outline"
        tone="danger"
        title={t('loadFailed')}
        message={getErrorMessage(error)}
        action={{ label: t('core:retry'), onPress: () => refetch() }}
      />
    );
  }
  if (!user) {
    return (
      <SkeletonGroup>
        <Card style={styles.card}>
          <Skeleton width={initialSize} height={initialSize} radius={radii.pill} />
          <View style={styles.skeletonLines}>
            <Skeleton width="60%" />
            <Skeleton width="80%" height={spacing.md} />
            <Skeleton width="45%" height={spacing.md} />
          </View>
        </Card>
      </SkeletonGroup>
    );
  }

  return (
    <>
      {isOffline && <OfflineBanner updatedAt={dataUpdatedAt} onRetry={() => refetch()} />}
      <Card style={styles.card}>
        {!isTextLarge && <RingedInitial name={user.firstName} size={initialSize} />}
        <View style={styles.text}>
          <Text variant="heading" numberOfLines={3}>
            {user.firstName} {user.lastName}
          </Text>
          <Text variant="caption" color="secondary">
            {formatEmail(user.email)}
          </Text>
          {user.phone ? (
            <Text variant="caption" color="muted">
              {formatPhone(user.phone)}
            </Text>
          ) : null}
          {user.role !== 'customer' && (
            <View style={styles.role}>
              <Badge label={t(`roles.${user.role}`)} tone="action" />
            </View>
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: spacing.xxs },
  skeletonLines: { flex: 1, gap: spacing.sm },
  role: { flexDirection: 'row', marginTop: spacing.xs },
});
