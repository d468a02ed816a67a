import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAdapters } from '@/adapters/context';

/** Keeps the display on while the calling component is mounted on the focused screen. */
export function useKeepAwake(): void {
  const { keepAwake } = useAdapters();
  useFocusEffect(
    useCallback(() => {
      void keepAwake.activate();
      return () => void keepAwake.deactivate();
    }, [keepAwake]),
  );
}
