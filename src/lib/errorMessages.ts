import { i18n } from '@/locales/i18n';

import { CodedError } from './errors';

/** Returns the user's text for an error's code, or a general text for an unknown error. */
export function getErrorMessage(error: unknown): string {
  const code = error instanceof CodedError ? error.code : 'unknown';
  return i18n.t(`errors:codes.${code}`, { defaultValue: i18n.t('errors:codes.unknown') });
}

export function getFieldErrorMessage(code: string): string {
  return i18n.t(`errors:fields.${code}`, { defaultValue: i18n.t('errors:fields.invalid') });
}
