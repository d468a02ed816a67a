import { router } from 'expo-router';

export function openOrderTracking(orderId: string): void {
  router.push(`/order/${orderId}`);
}
