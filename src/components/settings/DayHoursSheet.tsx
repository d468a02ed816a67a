import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ChipRow, FieldError, Section, Sheet, SwitchRow } from '@/components/core';
import {
  DEFAULT_RANGE,
  hasOverlap,
  parseRanges,
  type TimeRange,
  type Weekday,
  WEEKDAYS,
} from '@/lib/weeklyHours';

import { TimeRangesEditor } from './TimeRangesEditor';

export interface DayDraft {
  weekday: Weekday;
  /** As typed. Empty means closed. */
  ranges: TimeRange[];
  /** The other days that get the same hours. */
  copyDays: number[];
}

interface CopyDaysProps {
  draft: DayDraft;
  onChange: (copyDays: number[]) => void;
}

function CopyDays({ draft: { weekday, copyDays }, onChange }: CopyDaysProps): ReactElement {
  const { t } = useTranslation('settings');
  const otherWeekdays = WEEKDAYS.filter(({ day }) => day !== weekday.day);
  const copiesEveryDay = copyDays.length === otherWeekdays.length;

  function toggleDay(day: number): void {
    onChange(
      copyDays.includes(day) ? copyDays.filter((other) => other !== day) : [...copyDays, day],
    );
  }

  return (
    <Section title={t('hours.copyTitle')}>
      <ChipRow wrap>
        {otherWeekdays.map(({ day, key }) => (
          <Chip
            key={key}
            multiple
            label={t(`hours.shortWeekdays.${key}`)}
            selected={copyDays.includes(day)}
            onPress={() => toggleDay(day)}
          />
        ))}
        <Chip
          multiple
          label={t('hours.everyDay')}
          selected={copiesEveryDay}
          onPress={() => onChange(copiesEveryDay ? [] : otherWeekdays.map(({ day }) => day))}
        />
      </ChipRow>
    </Section>
  );
}

interface DayHoursSheetProps {
  /** Null hides the sheet. */
  draft: DayDraft | null;
  onChange: (draft: DayDraft | null) => void;
  onApply: (days: number[], ranges: TimeRange[]) => void;
}

export function DayHoursSheet({ draft, onChange, onApply }: DayHoursSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'shops']);
  const [problem, setProblem] = useState<'invalidTime' | 'overlap' | null>(null);

  function changeDraft(changes: Partial<DayDraft> | null): void {
    setProblem(null);
    onChange(draft && changes && { ...draft, ...changes });
  }

  function applyDraft({ weekday, ranges, copyDays }: DayDraft): void {
    const parsedRanges = parseRanges(ranges);
    if (!parsedRanges || hasOverlap(parsedRanges)) {
      setProblem(parsedRanges ? 'overlap' : 'invalidTime');
      return;
    }
    onApply([weekday.day, ...copyDays], parsedRanges);
    changeDraft(null);
  }

  return (
    <Sheet
      visible={draft !== null}
      onClose={() => changeDraft(null)}
      title={draft ? t(`shops:weekdays.${draft.weekday.key}`) : ''}
      footer={
        <>
          {problem && <FieldError message={t(`hours.${problem}`)} />}
          <Button label={t('hours.done')} onPress={() => draft && applyDraft(draft)} />
        </>
      }
    >
      {draft && (
        <>
          <SwitchRow
            label={t('hours.openOnDay')}
            value={draft.ranges.length > 0}
            onValueChange={(isOpen) => changeDraft({ ranges: isOpen ? [DEFAULT_RANGE] : [] })}
          />
          {draft.ranges.length > 0 && (
            <TimeRangesEditor
              ranges={draft.ranges}
              isValidated={problem !== null}
              onChange={(ranges) => changeDraft({ ranges })}
            />
          )}
          <CopyDays draft={draft} onChange={(copyDays) => changeDraft({ copyDays })} />
        </>
      )}
    </Sheet>
  );
}
