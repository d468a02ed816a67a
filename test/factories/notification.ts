import type { UserNotification } from '@/apis/notifications';

export function buildNotification(overrides: Partial<UserNotification> = {}): UserNotification {
  return {
    id: 'notification-1',
    userId: 'customer-1',
    orderId: 'order-1',
    kind: 'ready',
    title: 'Your order is ready',
    body: 'Maison Garnier is waiting for you.',
    createdAt: '2027-01-12T16:11:00Z',
    sentAt: '2027-01-12T16:11:00Z',
    delivered: true,
    acknowledgedAt: null,
    ...overrides,
  };
}
