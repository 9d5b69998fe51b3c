import { randomUUID } from 'node:crypto';

import { createMissingUserDocument } from '@/functions/src/auth/profile';
import type { ServerContext } from '@/functions/src/core/context';

export const DEV_PASSWORD = 'stepwell-dev';

export interface SeedUser {
  id: string;
  email: string;
  displayName: string;
}

interface SeedUserOptions {
  /** Defaults to a unique address. */
  email?: string;
  emailVerified?: boolean;
}

export async function createSeedUser(
  context: ServerContext,
  displayName: string,
  {
    email = `user-${randomUUID().slice(0, 13)}@example.com`,
    emailVerified = true,
  }: SeedUserOptions = {}
): Promise<SeedUser> {
  const account = await context.auth.createUser({ email, emailVerified, password: DEV_PASSWORD });
  await createMissingUserDocument(context, account, { displayName, locale: 'en' });
  return { id: account.uid, email, displayName };
}
