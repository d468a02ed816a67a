import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAdapters } from '@/adapters/context';
import type { PermissionStatus } from '@/adapters/types';

const PERMISSION_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** Undefined until it is read. It is read again when the user returns from the settings. */
  permission: PermissionStatus | undefined;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission: () => Promise<void>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
  });

  const requestPermission = useCallback(async () => {
    if ((await notifications.getPermission()) === 'undetermined') {
      queryClient.setQueryData(PERMISSION_KEY, await notifications.requestPermission());
    }
  }, [notifications, queryClient]);

  return { permission, requestPermission };
}
