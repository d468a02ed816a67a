import type { ReactElement } from 'react';

import { StackLayout } from '@/components/app/StackLayout';
import { BoardAlerts } from '@/components/board/BoardAlerts';

// A screen opened by a link or a notification has the tabs beneath it, so Back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };

export default function MerchantLayout(): ReactElement {
  return (
    <>
      <BoardAlerts />
      <StackLayout />
    </>
  );
}
