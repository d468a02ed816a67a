import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { type Role, useSessionStore } from '@/store/session';

const HOME_PATHS: Record<Role, string> = {
  customer: '/shops',
  merchant: '/board',
  operator: '/partners',
};

export default function HomeRedirect(): ReactElement {
  const { session, hasExpired } = useSessionStore();

  if (session) {
    return <Redirect href={HOME_PATHS[session.role]} />;
  }
  return <Redirect href={hasExpired ? '/sign-in' : '/welcome'} />;
}
