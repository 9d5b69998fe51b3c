import { z } from 'zod';

import { MAX_NAME_LENGTH } from './limits';

export const LOCALES = ['en', 'sv', 'de', 'fr', 'es', 'it', 'pt', 'ja', 'ko'] as const;
export const localeSchema = z.enum(LOCALES);
export type Locale = z.infer<typeof localeSchema>;

/** An id that is safe as one segment of a Firestore path, a storage key or a file name. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9_-]{0,127}$/);

/** An ISO 8601 instant in UTC. These strings sort chronologically. */
export const instantSchema = z.iso.datetime();

/** An email address in the normalized form in which addresses are stored and compared. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254)
  .check(z.email());

/** The name of a user or a project. */
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const roleSchema = z.enum(['owner', 'editor', 'viewer']);
export type Role = z.infer<typeof roleSchema>;

export const assignableRoleSchema = roleSchema.exclude(['owner']);
export type AssignableRole = z.infer<typeof assignableRoleSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  /** Empty until an account that a magic link created has entered its name. */
  displayName: z.string(),
  locale: localeSchema,
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
  /** Seconds since the epoch, the unit of a token's `auth_time`. */
  sessionsRevokedAt: z.number(),
});
export type User = z.infer<typeof userSchema>;
