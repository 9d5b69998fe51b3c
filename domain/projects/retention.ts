import { millisecondsInDay } from 'date-fns/constants';

import { RETENTION_DAYS } from '../limits';

/** Returns the earliest `deletedAt` that can still be restored at `now`. */
export function getRetentionCutoff(now: Date): string {
  return new Date(now.getTime() - RETENTION_DAYS * millisecondsInDay).toISOString();
}

export function isRestorable(deletedAt: string, now: Date): boolean {
  return deletedAt >= getRetentionCutoff(now);
}

/** Returns the started days until a deleted project expires, from 0 to `RETENTION_DAYS`. */
export function getRemainingDays(deletedAt: string, now: Date): number {
  const remainingMs = Date.parse(deletedAt) - Date.parse(getRetentionCutoff(now));
  return Math.min(Math.max(Math.ceil(remainingMs / millisecondsInDay), 0), RETENTION_DAYS);
}
