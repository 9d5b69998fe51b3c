// The fixtures hold what version 1 stored. Never regenerate them: every release must open them.
import { runCalculator } from '@/domain/calculator/calculate';
import { getDeviceKey } from '@/sync/storage/keys';

import deviceFixture from '../fixtures/v1/device.json';
import firestoreFixture from '../fixtures/v1/firestore.json';
import { SimulatedNetwork } from '../simulation/network';
import { readCollection, serverContext } from '../support/backend';
import { exportFiles, parseCsv } from '../support/exports';
import { TestDevice } from '../support/testDevice';

const { projectId } = deviceFixture;
const user = deviceFixture.storage['v1/device/session'];
let device: TestDevice;

beforeEach(async () => {
  const { firestore } = serverContext;
  await firestore.recursiveDelete(firestore.doc(`projects/${projectId}`));
  for (const [path, data] of Object.entries(firestoreFixture)) {
    await firestore
      .doc(path)
      .set('jpeg' in data ? { ...data, jpeg: Buffer.from(data.jpeg, 'base64') } : data);
  }

  device = new TestDevice(
    user.id,
    projectId,
    new SimulatedNetwork(serverContext, projectId).createTransport(user.id)
  );
  for (const [key, value] of Object.entries(deviceFixture.storage)) {
    device.storage.entries.set(key, JSON.stringify(value));
  }
  for (const [path, base64] of Object.entries(deviceFixture.documents)) {
    device.fileSystem.files.documents.set(path, base64);
  }
  device.isOffline = true;
  await device.restartApp();
});

afterEach(() => device.engine.stopSync());

describe('a version 1 device store', () => {
  it('has the session under the key that the app reads', () => {
    expect(device.storage.entries.has(getDeviceKey('session'))).toBe(true);
  });

  it('shows its downloaded and unsent records', () => {
    expect(device.replica.records.getRecords().map(({ values }) => values.summary)).toEqual([
      'Freezer',
      'Leak',
      'Unsent',
    ]);
  });

  it('keeps its history', async () => {
    await device.replica.cache.loadHistory();

    expect(device.replica.cache.history.getDocuments()).toHaveLength(5);
  });

  it('keeps its queued photo, refused change and conflict notice', () => {
    expect(device.getStatus()).toMatchObject({ pendingCount: 2, unsavedCount: 1, noticeCount: 1 });
  });

  it('keeps its open form', () => {
    expect(device.engine.formDrafts.getDraft()?.content.texts.summary).toBe('Half typed');
  });

  it('runs its calculator', () => {
    expect(
      runCalculator(device.version.definition.calculators[0]!, { A1: '2' }, '.').results?.get('A2')
    ).toBe(170);
  });
});

describe('a version 1 Firestore database', () => {
  it('exports its records', async () => {
    expect(parseCsv((await exportFiles(user))['Repair desk/Tickets.csv'])).toMatchObject([
      { Summary: 'Freezer', Cost: '20', 'Last changed by': 'Jonas Okafor' },
      { Summary: 'Leak', Status: 'Done' },
    ]);
  });

  it("accepts the version 1 device's record and photo", async () => {
    await device.reconnect();

    expect([
      (await readCollection(projectId, 'records')).length,
      (await readCollection(projectId, 'photos')).length,
    ]).toEqual([3, 2]);
  });
});
