import { type FieldValues, get, type Path, type UseFormReturn } from 'react-hook-form';

import { getFieldErrorMessage } from '@/lib/errorMessages';

import { isApiError } from './errors';

/**
 * Shows the server's field errors on the form's fields, and focuses the first one.
 * `fieldNames` maps a request path to its form field where the two differ.
 */
export function setServerFieldErrors<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
  fieldNames: Record<string, Path<Values>> = {},
): void {
  if (!isApiError(error)) {
    return;
  }
  error.fields
    .map(({ field, code }) => ({ name: fieldNames[field] ?? (field as Path<Values>), code }))
    // An error on a field that the form lacks could never be cleared.
    .filter(({ name }) => get(form.getValues(), name) !== undefined)
    .forEach(({ name, code }, index) => {
      const fieldError = { type: code, message: getFieldErrorMessage(code) };
      form.setError(name, fieldError, { shouldFocus: index === 0 });
    });
}
