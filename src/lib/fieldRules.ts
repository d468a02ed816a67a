import { getFieldErrorMessage } from './errorMessages';
import { isValidPhone } from './phone';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** The `rules` of a react-hook-form field. The server checks each value again. */
interface FieldRules {
  validate: (value: string) => string | true;
}

function buildRules(isValid: (value: string) => boolean, errorCode: string): FieldRules {
  return {
    validate(value) {
      const trimmedValue = value.trim();
      if (!trimmedValue) return getFieldErrorMessage('missing');
      return isValid(trimmedValue) || getFieldErrorMessage(errorCode);
    },
  };
}

export function getRequiredRules(): FieldRules {
  return { validate: (value) => value.trim() !== '' || getFieldErrorMessage('missing') };
}

export function getEmailRules(): FieldRules {
  return buildRules((value) => EMAIL_PATTERN.test(value), 'invalid_email');
}

export function getPhoneRules(): FieldRules {
  return buildRules(isValidPhone, 'invalid_phone');
}
