import type { Order, OrderLine, OrderStatus } from '@/apis/orders';

const MAIN_PATH: OrderStatus[] = ['submitted', 'accepted', 'ready', 'arrived', 'handed_over'];

/** Returns the ISO time `minutes` from now; a negative number is in the past. */
export function getTimeFromNow(minutes: number): string {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function buildOrderLine(overrides: Partial<OrderLine> = {}): OrderLine {
  return {
    id: 'line-1',
    orderId: 'order-1',
    itemId: 'item-1',
    nameSnapshot: 'Pain de campagne',
    unitPriceCents: 450,
    qty: 2,
    acceptedQty: overrides.qty ?? 2,
    note: null,
    ageRestricted: false,
    packed: false,
    ...overrides,
  };
}

export function buildOrderShop(overrides: Partial<Order['shop']> = {}): Order['shop'] {
  return {
    id: 'shop-1',
    name: 'Maison Garnier',
    category: 'bakery',
    address: '12 rue de la Roquette, 75011 Paris',
    phone: '+33199001234',
    lat: 48.8541,
    lng: 2.3709,
    timeZone: 'Europe/Paris',
    preparationMinutes: 15,
    pickupInstructions: null,
    pickupLat: null,
    pickupLng: null,
    pickupPhotoUrl: null,
    coverPhotoUrl: null,
    ...overrides,
  };
}

/**
 * Builds a submitted pay-at-car order of 2 × €4.50. The totals follow `lines`; the timestamps and
 * `isActive` follow `status` and `terminationReason`.
 */
export function buildOrder(overrides: Partial<Order> = {}): Order {
  const { status = 'submitted', terminationReason = null, lines = [buildOrderLine()] } = overrides;
  const currentTime = getTimeFromNow(0);
  const isActive = MAIN_PATH.slice(0, -1).includes(status) && terminationReason === null;
  const getStepTime = (step: OrderStatus) =>
    MAIN_PATH.indexOf(status) >= MAIN_PATH.indexOf(step) ? currentTime : null;

  return {
    id: 'order-1',
    number: 'K7M2P9',
    customerId: 'customer-1',
    shopId: 'shop-1',
    shop: buildOrderShop(),
    customer: { firstName: 'Camille', phone: null, language: 'en' },
    lines,
    status,
    isActive,
    totalCents: lines.reduce((sum, line) => sum + line.unitPriceCents * line.acceptedQty, 0),
    orderedTotalCents: lines.reduce((sum, line) => sum + line.unitPriceCents * line.qty, 0),
    allowMissingItems: false,
    refuseReason: null,
    terminationReason,
    paymentMethod: 'pay_at_car',
    paymentStatus: 'none',
    paymentRef: null,
    carPaymentMethod: null,
    tenderedCents: null,
    changeCents: null,
    isAcceptancePending: false,
    captureDeclineReason: null,
    isReleasePending: false,
    vehicleSnapshot: { plate: 'AB-123-CD', colour: 'blue', model: 'Clio' },
    parkingNote: null,
    pickupAt: null,
    expectedReadyAt: null,
    etaMinutes: null,
    etaAt: null,
    waitMinutes: null,
    arrivalRespondedAt: null,
    arrivalRemindedAt: null,
    submittedAt: currentTime,
    expiresAt: getTimeFromNow(15),
    acceptedAt: getStepTime('accepted'),
    readyAt: getStepTime('ready'),
    arrivedAt: getStepTime('arrived'),
    handedOverAt: getStepTime('handed_over'),
    terminatedAt: terminationReason && currentTime,
    closedAt: isActive ? null : currentTime,
    ...overrides,
  };
}
