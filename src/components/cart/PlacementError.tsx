import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ApiError, isApiError } from '@/apis/errors';
import type { Schemas } from '@/apis/types';
import { Banner } from '@/components/core';
import { PLACEMENT_ERROR_CODES } from '@/hooks/usePlaceOrder';
import { getErrorMessage, getFieldErrorMessage } from '@/lib/errorMessages';

/** Says why the server refused the order. */
export function PlacementError({ error }: { error: Error | null }): ReactElement | null {
  const { t } = useTranslation('cart');

  function describeError(apiError: ApiError): string {
    if (apiError.code === 'payment_declined') {
      const { reason } = apiError.details as Schemas['PaymentDeclinedDetails'];
      return t(`declineReasons.${reason}`);
    }
    const [fieldError] = apiError.fields;
    return fieldError ? getFieldErrorMessage(fieldError.code) : getErrorMessage(apiError);
  }

  if (!isApiError(error, ...PLACEMENT_ERROR_CODES)) return null;
  return (
    <Banner
      tone="danger"
      icon="error-outline"
      title={t('notPlaced')}
      message={describeError(error)}
    />
  );
}
