import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/context';
import type { Shop } from '@/apis/shops';
import { Banner, Card, Row, RowGroup, Sheet, Text } from '@/components/core';
import { spacing } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { getLocalDate } from '@/lib/calendar';
import { getLocalWeekday } from '@/lib/pickupTimes';
import { formatRange, getDayRanges, isWholeDay, WEEKDAYS } from '@/lib/weeklyHours';

function WeeklyHours({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('shops');
  const currentWeekday = getLocalWeekday(useCurrentTime(60_000), shop.timeZone);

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
          <View key={weekday} accessible style={styles.day}>
            <Text {...textProps}>{t(`weekdays.${weekdayKey}`)}</Text>
            <Text {...textProps} align="right" tabular style={styles.intervals}>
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
  const { formatShortDate } = useFormatters();
  const currentDate = getLocalDate(useCurrentTime(60_000), shop.timeZone);

  return shop.closures
    .filter(({ endDate }) => endDate >= currentDate)
    .map(({ startDate, endDate }) => {
      // A date with no time is parsed as midnight UTC.
      const dates = {
        start: formatShortDate(startDate, 'UTC'),
        end: formatShortDate(endDate, 'UTC'),
      };
      const title =
        startDate === endDate ? t('hours.closedOn', dates) : t('hours.closedBetween', dates);
      return <Banner key={`${startDate}/${endDate}`} tone="gold" icon="event-busy" title={title} />;
    });
}

interface ShopHoursSheetProps {
  shop: Shop;
  visible: boolean;
  onClose: () => void;
}

export function ShopHoursSheet({ shop, visible, onClose }: ShopHoursSheetProps): ReactElement {
  const { t } = useTranslation('shops');
  const { links } = useAdapters();
  const { phone } = shop;
  const stoppingPoint = { lat: shop.pickupLat ?? shop.lat, lng: shop.pickupLng ?? shop.lng };

  return (
    <Sheet visible={visible} onClose={onClose} title={t('hours.title')} subtitle={shop.name}>
      <UpcomingClosures shop={shop} />
      <WeeklyHours shop={shop} />
      <RowGroup>
        <Row
          icon="directions"
          label={t('hours.directions')}
          description={shop.pickupInstructions ?? shop.address}
          onPress={() => void links.openDirections(stoppingPoint)}
        />
        {phone && (
          <Row icon="call" label={t('hours.call')} onPress={() => void links.callPhone(phone)} />
        )}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', gap: spacing.md },
  intervals: { flex: 1 },
});
