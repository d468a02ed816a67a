import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/core';
import { colors, spacing } from '@/constants';

/** Replaces the whole root layout, so it relies on none of `AppProviders`. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.screen}>
      <ErrorState title={t('crash.title')} message={t('crash.message')} onRetry={retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.screen,
    backgroundColor: colors.background,
  },
});
