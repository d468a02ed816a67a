import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/adapters/context';
import type { LocationAdapter } from '@/adapters/types';
import type { Coordinates } from '@/lib/geo';

interface DevicePosition {
  position: Coordinates | null;
  status: 'pending' | 'known' | 'denied' | 'unavailable';
  refresh: () => Promise<unknown>;
}

/** Resolves to null when the permission is denied. */
async function readPosition(location: LocationAdapter): Promise<Coordinates | null> {
  const permission = await location.getPermission();
  const answer = permission === 'undetermined' ? await location.requestPermission() : permission;
  return answer === 'granted' ? location.getPosition() : null;
}

/**
 * The position only sorts shops: it stays in memory and is never sent. It is read again when the
 * app returns to the foreground, which covers a permission changed in the system's settings.
 */
export function useDevicePosition(): DevicePosition {
  const { location } = useAdapters();
  const { data, isError, refetch } = useQuery({
    queryKey: ['device-position'],
    queryFn: () => readPosition(location),
  });

  if (data) return { position: data, status: 'known', refresh: refetch };
  if (isError) return { position: null, status: 'unavailable', refresh: refetch };
  return { position: null, status: data === null ? 'denied' : 'pending', refresh: refetch };
}
