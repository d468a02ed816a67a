import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants';

import { useIsScreenNarrow, useIsTextLarge } from './breakpoints';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The large header of a tab. */
export function Header({ title, subtitle, trailing }: HeaderProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  // A long subtitle wraps, and does not push `trailing` to a line of its own.
  const maxWidth = trailing && !isTextLarge ? (width / 2) * Math.max(fontScale, 1) : undefined;
  const subtitleText = subtitle ? (
    <Text variant="caption" color="muted" numberOfLines={2} style={{ maxWidth }}>
      {subtitle}
    </Text>
  ) : null;

  return (
    <View style={styles.header}>
      <View style={[styles.row, styles.wrapping]}>
        <View style={styles.largeTitles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {!isTextLarge && subtitleText}
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {isTextLarge && subtitleText}
    </View>
  );
}

/** A screen opened from a link or a notification has no history, so it returns to the start. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface DetailHeaderProps extends Partial<HeaderProps> {
  titleLineCount?: number;
  onBack?: () => void;
}

export function DetailHeader({
  title,
  subtitle,
  trailing,
  titleLineCount = 2,
  onBack = navigateBack,
}: DetailHeaderProps): ReactElement {
  const { t } = useTranslation('core');
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  const isCrowded = Boolean(trailing) && (isScreenNarrow || isTextLarge);
  return (
    <View style={[styles.header, styles.row, isCrowded && styles.crowded]}>
      <IconButton icon="chevron-left" label={t('back')} onPress={onBack} />
      <View style={styles.detailTitles}>
        {title ? (
          <Text
            role="heading"
            variant={isCrowded ? 'bodyStrong' : 'heading'}
            numberOfLines={titleLineCount}
          >
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={isTextLarge ? 2 : 1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  crowded: { gap: spacing.sm },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
  largeTitles: { flexGrow: 1, flexShrink: 1 },
  detailTitles: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
