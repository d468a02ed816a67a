import type { ReactElement } from 'react';

import { StackLayout } from '@/components/app/StackLayout';
import { TypedEmailProvider } from '@/components/auth/TypedEmailProvider';

export default function AuthLayout(): ReactElement {
  return (
    <TypedEmailProvider>
      <StackLayout />
    </TypedEmailProvider>
  );
}
