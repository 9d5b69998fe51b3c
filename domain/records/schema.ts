import { z } from 'zod';

import { keySchema } from '../definition/schema';
import { idSchema, instantSchema } from '../identity';

/** A date is `YYYY-MM-DD`, a person is a user id, a photo is a photo id, and empty is `null`. */
const fieldValueSchema = z.union([z.string(), z.number(), z.boolean(), z.null()]);
export type FieldValue = z.infer<typeof fieldValueSchema>;
export type FieldValues = Record<string, FieldValue>;

export const recordSchema = z.object({
  id: idSchema,
  entityKey: keySchema,
  values: z.record(keySchema, fieldValueSchema),
  status: keySchema,
  createdBy: idSchema,
  updatedBy: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  revision: z.int(),
  sequenceNumber: z.int(),
  deleted: z.boolean(),
});
/** A record as devices receive it. */
export type RecordDocument = z.infer<typeof recordSchema>;

export interface FieldEdit {
  userId: string;
  revision: number;
}

/** A record as Firestore holds it. */
export interface StoredRecord extends RecordDocument {
  projectId: string;
  /** The last edit of each field since the record was created. */
  lastFieldEdits: Record<string, FieldEdit>;
}

export const outboxItemSchema = z.object({
  /** The idempotency key, and the id of the resulting history document. */
  id: idSchema,
  op: z.enum(['upsert', 'delete']),
  recordId: idSchema,
  /** The revision that the user saw; 0 for a record that the server has not acknowledged. */
  baseRevision: z.int().min(0),
  payload: z.object({
    entityKey: keySchema,
    /** The live version that the form was built from. */
    schemaVersionId: idSchema,
    isNew: z.boolean(),
    /** Device time, for display only. */
    savedAt: instantSchema,
    fieldChanges: z.record(
      keySchema,
      z.object({ baseValue: fieldValueSchema, newValue: fieldValueSchema })
    ),
    statusChange: z.object({ from: keySchema, to: keySchema }).nullable(),
  }),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const rejectionCodeSchema = z.enum([
  'invalid-value',
  'not-a-member',
  'project-deleted',
  'record-deleted',
  'record-locked',
  'record-not-found',
  'record-too-large',
  'role-denied',
  'transition-not-allowed',
]);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

export const outcomeSchema = z.enum(['applied', 'partial', 'rejected']);
export type Outcome = z.infer<typeof outcomeSchema>;

const historyEntrySchema = z.object({
  kind: z.enum(['create', 'update', 'status', 'delete']),
  field: keySchema.nullable(),
  oldValue: fieldValueSchema,
  newValue: fieldValueSchema,
  /** Set on a conflict: the author of `oldValue`, which the saving user had not seen. */
  overwrittenUserId: idSchema.optional(),
  /** Set on an approval: the fields that others changed after the owner last saw the record. */
  unseenFieldKeys: z.array(keySchema).optional(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyDocumentSchema = z.object({
  id: idSchema,
  recordId: idSchema,
  entityKey: keySchema,
  userId: idSchema,
  /** Server receive time. */
  at: instantSchema,
  savedAt: instantSchema,
  revision: z.int(),
  sequenceNumber: z.int(),
  outcome: outcomeSchema,
  rejectionCode: rejectionCodeSchema.nullable(),
  entries: z.array(historyEntrySchema),
});
/** The entries of one save. */
export type HistoryDocument = z.infer<typeof historyDocumentSchema>;
