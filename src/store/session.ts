import { create } from 'zustand';

import type { TokenStorage } from '@/adapters/types';
import type { Schemas } from '@/apis/types';

export type Role = Schemas['Role'];

/** What the app needs to open on the right screens with no network. */
export interface Session {
  token: string;
  userId: string;
  role: Role;
  shopId: string | null;
}

interface SessionState {
  session: Session | null;
  isRestored: boolean;
  /** True after a 401, which leads to Sign in and not to Welcome. */
  hasExpired: boolean;
}

interface Credentials {
  token: string;
  user: { id: string; role: Role; shopId?: string | null };
}

// The number changes with the shape of `Session`.
export const SESSION_STORAGE_KEY = 'session.1';

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  isRestored: false,
  hasExpired: false,
}));

/** Takes the answer of a sign-in. The route guards then open the role's first screen. */
export function startSession({ token, user }: Credentials): void {
  const session = { token, userId: user.id, role: user.role, shopId: user.shopId ?? null };
  useSessionStore.setState({ session, hasExpired: false });
}

/** Forgets the session on this device only; `useSignOut` also tells the server. */
export function endSession(): void {
  useSessionStore.setState({ session: null, hasExpired: false });
}

export function expireSession(): void {
  useSessionStore.setState({ session: null, hasExpired: true });
}

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  // The keystore fails when the system has invalidated its key. The user then signs in again.
  const storedSession = await tokenStorage.getItem(SESSION_STORAGE_KEY).catch(() => null);
  useSessionStore.setState({
    session: storedSession ? JSON.parse(storedSession) : null,
    isRestored: true,
    hasExpired: false,
  });
}

/** Writes every change of the session to `tokenStorage`. Returns the unsubscribe function. */
export function persistSession(tokenStorage: TokenStorage): () => void {
  return useSessionStore.subscribe(({ session }, previousState) => {
    if (previousState.isRestored && session !== previousState.session) {
      void (session
        ? tokenStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session))
        : tokenStorage.removeItem(SESSION_STORAGE_KEY));
    }
  });
}
