import { z } from 'zod';

import { AppError, type ErrorReason, SERVER_ERROR_REASONS } from '@/domain/errors';

const serverErrorSchema = z.object({ details: z.object({ reason: z.enum(SERVER_ERROR_REASONS) }) });
const sdkErrorSchema = z.object({ code: z.string() });

const REASONS_BY_SDK_CODE: Partial<Record<string, ErrorReason>> = {
  'auth/email-already-in-use': 'email-in-use',
  'auth/invalid-credential': 'wrong-credentials',
  'auth/invalid-email': 'wrong-credentials',
  'auth/invalid-refresh-token': 'session-expired',
  'auth/invalid-user-token': 'session-expired',
  'auth/network-request-failed': 'unreachable',
  'auth/password-does-not-meet-requirements': 'weak-password',
  'auth/too-many-requests': 'rate-limited',
  'auth/user-disabled': 'account-disabled',
  'auth/user-not-found': 'wrong-credentials',
  'auth/user-token-expired': 'session-expired',
  'auth/weak-password': 'weak-password',
  'auth/wrong-password': 'wrong-credentials',
  'functions/deadline-exceeded': 'timeout',
  // The SDK reports a network failure as `internal`; the server's own errors carry a reason.
  'functions/internal': 'unreachable',
  'functions/unauthenticated': 'session-expired',
  'functions/unavailable': 'unreachable',
  'permission-denied': 'not-a-member',
  unauthenticated: 'session-expired',
  unavailable: 'unreachable',
  unknown: 'unreachable',
};

export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const reason =
    serverErrorSchema.safeParse(error).data?.details.reason ??
    REASONS_BY_SDK_CODE[sdkErrorSchema.safeParse(error).data?.code ?? ''];
  return new AppError(reason ?? 'unexpected', String(error), { cause: error });
}
