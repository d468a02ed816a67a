import { useSessionStore } from '@/store/session';

/** The signed-in merchant's shop. It is empty only outside the routes that require that role. */
export function useStaffShopId(): string {
  return useSessionStore((state) => state.session?.shopId ?? '');
}
