import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OrderTrackingScreen } from '@/components/tracking/OrderTrackingScreen';

export default function OrderTrackingRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderTrackingScreen key={id} orderId={id} />;
}
