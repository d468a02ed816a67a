import { type ReactElement, useEffect, useRef, useState } from 'react';
import {
  type LayoutRectangle,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { colors, durations, radii, sizes, spacing } from '@/constants';

import { useIsTextLarge } from './breakpoints';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** From this many segments, labels are smaller and counts sit on the corners, to fit 320 points. */
const COMPACT_SEGMENT_COUNT = 4;
/** Keeps every segment in view with large system text. */
const MAX_LABEL_SCALE = 1.3;

interface SegmentOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface SegmentedControlProps<Value> {
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

function Indicator({ x, width }: LayoutRectangle): ReactElement {
  const position = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: durations.normal }),
    transform: [{ translateX: withTiming(x, { duration: durations.normal }) }],
  }));
  return <Animated.View style={[styles.indicator, position]} />;
}

/** Scrolls sideways when the labels are still wider than the screen. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const [layouts, setLayouts] = useState<Partial<Record<Value, LayoutRectangle>>>({});
  const selectedLayout = layouts[value];
  const isTextLarge = useIsTextLarge();
  const isCompact = !isTextLarge && options.length >= COMPACT_SEGMENT_COUNT;
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (!isTextLarge || !selectedLayout) return;
    // The margin shows that there is a segment before the selected one.
    scrollViewRef.current?.scrollTo({ x: Math.max(selectedLayout.x - sizes.touchTarget, 0) });
  }, [isTextLarge, selectedLayout]);

  return (
    <View style={style}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.scrollContent}
      >
        <View role="tablist" style={styles.track}>
          {selectedLayout && <Indicator {...selectedLayout} />}
          {options.map((option) => (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.count ? `${option.label}, ${option.count}` : option.label}
              aria-selected={option.value === value}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setLayouts((previous) => ({ ...previous, [option.value]: layout }))
              }
              style={[
                styles.segment,
                options.length > 2 && styles.narrowSegment,
                isCompact && styles.compactSegment,
              ]}
            >
              <Text
                variant={isCompact ? 'smallStrong' : 'label'}
                color={option.value === value ? 'onAction' : 'secondary'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {option.label}
              </Text>
              {option.count ? (
                <View style={[styles.count, isCompact && styles.cornerCount]}>
                  <Text
                    variant="smallStrong"
                    color="onBright"
                    maxFontSizeMultiplier={MAX_LABEL_SCALE}
                    tabular
                  >
                    {option.count}
                  </Text>
                </View>
              ) : null}
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the corner counts inside the scroll view, which clips its content.
  scrollView: { flexGrow: 0, marginTop: -spacing.xs },
  scrollContent: { flexGrow: 1, paddingTop: spacing.xs },
  track: {
    flexGrow: 1,
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  indicator: {
    position: 'absolute',
    top: spacing.xxs,
    bottom: spacing.xxs,
    left: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  narrowSegment: { paddingHorizontal: spacing.sm },
  compactSegment: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
  count: {
    minWidth: sizes.countBadge,
    minHeight: sizes.countBadge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.goldText,
  },
  cornerCount: { position: 'absolute', top: -spacing.xs - spacing.xxs, right: spacing.xs },
});
