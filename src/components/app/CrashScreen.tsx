import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/core';
import { colors, spacing } from '@/constants';

/** Replaces the whole root layout, so it relies on none of `AppProviders`. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation(['common', 'core']);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        illustration="construction"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('core:retry'), onPress: retry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: spacing.screen },
});
