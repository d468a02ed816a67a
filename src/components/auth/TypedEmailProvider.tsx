import { createContext, type PropsWithChildren, type ReactElement, use, useState } from 'react';

type TypedEmailState = [typedEmail: string, setTypedEmail: (email: string) => void];

const TypedEmailContext = createContext<TypedEmailState>(['', () => {}]);

/** Keeps the last email typed on an entry screen. Signing in unmounts it, which forgets the email. */
export function TypedEmailProvider({ children }: PropsWithChildren): ReactElement {
  const state = useState('');
  return <TypedEmailContext value={state}>{children}</TypedEmailContext>;
}

export function useTypedEmail(): TypedEmailState {
  return use(TypedEmailContext);
}
