import type { SeedUser } from '@/dev/seed/accounts';
import { createSyncTransport } from '@/services/firebase/syncTransport';

import { waitUntil } from './async';
import { connectClient } from './backend';
import { TestDevice } from './testDevice';

const openDevices: TestDevice[] = [];

afterEach(() => openDevices.splice(0).forEach((device) => device.engine.stopSync()));

/** Signs `user` in on a new device that uses the app's Firebase transport, and syncs it once. */
export async function openDevice(user: SeedUser, projectId: string) {
  const { clients } = await connectClient(user);
  const device = Object.assign(
    new TestDevice(user.id, projectId, createSyncTransport(clients, user.id)),
    { clients }
  );
  await device.restartApp();
  openDevices.push(device);
  await waitUntil(() => device.version);
  await device.engine.syncNow();
  return device;
}

export async function openOfflineDevice(user: SeedUser, projectId: string) {
  return Object.assign(await openDevice(user, projectId), { isOffline: true });
}
