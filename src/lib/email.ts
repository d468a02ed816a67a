const ZERO_WIDTH_SPACE = '\u200B';
/** A shorter address fits on one line at any text size. */
const MIN_WRAPPED_LENGTH = 19;

/** For display only: lets a long address wrap before the "@" or a dot of its name, not mid-word. */
export function formatEmail(email: string): string {
  if (email.length < MIN_WRAPPED_LENGTH) return email;
  return email.replace(/@|\.(?=.*@)/g, `${ZERO_WIDTH_SPACE}$&`);
}
