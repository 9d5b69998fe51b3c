import type { Auth } from 'firebase/auth';

import { AppError } from '@/domain/errors';

import { convertToAppError } from './errors';

const DEFAULT_TIMEOUT_MS = 20_000;

/** Runs `request` with a timeout that, unlike the SDK's, includes fetching the token. */
export async function runRequest<Result>(
  request: () => Promise<Result>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new AppError('timeout', `no response within ${timeoutMs} ms`)),
      timeoutMs
    );
  });
  try {
    return await Promise.race([request(), timeout]);
  } catch (error) {
    throw convertToAppError(error);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Resolves once `userId` has a fresh token. Without this check, the SDK sends a request without a
 * token when a refresh fails, and being offline would look like an expired session.
 */
export async function requireSession(auth: Auth, userId: string): Promise<void> {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== userId) {
    throw new AppError('session-expired', `user ${userId} is not signed in to Firebase`);
  }
  await auth.currentUser.getIdToken();
}
