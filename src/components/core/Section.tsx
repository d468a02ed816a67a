import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants';

import { Text } from './Text';

export interface SectionProps {
  title?: string;
  /** A note under the content. */
  caption?: string;
  children: ReactNode;
}

export function Section({ title, caption, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" variant="overline" color="muted" style={styles.title}>
          {title}
        </Text>
      ) : null}
      {children}
      {caption ? (
        <Text variant="small" color="muted">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  title: { marginTop: spacing.xs },
});
