import { buildTemplate } from '@/dev/seed/sampleDefinitions';

import { waitUntil } from '../support/async';
import { createTeam, readHistory, type Team } from '../support/backend';
import { openDevice, openOfflineDevice } from '../support/devices';

async function openTwoOfflineDevices({ owner, editor, project, projectId }: Team) {
  const recordId = await project.createRecord(owner, 'ticket', { summary: 'Freezer' });
  return {
    recordId,
    first: await openOfflineDevice(owner, projectId),
    second: await openOfflineDevice(editor, projectId),
  };
}

describe('when two devices change the cost and one other field each', () => {
  async function mergeEdits() {
    const team = await createTeam();
    const { recordId, first, second } = await openTwoOfflineDevices(team);
    await first.changeRecord(recordId, { values: { priority: 'High', parts_cost: 10 } });
    await second.changeRecord(recordId, { values: { notes: 'Iced over', parts_cost: 20 } });
    await first.reconnect();
    await second.reconnect();
    await first.engine.syncNow();
    return { team, recordId, devices: [first, second] as const };
  }

  it('keeps the other fields and the cost that arrived last, on both', async () => {
    const { recordId, devices } = await mergeEdits();

    const expected = { summary: 'Freezer', priority: 'High', notes: 'Iced over', parts_cost: 20 };
    expect(devices.map((device) => device.getRecord(recordId).values)).toEqual([
      expected,
      expected,
    ]);
  });

  it('tells both users the overwritten value', async () => {
    const { devices } = await mergeEdits();

    const expected = [{ entries: [{ field: 'parts_cost', oldValue: 10, newValue: 20 }] }];
    expect(devices.map(({ engine }) => engine.notices.getEntries())).toMatchObject([
      expected,
      expected,
    ]);
  });

  it('keeps the notice across a restart', async () => {
    const [device] = (await mergeEdits()).devices;

    await device.restartApp();

    expect(device.engine.notices.getEntries()).toHaveLength(1);
  });

  it('raises no notice on a device that signs in later', async () => {
    const { owner, projectId } = (await mergeEdits()).team;

    expect((await openDevice(owner, projectId)).engine.notices.getEntries()).toEqual([]);
  });
});

it('logs one status change and rejects nothing when two people make the same move', async () => {
  const team = await createTeam();
  const { recordId, first, second } = await openTwoOfflineDevices(team);

  for (const device of [first, second]) {
    await device.changeRecord(recordId, { status: 'in_progress' });
  }
  for (const device of [first, second]) await device.reconnect();

  expect(
    (await readHistory(team.projectId))
      .flatMap(({ entries }) => entries)
      .filter(({ kind }) => kind === 'status')
  ).toHaveLength(1);
  expect(second.getStatus()).toMatchObject({ pendingCount: 0, unsavedCount: 0 });
});

it('tells an owner who approved offline that the amount had changed', async () => {
  const { owner, editor, project, projectId } = await createTeam(buildTemplate('approvals'));
  const recordId = await project.createRecord(editor, 'request', { title: 'Drill', amount: 100 });
  await project.changeRecord(editor, recordId, { status: 'submitted' });
  const device = await openOfflineDevice(owner, projectId);

  await device.changeRecord(recordId, { status: 'approved' });
  await project.changeRecord(editor, recordId, { values: { amount: 900 } });
  await device.reconnect();

  expect(device.engine.notices.getEntries()).toMatchObject([
    { entries: [{ newValue: 'approved', unseenFieldKeys: ['amount'] }] },
  ]);
});

it('orders saves by arrival when one clock is a year ahead and another is set back', async () => {
  const team = await createTeam();
  const { recordId, first, second } = await openTwoOfflineDevices(team);
  const yearMs = 365 * 86_400_000;

  first.clockOffsetMs = yearMs;
  await first.changeRecord(recordId, { values: { parts_cost: 1 } });
  await second.changeRecord(recordId, { values: { parts_cost: 2 } });
  second.clockOffsetMs = -yearMs;
  await second.changeRecord(recordId, { values: { parts_cost: 3 } });
  await first.reconnect();
  await second.reconnect();
  await waitUntil(() => first.getRecord(recordId).values.parts_cost === 3);

  expect(
    (await readHistory(team.projectId)).slice(1).map(({ entries }) => entries[0]?.newValue)
  ).toEqual([1, 2, 3]);
});
