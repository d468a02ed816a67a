import type { AxiosError } from 'axios';

import { CodedError, hasErrorCode } from '@/lib/errors';

import type { Schemas } from './types';

type ErrorBody = Partial<Schemas['ErrorResponse']> & { code: string; message: string };

/** A failed request. `status` is null when the server did not answer. */
export class ApiError extends CodedError {
  /** `field` is a dotted path in the request body, such as `lines.0.qty`. */
  readonly fields: Schemas['FieldError'][];
  readonly details: Record<string, unknown>;

  constructor(
    readonly status: number | null,
    body: ErrorBody,
  ) {
    super(body.code, body.message);
    this.fields = body.fields ?? [];
    this.details = body.details ?? {};
  }
}

/** With `codes`, also requires that the error has one of them. */
export function isApiError(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && (codes.length === 0 || hasErrorCode(error, ...codes));
}

export function isNoConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'no_connection');
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

export function convertAxiosError({ response, message }: AxiosError): ApiError {
  if (!response) {
    return new ApiError(null, { code: 'no_connection', message });
  }
  // A reverse proxy answers with a page of its own when the server is down.
  const body = isErrorBody(response.data) ? response.data : { code: 'unknown', message };
  return new ApiError(response.status, body);
}
