import { getErrorCode } from '../core/commit';

/** Resolves to `null`, instead of rejecting, if the account of an Auth operation does not exist. */
export async function ignoreMissingAccount<Result>(
  operation: Promise<Result>
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (getErrorCode(error) === 'auth/user-not-found') return null;
    throw error;
  }
}
