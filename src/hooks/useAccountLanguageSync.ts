import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getMe, updateProfile } from '@/apis/account';
import { getLanguage } from '@/locales/i18n';

import { useLiveStatus } from './useLiveStatus';

async function updateAccountLanguage(): Promise<void> {
  const user = await getMe();
  const language = getLanguage();
  if (user.language !== language) {
    await updateProfile({ language });
  }
}

/**
 * Gives the account the app's language once per start, so that notifications and emails follow a
 * change of the device's language. A failed attempt is repeated at the next connection.
 */
export function useAccountLanguageSync(): void {
  const isLive = useLiveStatus() === 'live';
  const { mutate: syncLanguage, isSuccess: isSynced } = useMutation({
    mutationFn: updateAccountLanguage,
    meta: { handledErrorCodes: 'all' },
  });

  useEffect(() => {
    if (isLive && !isSynced) {
      syncLanguage();
    }
  }, [isLive, isSynced, syncLanguage]);
}
