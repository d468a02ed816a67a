import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IllustrationName, sizes, spacing, type Tone } from '@/constants';

import type { LabelledAction } from './Banner';
import { useIsScreenNarrow, useIsTextLarge } from './breakpoints';
import { Button } from './Button';
import { RingedIllustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabelledAction;
}

export function EmptyState({
  illustration,
  title,
  message,
  tone,
  action,
}: EmptyStateProps): ReactElement {
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  const ringSize = isScreenNarrow || isTextLarge ? sizes.heroRing : sizes.illustrationRing;
  return (
    <View style={styles.container}>
      <RingedIllustration name={illustration} tone={tone} size={ringSize} />
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
  },
  text: { gap: spacing.sm },
  action: { maxWidth: '100%', marginTop: spacing.sm, paddingHorizontal: spacing.xl },
});
