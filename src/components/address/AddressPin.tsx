import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AddressMatch } from '@/apis/addresses';
import { Badge, Button, Text } from '@/components/core';
import type { Coordinates } from '@/lib/geo';

import { isTownLevel } from './addressDraft';
import { PinMap } from './PinMap';

/** About a kilometre on each side of a town's centre. */
const TOWN_RADIUS_DEGREES = 0.01;

interface AddressPinProps {
  match: AddressMatch;
  placedPin: Coordinates | null;
  onPlacePin: (point: Coordinates) => void;
}

export function AddressPin({ match, placedPin, onPlacePin }: AddressPinProps): ReactElement {
  const { t } = useTranslation('address');
  const { lat, lng } = match;
  const state = placedPin ? 'placed' : match.matchPrecision;
  const isExact = state === 'placed' || state === 'houseNumber';
  const needsConfirmation = !placedPin && isTownLevel(match);
  const radius = isTownLevel(match) ? TOWN_RADIUS_DEGREES : 0;

  return (
    <PinMap
      label={t('mapLabel')}
      pins={[{ id: 'shop', label: match.label, ...(placedPin ?? { lat, lng }) }]}
      fitPoints={[-radius, radius].map((offset) => ({ lat: lat + offset, lng: lng + offset }))}
      onPlacePin={onPlacePin}
      tone={needsConfirmation ? 'gold' : 'neutral'}
    >
      <Badge
        label={t(`precision.${state}`)}
        tone={isExact ? 'success' : 'gold'}
        icon={isExact ? 'check' : 'near-me'}
      />
      <Text variant="caption" color="secondary" aria-live="polite">
        {t(`pinHelp.${state}`)}
      </Text>
      {needsConfirmation && (
        <Button
          label={t('confirmPin')}
          variant="secondary"
          size="small"
          onPress={() => onPlacePin({ lat, lng })}
        />
      )}
    </PinMap>
  );
}
