import { randomUUID } from 'node:crypto';

import { createStore } from 'zustand/vanilla';

import { MemoryFileSystem } from '@/dev/memoryStorage';
import type { SeedChange } from '@/dev/seed/seedProject';
import { requireEntityType } from '@/domain/definition/selectors';
import { AppError } from '@/domain/errors';
import type { EditBase } from '@/domain/records/outboxItem';
import { getEditBase } from '@/domain/records/overlay';
import type { FieldValues } from '@/domain/records/schema';
import { createOverviewStore } from '@/stores/overviewStore';
import { buildNewRecordBase } from '@/sync/buildFormDraft';
import type { SyncDependencies, SyncTransport } from '@/sync/ports';
import { SyncEngine } from '@/sync/syncEngine';

import { FaultyStorage } from './faultyStorage';

/** Decides what happens to one call; `send` performs it. */
export type Interceptor = (send: () => Promise<any>, name: string, request: any) => Promise<any>;

export const UNREACHABLE_ERROR = new AppError('unreachable', 'the test dropped the connection');

/** The real sync engine for one project, on storage and a network that a test controls. */
export class TestDevice {
  engine!: SyncEngine;
  storage = new FaultyStorage();
  readonly fileSystem = new MemoryFileSystem();
  isOffline = false;
  clockOffsetMs = 0;
  intercept: Interceptor = (send) => send();
  private deliverHeldSnapshot: (() => void) | undefined;

  constructor(
    readonly userId: string,
    readonly projectId: string,
    public transport: SyncTransport
  ) {}

  get replica() {
    return this.engine.getReplica(this.projectId);
  }

  get version() {
    return this.replica.getMetadata().liveVersion!;
  }

  get pendingCount() {
    return (
      this.replica.outbox.getItems().length +
      this.engine.photoQueue.queuedPhotos.getEntries().length
    );
  }

  getDependencies(): SyncDependencies {
    const getNow = () => new Date(Date.now() + this.clockOffsetMs);
    return {
      userId: this.userId,
      storage: this.storage,
      transport: this.wrapTransport(),
      openDirectory: this.fileSystem.openDirectory,
      generateId: randomUUID,
      getNow,
    };
  }

  /** Starts a new engine on what the previous one left in storage. */
  async restartApp() {
    this.engine?.stopSync();
    this.deliverHeldSnapshot = undefined;
    this.storage = new FaultyStorage(this.storage.entries);
    this.engine = new SyncEngine(this.getDependencies());
    await this.engine.loadLocalData();
    await this.replica.cache.loadRecords();
    this.engine.startSync();
  }

  async reconnect() {
    this.isOffline = false;
    this.deliverHeldSnapshot?.();
    this.deliverHeldSnapshot = undefined;
    await this.engine.syncNow();
  }

  getRecord(recordId: string) {
    return this.replica.records.getRecord(recordId)!;
  }

  getStatus({ isOfflineHint = false } = {}) {
    return createOverviewStore(
      this.engine,
      createStore(() => ({ isOffline: isOfflineHint }))
    ).getState().status;
  }

  buildNewBase(entityKey = 'ticket') {
    return buildNewRecordBase(requireEntityType(this.version.definition, entityKey), randomUUID());
  }

  saveChange(base: EditBase, change: SeedChange, itemId: string = randomUUID()) {
    return this.engine.saveEdit(this.projectId, { ...change, itemId, base, version: this.version });
  }

  async createRecord(values: FieldValues, entityKey?: string) {
    const base = this.buildNewBase(entityKey);
    await this.saveChange(base, { values });
    return base.recordId;
  }

  changeRecord(recordId: string, change: SeedChange) {
    return this.saveChange(getEditBase(this.getRecord(recordId)), change);
  }

  private wrapTransport(): SyncTransport {
    const requireNetwork = <Result>(request: () => Promise<Result>) =>
      this.isOffline ? Promise.reject(UNREACHABLE_ERROR) : request();
    return {
      callApi: (name, request) =>
        requireNetwork(() =>
          this.intercept(() => this.transport.callApi(name, request), name, request)
        ),
      fetchProject: (projectId) => requireNetwork(() => this.transport.fetchProject(projectId)),
      fetchVersion: (projectId, versionId) =>
        requireNetwork(() => this.transport.fetchVersion(projectId, versionId)),
      fetchMemberships: (project) => requireNetwork(() => this.transport.fetchMemberships(project)),
      fetchChatMessages: (projectId) =>
        requireNetwork(() => this.transport.fetchChatMessages(projectId)),
      fetchHistory: (query) => requireNetwork(() => this.transport.fetchHistory(query)),
      fetchPhoto: (projectId, photoId) =>
        requireNetwork(() => this.transport.fetchPhoto(projectId, photoId)),
      watchProjects: (onProjects, onError) =>
        this.transport.watchProjects((projects) => {
          if (this.isOffline) this.deliverHeldSnapshot = () => onProjects(projects);
          else onProjects(projects);
        }, onError),
    };
  }
}
