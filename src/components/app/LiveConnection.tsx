import { useAccountLanguageSync } from '@/hooks/useAccountLanguageSync';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { usePushTokenRegistration } from '@/hooks/usePushTokenRegistration';

/** Draws nothing. As a component of its own, its updates do not re-render the navigator. */
export function LiveConnection({ token }: { token: string }): null {
  useLiveUpdates(token);
  usePushTokenRegistration();
  useAccountLanguageSync();
  return null;
}
