import type { Query } from 'firebase-admin/firestore';

import type { ApiRequest, ApiResponse } from '@/domain/api';
import { MAX_PULL_BYTES, MAX_PULL_DOCUMENT_COUNT } from '@/domain/limits';
import { getJsonByteCount } from '@/domain/size';

import { readProject, requireMember } from '../core/access';
import { getProjectCollection, queryHistory, readQuery } from '../core/collections';
import type { CallerContext } from '../core/context';
import { convertToRecordDocument } from './recordDocument';

/** The first query is small, because 1,000 of the largest records would be 100 MB. */
const FIRST_QUERY_LIMIT = 50;

/** Tracks how much of a page is used. */
class PageBudget {
  private documentCount = 0;
  private byteCount = 0;

  /** Counts `document`, and returns whether it still fits. */
  addDocument(document: unknown): boolean {
    this.documentCount += 1;
    this.byteCount += getJsonByteCount(document);
    return this.byteCount <= MAX_PULL_BYTES;
  }

  /** Returns how many more documents of the average size so far would fit. */
  getQueryLimit(): number {
    if (this.documentCount === 0) return FIRST_QUERY_LIMIT;
    const capacity = Math.floor(MAX_PULL_BYTES / (this.byteCount / this.documentCount));
    return Math.min(capacity, MAX_PULL_DOCUMENT_COUNT) - this.documentCount;
  }
}

/** Returns one page of the records, and then the history, that changed after the cursors. */
export async function pullChanges(
  context: CallerContext,
  request: ApiRequest<'pullChanges'>
): Promise<ApiResponse<'pullChanges'>> {
  const { id, sequenceNumber } = requireMember(
    await readProject(context, request.projectId),
    context.userId
  );
  const recordQuery = getProjectCollection(context.firestore, id, 'records').orderBy(
    'sequenceNumber'
  );
  const historyQuery = queryHistory(context.firestore, id);
  const budget = new PageBudget();

  const records = await readSection(recordQuery, request.recordCursor, sequenceNumber, budget);
  const history = await readSection(historyQuery, request.historyCursor, sequenceNumber, budget);
  return {
    records: records.documents.map(convertToRecordDocument),
    history: history.documents,
    recordCursor: records.cursor,
    historyCursor: history.cursor,
    hasMore: Math.min(records.cursor, history.cursor) < sequenceNumber,
  };
}

/**
 * Reads the documents after `startCursor` that fit in `budget`. `projectSequenceNumber` was read
 * before the query ran, so a query that ends early has seen every save up to that number.
 */
async function readSection<Document extends { sequenceNumber: number }>(
  query: Query<Document>,
  startCursor: number,
  projectSequenceNumber: number,
  budget: PageBudget
): Promise<{ documents: Document[]; cursor: number }> {
  const documents: Document[] = [];
  let cursor = startCursor;
  while (cursor < projectSequenceNumber && budget.getQueryLimit() > 0) {
    const limit = budget.getQueryLimit();
    const results = await readQuery(query.startAfter(cursor).limit(limit));
    for (const document of results) {
      if (!budget.addDocument(document)) return { documents, cursor };
      documents.push(document);
      cursor = document.sequenceNumber;
    }
    if (results.length < limit) cursor = Math.max(cursor, projectSequenceNumber);
  }
  return { documents, cursor };
}
