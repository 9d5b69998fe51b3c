import { z } from 'zod';

import { idSchema } from '../identity';
import { MAX_PHOTO_BYTES, MAX_PUSH_BYTES, MAX_PUSH_ITEM_COUNT } from '../limits';
import {
  historyDocumentSchema,
  outcomeSchema,
  recordSchema,
  rejectionCodeSchema,
} from '../records/schema';
import { getBase64ByteCount, getJsonByteCount } from '../size';

/** The base64 form of the bytes FF D8 FF, with which every JPEG file starts. */
const JPEG_BASE64_PREFIX = '/9j/';

const pushResultSchema = z.object({
  itemId: z.string(),
  outcome: outcomeSchema,
  rejectionCode: rejectionCodeSchema.nullable(),
});
export type PushResult = z.infer<typeof pushResultSchema>;

const cursorsShape = { recordCursor: z.int().min(0), historyCursor: z.int().min(0) };
const documentsShape = { records: z.array(recordSchema), history: z.array(historyDocumentSchema) };

export const SYNC_API = {
  pushOutbox: {
    request: z.object({
      userId: idSchema,
      projectId: idSchema,
      // Items are parsed one by one, so that a malformed item is rejected alone.
      items: z
        .array(z.unknown())
        .min(1)
        .max(MAX_PUSH_ITEM_COUNT)
        .refine(
          (items) => getJsonByteCount(items) <= MAX_PUSH_BYTES,
          `the maximum is ${MAX_PUSH_BYTES} bytes`
        ),
    }),
    response: z.object({ results: z.array(pushResultSchema), ...documentsShape }),
  },
  pullChanges: {
    request: z.object({ projectId: idSchema, ...cursorsShape }),
    response: z.object({ ...documentsShape, ...cursorsShape, hasMore: z.boolean() }),
  },
  uploadPhoto: {
    request: z.object({
      userId: idSchema,
      projectId: idSchema,
      photoId: idSchema,
      jpegBase64: z
        .string()
        .startsWith(JPEG_BASE64_PREFIX)
        .refine(
          (base64) => getBase64ByteCount(base64) <= MAX_PHOTO_BYTES,
          `the maximum is ${MAX_PHOTO_BYTES} bytes`
        ),
    }),
    response: z.object({ rejectionCode: rejectionCodeSchema.nullable() }),
  },
};
