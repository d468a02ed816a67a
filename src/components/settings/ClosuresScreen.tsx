import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { constraints } from '@/apis/constraints';
import type { Shop } from '@/apis/shops';
import {
  Button,
  ConfirmSheet,
  DetailHeader,
  EmptyState,
  Footer,
  IconButton,
  Row,
  RowGroup,
  Screen,
  Sheet,
} from '@/components/core';
import { useUpdateShop } from '@/hooks/useShopUpdates';
import { countDays, type DateRange } from '@/lib/calendar';

import { DateRangeCalendar } from './DateRangeCalendar';
import { StaffShopLoader } from './StaffShopLoader';
import { useClosures } from './useClosures';

const MAX_CLOSURE_COUNT = constraints.UpdateShopRequest.closures.maxItems;

function isSameRange(first: DateRange, second: DateRange | null): boolean {
  return first.startDate === second?.startDate && first.endDate === second.endDate;
}

function ClosureList({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation('settings');
  const { currentDate, closures, describeClosure, describePeriod } = useClosures(shop);
  const { mutate, isPending } = useUpdateShop(shop.id);
  const [openSheet, setOpenSheet] = useState<'add' | 'remove' | null>(null);
  const [range, setRange] = useState<DateRange | null>(null);
  const dates = range ? describePeriod(range) : '';
  const otherClosures = closures.filter((closure) => !isSameRange(closure, range));
  const isFull = closures.length >= MAX_CLOSURE_COUNT;
  const closeSheet = (): void => setOpenSheet(null);

  function showSheet(sheet: 'add' | 'remove', selectedRange: DateRange | null): void {
    setRange(selectedRange);
    setOpenSheet(sheet);
  }

  function saveClosures(newClosures: DateRange[]): void {
    mutate({ closures: newClosures }, { onSuccess: closeSheet });
  }

  return (
    <Screen
      header={<DetailHeader title={t('closures.title')} />}
      footer={
        <Footer
          caption={isFull ? t('closures.limitReached', { count: MAX_CLOSURE_COUNT }) : undefined}
        >
          <Button
            label={t('closures.add')}
            icon="add"
            disabled={isFull}
            onPress={() => showSheet('add', null)}
          />
        </Footer>
      }
    >
      {closures.length === 0 ? (
        <EmptyState
          illustration="calendar"
          title={t('closures.emptyTitle')}
          message={t('closures.emptyMessage')}
        />
      ) : (
        <RowGroup caption={t('closures.caption')}>
          {closures.map((closure) => (
            <Row
              key={`${closure.startDate}/${closure.endDate}`}
              icon="beach-access"
              tone="gold"
              label={describeClosure(closure)}
              description={t('closures.dayCount', { count: countDays(closure) })}
              trailing={
                <IconButton
                  icon="delete-outline"
                  label={t('closures.remove', { dates: describePeriod(closure) })}
                  onPress={() => showSheet('remove', closure)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <Sheet
        visible={openSheet === 'add'}
        onClose={closeSheet}
        title={t('closures.add')}
        subtitle={t('closures.pickDates')}
        footer={
          <Button
            label={range ? t('closures.confirm', { dates }) : t('closures.chooseDates')}
            disabled={!range}
            loading={isPending}
            onPress={() => range && saveClosures([...otherClosures, range])}
          />
        }
      >
        <DateRangeCalendar minDate={currentDate} range={range} onChange={setRange} />
      </Sheet>
      <ConfirmSheet
        visible={openSheet === 'remove'}
        onClose={closeSheet}
        title={t('closures.removeTitle')}
        message={t('closures.removeMessage', { dates })}
        confirmLabel={t('closures.removeConfirm')}
        confirmVariant="danger"
        loading={isPending}
        onConfirm={() => saveClosures(otherClosures)}
      />
    </Screen>
  );
}

export function ClosuresScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <StaffShopLoader title={t('closures.title')}>
      {(shop) => <ClosureList shop={shop} />}
    </StaffShopLoader>
  );
}
