import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiInput, ApiName, CallApi } from '@/domain/api';
import { watchForeground, watchOfflineHint } from '@/services/device/connectivity';
import { deleteTemporaryFiles, type DeviceServices } from '@/services/device/deviceServices';
import { createApiCaller } from '@/services/firebase/api';
import type { FirebaseClients } from '@/services/firebase/clients';
import { createDirectWrites, type DirectWrites } from '@/services/firebase/directWrites';
import { createSyncTransport } from '@/services/firebase/syncTransport';
import { eraseAccountData } from '@/sync/eraseAccountData';
import type { KeyValueStorage, SyncDependencies } from '@/sync/ports';
import { SyncEngine } from '@/sync/syncEngine';

import { type ConnectivityStore, createOverviewStore, type Overview } from './overviewStore';

export interface PlatformDependencies {
  firebase: FirebaseClients;
  storage: KeyValueStorage;
  device: DeviceServices;
}

/** The services and stores of the signed-in user. Nothing in it is shared between accounts. */
export interface Account extends DirectWrites {
  userId: string;
  callApi: CallApi;
  /** Calls a function that changes a project, and resolves once this device shows the result. */
  changeProject: <Name extends ApiName>(
    name: Name,
    request: ApiInput<Name> & { projectId: string }
  ) => Promise<void>;
  engine: SyncEngine;
  overview: StoreApi<Overview>;
  connectivity: ConnectivityStore;
  stopSync: () => void;
  eraseData: (options: { keepUnsyncedWork: boolean }) => Promise<void>;
}

/** Loads the local data of `userId` and starts syncing it, without waiting for the network. */
export async function openAccount(
  userId: string,
  { firebase, storage, device }: PlatformDependencies
): Promise<Account> {
  const syncDependencies: SyncDependencies = {
    userId,
    storage,
    transport: createSyncTransport(firebase, userId),
    openDirectory: device.openDirectory,
    generateId: randomUUID,
    getNow: () => new Date(),
  };
  const engine = new SyncEngine(syncDependencies);
  await engine.loadLocalData();

  const connectivity = createStore(() => ({ isOffline: false }));
  const overview = createOverviewStore(engine, connectivity);
  engine.startSync();
  const stopWatchingForeground = watchForeground(() => void engine.syncNow());
  const stopWatchingNetwork = watchOfflineHint((isOffline) => {
    if (isOffline === connectivity.getState().isOffline) return;
    connectivity.setState({ isOffline });
    void engine.syncNow();
  });

  const callApi = createApiCaller(firebase, userId);
  return {
    ...createDirectWrites(firebase, userId),
    userId,
    callApi,
    changeProject: async (name, request) => {
      await callApi(name, request);
      await engine.registry.refreshProject(request.projectId);
    },
    engine,
    overview,
    connectivity,
    stopSync: () => {
      stopWatchingForeground();
      stopWatchingNetwork();
      engine.stopSync();
    },
    eraseData: async (options) => {
      await eraseAccountData(syncDependencies, options);
      await deleteTemporaryFiles(device);
    },
  };
}
