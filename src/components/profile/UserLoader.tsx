import type { ReactElement } from 'react';

import type { User } from '@/apis/account';
import { DetailHeader, ErrorState, Screen, Skeleton, SkeletonGroup } from '@/components/core';
import { radii, sizes } from '@/constants';
import { useMe } from '@/hooks/useMe';
import { getErrorMessage } from '@/lib/errorMessages';

interface UserLoaderProps {
  /** The screen's title while it loads or has failed. */
  title: string;
  children: (user: User) => ReactElement;
}

/** Renders a form only once the values that it starts from are known. */
export function UserLoader({ title, children }: UserLoaderProps): ReactElement {
  const { data: user, error, refetch } = useMe();
  if (user) return children(user);

  return (
    <Screen header={<DetailHeader title={title} />}>
      {error ? (
        <ErrorState message={getErrorMessage(error)} onRetry={() => refetch()} />
      ) : (
        <SkeletonGroup>
          <Skeleton width="30%" />
          <Skeleton height={sizes.input} radius={radii.input} />
          <Skeleton width="30%" />
          <Skeleton height={sizes.input} radius={radii.input} />
          <Skeleton width="30%" />
          <Skeleton height={sizes.input} radius={radii.input} />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
