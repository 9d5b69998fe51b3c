/** Reasons that the server reports in the `details.reason` of a callable error. */
export const SERVER_ERROR_REASONS = [
  'account-disabled',
  'already-member',
  'design-failed',
  'email-unverified',
  'invalid-definition',
  'invalid-request',
  'link-invalid',
  'mail-failed',
  'member-limit',
  'membership-not-found',
  'not-a-member',
  'nothing-to-undo',
  'project-deleted',
  'rate-limited',
  'restore-expired',
  'role-denied',
  'server-error',
  'session-expired',
  'stale-version',
  'status-in-use',
  'workbook-damaged',
  'workbook-empty',
  'workbook-protected',
  'workbook-too-large',
  'workbook-too-large-unzipped',
] as const;

export type ServerErrorReason = (typeof SERVER_ERROR_REASONS)[number];

type DeviceErrorReason =
  | 'camera-denied'
  | 'email-in-use'
  | 'photo-too-large'
  | 'record-too-large'
  | 'storage-full'
  | 'timeout'
  | 'unexpected'
  | 'unreachable'
  | 'weak-password'
  | 'workbook-csv'
  | 'workbook-not-xlsx'
  | 'workbook-xls'
  | 'wrong-credentials';

export type ErrorReason = ServerErrorReason | DeviceErrorReason;

/** An expected failure. `reason` selects the user's message; `message` is for developers. */
export class AppError extends Error {
  constructor(
    readonly reason: ErrorReason,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function getErrorReason(error: unknown): ErrorReason {
  return error instanceof AppError ? error.reason : 'unexpected';
}
