import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportReport } from '@/apis/catalogueFiles';
import { Card, Text, useIsTextLarge } from '@/components/core';
import { radii, spacing, type Tone, tones } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

export const OUTCOMES = ['new', 'changed', 'unchanged', 'rejected'] as const;
export type Outcome = (typeof OUTCOMES)[number];

const TONES: Record<Outcome, Tone> = {
  new: 'success',
  changed: 'gold',
  unchanged: 'action',
  rejected: 'danger',
};

interface OutcomeTabsProps {
  report: ImportReport;
  value: Outcome;
  onChange: (outcome: Outcome) => void;
}

export function OutcomeTabs({ report, value, onChange }: OutcomeTabsProps): ReactElement {
  const { t } = useTranslation('catalogueImport');
  const { formatNumber } = useFormatters();
  const isTextLarge = useIsTextLarge();
  return (
    <View role="tablist" style={styles.tabs}>
      {OUTCOMES.map((outcome) => {
        const rowCount = report[outcome].length;
        const label = t(`outcomes.${outcome}`);
        const tone = TONES[outcome];
        return (
          <Card
            key={outcome}
            role="tab"
            aria-label={`${label}, ${rowCount}`}
            aria-selected={outcome === value}
            tone={outcome === value ? tone : 'neutral'}
            onPress={() => onChange(outcome)}
            style={[
              styles.tab,
              isTextLarge && styles.halfWidthTab,
              outcome === value && { borderColor: tones[tone].solid },
            ]}
          >
            <Text variant="heading" color={rowCount > 0 ? tones[tone].text : 'muted'} tabular>
              {formatNumber(rowCount)}
            </Text>
            <Text variant="small" color="secondary">
              {label}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
  },
  tab: {
    flexGrow: 1,
    minWidth: '20%',
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
  halfWidthTab: { flexBasis: '40%', paddingVertical: spacing.xs },
});
