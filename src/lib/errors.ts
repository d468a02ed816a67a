/** An error whose `code` has a text in the `errors` namespace. */
export class CodedError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export class CameraPermissionError extends CodedError {
  constructor() {
    super('camera_permission_denied', 'The camera permission is denied');
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is CodedError {
  return error instanceof CodedError && codes.includes(error.code);
}
