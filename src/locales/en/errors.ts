/** Texts by error code, in alphabetical order: `codes` for a request, `fields` for one field. */
export const errors = {
  codes: {
    camera_permission_denied: 'Allow camera access in your phone’s settings to take a photo.',
    conflict: 'This has changed in the meantime. Refresh and try again.',
    forbidden: 'Your account is not allowed to do this.',
    invalid_transition: 'This order has changed in the meantime.',
    no_connection: 'No connection',
    not_found: 'This is no longer available.',
    payload_too_large: 'This file is too large.',
    service_unavailable: 'The service is busy. Try again in a moment.',
    too_many_requests: 'Too many attempts. Wait a few minutes and try again.',
    unauthorized: 'Your session has ended. Please sign in again.',
    unknown: 'Something went wrong. Please try again.',
    validation_error: 'Some details need correcting.',
  },
  fields: {
    greater_than_equal: 'This value is too low.',
    invalid: 'Check this value.',
    less_than_equal: 'This value is too high.',
    missing: 'This field is required.',
    string_too_long: 'This text is too long.',
    string_too_short: 'This text is too short.',
  },
};
