import type { Shop } from '@/apis/shops';

export function buildShop(overrides: Partial<Shop> = {}): Shop {
  return {
    id: 'shop-1',
    name: 'Maison Garnier',
    category: 'bakery',
    address: '12 rue de la Roquette, 75011 Paris',
    lat: 48.854,
    lng: 2.371,
    phone: '+33199001234',
    timeZone: 'Europe/Paris',
    status: 'active',
    suspensionReason: null,
    hours: [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: '00:00', close: '00:00' })),
    closures: [],
    acceptingOrders: true,
    pausedUntil: null,
    pauseReason: null,
    preparationMinutes: 10,
    maxOpenOrders: null,
    pickupInstructions: null,
    pickupLat: null,
    pickupLng: null,
    pricesUpdatedAt: null,
    createdAt: '2027-01-01T09:00:00Z',
    coverPhotoUrl: null,
    pickupPhotoUrl: null,
    isOpen: true,
    closedReason: null,
    nextChangeAt: null,
    ...overrides,
  };
}
