import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Shop } from '@/apis/shops';
import { Icon, Touchable, useIsScreenNarrow } from '@/components/core';
import { OrderTakingBadge } from '@/components/settings/OrderTakingBadge';
import { OrderTakingSheet } from '@/components/settings/OrderTakingSheet';
import { sizes, spacing } from '@/constants';

/** Shows whether customers can order, and opens the sheet that pauses or resumes the shop. */
export function ShopStateControl({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation(['board', 'settings']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isScreenNarrow = useIsScreenNarrow();

  return (
    <>
      <Touchable
        aria-label={t(`settings:orderTaking.states.${shop.closedReason ?? 'open'}`)}
        accessibilityHint={t('shopStateHint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.control}
      >
        <OrderTakingBadge shop={shop} />
        {!isScreenNarrow && <Icon name="expand-more" color="muted" />}
      </Touchable>
      <OrderTakingSheet shop={shop} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.touchTarget,
    // The control is taller than the title beside it, and must not push the shop's name down.
    marginVertical: -spacing.xs,
  },
});
