import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/constants';

import { usePendingAction } from './usePendingAction';

/** Spins only for a pull by the user, so that background refetches do not move the content. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { isPending, runAction } = usePendingAction(() => onRefresh?.());
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={colors.actionText}
      colors={[colors.actionText]}
      progressBackgroundColor={colors.raised}
    />
  );
}
