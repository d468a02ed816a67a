import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** The cause, in the user's words. Without a network, advice on reconnecting replaces it. */
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation(['core', 'errors']);
  const isOnline = useIsOnline();
  const action = { label: t('retry'), onPress: onRetry };

  if (!isOnline) {
    // An icon, because a development build downloads an illustration when it is first shown.
    return (
      <EmptyState
        icon="wifi-off"
        title={t('errors:codes.no_connection')}
        message={t('checkConnection')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      illustration="construction"
      tone="danger"
      title={t('loadFailed')}
      message={message}
      action={action}
    />
  );
}
