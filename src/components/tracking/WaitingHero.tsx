import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { Order } from '@/apis/orders';
import { Card, Divider, RingedIllustration, Text, useIsTextLarge } from '@/components/core';
import { durations, sizes, spacing, tones } from '@/constants';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { formatTimer } from '@/lib/formats';

import { Countdown } from './Countdown';
import { PulseRing } from './PulseRing';
import { useHeroText } from './useHeroText';
import { getPromisedTime } from './waitingTimes';

function WaitingTimer({ arrivedAt }: { arrivedAt: string }): ReactElement {
  const { t } = useTranslation('tracking');
  const duration = formatTimer(useCurrentTime() - Date.parse(arrivedAt));
  return (
    <Text variant="label" color="gold" align="center" tabular>
      {t('waiting.elapsed', { duration })}
    </Text>
  );
}

/** What the driver looks at from the car, and shows to staff through the window. */
export function WaitingHero({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracking');
  const { title, message } = useHeroText(order);
  const promisedTime = getPromisedTime(order);
  const tone = promisedTime === null ? 'gold' : 'success';
  const isTextLarge = useIsTextLarge();
  const textAlign = isTextLarge ? 'center' : 'left';
  useKeepAwake();

  return (
    <Card tone={tone} style={styles.card}>
      <View
        accessible
        aria-label={t('waiting.numberLabel', { number: [...order.number].join(' ') })}
        role="img"
      >
        <Text variant="overline" color="secondary" align="center">
          {t('waiting.number')}
        </Text>
        <Text
          variant="poster"
          align="center"
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={1}
        >
          {order.number}
        </Text>
      </View>
      <Divider />
      <Animated.View
        key={order.arrivalRespondedAt}
        entering={FadeInDown.duration(durations.normal)}
        style={styles.answer}
      >
        {!isTextLarge && (
          <View>
            <PulseRing tone={tone} />
            <RingedIllustration
              name={promisedTime === null ? 'bell' : 'shopping-bags'}
              tone={tone}
              size={sizes.tile}
            />
          </View>
        )}
        <View style={styles.answerText}>
          <Text role="heading" variant="heading" color={tones[tone].text} align={textAlign}>
            {title}
          </Text>
          <Text variant="caption" color="secondary" align={textAlign}>
            {message}
          </Text>
        </View>
      </Animated.View>
      {promisedTime === null && order.arrivedAt && <WaitingTimer arrivedAt={order.arrivedAt} />}
      {promisedTime !== null && order.arrivalRespondedAt && order.waitMinutes !== 0 && (
        <Countdown
          kind="delivery"
          tone={tone}
          startAt={order.arrivalRespondedAt}
          endAt={promisedTime}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingVertical: spacing.screen },
  answer: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  answerText: { flex: 1, gap: spacing.xxs },
});
