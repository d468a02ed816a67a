import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportReport } from '@/apis/catalogueFiles';
import {
  Button,
  DetailHeader,
  EmptyState,
  Footer,
  navigateBack,
  Screen,
  StatTile,
  useIsTextLarge,
} from '@/components/core';
import { spacing } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

export function ResultStep({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation(['catalogueImport', 'catalogue']);
  const { formatNumber } = useFormatters();
  const isTextLarge = useIsTextLarge();
  return (
    <Screen
      header={<DetailHeader title={t('title')} />}
      footer={
        <Footer>
          <Button label={t('catalogue:backToCatalogue')} onPress={navigateBack} />
        </Footer>
      }
    >
      <EmptyState
        illustration="party-popper"
        tone="success"
        title={t('result.title')}
        message={t('result.message')}
      />
      <View aria-live="polite" style={[styles.figures, !isTextLarge && styles.row]}>
        <StatTile
          label={t('outcomes.new')}
          value={formatNumber(report.new.length)}
          color={report.new.length > 0 ? 'success' : 'muted'}
        />
        <StatTile
          label={t('outcomes.changed')}
          value={formatNumber(report.changed.length)}
          color={report.changed.length > 0 ? 'gold' : 'muted'}
        />
        <StatTile
          label={t('outcomes.rejected')}
          value={formatNumber(report.rejected.length)}
          color={report.rejected.length > 0 ? 'danger' : 'muted'}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm },
  row: { flexDirection: 'row' },
});
