import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Shop } from '@/apis/shops';
import { Banner, Card, Row, RowGroup, Sheet, Text, useIsTextLarge } from '@/components/core';
import { useClosures } from '@/components/settings/useClosures';
import { spacing } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useLinks } from '@/hooks/useLinks';
import { getStoppingPoint } from '@/lib/geo';
import { getLocalWeekday } from '@/lib/pickupTimes';
import { formatRange, getDayRanges, isWholeDay, WEEKDAYS } from '@/lib/weeklyHours';

function WeeklyHours({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('shops');
  const currentWeekday = getLocalWeekday(useCurrentTime(60_000), shop.timeZone);
  const isTextLarge = useIsTextLarge();

  function describeDay(weekday: number): string {
    const ranges = getDayRanges(shop.hours, weekday).map((range) =>
      isWholeDay(range) ? t('status.openAllDay') : formatRange(range),
    );
    return ranges.join('\n') || t('status.closed');
  }

  return (
    <Card>
      {WEEKDAYS.map(({ day: weekday, key: weekdayKey }) => {
        const textProps =
          weekday === currentWeekday
            ? ({ variant: 'label', color: 'gold' } as const)
            : ({ variant: 'caption', color: 'secondary' } as const);
        return (
          <View key={weekday} accessible style={!isTextLarge && styles.day}>
            <Text {...textProps}>{t(`weekdays.${weekdayKey}`)}</Text>
            <Text
              {...textProps}
              align={isTextLarge ? 'left' : 'right'}
              tabular
              style={styles.intervals}
            >
              {describeDay(weekday)}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}

function UpcomingClosures({ shop }: { shop: Shop }): ReactElement[] {
  const { t } = useTranslation('shops');
  const { closures, describeClosure } = useClosures(shop);
  return closures.map((closure) => (
    <Banner
      key={`${closure.startDate}/${closure.endDate}`}
      tone="gold"
      icon="event-busy"
      title={t('hours.closure')}
      message={describeClosure(closure)}
    />
  ));
}

interface ShopHoursSheetProps {
  shop: Shop;
  visible: boolean;
  onClose: () => void;
}

export function ShopHoursSheet({ shop, visible, onClose }: ShopHoursSheetProps): ReactElement {
  const { t } = useTranslation('shops');
  const links = useLinks();
  const { phone } = shop;

  return (
    <Sheet visible={visible} onClose={onClose} title={t('hours.title')} subtitle={shop.name}>
      <UpcomingClosures shop={shop} />
      <WeeklyHours shop={shop} />
      <RowGroup>
        <Row
          icon="directions"
          label={t('hours.directions')}
          description={shop.pickupInstructions ?? shop.address}
          onPress={() => links.openDirections(getStoppingPoint(shop))}
        />
        {phone && (
          <Row icon="call" label={t('hours.call')} onPress={() => links.callPhone(phone)} />
        )}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  intervals: { flexGrow: 1 },
});
