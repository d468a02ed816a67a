import type { ReactElement } from 'react';
import { create } from 'zustand';

import type { CardEntryAdapter } from '@/adapters/types';
import { type IconName, Row, RowGroup, Sheet } from '@/components/core';
import type { Tone } from '@/constants';
import { useFormatters } from '@/hooks/useFormatters';
import { getLanguage } from '@/locales/i18n';

const TEST_CARDS = [
  { token: 'test_approve', lastDigits: '4242', icon: 'credit-card', tone: 'success' },
  { token: 'test_decline', lastDigits: '0002', icon: 'credit-card-off', tone: 'danger' },
  { token: 'test_timeout', lastDigits: '0119', icon: 'hourglass-empty', tone: 'gold' },
] as const satisfies { token: string; lastDigits: string; icon: IconName; tone: Tone }[];

// These texts stay out of src/locales, which ships in the release.
const TEXTS = {
  en: {
    title: 'Choose a test card',
    subtitle: 'No money is moved',
    test_approve: 'Approved card',
    test_decline: 'Declined card',
    test_timeout: 'Card that times out',
  },
  fr: {
    title: 'Choisissez une carte de test',
    subtitle: 'Aucun débit réel',
    test_approve: 'Carte acceptée',
    test_decline: 'Carte refusée',
    test_timeout: 'Carte sans réponse',
  },
};

interface CardRequest {
  amountCents: number;
  resolve: (paymentToken: string | null) => void;
}

const useCardRequestStore = create<{ request: CardRequest | null }>(() => ({ request: null }));

function TestCardSheet(): ReactElement {
  const request = useCardRequestStore((state) => state.request);
  const { formatMoney } = useFormatters();
  const texts = TEXTS[getLanguage()];

  function completeRequest(paymentToken: string | null): void {
    useCardRequestStore.setState({ request: null });
    request?.resolve(paymentToken);
  }

  return (
    <Sheet
      visible={request !== null}
      title={texts.title}
      subtitle={`${formatMoney(request?.amountCents ?? 0)} · ${texts.subtitle}`}
      onClose={() => completeRequest(null)}
    >
      <RowGroup>
        {TEST_CARDS.map(({ token, lastDigits, icon, tone }) => (
          <Row
            key={token}
            icon={icon}
            tone={tone}
            label={texts[token]}
            description={`•••• ${lastDigits}`}
            onPress={() => completeRequest(token)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** Returns the tokens that the dev server's fake gateway understands. */
export const testCardEntry: CardEntryAdapter = {
  requestPaymentToken: (amountCents) =>
    new Promise((resolve) => useCardRequestStore.setState({ request: { amountCents, resolve } })),
  Host: TestCardSheet,
};
