import { type ReactElement, useEffect, useRef, useState } from 'react';
import {
  type LayoutRectangle,
  ScrollView,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { colors, durations, radii, sizes, spacing } from '@/constants';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** From this many segments, labels are smaller. */
const COMPACT_SEGMENT_COUNT = 4;
/** The window width that compact segments need for a count beside each label, at 100% text. */
const MIN_INLINE_COUNTS_WIDTH = 375;
/** Keeps every segment in view with large system text. */
const MAX_LABEL_SCALE = 1.3;
const COUNT_PULSE_SCALE = 1.3;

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

function Indicator({ layout, isTall }: { layout: LayoutRectangle; isTall: boolean }): ReactElement {
  const { x, width } = layout;
  const position = useAnimatedStyle(() => ({
    width: withTiming(width, { duration: durations.normal }),
    transform: [{ translateX: withTiming(x, { duration: durations.normal }) }],
  }));
  return <Animated.View style={[styles.indicator, isTall && styles.tallIndicator, position]} />;
}

/** Pulses when `count` rises, which shows the segment that has gained an entry. */
function CountBadge({
  count,
  showsZero,
}: {
  count: number;
  showsZero: boolean;
}): ReactElement | null {
  const previousCountRef = useRef(count);
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (count > previousCountRef.current) {
      const timing = { duration: durations.normal };
      scale.set(withSequence(withTiming(COUNT_PULSE_SCALE, timing), withTiming(1, timing)));
    }
    previousCountRef.current = count;
  }, [count, scale]);

  if (count === 0 && !showsZero) return null;
  return (
    <Animated.View style={[styles.count, count > 0 && styles.filledCount, pulse]}>
      <Text
        variant="smallStrong"
        color={count > 0 ? 'onBright' : 'onAction'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        tabular
      >
        {count}
      </Text>
    </Animated.View>
  );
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
  const { width, fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isCompact = options.length >= COMPACT_SEGMENT_COUNT;
  const labelScale = Math.min(fontScale, MAX_LABEL_SCALE);
  const areCountsStacked = isCompact && width < MIN_INLINE_COUNTS_WIDTH * labelScale;
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    if (!selectedLayout) return;
    // The margin shows that there is a segment before the selected one.
    const x = Math.max(selectedLayout.x - sizes.touchTarget, 0);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [isMotionReduced, selectedLayout]);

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
        <View role="tablist" style={[styles.track, areCountsStacked && styles.tallTrack]}>
          {selectedLayout && <Indicator layout={selectedLayout} isTall={areCountsStacked} />}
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
                areCountsStacked && styles.stackedSegment,
              ]}
            >
              <Text
                variant={isCompact ? 'smallStrong' : 'label'}
                color={option.value === value ? 'onAction' : 'secondary'}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {option.label}
              </Text>
              {/* A stacked zero keeps the labels on one line. */}
              {option.count !== undefined && (
                <CountBadge count={option.count} showsZero={areCountsStacked} />
              )}
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  scrollContent: { flexGrow: 1 },
  track: {
    flexGrow: 1,
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  tallTrack: { borderRadius: radii.tile },
  indicator: {
    position: 'absolute',
    top: spacing.xxs,
    bottom: spacing.xxs,
    left: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
  tallIndicator: { borderRadius: radii.input },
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
  stackedSegment: {
    flexDirection: 'column-reverse',
    gap: spacing.xxs,
    paddingVertical: spacing.xs + spacing.xxs,
  },
  count: {
    minWidth: sizes.countBadge,
    minHeight: sizes.countBadge,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  filledCount: { backgroundColor: colors.goldText },
});
