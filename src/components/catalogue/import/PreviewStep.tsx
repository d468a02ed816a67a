import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportReport } from '@/apis/catalogueFiles';
import { Button, DetailHeader, EmptyState, Footer, List, Screen } from '@/components/core';

import { OUTCOMES, OutcomeTabs } from './OutcomeTabs';
import { type ReportEntry, ReportRow } from './ReportRow';

const ESTIMATED_ROW_HEIGHT = 70;

interface PreviewStepProps {
  report: ImportReport;
  isLoading: boolean;
  onBack: () => void;
  onApply: () => void;
}

export function PreviewStep({
  report,
  isLoading,
  onBack,
  onApply,
}: PreviewStepProps): ReactElement {
  const { t } = useTranslation('catalogueImport');
  const [outcome, setOutcome] = useState(OUTCOMES.find((key) => report[key].length > 0) ?? 'new');
  const changeCount = report.new.length + report.changed.length;
  const rejectedCount = report.rejected.length;

  function renderAction(): ReactElement {
    if (changeCount === 0 && report.unchanged.length === 0) {
      return <Button variant="secondary" label={t('preview.backToColumns')} onPress={onBack} />;
    }
    const label =
      changeCount > 0 ? t('preview.apply', { count: changeCount }) : t('preview.confirm');
    return <Button label={label} loading={isLoading} onPress={onApply} />;
  }

  return (
    <Screen
      scroll={false}
      header={
        <DetailHeader
          title={t('preview.title')}
          subtitle={t('step', { number: 3 })}
          onBack={onBack}
        />
      }
      footer={
        <Footer
          caption={
            rejectedCount > 0 ? t('preview.skipped', { count: rejectedCount }) : t('preview.hint')
          }
        >
          {renderAction()}
        </Footer>
      }
    >
      <OutcomeTabs report={report} value={outcome} onChange={setOutcome} />
      <List<ReportEntry>
        key={outcome}
        // No row takes focus, so a keyboard needs the list itself to scroll it.
        tabIndex={0}
        gap={0}
        data={report[outcome]}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        renderItem={({ item }) => <ReportRow entry={item} />}
        ListEmptyComponent={
          <EmptyState illustration="page-facing-up" title={t(`preview.empty.${outcome}`)} />
        }
      />
    </Screen>
  );
}
