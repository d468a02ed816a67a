import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { getErrorMessage } from '@/lib/errorMessages';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { SkeletonCards } from './Skeleton';

interface QueryFallbackScreenProps {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  header: ReactNode;
  glow?: boolean;
  /** Replaces the default cards. */
  skeleton?: ReactNode;
}

/** What a screen of cards shows while its query has no data: skeletons, or the error. */
export function QueryFallbackScreen({
  query,
  skeleton = <SkeletonCards />,
  ...screenProps
}: QueryFallbackScreenProps): ReactElement {
  return (
    <Screen {...screenProps}>
      {query.error ? (
        <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />
      ) : (
        skeleton
      )}
    </Screen>
  );
}
