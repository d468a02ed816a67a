import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, type Tone, tones } from '@/constants';

import { useIsScreenNarrow, useIsTextLarge } from './breakpoints';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface LabelledAction {
  label: string;
  onPress: () => unknown;
}

interface BannerAction extends LabelledAction {
  /** Replaces the label where it has no room, so that the button needs no line of its own. */
  compactIcon?: IconName;
}

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** A text button at the end. */
  action?: BannerAction;
  /** Makes the whole banner a button with a chevron. Use it or `action`, not both. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  onPress,
  style,
}: BannerProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const isCompact = useIsScreenNarrow() || isTextLarge;
  const isActionStacked = isCompact && !action?.compactIcon;

  function renderAction({
    label,
    onPress: onActionPress,
    compactIcon,
  }: BannerAction): ReactElement {
    if (isCompact && compactIcon) {
      return <IconButton icon={compactIcon} label={label} onPress={onActionPress} />;
    }
    return (
      <Button
        label={label}
        onPress={onActionPress}
        variant="ghost"
        size="small"
        style={isActionStacked ? styles.stackedAction : styles.action}
      />
    );
  }

  const actionButton = action && renderAction(action);
  return (
    <Card tone={tone} onPress={onPress} aria-live="polite" style={[styles.banner, style]}>
      {!isTextLarge && (
        <Icon
          name={icon}
          size={sizes.iconLarge}
          color={tone === 'neutral' ? 'gold' : tones[tone].text}
        />
      )}
      <View style={styles.text}>
        <Text variant={isCompact ? 'label' : 'bodyStrong'}>{title}</Text>
        {message ? (
          <Text variant={isTextLarge ? 'small' : 'caption'} color="muted">
            {message}
          </Text>
        ) : null}
        {isActionStacked && actionButton}
      </View>
      {!isActionStacked && actionButton}
      {onPress && <Icon name="chevron-right" size={sizes.iconLarge} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.banner,
  },
  text: { flex: 1 },
  stackedAction: {
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    paddingHorizontal: 0,
    marginBottom: -spacing.sm,
  },
  action: { maxWidth: '40%', paddingHorizontal: spacing.sm, marginRight: -spacing.sm },
});
