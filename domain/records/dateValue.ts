import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar day of `date` as `YYYY-MM-DD`, the stored form of a date field. */
export function formatDateValue(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Returns local midnight of a `YYYY-MM-DD` value. `new Date(value)` would use UTC. */
export function parseDateValue(value: string): Date {
  return parseISO(value);
}
