import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PartnerScreen } from '@/components/admin/PartnerScreen';

export default function PartnerRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PartnerScreen shopId={id} />;
}
