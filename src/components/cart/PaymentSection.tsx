import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PlaceOrderRequest } from '@/apis/placement';
import {
  Chip,
  ChipRow,
  OptionCard,
  Section,
  Text,
  useIsScreenNarrow,
  useIsTextLarge,
} from '@/components/core';
import { spacing } from '@/constants';
import type { Checkout } from '@/hooks/useCheckout';
import { useFormatters } from '@/hooks/useFormatters';
import { getCoveringBanknotes } from '@/lib/cart';
import { setCheckoutChoices } from '@/store/cart';

const CAR_PAYMENT_METHODS = [
  { method: 'card', icon: 'contactless' },
  { method: 'cash', icon: 'euro' },
] as const;

/** Both choices are optional: pressing a selected chip clears it. */
function CarPaymentChoices({ request }: { request: PlaceOrderRequest }): ReactElement {
  const { t } = useTranslation('cart');
  const { formatMoney } = useFormatters();
  const { carPaymentMethod, tenderedCents, expectedTotalCents } = request;
  const banknotes = getCoveringBanknotes(expectedTotalCents);

  return (
    <>
      <Text variant="caption" color="muted">
        {t('payment.carQuestion')}
      </Text>
      <ChipRow wrap>
        {CAR_PAYMENT_METHODS.map(({ method, icon }) => (
          <Chip
            key={method}
            icon={icon}
            label={t(`payment.${method}`)}
            selected={method === carPaymentMethod}
            onPress={() =>
              setCheckoutChoices({ carPaymentMethod: method === carPaymentMethod ? null : method })
            }
          />
        ))}
      </ChipRow>
      {carPaymentMethod === 'cash' && banknotes.length > 0 && (
        <>
          <Text aria-live="polite" variant="caption" color="muted">
            {tenderedCents
              ? t('payment.change', { amount: formatMoney(tenderedCents - expectedTotalCents) })
              : t('payment.banknoteQuestion')}
          </Text>
          <ChipRow wrap>
            {banknotes.map((cents) => (
              <Chip
                key={cents}
                label={t('payment.banknote', { euros: cents / 100 })}
                selected={cents === tenderedCents}
                onPress={() =>
                  setCheckoutChoices({ tenderedCents: cents === tenderedCents ? null : cents })
                }
              />
            ))}
          </ChipRow>
        </>
      )}
    </>
  );
}

export function PaymentSection({ checkout }: { checkout: Checkout }): ReactElement {
  const { t } = useTranslation('cart');
  const { formatMoney } = useFormatters();
  const { isCardOffered, unmetCardMinimumCents, request } = checkout;
  const isScreenNarrow = useIsScreenNarrow();
  const isTextLarge = useIsTextLarge();
  const isSideBySide = isCardOffered && !isScreenNarrow && !isTextLarge;
  const optionProps = { stacked: isSideBySide, style: isSideBySide && styles.option };

  return (
    <Section title={t('payment.title')}>
      <View
        role="radiogroup"
        aria-label={t('payment.title')}
        style={[styles.options, isSideBySide && styles.row]}
      >
        {isCardOffered && (
          <OptionCard
            {...optionProps}
            icon="credit-card"
            title={t('payment.cardInApp')}
            description={
              unmetCardMinimumCents === null
                ? t('payment.cardInAppDetail')
                : t('payment.cardMinimum', { amount: formatMoney(unmetCardMinimumCents) })
            }
            disabled={unmetCardMinimumCents !== null}
            selected={request.paymentMethod === 'card_in_app'}
            onPress={() => setCheckoutChoices({ paymentMethod: 'card_in_app' })}
          />
        )}
        <OptionCard
          {...optionProps}
          icon="payments"
          title={t('payment.payAtCar')}
          description={t('payment.payAtCarDetail')}
          selected={request.paymentMethod === 'pay_at_car'}
          onPress={() => setCheckoutChoices({ paymentMethod: 'pay_at_car' })}
        />
      </View>
      {request.paymentMethod === 'pay_at_car' && <CarPaymentChoices request={request} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md },
  row: { flexDirection: 'row' },
  option: { flex: 1 },
});
