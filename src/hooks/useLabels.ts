import { useTranslation } from 'react-i18next';

import { isKnownTrade } from '@/lib/trades';
import { isKnownVehicleColour } from '@/lib/vehicleColours';

interface Labels {
  getTradeLabel: (category: string) => string;
  getColourLabel: (colour: string) => string;
  getVehicleLabel: (vehicle: { colour: string; model: string | null }) => string;
}

/** Translates known trades and vehicle colours; any other value is shown as it was typed. */
export function useLabels(): Labels {
  const { t } = useTranslation('core');
  const getColourLabel = (colour: string): string =>
    isKnownVehicleColour(colour) ? t(`colours.${colour}`) : colour;
  return {
    getTradeLabel: (category) => (isKnownTrade(category) ? t(`trades.${category}`) : category),
    getColourLabel,
    getVehicleLabel: ({ colour, model }) =>
      [model, getColourLabel(colour)].filter(Boolean).join(' · '),
  };
}
