import { renderHook } from '@testing-library/react-native';

import type { Shop } from '@/apis/shops';
import { useShopStatus } from '@/hooks/useShopStatus';
import { synchroniseServerClock } from '@/lib/serverClock';
import { buildShop } from '@test/factories/shop';

const closed = { isOpen: false, closedReason: 'outside_hours' } as const;

test.each<[Partial<Shop>, string]>([
  [{ nextChangeAt: '2027-01-12T18:30:00Z' }, 'Open: Until 19:30'],
  [{ nextChangeAt: null }, 'Open: 24 hours'],
  [{ ...closed, nextChangeAt: '2027-01-12T14:30:00Z' }, 'Closed: Opens at 15:30'],
  [{ ...closed, nextChangeAt: '2027-01-13T06:00:00Z' }, 'Closed: Opens tomorrow at 07:00'],
  [{ ...closed, nextChangeAt: '2027-01-15T06:00:00Z' }, 'Closed: Opens Friday at 07:00'],
  [{ ...closed, nextChangeAt: '2027-01-26T06:00:00Z' }, 'Closed: Opens on 26 Jan'],
  [
    { ...closed, nextChangeAt: '2027-01-12T14:30:00Z', timeZone: 'Indian/Reunion' },
    'Closed: Opens at 18:30',
  ],
  [
    { ...closed, closedReason: 'paused', nextChangeAt: '2027-01-12T12:15:00Z' },
    'Paused: Back at 13:15',
  ],
  [{ ...closed, closedReason: 'not_accepting' }, 'Closed: Not taking orders'],
])('on Tuesday at 13:00, describes %j as "%s"', (overrides, expectedText) => {
  synchroniseServerClock('2027-01-12T12:00:00Z');

  const { result } = renderHook(() => useShopStatus(buildShop(overrides)));

  expect(`${result.current.label}: ${result.current.detail}`).toBe(expectedText);
});
