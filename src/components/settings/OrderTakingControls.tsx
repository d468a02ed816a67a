import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shop, ShopChanges } from '@/apis/shops';
import { Button, Row, RowGroup, SwitchRow, Text, useIsScreenNarrow } from '@/components/core';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { useUpdateShop } from '@/hooks/useShopUpdates';

const PAUSE_MINUTES = [15, 30, 60] as const;

interface OrderTakingControlsProps {
  shop: Shop;
  /** Called once the server has stored a change. */
  onChanged?: () => void;
}

/** The open/closed switch and the timed pause. */
export function OrderTakingControls({ shop, onChanged }: OrderTakingControlsProps): ReactElement {
  const { t } = useTranslation('settings');
  const { formatTime } = useFormatters();
  const { mutate, isPending, variables } = useUpdateShop(shop.id);
  const isScreenNarrow = useIsScreenNarrow();
  const pausedUntil = shop.closedReason === 'paused' ? shop.pausedUntil : null;
  const offHelp = shop.pauseReason === 'expired_orders' ? 'pausedItself' : 'offHelp';

  function saveChanges(changes: ShopChanges): void {
    mutate(changes, { onSuccess: onChanged });
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="storefront"
        tone={shop.acceptingOrders ? 'success' : 'neutral'}
        label={t('orderTaking.switch')}
        description={t(`orderTaking.${shop.acceptingOrders ? 'onHelp' : offHelp}`)}
        value={shop.acceptingOrders}
        disabled={isPending}
        onValueChange={(acceptingOrders) => saveChanges({ acceptingOrders })}
      />
      {pausedUntil && (
        <Row
          icon={isScreenNarrow ? undefined : 'pause'}
          tone="gold"
          label={t('orderTaking.pausedUntil', { time: formatTime(pausedUntil, shop.timeZone) })}
          trailing={
            <Button
              label={t('orderTaking.resume')}
              size="small"
              loading={isPending}
              onPress={() => saveChanges({ pauseMinutes: null })}
            />
          }
        />
      )}
      {shop.isOpen && (
        <View style={styles.pause}>
          <Text variant="caption" color="secondary">
            {t('orderTaking.pausePrompt')}
          </Text>
          <View style={styles.durations}>
            {PAUSE_MINUTES.map((pauseMinutes) => (
              <Button
                key={pauseMinutes}
                label={t('minutes', { count: pauseMinutes })}
                accessibilityLabel={t('orderTaking.pauseFor', { count: pauseMinutes })}
                variant="secondary"
                size="small"
                loading={isPending && variables.pauseMinutes === pauseMinutes}
                onPress={() => saveChanges({ pauseMinutes })}
                style={styles.duration}
              />
            ))}
          </View>
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  pause: { gap: spacing.md, paddingVertical: spacing.md },
  durations: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  duration: { flexGrow: 1, paddingHorizontal: spacing.md },
});
