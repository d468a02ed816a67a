import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';

import type { Order } from '@/apis/orders';
import { Card, Icon, Text } from '@/components/core';
import { PHASE_APPEARANCES } from '@/components/orders/orderPhase';
import { colors, durations, radii, sizes, spacing, tones } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';

import { PulseRing } from './PulseRing';
import { buildTimelineSteps, type TimelineStep } from './timelineSteps';

/** Five labels fit side by side from this window width, at the default text size. */
const MIN_HORIZONTAL_WIDTH = 350;

/** The connector fills first, and the marker that it reaches then takes its colour. */
const CONNECTOR_DURATION_MS = 2 * durations.normal;

function StepMarker({ phase, state }: TimelineStep): ReactElement {
  const { tone, icon } = PHASE_APPEARANCES[phase];
  const backgroundColor = {
    done: colors.success,
    current: colors.goldText,
    upcoming: colors.control,
    final: tones[tone].solid,
  }[state];
  const delayMs = state === 'done' ? 0 : CONNECTOR_DURATION_MS - durations.fast;
  const fill = useAnimatedStyle(() => ({
    backgroundColor: withDelay(
      delayMs,
      withTiming(backgroundColor, { duration: durations.normal }),
    ),
  }));

  return (
    <Animated.View style={[styles.marker, fill]}>
      {state === 'current' && <PulseRing tone="gold" />}
      {state !== 'upcoming' && (
        <Icon name={state === 'done' ? 'check' : icon} size={sizes.iconSmall} color="onBright" />
      )}
    </Animated.View>
  );
}

/** The line from the previous marker, which fills when its step is reached. */
function Connector({ isFilled }: { isFilled: boolean }): ReactElement {
  const fill = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(isFilled ? 1 : 0, { duration: CONNECTOR_DURATION_MS }) }],
  }));
  return (
    <View style={styles.connectorSpan}>
      <View style={styles.connector}>
        <Animated.View style={[styles.connectorFill, fill]} />
      </View>
    </View>
  );
}

export function OrderTimeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['tracking', 'orders']);
  const { formatTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isHorizontal = width / fontScale >= MIN_HORIZONTAL_WIDTH;

  return (
    <Card
      role="list"
      aria-label={t('timeline.label')}
      style={isHorizontal && styles.horizontalCard}
    >
      {buildTimelineSteps(order).map((step, index) => {
        const label =
          step.phase === 'accepted' || step.phase === 'collected_inside'
            ? t(`timeline.${step.phase}`)
            : t(`orders:phases.${step.phase}`);
        const time = step.reachedAt && formatTime(step.reachedAt, order.shop.timeZone);
        return (
          <View
            key={step.phase}
            accessible
            role="listitem"
            aria-label={`${label}, ${time ?? t('timeline.upcoming')}`}
            style={isHorizontal ? styles.column : styles.row}
          >
            {isHorizontal && index > 0 && <Connector isFilled={step.state !== 'upcoming'} />}
            {!isHorizontal && index > 0 && (
              <View style={[styles.rowConnector, step.state !== 'upcoming' && styles.filled]} />
            )}
            <StepMarker {...step} />
            <Text
              variant={isHorizontal ? 'smallStrong' : 'label'}
              color={step.state === 'upcoming' ? 'muted' : 'primary'}
              style={isHorizontal ? styles.columnLabel : styles.rowLabel}
            >
              {label}
            </Text>
            {time && (
              <Text variant="small" color="muted" tabular>
                {time}
              </Text>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  horizontalCard: { flexDirection: 'row', gap: 0, paddingHorizontal: spacing.sm },
  column: { flex: 1, alignItems: 'center' },
  columnLabel: { marginTop: spacing.sm, textAlign: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowLabel: { flex: 1 },
  rowConnector: {
    position: 'absolute',
    bottom: '100%',
    left: (sizes.timelineMarker - sizes.borderThick) / 2,
    width: sizes.borderThick,
    height: spacing.md,
    backgroundColor: colors.control,
  },
  filled: { backgroundColor: colors.success },
  marker: {
    width: sizes.timelineMarker,
    height: sizes.timelineMarker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  connectorSpan: {
    position: 'absolute',
    top: (sizes.timelineMarker - sizes.borderThick) / 2,
    right: '50%',
    width: '100%',
  },
  connector: {
    marginHorizontal: sizes.timelineMarker / 2 + spacing.xs,
    backgroundColor: colors.control,
  },
  connectorFill: {
    height: sizes.borderThick,
    backgroundColor: colors.success,
    transformOrigin: 'left',
  },
});
