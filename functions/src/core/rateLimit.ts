import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { AppError } from '@/domain/errors';

import { getCollection } from './collections';
import type { ServerContext } from './context';
import { hashText } from './hash';

export const RATE_LIMITS = {
  modelRequestsPerUser: { maxCount: 60, windowMs: millisecondsInHour },
  magicLinksPerAddress: { maxCount: 5, windowMs: millisecondsInHour },
  magicLinksPerIp: { maxCount: 100, windowMs: millisecondsInHour },
  invitationsPerUser: { maxCount: 50, windowMs: millisecondsInDay },
};

/** Counts one use by `subject`, or throws `rate-limited`. A window starts at its first use. */
export async function consumeQuota(
  { firestore, getNow }: ServerContext,
  name: keyof typeof RATE_LIMITS,
  subject: string
): Promise<void> {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const reference = getCollection(firestore, 'usageCounters').doc(hashText(`${name}/${subject}`));
  const now = getNow();

  await firestore.runTransaction(async (transaction) => {
    const storedCounter = (await transaction.get(reference)).data();
    const counter =
      storedCounter && storedCounter.expiresAt > now.toISOString()
        ? storedCounter
        : { count: 0, expiresAt: new Date(now.getTime() + windowMs).toISOString() };
    if (counter.count >= maxCount) {
      throw new AppError(
        'rate-limited',
        `${name} is limited to ${maxCount} until ${counter.expiresAt}`
      );
    }
    transaction.set(reference, { ...counter, count: counter.count + 1 });
  });
}
