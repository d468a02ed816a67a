import type { AddressMatch } from '@/apis/addresses';
import type { Shop } from '@/apis/shops';
import type { Coordinates } from '@/lib/geo';

/** What an `AddressField` holds. Typing clears `match` and `placedPin`. */
export interface AddressDraft {
  text: string;
  /** The suggestion that was chosen. */
  match: AddressMatch | null;
  /** Where the user placed or confirmed the pin. */
  placedPin: Coordinates | null;
}

export function createAddressDraft(shop?: Shop): AddressDraft {
  if (!shop) {
    return { text: '', match: null, placedPin: null };
  }
  const { address, lat, lng } = shop;
  const match: AddressMatch = { label: address, lat, lng, matchPrecision: 'houseNumber' };
  return { text: address, match, placedPin: { lat, lng } };
}

export function isTownLevel({ matchPrecision }: AddressMatch): boolean {
  return matchPrecision === 'town' || matchPrecision === 'postcode';
}

/** Returns the position to save, or null until there is one that can be trusted. */
function getPosition({ match, placedPin }: AddressDraft): Coordinates | null {
  return placedPin ?? (match && !isTownLevel(match) ? { lat: match.lat, lng: match.lng } : null);
}

export function findAddressProblem(
  draft: AddressDraft,
): 'missing' | 'notChosen' | 'pinNeeded' | null {
  if (!draft.text.trim()) return 'missing';
  if (!draft.match) return 'notChosen';
  return getPosition(draft) ? null : 'pinNeeded';
}

export function buildAddressChanges(
  draft: AddressDraft,
): { address: string } & Partial<Coordinates> {
  return { address: draft.text, ...getPosition(draft) };
}
