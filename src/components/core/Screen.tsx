import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, colors, durations, sizes, spacing } from '@/constants';

import { useRefreshControl } from './useRefreshControl';

function Glow({ color, isHidden }: { color: string; isHidden: boolean }): ReactElement {
  const fade = useAnimatedStyle(() => ({
    opacity: withTiming(isHidden ? 0 : 1, { duration: durations.normal }),
  }));
  return (
    <Animated.View style={[styles.glow, fade]}>
      <LinearGradient
        colors={[applyOpacity(color, 0.34), applyOpacity(color, 0)]}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

interface ScreenProps {
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** A `Footer`; stays above the safe area and the keyboard. */
  footer?: ReactNode;
  /** With `false` the content gets no margins and fills the screen, as a `List` or a map needs. */
  scroll?: boolean;
  /** `true` for the cobalt glow, or a #RRGGBB colour. */
  glow?: boolean | string;
  /** Fades the glow out. */
  isGlowHidden?: boolean;
  /** Uses the full width of a tablet. */
  wide?: boolean;
  onRefresh?: () => Promise<unknown>;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  children,
  header,
  footer,
  scroll = true,
  glow = false,
  isGlowHidden = false,
  wide = false,
  onRefresh,
  contentStyle,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const glowColor = glow === true ? colors.action : glow;
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.screen, safeArea]}>
      {glowColor ? <Glow color={glowColor} isHidden={isGlowHidden} /> : null}
      <View style={[styles.column, !wide && styles.readableWidth]}>
        {header}
        {header && scroll && isScrolled ? <View style={styles.headerDivider} /> : null}
        {scroll ? (
          <KeyboardAwareScrollView
            bottomOffset={(footer ? footerHeight : 0) + sizes.focusedFieldMargin}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.xs)}
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) },
              contentStyle,
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fixedContent, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </KeyboardStickyView>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: sizes.glowHeight,
    pointerEvents: 'none',
  },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  readableWidth: { maxWidth: sizes.contentMaxWidth },
  // Takes no room, so that the content does not move when it appears.
  headerDivider: { height: sizes.border, marginTop: -sizes.border, backgroundColor: colors.border },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  fixedContent: { flex: 1 },
});
