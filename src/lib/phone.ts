import { isValidPhoneNumber, parsePhoneNumberFromString } from 'libphonenumber-js';

const DEFAULT_COUNTRY = 'FR';

/**
 * Checks the form of the number only. Send the text as typed: the server has the full numbering
 * plan, and gives an overseas number such as 0692… its own country code.
 */
export function isValidPhone(text: string): boolean {
  return isValidPhoneNumber(text.trim(), DEFAULT_COUNTRY);
}

/** Writes an E.164 number as 06 12 34 56 78 for mainland France, and with its country code otherwise. */
export function formatPhone(phone: string): string {
  const number = parsePhoneNumberFromString(phone);
  if (!number) return phone;
  return number.country === DEFAULT_COUNTRY
    ? number.formatNational()
    : number.formatInternational();
}
