import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { isApiError } from '@/apis/errors';
import { setServerFieldErrors } from '@/apis/formErrors';

interface FormSubmit {
  isSubmitting: boolean;
  submitForm: () => Promise<void>;
}

/**
 * Validates `form`, runs `action`, and shows the server's field errors beside their fields.
 * The mutation cache reports any other failed request.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  action: (values: Values) => Promise<unknown>,
  fieldNames?: Record<string, Path<Values>>,
): FormSubmit {
  const { isSubmitting } = form.formState;

  async function runAction(values: Values): Promise<void> {
    try {
      await action(values);
    } catch (error) {
      if (!isApiError(error)) throw error;
      setServerFieldErrors(form, error, fieldNames);
    }
  }

  async function submitForm(): Promise<void> {
    // The keyboard's return key stays enabled while the button is busy.
    if (!isSubmitting) await form.handleSubmit(runAction)();
  }

  return { isSubmitting, submitForm };
}
