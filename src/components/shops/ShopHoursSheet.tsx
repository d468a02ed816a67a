import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '@/adapters/context';
import type { Shop } from '@/apis/shops';
import { Banner, Card, Row, RowGroup, Sheet, Text } from '@/components/core';
import { spacing } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { getLocalWeekday } from '@/lib/pickupTimes';

const WEEKDAY_KEYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

function WeeklyHours({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('shops');
  const currentWeekday = getLocalWeekday(useCurrentTime(60_000), shop.timeZone);

  function describeDay(weekday: number): string {
    const intervals = shop.hours
      .filter(({ day }) => day === weekday)
      .sort((first, second) => first.open.localeCompare(second.open))
      .map(({ open, close }) =>
        open === '00:00' && close === '00:00' ? t('status.openAllDay') : `${open} – ${close}`,
      );
    return intervals.join('\n') || t('status.closed');
  }

  return (
    <Card>
      {WEEKDAY_KEYS.map((weekdayKey, index) => {
        // The week is shown from Monday, but day 0 is Sunday.
        const weekday = (index + 1) % WEEKDAY_KEYS.length;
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
  const currentDate = new Date(useCurrentTime(60_000)).toISOString().slice(0, 'YYYY-MM-DD'.length);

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
