import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';

import { createQueryClient } from '@/hooks/queryClient';
import { useSessionStore } from '@/store/session';

/** Gives each account a cache of its own, so that no late response reaches the next account. */
export function AccountQueryProvider({ children }: PropsWithChildren): ReactElement {
  const userId = useSessionStore((state) => state.session?.userId);
  const queryClient = useMemo(() => createQueryClient(userId), [userId]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  // A mounted query keeps its first client, so the key mounts the children again.
  return (
    <QueryClientProvider key={userId} client={queryClient}>
      {children}
    </QueryClientProvider>
  );
}
