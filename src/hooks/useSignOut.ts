import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { apiClient } from '@/apis/client';
import { endSession } from '@/store/session';

/**
 * Revokes the token, which also removes this device's push token on the server. The session ends
 * on the device even with no connection, so that a shared phone can always be handed over.
 */
export function useSignOut(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => apiClient.post('/auth/signout'),
    onSettled: () => endSession(),
    meta: { handledErrorCodes: 'all' },
  });
}
