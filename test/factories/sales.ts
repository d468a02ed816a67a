import type { Sales } from '@/apis/sales';

/** Builds the sales of Wednesday 13 January 2027: three orders, for €27.00. */
export function buildSales(overrides: Partial<Sales> = {}): Sales {
  const emptyDays = ['07', '08', '09', '10', '11', '12'].map((day) => ({
    date: `2027-01-${day}`,
    totalCents: 0,
    orderCount: 0,
  }));
  return {
    startDate: '2027-01-13',
    endDate: '2027-01-13',
    totalCents: 2700,
    orderCount: 3,
    cardInApp: { totalCents: 450, orderCount: 1 },
    payAtCar: { totalCents: 2250, orderCount: 2 },
    medianWaitSeconds: 80,
    days: [...emptyDays, { date: '2027-01-13', totalCents: 2700, orderCount: 3 }],
    bestSellers: [{ itemId: 'item-1', name: 'Croissant', qty: 10, totalCents: 1200 }],
    ...overrides,
  };
}
