import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => unknown;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('core');
  return (
    <EmptyState
      illustration="construction"
      tone="danger"
      title={title ?? t('loadFailed')}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
