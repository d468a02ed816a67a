import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type IllustrationName, radii, sizes, spacing, type Tone, tones } from '@/constants';

import type { LabelledAction } from './Banner';
import { useIsScreenNarrow, useIsTextLarge } from './breakpoints';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { RingedIllustration } from './Illustration';
import { Text } from './Text';

const MIN_ACTION_WIDTH = 160;

function RingedIcon({
  name,
  tone,
  size,
}: {
  name: IconName;
  tone: Tone;
  size: number;
}): ReactElement {
  const { surface, border, text } = tones[tone];
  return (
    <View style={[styles.ring, { width: size, backgroundColor: surface, borderColor: border }]}>
      <Icon name={name} size={size / 2} color={text} />
    </View>
  );
}

type Picture = { illustration: IllustrationName } | { icon: IconName };

type EmptyStateProps = Picture & {
  title: string;
  message?: string;
  tone?: Tone;
  action?: LabelledAction;
};

export function EmptyState({
  title,
  message,
  tone = 'gold',
  action,
  ...picture
}: EmptyStateProps): ReactElement {
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  const isCompact = isScreenNarrow || isTextLarge;
  const ringSize = isCompact ? sizes.heroRing : sizes.illustrationRing;
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {'icon' in picture ? (
        <RingedIcon name={picture.icon} tone={tone} size={ringSize} />
      ) : (
        <RingedIllustration name={picture.illustration} tone={tone} size={ringSize} />
      )}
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
  compact: { gap: spacing.md, paddingVertical: spacing.md, paddingHorizontal: 0 },
  ring: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
  },
  text: { gap: spacing.sm },
  action: {
    minWidth: MIN_ACTION_WIDTH,
    maxWidth: '100%',
    marginTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
