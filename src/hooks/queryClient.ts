import AsyncStorage from '@react-native-async-storage/async-storage';
import { MutationCache, QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister } from '@tanstack/react-query-persist-client';

import { isApiError } from '@/apis/errors';
import { getErrorMessage } from '@/lib/errorMessages';
import { hasErrorCode } from '@/lib/errors';
import { showToast } from '@/lib/toast';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the last result in AsyncStorage, for a warm start and for offline use. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** The errors that the caller reports itself, and that therefore get no toast. */
      handledErrorCodes?: string[] | 'all';
    };
  }
}

/** Increase it when the response of a persisted query changes shape. */
const CACHE_VERSION = '1';
const CACHE_KEY_PREFIX = 'query-cache';
const CACHE_MAX_AGE_MS = 30 * 24 * 3_600_000;

function isServerError(error: Error): boolean {
  return isApiError(error) && error.status !== null && error.status >= 500;
}

/** Creates the cache of one account. `userId` is undefined while nobody is signed in. */
export function createQueryClient(userId: string | undefined): QueryClient {
  // One entry per query: Android cannot read an entry above 2 MB, which a few catalogues exceed.
  const { persisterFn } = experimental_createQueryPersister({
    storage: AsyncStorage,
    prefix: `${CACHE_KEY_PREFIX}-${userId}`,
    buster: CACHE_VERSION,
    maxAge: CACHE_MAX_AGE_MS,
    refetchOnRestore: 'always',
    filters: { predicate: (query) => query.meta?.isPersisted === true },
  });

  return new QueryClient({
    defaultOptions: {
      // With the default network mode an offline request pauses, and an order or a status press
      // would be sent minutes later. With 'always' it fails at once.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && isServerError(error),
        retryDelay: 300,
        persister: persisterFn,
      },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _context, mutation) {
        const handledCodes = mutation.meta?.handledErrorCodes ?? [];
        if (handledCodes !== 'all' && !hasErrorCode(error, ...handledCodes)) {
          showToast({ type: 'error', title: getErrorMessage(error) });
        }
      },
    }),
  });
}

/** Removes the persisted queries of every account. */
export async function removePersistedQueries(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX)));
}
