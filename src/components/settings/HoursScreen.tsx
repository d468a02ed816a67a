import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Shop } from '@/apis/shops';
import { Row, RowGroup } from '@/components/core';
import { useUpdateShop } from '@/hooks/useShopUpdates';
import {
  DEFAULT_RANGE,
  formatRange,
  getDayRanges,
  setDayRanges,
  WEEKDAYS,
} from '@/lib/weeklyHours';

import { DayHoursRow } from './DayHoursRow';
import { type DayDraft, DayHoursSheet } from './DayHoursSheet';
import { SettingsFormScreen } from './SettingsFormScreen';
import { StaffShopLoader } from './StaffShopLoader';

const PRESETS = [
  { key: 'continuous' as const, days: [1, 2, 3, 4, 5, 6], ranges: [DEFAULT_RANGE] },
  {
    key: 'middayBreak' as const,
    days: [2, 3, 4, 5, 6],
    ranges: [
      { open: '08:00', close: '13:00' },
      { open: '15:30', close: '19:30' },
    ],
  },
];

function HoursForm({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('settings');
  // Null until the first edit, so that the screen follows a cached copy's refetch.
  const [editedHours, setEditedHours] = useState<Shop['hours'] | null>(null);
  const [dayDraft, setDayDraft] = useState<DayDraft | null>(null);
  const mutation = useUpdateShop(shop.id);
  const hours = editedHours ?? shop.hours;

  return (
    <SettingsFormScreen
      title={t('hours.title')}
      subtitle={t('hours.subtitle')}
      hasChanges={editedHours !== null}
      mutation={mutation}
      onSave={() => mutation.mutate({ hours })}
    >
      {hours.length === 0 && (
        <RowGroup title={t('hours.presetsTitle')}>
          {PRESETS.map(({ key, days, ranges }) => (
            <Row
              key={key}
              icon="auto-fix-high"
              tone="gold"
              label={t(`hours.presets.${key}`)}
              description={ranges.map(formatRange).join('\n')}
              onPress={() => setEditedHours(setDayRanges([], days, ranges))}
            />
          ))}
        </RowGroup>
      )}
      <RowGroup>
        {WEEKDAYS.map((weekday) => {
          const ranges = getDayRanges(hours, weekday.day);
          return (
            <DayHoursRow
              key={weekday.key}
              weekday={weekday}
              ranges={ranges}
              onPress={() => setDayDraft({ weekday, ranges, copyDays: [] })}
            />
          );
        })}
      </RowGroup>
      <DayHoursSheet
        draft={dayDraft}
        onChange={setDayDraft}
        onApply={(days, ranges) => setEditedHours(setDayRanges(hours, days, ranges))}
      />
    </SettingsFormScreen>
  );
}

export function HoursScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <StaffShopLoader title={t('hours.title')}>
      {(shop) => <HoursForm shop={shop} />}
    </StaffShopLoader>
  );
}
