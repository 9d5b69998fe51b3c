import { z } from 'zod';

import { emailSchema, idSchema, localeSchema, userSchema } from '../identity';
import { MAX_NAME_LENGTH } from '../limits';

/** The position at which the next export part starts. */
const exportCursorSchema = z.object({
  partNumber: z.int().min(2),
  projectId: idSchema,
  /** `records/<entityKey>`, `history` or `photos`. */
  sectionKey: z.string().max(60),
  lastDocumentId: idSchema,
});
export type ExportCursor = z.infer<typeof exportCursorSchema>;

const emptySchema = z.object({});

export const ACCOUNT_API = {
  ensureUserDocument: {
    request: z.object({
      displayName: z.string().trim().max(MAX_NAME_LENGTH),
      locale: localeSchema,
    }),
    response: userSchema.pick({ id: true, email: true, displayName: true }),
  },
  exportData: {
    request: z.object({
      decimalSeparator: z.enum(['.', ',']),
      cursor: exportCursorSchema.nullable(),
      /** The language of the fixed column headers; defaults to that of the user document. */
      locale: localeSchema.optional(),
    }),
    response: z.object({
      fileName: z.string(),
      zipBase64: z.string(),
      nextCursor: exportCursorSchema.nullable(),
    }),
  },
  requestAccountDeletion: { request: emptySchema, response: emptySchema },
};

/** Callables that need no session. */
export const PUBLIC_API = {
  sendMagicLink: {
    request: z.object({ email: emailSchema, locale: localeSchema }),
    response: emptySchema,
  },
  redeemMagicLink: {
    request: z.object({ email: emailSchema, code: z.string().min(1).max(100) }),
    response: z.object({ customToken: z.string(), isPasswordReplaced: z.boolean() }),
  },
};
