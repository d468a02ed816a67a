import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  FadeInDown,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Button, Footer, useIsTextLarge } from '@/components/core';
import { durations } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { getItemCount, getTotalCents } from '@/lib/cart';
import { useCartStore } from '@/store/cart';

const PULSE_SCALE = 1.04;

/** Slides in with the shop's first item and pulses at each later change of quantity. */
export function CartBar({ shopId }: { shopId: string }): ReactElement | null {
  const { t } = useTranslation('cart');
  const { formatMoney } = useFormatters();
  const itemCount = useCartStore((state) =>
    state.shop?.id === shopId ? getItemCount(state.lines) : 0,
  );
  const totalCents = useCartStore((state) => getTotalCents(state.lines));
  const isTextLarge = useIsTextLarge();
  const previousItemCount = useRef(itemCount);
  const scale = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    const wasShown = previousItemCount.current > 0;
    const hasChanged = previousItemCount.current !== itemCount;
    previousItemCount.current = itemCount;
    if (!wasShown || !hasChanged) return;
    const timing = { duration: durations.fast };
    scale.set(withSequence(withTiming(PULSE_SCALE, timing), withTiming(1, timing)));
  }, [itemCount, scale]);

  if (itemCount === 0) return null;
  return (
    <Footer>
      <Animated.View entering={FadeInDown.duration(durations.fast)}>
        <Animated.View aria-live="polite" style={pulse}>
          <Button
            label={isTextLarge ? t('title') : t('viewCart', { count: itemCount })}
            trailingText={formatMoney(totalCents)}
            onPress={() => router.navigate('/cart')}
          />
        </Animated.View>
      </Animated.View>
    </Footer>
  );
}
