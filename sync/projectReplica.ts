import { findByKey } from '@/domain/collections';
import type { EntityType } from '@/domain/definition/schema';
import { getInitialStatus } from '@/domain/definition/selectors';

import { LocalRecords } from './localRecords';
import { Outbox } from './outbox';
import type { SyncDependencies } from './ports';
import { type Metadata, ProjectMetadata } from './projectMetadata';
import { ServerCache } from './serverCache';
import { getProjectKey } from './storage/keys';

/** The data that a device holds for one project. It makes no request by itself. */
export class ProjectReplica {
  readonly metadata: ProjectMetadata;
  readonly cache: ServerCache;
  readonly outbox: Outbox;
  readonly records: LocalRecords;

  constructor(
    readonly projectId: string,
    dependencies: SyncDependencies
  ) {
    const { storage, userId } = dependencies;
    this.metadata = new ProjectMetadata(projectId, dependencies);
    this.outbox = new Outbox(storage, getProjectKey(userId, 'work', projectId, 'outbox/'));
    this.cache = new ServerCache(
      storage,
      getProjectKey(userId, 'cache', projectId, ''),
      (previousRecords) => this.records.handleServerChange(previousRecords)
    );
    this.records = new LocalRecords(this.cache.records, {
      userId,
      getInitialStatusKey: (entityKey) => {
        const entityType = this.findEntityType(entityKey);
        return entityType ? getInitialStatus(entityType).key : '';
      },
    });
    this.outbox.store.subscribe((queuedItems) => this.records.handleOutboxChange(queuedItems));
  }

  /** Loads everything except the records and the history, which load on first use. */
  async loadReplica(storageKeys: readonly string[]): Promise<void> {
    await Promise.all([this.metadata.loadMetadata(), this.cache.loadCursors()]);
    await this.outbox.loadItems(storageKeys);
  }

  getMetadata(): Metadata {
    return this.metadata.store.getState();
  }

  findEntityType(entityKey: string): EntityType | undefined {
    return findByKey(this.getMetadata().liveVersion?.definition.entityTypes, entityKey);
  }
}
