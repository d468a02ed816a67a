import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shop } from '@/apis/shops';
import {
  Chip,
  OptionCard,
  Row,
  Section,
  Sheet,
  Text,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { spacing } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { getPickupTimes } from '@/lib/pickupTimes';
import { setCheckoutChoices, useCartStore } from '@/store/cart';

interface PickupTimeOptionsProps {
  shop: Shop;
  pickupTime: number | null;
  onSelect: (pickupTime: number | null) => void;
}

function PickupTimeOptions({ shop, pickupTime, onSelect }: PickupTimeOptionsProps): ReactElement {
  const { t } = useTranslation(['cart', 'shops']);
  const { formatTime } = useFormatters();
  const pickupTimes = getPickupTimes(shop, useCurrentTime(60_000));
  const regularColumnCount = useIsScreenNarrow() ? 3 : 4;
  const columnCount = useIsTextLarge() ? 2 : regularColumnCount;

  return (
    <>
      <OptionCard
        icon="bolt"
        title={t('pickup.asSoonAsPossible')}
        description={t('shops:readyIn', { count: shop.preparationMinutes })}
        selected={pickupTime === null}
        onPress={() => onSelect(null)}
      />
      <Section title={t('pickup.laterToday')}>
        {pickupTimes.length === 0 && <Text color="secondary">{t('pickup.noLaterTime')}</Text>}
        <View style={styles.grid}>
          {pickupTimes.map((time) => (
            <View key={time} style={[styles.cell, { width: `${Math.floor(100 / columnCount)}%` }]}>
              <Chip
                label={formatTime(time, shop.timeZone)}
                selected={time === pickupTime}
                onPress={() => onSelect(time)}
              />
            </View>
          ))}
        </View>
      </Section>
    </>
  );
}

export function PickupTimeRow({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation(['cart', 'shops']);
  const { formatTime } = useFormatters();
  const pickupTime = useCartStore((state) => state.choices.pickupTime);
  const currentTime = useCurrentTime(60_000);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectTime(time: number | null): void {
    setCheckoutChoices({ pickupTime: time });
    setIsSheetVisible(false);
  }

  function describeChoice(): { label: string; description?: string; tone?: 'danger' } {
    if (pickupTime === null) {
      const description = shop.isOpen
        ? t('shops:readyIn', { count: shop.preparationMinutes })
        : undefined;
      return { label: t('pickup.asSoonAsPossible'), description };
    }
    const time = formatTime(pickupTime, shop.timeZone);
    if (pickupTime > currentTime) return { label: t('pickup.todayAt', { time }) };
    return {
      label: t('pickup.passed', { time }),
      description: t('pickup.chooseAgain'),
      tone: 'danger',
    };
  }

  return (
    <>
      <Row icon="schedule" {...describeChoice()} onPress={() => setIsSheetVisible(true)} />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('pickup.sheetTitle')}
      >
        <PickupTimeOptions shop={shop} pickupTime={pickupTime} onSelect={selectTime} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
