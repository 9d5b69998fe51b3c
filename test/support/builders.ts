import { buildRepairDeskDefinition } from '@/dev/seed/sampleDefinitions';
import { upsertEntityType } from '@/domain/definition/edits';
import type { EntityType } from '@/domain/definition/schema';
import { requireEntityType } from '@/domain/definition/selectors';
import type { OutboxItem, StoredRecord } from '@/domain/records/schema';

export const DEFINITION = buildRepairDeskDefinition();
export const TICKET = requireEntityType(DEFINITION, 'ticket');
export const INSTANT = '2027-01-09T10:00:00.000Z';
export const JPEG_BASE64 = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9]).toString(
  'base64'
);

export function buildDefinition(ticketOverrides: Partial<EntityType>) {
  return upsertEntityType(DEFINITION, { ...TICKET, ...ticketOverrides });
}

export function buildRecord(overrides: Partial<StoredRecord> = {}): StoredRecord {
  return {
    id: 'record',
    projectId: 'project',
    entityKey: 'ticket',
    values: { summary: 'Leak' },
    status: 'new',
    createdBy: 'maya',
    updatedBy: 'maya',
    createdAt: INSTANT,
    updatedAt: INSTANT,
    revision: 1,
    sequenceNumber: 1,
    deleted: false,
    lastFieldEdits: {},
    ...overrides,
  };
}

type ItemOverrides = Partial<Omit<OutboxItem, 'payload'> & OutboxItem['payload']>;

export function buildItem({
  id = 'item',
  op = 'upsert',
  recordId = 'record',
  baseRevision = 1,
  ...payload
}: ItemOverrides = {}): OutboxItem {
  return {
    id,
    op,
    recordId,
    baseRevision,
    payload: {
      entityKey: 'ticket',
      schemaVersionId: 'version',
      isNew: false,
      savedAt: INSTANT,
      fieldChanges: {},
      statusChange: null,
      ...payload,
    },
  };
}

export function buildList<Value>(length: number, buildValue: (index: number) => Value) {
  return Array.from({ length }, (_value, index) => buildValue(index));
}
