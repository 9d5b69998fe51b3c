import assert from 'node:assert';

import type { SeedProject } from '@/dev/seed/seedProject';
import type { Definition } from '@/domain/definition/schema';
import type { FieldValues, HistoryDocument, RecordDocument } from '@/domain/records/schema';
import { getProjectCollection, queryHistory, readQuery } from '@/functions/src/core/collections';

import type { TestDevice } from '../support/testDevice';

/** A span of sequence numbers: above `after`, up to and including `until`. */
interface Period {
  after: number;
  until: number;
}

export interface SimulationLog {
  /** The saves that a device reported as stored, in order. */
  saves: { device: TestDevice; itemId: string; recordId: string; values: FieldValues }[];
  /** Spans in which a user was certainly a viewer. */
  viewerPeriods: (Period & { userId: string })[];
  /** Spans in which a definition may have been live. */
  livePeriods: (Period & { definition: Definition })[];
  restartCount: number;
}

type RecordState = Pick<RecordDocument, 'values' | 'status' | 'deleted' | 'revision'>;

function indexRecordStates(records: RecordDocument[]): Record<string, RecordState> {
  return Object.fromEntries(
    records.map(({ id, values, status, deleted, revision }) => [
      id,
      { values, status, deleted, revision },
    ])
  );
}

async function readItemResults(project: SeedProject) {
  const results = await readQuery(
    getProjectCollection(project.getCallerContext().firestore, project.id, 'history')
  );
  return new Map(results.map((result) => [result.id, result as Partial<HistoryDocument>]));
}

/** Durable: without the network, each reported save is queued, in its record, or under Not saved. */
export async function assertSavesSurvivedRestart(
  project: SeedProject,
  device: TestDevice,
  { saves }: SimulationLog
) {
  const results = await readItemResults(project);
  for (const { itemId, recordId } of saves.filter((save) => save.device === device)) {
    if (device.replica.outbox.hasItem(itemId)) continue;
    const result = results.get(itemId);
    assert(result, `durable: item ${itemId} is neither queued nor on the server`);
    const storedRevision = device.replica.cache.records.getDocument(recordId)?.revision ?? 0;
    assert(
      storedRevision >= (result.revision ?? 0),
      `durable: item ${itemId} left the outbox before its record was stored`
    );
    assert(
      result.outcome === 'applied' || device.engine.unsavedChanges.findEntry(itemId),
      `durable: refused item ${itemId} is not under Not saved`
    );
  }
}

export async function assertFinalGuarantees(
  project: SeedProject,
  devices: TestDevice[],
  log: SimulationLog
) {
  const { firestore } = project.getCallerContext();
  const history = await readQuery(queryHistory(firestore, project.id));
  const records = await readQuery(getProjectCollection(firestore, project.id, 'records'));

  assert(
    devices.every(({ pendingCount }) => pendingCount === 0),
    'non-blocking: an outbox did not drain'
  );
  assertExactlyOnce(history, await readItemResults(project), log);
  assertNothingLost(history, log);
  assertStepsAllowed(history, project.owner.id, log);
  assert.deepEqual(
    replayHistory(history),
    indexRecordStates(records),
    'convergent: history does not rebuild the records'
  );
  for (const { replica } of devices) {
    await replica.cache.loadHistory();
    assert.deepEqual(
      indexRecordStates(replica.records.getRecords()),
      indexRecordStates(records),
      "convergent: a device's records differ from the server's"
    );
    assert.equal(
      replica.cache.history.getDocuments().length,
      history.length,
      "convergent: a device's history differs from the server's"
    );
  }
}

function assertExactlyOnce(
  history: HistoryDocument[],
  results: Map<string, Partial<HistoryDocument>>,
  { saves }: SimulationLog
) {
  assert(
    history.every(({ sequenceNumber }, index) => sequenceNumber === index + 1),
    'exactly once: sequence numbers have a gap'
  );
  const lastNumbers = new Map<TestDevice, number>();
  for (const { device, itemId } of saves) {
    assert(results.has(itemId), `exactly once: item ${itemId} never arrived`);
    const sequenceNumber = results.get(itemId)?.sequenceNumber;
    if (sequenceNumber === undefined) continue;
    assert(
      sequenceNumber > (lastNumbers.get(device) ?? 0),
      `exactly once: item ${itemId} was applied out of order`
    );
    lastNumbers.set(device, sequenceNumber);
  }
}

function assertNothingLost(history: HistoryDocument[], { saves }: SimulationLog) {
  const loggedValues = history.flatMap(({ entries }) => entries.map(({ newValue }) => newValue));
  for (const { device, values } of saves) {
    const unsavedValues = device.engine.unsavedChanges
      .getEntries()
      .flatMap((change) =>
        change.kind === 'item' ? change.typedValues.map(({ value }) => value) : []
      );
    for (const value of Object.values(values)) {
      assert(
        loggedValues.includes(value) || unsavedValues.includes(value),
        `nothing lost: value ${value} is neither in history nor under Not saved`
      );
    }
  }
}

function assertStepsAllowed(
  history: HistoryDocument[],
  ownerId: string,
  { livePeriods, viewerPeriods }: SimulationLog
) {
  for (const { id, userId, sequenceNumber, entries } of history) {
    const isCurrent = ({ after, until }: Period) =>
      sequenceNumber > after && sequenceNumber <= until;
    assert(
      !viewerPeriods.some((period) => period.userId === userId && isCurrent(period)),
      `allowed steps: item ${id} was saved by a viewer`
    );

    const role = userId === ownerId ? 'owner' : 'editor';
    const transitions = livePeriods
      .filter(isCurrent)
      .flatMap(({ definition }) => definition.entityTypes[0]!.transitions);
    for (const { oldValue, newValue } of entries.filter(({ kind }) => kind === 'status')) {
      const isAllowed = transitions.some(
        ({ from, to, allowedRoles }) =>
          from === oldValue && to === newValue && allowedRoles.includes(role)
      );
      assert(
        isAllowed,
        `allowed steps: the ${role} moved a record from ${oldValue} to ${newValue}`
      );
    }
  }
}

/** Rebuilds the records independently of the merge code, and checks each entry's old value. */
function replayHistory(history: HistoryDocument[]) {
  const states: Record<string, RecordState> = {};
  for (const { id, recordId, entries } of history) {
    const state = (states[recordId] ??= { values: {}, status: '', deleted: false, revision: 0 });
    state.revision += 1;
    for (const { kind, field, oldValue, newValue } of entries) {
      const previousValue = field === null ? state.status || null : (state.values[field] ?? null);
      assert(
        kind === 'delete' || oldValue === previousValue,
        `convergent: item ${id} logs a wrong old value`
      );
      if (kind === 'delete') state.deleted = true;
      else if (field === null) state.status = String(newValue);
      else state.values[field] = newValue;
    }
  }
  return states;
}
