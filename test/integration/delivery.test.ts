import { signInWithEmailAndPassword } from 'firebase/auth';

import { DEV_PASSWORD } from '@/dev/seed/accounts';
import { SeedProject } from '@/dev/seed/seedProject';
import { AppError } from '@/domain/errors';
import { revokeSessions } from '@/functions/src/auth/sessions';
import { createSyncTransport } from '@/services/firebase/syncTransport';

import { createDeferred, waitUntil } from '../support/async';
import { createTeam, readHistory, serverContext, type Team } from '../support/backend';
import { buildList, DEFINITION } from '../support/builders';
import { openDevice, openOfflineDevice } from '../support/devices';
import { TestDevice, UNREACHABLE_ERROR } from '../support/testDevice';

let team: Team;
beforeEach(async () => {
  team = await createTeam();
});

async function queueThreeRecords() {
  const device = await openOfflineDevice(team.editor, team.projectId);
  for (const summary of ['A', 'B', 'C']) await device.createRecord({ summary });
  return device;
}

async function readCreatedSummaries() {
  return (await readHistory(team.projectId)).map(({ entries }) => entries[1]?.newValue);
}

it('applies every item once and in order after a lost response and an expired token', async () => {
  const device = await queueThreeRecords();
  device.intercept = jest
    .fn((send) => send())
    .mockImplementationOnce((send) => send().then(() => Promise.reject(UNREACHABLE_ERROR)))
    .mockRejectedValueOnce(new AppError('session-expired', 'the token expired'));

  await device.reconnect();
  await waitUntil(() => device.pendingCount === 0);

  expect(await readCreatedSummaries()).toEqual(['A', 'B', 'C']);
});

it('empties the outbox over a connection on which a large batch times out', async () => {
  const device = await openOfflineDevice(team.editor, team.projectId);
  const summaries = buildList(60, (index) => `Ticket ${index}`);
  for (const summary of summaries) await device.createRecord({ summary });
  device.intercept = (send, _name, request) =>
    JSON.stringify(request).length > 12_000
      ? Promise.reject(new AppError('timeout', 'the request exceeded its deadline'))
      : send();

  await device.reconnect();
  await waitUntil(() => device.pendingCount === 0);

  expect(await readCreatedSummaries()).toEqual(summaries);
});

it('keeps the outbox when a request is denied without a result', async () => {
  const device = await queueThreeRecords();
  device.intercept = () => Promise.reject(new AppError('not-a-member', 'a proxy answered 403'));

  await device.reconnect();

  expect(device.getStatus()).toMatchObject({ pendingCount: 3, unsavedCount: 0 });
});

describe('when a value is saved again while its first save is in flight', () => {
  async function saveTwice() {
    const recordId = await team.project.createRecord(team.owner, 'ticket', { summary: 'Leak' });
    const device = await openDevice(team.editor, team.projectId);
    const [firstSent, secondSaved] = [createDeferred(), createDeferred()];
    device.intercept = (send) =>
      send()
        .finally(firstSent.resolve)
        .finally(() => secondSaved.promise);

    await device.changeRecord(recordId, { values: { parts_cost: 1 } });
    await firstSent.promise;
    await device.changeRecord(recordId, { values: { parts_cost: 2 } });
    const shownValues = new Set();
    device.replica.records.subscribe(() =>
      shownValues.add(device.getRecord(recordId).values.parts_cost)
    );
    secondSaved.resolve();
    await device.engine.syncNow();
    return { device, shownValues };
  }

  it('never shows the first value again', async () => {
    expect([...(await saveTwice()).shownValues]).toEqual([2]);
  });

  it('reports no conflict', async () => {
    expect((await saveTwice()).device.getStatus()).toMatchObject({
      pendingCount: 0,
      noticeCount: 0,
    });
  });
});

it('keeps a record deleted, with its history, when its create is delivered late', async () => {
  const device = await openDevice(team.editor, team.projectId);
  const recordId = await device.createRecord({ summary: 'Leak' });
  await device.engine.syncNow();
  const latePage = await device.transport.callApi('pullChanges', {
    projectId: team.projectId,
    recordCursor: 0,
    historyCursor: 0,
  });
  await device.changeRecord(recordId, { isDelete: true });
  await device.engine.syncNow();

  await device.replica.cache.storeDocuments(latePage);

  expect(device.getRecord(recordId).deleted).toBe(true);
  expect(
    device.replica.cache.history.getDocuments().map(({ entries }) => entries[0]?.kind)
  ).toEqual(['create', 'delete']);
});

describe('when the session is revoked with three saves queued', () => {
  async function revokeSession() {
    const device = await queueThreeRecords();
    const firstAcceptedTimeMs = await revokeSessions(
      serverContext,
      await serverContext.auth.getUser(team.editor.id)
    );
    await device.reconnect();
    await waitUntil(() => Date.now() > firstAcceptedTimeMs);
    return device;
  }

  it('asks for a sign-in and keeps them', async () => {
    expect((await revokeSession()).getStatus()).toMatchObject({
      problem: 'session-expired',
      pendingCount: 3,
    });
  });

  it('syncs them when the same user signs in', async () => {
    const device = await revokeSession();

    await signInWithEmailAndPassword(device.clients.auth, team.editor.email, DEV_PASSWORD);
    await device.engine.syncNow();

    expect(await readCreatedSummaries()).toEqual(['A', 'B', 'C']);
  });

  it("does not send them with another user's token", async () => {
    const device = await revokeSession();

    await signInWithEmailAndPassword(device.clients.auth, team.owner.email, DEV_PASSWORD);
    await device.engine.syncNow();

    expect(await readCreatedSummaries()).toEqual([]);
  });

  it('does not show them to another user of the device', async () => {
    const { storage, clients } = await revokeSession();
    const otherAccount = Object.assign(
      new TestDevice(team.owner.id, team.projectId, createSyncTransport(clients, team.owner.id)),
      { storage }
    );

    await otherAccount.restartApp();
    otherAccount.engine.stopSync();

    expect([otherAccount.pendingCount, otherAccount.replica.records.getRecords()]).toEqual([0, []]);
  });
});

it('syncs one project while the requests of another hang', async () => {
  const otherProject = await SeedProject.createPublished(
    serverContext,
    team.editor,
    'Other',
    DEFINITION
  );
  const device = await openDevice(team.editor, team.projectId);
  device.intercept = (send, _name, { projectId }) =>
    projectId === otherProject.id ? createDeferred().promise : send();
  void device.engine.syncNow();

  await device.createRecord({ summary: 'A' });
  await waitUntil(() => device.pendingCount === 0);

  expect(await readCreatedSummaries()).toEqual(['A']);
});

it('reports an unreachable server and keeps the badge when requests time out online', async () => {
  const device = await queueThreeRecords();
  device.intercept = () => Promise.reject(new AppError('timeout', 'no response'));

  await device.reconnect();

  expect(device.getStatus({ isOfflineHint: false })).toMatchObject({
    problem: 'unreachable',
    pendingCount: 3,
  });
});

it('loses nothing when ten devices push to one record at once', async () => {
  const recordId = await team.project.createRecord(team.owner, 'ticket', { summary: 'Shared' });
  const devices = [];
  for (let index = 0; index < 10; index += 1) {
    devices.push(await openOfflineDevice(team.editor, team.projectId));
  }
  const expectedCosts = buildList(100, (index) => index);
  for (const cost of expectedCosts) {
    await devices[cost % 10]!.changeRecord(recordId, { values: { parts_cost: cost } });
  }

  await Promise.all(
    devices.map((device) =>
      device.reconnect().then(() => waitUntil(() => device.pendingCount === 0))
    )
  );

  const loggedCosts = (await readHistory(team.projectId))
    .slice(1)
    .map(({ entries }) => Number(entries[0]?.newValue));
  expect(loggedCosts.sort((first, second) => first - second)).toEqual(expectedCosts);
});
