import { randomUUID } from 'node:crypto';

import { getCollection, getProjectCollection } from '@/functions/src/core/collections';
import { buildFormDraft } from '@/sync/buildFormDraft';
import { eraseAccountData } from '@/sync/eraseAccountData';
import { SyncEngine } from '@/sync/syncEngine';

import { waitUntil } from '../support/async';
import {
  createTeam,
  getOutcome,
  readCollection,
  serverContext,
  type Team,
} from '../support/backend';
import { buildList, TICKET } from '../support/builders';
import { openDevice, openOfflineDevice } from '../support/devices';
import type { TestDevice } from '../support/testDevice';

let team: Team;
beforeEach(async () => {
  team = await createTeam();
});

function listSummaries(device: TestDevice) {
  return device.replica.records
    .getRecords()
    .map(({ values }) => values.summary)
    .sort();
}

it.each(buildList(12, (index) => index + 1))(
  'restarts with every reported save after a kill at storage write %i',
  async (writeCount) => {
    const device = await openDevice(team.editor, team.projectId);
    device.storage.remainingWriteCount = writeCount;
    const reportedSummaries = [];
    for (const summary of ['A', 'B', 'C']) {
      if ((await getOutcome(device.createRecord({ summary }))) === 'ok') {
        reportedSummaries.push(summary);
      }
      await device.engine.syncNow();
    }

    device.isOffline = true;
    await device.restartApp();

    expect(listSummaries(device)).toEqual(reportedSummaries);
  }
);

describe('when storage is full', () => {
  it('fails a save and keeps the queued ones', async () => {
    const device = await openOfflineDevice(team.editor, team.projectId);
    await device.createRecord({ summary: 'Queued' });
    device.storage.isFull = true;

    expect(await getOutcome(device.createRecord({ summary: 'Too late' }))).toBe('storage-full');
    expect(listSummaries(device)).toEqual(['Queued']);
  });

  it('still sends every batch of the outbox', async () => {
    const device = await openOfflineDevice(team.editor, team.projectId);
    for (let index = 0; index < 210; index += 1) {
      await device.createRecord({ summary: `Ticket ${index}` });
    }
    device.storage.isFull = true;

    await device.reconnect();

    expect(await readCollection(team.projectId, 'records')).toHaveLength(210);
  });
});

describe('with a downloaded record', () => {
  let device: TestDevice;
  let recordId: string;
  beforeEach(async () => {
    recordId = await team.project.createRecord(team.owner, 'ticket', { summary: 'Downloaded' });
    device = await openDevice(team.editor, team.projectId);
  });

  it('downloads it again when its shard is unreadable', async () => {
    const shardKey = [...device.storage.entries.keys()].find((key) => key.includes('/records/'))!;
    device.storage.entries.set(shardKey, '[{"id":"trunc');

    await device.restartApp();
    await device.engine.syncNow();

    expect(listSummaries(device)).toEqual(['Downloaded']);
  });

  it('replaces it when the sync epoch changes after a restore', async () => {
    await getProjectCollection(serverContext.firestore, team.projectId, 'records')
      .doc(recordId)
      .update({ values: { summary: 'Restored' } });

    await getCollection(serverContext.firestore, 'projects')
      .doc(team.projectId)
      .update({ syncEpoch: 2, latestChanges: null });
    await waitUntil(() => device.replica.cache.getCursors()?.syncEpoch === 2);
    await device.engine.syncNow();

    expect(listSummaries(device)).toEqual(['Restored']);
  });

  it('reads no record or history to show Projects', async () => {
    const getItem = jest.spyOn(device.storage, 'getItem');

    await new SyncEngine(device.getDependencies()).loadLocalData();

    expect(getItem).not.toHaveBeenCalledWith(expect.stringMatching(/\/(records|history)\//));
  });

  describe('and an unsent one, signing out', () => {
    async function signOut(keepUnsyncedWork: boolean) {
      device.isOffline = true;
      await device.createRecord({ summary: 'Unsent' });
      device.engine.stopSync();
      await eraseAccountData(device.getDependencies(), { keepUnsyncedWork });
    }

    it('keeps only the unsent one for the next sign-in', async () => {
      await signOut(true);

      await device.restartApp();

      expect(listSummaries(device)).toEqual(['Unsent']);
    });

    it('erases everything if the user discards it', async () => {
      await signOut(false);

      expect([...device.storage.entries.keys()]).toEqual([]);
    });
  });
});

it('does not reopen a form whose save was stored just before a kill', async () => {
  const device = await openOfflineDevice(team.editor, team.projectId);
  const draft = buildFormDraft({
    projectId: team.projectId,
    version: device.version,
    entityType: TICKET,
    decimalSeparator: '.',
    generateId: randomUUID,
  });
  await device.engine.formDrafts.saveDraft(draft);
  device.storage.remainingWriteCount = 1;
  await getOutcome(
    device.saveChange(draft.session.base, { values: { summary: 'Saved' } }, draft.session.itemId)
  );

  await device.restartApp();

  expect([device.engine.formDrafts.getDraft(), listSummaries(device)]).toEqual([null, ['Saved']]);
});
