import type { ApiResponse } from '@/domain/api';
import type { PushResult } from '@/domain/api/sync';
import { removeDuplicates } from '@/domain/collections';
import { getFieldPath } from '@/domain/definition/keys';
import type { Definition } from '@/domain/definition/schema';
import type { LatestChanges, Membership, Project } from '@/domain/projects/project';
import { buildRejection, mergeOutboxItem, type MergeResult } from '@/domain/records/merge';
import type { HistoryDocument, OutboxItem, StoredRecord } from '@/domain/records/schema';
import { type StatusCounts, updateStatusCounts } from '@/domain/records/statusCounts';
import { getJsonByteCount } from '@/domain/size';

import type { ItemReceipt } from '../core/collections';
import { convertToRecordDocument } from './recordDocument';
import { findWriteRejection } from './writeAccess';

/** With the item that crosses it, a commit and a response stay below 4 MB. */
const MAX_BATCH_BYTES = 3 * 1024 * 1024;
const MAX_LATEST_CHANGES_BYTES = 16 * 1024;

/** An element of the request. `item` is missing if it is malformed, and `id` too if that is. */
export interface ReceivedItem {
  id: string | undefined;
  item: OutboxItem | undefined;
}

type ItemResult = HistoryDocument | ItemReceipt;

interface PushInput {
  project: Project;
  /** The caller's current or former membership. */
  membership: Membership;
  receivedAt: string;
  /** The results of items that were received before, by item id. */
  storedResults: Map<string, ItemResult>;
  records: Map<string, StoredRecord>;
  /** Published definitions by version id. */
  definitions: Map<string, Definition>;
}

function isHistoryDocument(result: ItemResult): result is HistoryDocument {
  return 'sequenceNumber' in result;
}

/** Merges the items of one push in memory, and collects the documents to write and to return. */
export class PushBatch {
  readonly newResults: ItemResult[] = [];
  readonly changedRecords = new Map<string, StoredRecord>();
  private readonly answeredResults: ItemResult[] = [];
  private readonly answeredRecords = new Map<string, StoredRecord>();
  private sequenceNumber: number;
  private statusCounts: StatusCounts;
  private byteCount = 0;

  constructor(private readonly input: PushInput) {
    this.sequenceNumber = input.project.sequenceNumber;
    this.statusCounts = input.project.statusCounts;
  }

  addItem({ id, item }: ReceivedItem): void {
    const result =
      id === undefined
        ? this.buildReceipt('', buildRejection('invalid-value'))
        : (this.input.storedResults.get(id) ?? this.applyItem(id, item));
    const record = item && this.getRecord(item.recordId);
    this.answeredResults.push(result);
    if (record) this.answeredRecords.set(record.id, record);
    this.byteCount += getJsonByteCount([result, record]);
  }

  isFull(): boolean {
    return this.byteCount >= MAX_BATCH_BYTES;
  }

  getResponse(): ApiResponse<'pushOutbox'> {
    const { project, membership } = this.input;
    const results = this.answeredResults.map(({ id, outcome, rejectionCode }): PushResult => ({
      itemId: id,
      outcome,
      rejectionCode,
    }));
    if (project.deletedAt !== null || membership.removedAt !== null) {
      return { results, records: [], history: [] };
    }
    return {
      results,
      records: [...this.answeredRecords.values()].map(convertToRecordDocument),
      history: this.answeredResults.filter(isHistoryDocument),
    };
  }

  getProjectUpdate(): Partial<Project> | null {
    if (this.newResults.length === 0) return null;
    const history = this.newResults.filter(isHistoryDocument);
    if (history.length === 0) return {};

    const filledFields = history.flatMap(({ entityKey, entries }) =>
      entries.flatMap(({ field }) => (field === null ? [] : getFieldPath(entityKey, field)))
    );
    const latestChanges: LatestChanges = {
      baseSequenceNumber: this.input.project.sequenceNumber,
      records: [...this.changedRecords.values()].map(convertToRecordDocument),
      history,
    };
    return {
      sequenceNumber: this.sequenceNumber,
      statusCounts: this.statusCounts,
      populatedFields: removeDuplicates([...this.input.project.populatedFields, ...filledFields]),
      latestChanges: this.byteCount <= MAX_LATEST_CHANGES_BYTES ? latestChanges : null,
    };
  }

  private getRecord(recordId: string): StoredRecord | undefined {
    return this.changedRecords.get(recordId) ?? this.input.records.get(recordId);
  }

  private applyItem(id: string, item: OutboxItem | undefined): ItemResult {
    const mergeResult = this.mergeItem(item);
    const { record } = mergeResult;
    let result: ItemResult = this.buildReceipt(id, mergeResult);
    if (record) {
      const { entityKey, revision, sequenceNumber } = record;
      const savedAt = item?.payload.savedAt ?? result.at;
      result = { ...result, recordId: record.id, entityKey, revision, sequenceNumber, savedAt };
      this.statusCounts = updateStatusCounts(this.statusCounts, this.getRecord(record.id), record);
      this.sequenceNumber = sequenceNumber;
      this.changedRecords.set(record.id, record);
    }
    this.input.storedResults.set(id, result);
    this.newResults.push(result);
    return result;
  }

  private mergeItem(item: OutboxItem | undefined): MergeResult {
    const { project, membership, definitions, receivedAt } = this.input;
    const rejectionCode = findWriteRejection(project, membership);
    if (rejectionCode) return buildRejection(rejectionCode);

    const liveDefinition = definitions.get(project.liveVersionId ?? '');
    const formDefinition = item && definitions.get(item.payload.schemaVersionId);
    if (!item || !liveDefinition || !formDefinition) return buildRejection('invalid-value');

    return mergeOutboxItem(this.getRecord(item.recordId), item, {
      projectId: project.id,
      userId: membership.id,
      role: membership.role,
      receivedAt,
      sequenceNumber: this.sequenceNumber + 1,
      liveDefinition,
      formDefinition,
    });
  }

  private buildReceipt(id: string, { outcome, rejectionCode, entries }: MergeResult): ItemReceipt {
    return {
      id,
      userId: this.input.membership.id,
      at: this.input.receivedAt,
      outcome,
      rejectionCode,
      entries,
    };
  }
}
