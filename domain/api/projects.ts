import { z } from 'zod';

import { currencyCodeSchema, definitionSchema } from '../definition/schema';
import { idSchema, nameSchema } from '../identity';
import { sheetSchema } from '../import/sheet';
import { MAX_MESSAGE_LENGTH, MIN_DESCRIPTION_LENGTH } from '../limits';

const projectRequestSchema = z.object({ projectId: idSchema });
const versionResponseSchema = z.object({ versionId: idSchema });
const emptySchema = z.object({});

export const PROJECTS_API = {
  designProject: {
    request: projectRequestSchema
      .extend({
        requestId: z.uuid(),
        message: z.string().trim().min(1).max(MAX_MESSAGE_LENGTH),
        /** `null` creates the project. */
        baseVersionId: idSchema.nullable(),
        /** The currency of new currency fields for which the builder names none. */
        currencyCode: currencyCodeSchema.default('USD'),
      })
      .refine(
        ({ baseVersionId, message }) =>
          baseVersionId !== null || message.length >= MIN_DESCRIPTION_LENGTH,
        {
          path: ['message'],
          error: `a description needs at least ${MIN_DESCRIPTION_LENGTH} characters`,
        }
      ),
    response: versionResponseSchema,
  },
  createProject: {
    request: projectRequestSchema.extend({
      name: nameSchema,
      source: z.enum(['template', 'import']),
      definition: definitionSchema,
    }),
    response: versionResponseSchema,
  },
  saveDraft: {
    request: projectRequestSchema.extend({
      baseVersionId: idSchema,
      source: z.enum(['manual', 'import']),
      definition: definitionSchema,
      /** Renames the project as part of this version. */
      name: nameSchema.optional(),
    }),
    response: versionResponseSchema,
  },
  undoDraft: {
    request: projectRequestSchema.extend({ baseVersionId: idSchema }),
    response: versionResponseSchema,
  },
  publishProject: {
    request: projectRequestSchema.extend({ versionId: idSchema }),
    response: z.object({ liveVersionId: idSchema }),
  },
  deleteProject: { request: projectRequestSchema, response: emptySchema },
  restoreProject: { request: projectRequestSchema, response: emptySchema },
  parseWorkbook: {
    request: z.object({ fileBase64: z.string() }),
    response: z.object({ sheets: z.array(sheetSchema) }),
  },
};
