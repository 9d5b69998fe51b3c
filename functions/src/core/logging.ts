import * as logger from 'firebase-functions/logger';

import { getErrorCode } from './commit';

/** A missing or invalid environment variable. Its message holds no user data. */
export class ConfigurationError extends Error {}

/** Logs the type, code and stack frames of `error`. Its message can quote user data and is omitted. */
export function logFailure(operation: string, error: unknown): void {
  const { name, stack = '' } = error instanceof Error ? error : new Error();
  logger.error(`${operation} failed`, {
    name,
    code: getErrorCode(error),
    detail: error instanceof ConfigurationError ? error.message : undefined,
    frames: stack.split('\n').filter((line) => line.startsWith('    at ')),
  });
}
