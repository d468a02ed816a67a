import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditShopScreen } from '@/components/admin/EditShopScreen';

export default function EditShopRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditShopScreen shopId={id} />;
}
