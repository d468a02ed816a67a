import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState, Illustration, Text } from '@/components/core';
import { colors, type IllustrationName, radii, sizes, spacing } from '@/constants';
import { useShop } from '@/hooks/useShops';
import { useStaffShopId } from '@/hooks/useStaffShopId';
import { BOARD_STATUSES, type BoardStatus, type OrdersByStatus } from './boardRules';

const ILLUSTRATIONS: Record<BoardStatus, IllustrationName> = {
  submitted: 'bell',
  accepted: 'cook',
  ready: 'shopping-bags',
  arrived: 'oncoming-automobile',
};

function useEmptyMessage(status: BoardStatus): string {
  const { t } = useTranslation('board');
  const { data: shop } = useShop(useStaffShopId());
  const isClosed = Boolean(shop?.closedReason);
  return t(status === 'submitted' && isClosed ? 'empty.closedMessage' : `empty.${status}.message`);
}

interface EmptyTabProps {
  status: BoardStatus;
  ordersByStatus: OrdersByStatus;
  onSelectStatus: (status: BoardStatus) => void;
}

/** Offers the first tab that has orders, if there is one. */
export function EmptyTab({ status, ordersByStatus, onSelectStatus }: EmptyTabProps): ReactElement {
  const { t } = useTranslation('board');
  const message = useEmptyMessage(status);
  const busyStatus = BOARD_STATUSES.find((candidate) => ordersByStatus[candidate].length > 0);
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[status]}
      title={t(`empty.${status}.title`)}
      message={message}
      action={
        busyStatus && {
          label: t('empty.action', { column: t(`columns.${busyStatus}`) }),
          onPress: () => onSelectStatus(busyStatus),
        }
      }
    />
  );
}

export function EmptyColumn({ status }: { status: BoardStatus }): ReactElement {
  const { t } = useTranslation('board');
  const message = useEmptyMessage(status);
  return (
    <View style={styles.column}>
      <Illustration name={ILLUSTRATIONS[status]} size={sizes.tile} />
      <Text variant="bodyStrong" align="center">
        {t(`empty.${status}.title`)}
      </Text>
      <Text variant="caption" color="muted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
