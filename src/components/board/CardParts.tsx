import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Order } from '@/apis/orders';
import {
  Badge,
  Icon,
  IconButton,
  type IconName,
  RingedInitial,
  Text,
  useIsTextLarge,
} from '@/components/core';
import { spacing, type TextColor } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useLinks } from '@/hooks/useLinks';
import { needsAgeCheck } from './boardRules';

import type { OrderCardProps } from './cardActions';
import { EtaBadge, OrderAge, ReadyTimeBadge } from './OrderTimers';
import { useBoardLayout } from './useBoardLayout';

/** Under this width the name takes the whole row, so that `trailing` never squeezes it. */
const MIN_IDENTITY_WIDTH = 120;

interface CardHeaderProps {
  order: Order;
  /** Sits beside the name, which leaves the whole next line to the number and the age. */
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function CardHeader({ order, badge, trailing }: CardHeaderProps): ReactElement {
  const { isNarrow } = useBoardLayout();
  const isTextLarge = useIsTextLarge();
  return (
    <CardRow>
      <View accessible style={styles.identity}>
        {!isNarrow && !isTextLarge && <RingedInitial name={order.customer.firstName} />}
        <View style={styles.text}>
          <CardRow>
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {order.customer.firstName}
            </Text>
            {badge}
          </CardRow>
          <OrderAge order={order} />
        </View>
      </View>
      {trailing}
    </CardRow>
  );
}

/** The requested pickup time, and whether it needs an age check. Renders nothing if neither. */
export function CardBadges({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('board');
  const { formatTime } = useFormatters();
  const { etaAt, pickupAt, shop } = order;
  const isReadyTimeShown = order.status === 'accepted' && order.expectedReadyAt !== pickupAt;
  const expectedReadyAt = isReadyTimeShown ? order.expectedReadyAt : null;
  if (!etaAt && !pickupAt && !expectedReadyAt && !needsAgeCheck(order)) return null;

  return (
    <CardRow>
      {etaAt ? <EtaBadge etaAt={etaAt} /> : null}
      {pickupAt ? (
        <Badge
          icon="schedule"
          tone="action"
          label={t('card.pickupAt', { time: formatTime(pickupAt, shop.timeZone) })}
        />
      ) : null}
      {expectedReadyAt ? (
        <ReadyTimeBadge expectedReadyAt={expectedReadyAt} timeZone={shop.timeZone} />
      ) : null}
      {needsAgeCheck(order) && <Badge tone="danger" label={t('card.ageRestricted')} />}
    </CardRow>
  );
}

/** A row whose children move to the next line in a narrow column or with large text. */
export function CardRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

interface CardNoteProps {
  icon: IconName;
  color: TextColor;
  text: string;
}

export function CardNote({ icon, color, text }: CardNoteProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.note}>
      {!isTextLarge && <Icon name={icon} color={color} />}
      <Text variant="label" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function CallButton({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('board');
  const { callPhone } = useLinks();
  const { firstName, phone } = order.customer;
  if (!phone) return null;
  return (
    <IconButton
      icon="call"
      label={t('card.call', { name: firstName })}
      onPress={() => callPhone(phone)}
    />
  );
}

export function SecondaryActions({ order, actions }: OrderCardProps): ReactElement {
  const { t } = useTranslation('board');
  return (
    <CardRow>
      <CallButton order={order} />
      <IconButton
        icon="more-horiz"
        label={t('card.closeOrder')}
        onPress={() => actions.openSheet('termination', order)}
      />
    </CardRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  identity: {
    flexGrow: 1,
    flexBasis: MIN_IDENTITY_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flexGrow: 1, flexShrink: 1 },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
