import type { Role, Session } from '@/store/session';

/** The user's id is `<role>-1`, and a merchant works at `shop-1`. */
export function buildSession(role: Role, overrides: Partial<Session> = {}): Session {
  return {
    token: `${role}-token`,
    userId: `${role}-1`,
    role,
    shopId: role === 'merchant' ? 'shop-1' : null,
    ...overrides,
  };
}
