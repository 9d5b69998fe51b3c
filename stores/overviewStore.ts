import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { QueuedItem } from '@/domain/records/overlay';
import type { Metadata } from '@/sync/projectMetadata';
import type { ProjectSync } from '@/sync/projectSync';
import type { SyncEngine } from '@/sync/syncEngine';

import { findSyncProblem, type SyncStatus } from './syncStatus';

export interface ProjectOverview {
  projectId: string;
  metadata: Metadata;
  queuedItems: readonly QueuedItem[];
  status: SyncStatus;
}

/** The projects of an account with their sync status. Unchanged parts keep their identity. */
export interface Overview {
  projects: ProjectOverview[];
  status: SyncStatus;
}

export type ConnectivityStore = StoreApi<{ isOffline: boolean }>;

/** Returns the sync status of one project, or of the whole account. */
export function getSyncStatus({ projects, status }: Overview, projectId?: string): SyncStatus {
  return projects.find((project) => project.projectId === projectId)?.status ?? status;
}

function reuseIfEqual<Value>(previous: Value | undefined, current: Value): Value {
  return previous !== undefined && shallow(previous, current) ? previous : current;
}

export function createOverviewStore(
  engine: SyncEngine,
  connectivity: ConnectivityStore
): StoreApi<Overview> {
  function buildStatus(
    projects: readonly ProjectSync[],
    isIncluded: (projectId: string) => boolean,
    previous: SyncStatus | undefined
  ): SyncStatus {
    const countEntries = (entries: readonly { projectId: string }[]): number =>
      entries.filter(({ projectId }) => isIncluded(projectId)).length;
    const photoCount = countEntries(engine.photoQueue.queuedPhotos.getEntries());
    const pendingCount = projects.reduce(
      (count, { replica }) => count + replica.outbox.getItems().length,
      photoCount
    );
    const tasks = [...projects, ...(photoCount > 0 ? [engine.photoQueue] : [])].map(
      ({ scheduler }) => scheduler.store.getState()
    );
    const errorReasons = [
      ...tasks.map(({ errorReason }) => errorReason),
      engine.registry.store.getState().listenerErrorReason,
    ];
    return reuseIfEqual(previous, {
      pendingCount,
      peakPendingCount:
        pendingCount === 0 ? 0 : Math.max(pendingCount, previous?.peakPendingCount ?? 0),
      unsavedCount: countEntries(engine.unsavedChanges.getEntries()),
      noticeCount: countEntries(engine.notices.getEntries()),
      isSyncing: tasks.some(({ isRunning }) => isRunning),
      problem: findSyncProblem(errorReasons, connectivity.getState().isOffline),
    });
  }

  function buildOverview(previous?: Overview): Overview {
    const projectSyncs = engine.registry.getProjects();
    const projects = projectSyncs.map((projectSync) => {
      const { projectId, metadata, outbox } = projectSync.replica;
      const previousProject = previous?.projects.find((project) => project.projectId === projectId);
      const status = buildStatus([projectSync], (id) => id === projectId, previousProject?.status);
      return reuseIfEqual(previousProject, {
        projectId,
        metadata: metadata.store.getState(),
        queuedItems: outbox.getItems(),
        status,
      });
    });
    return {
      projects: reuseIfEqual(previous?.projects, projects),
      status: buildStatus(projectSyncs, () => true, previous?.status),
    };
  }

  const store = createStore<Overview>(() => buildOverview());
  const updateOverview = (): void => store.setState(buildOverview(store.getState()));

  // A store keeps its listeners in a set, so subscribing to a known project again has no effect.
  function subscribeToProjects(): void {
    for (const { replica, scheduler } of engine.registry.getProjects()) {
      for (const source of [replica.metadata, replica.outbox, scheduler]) {
        source.store.subscribe(updateOverview);
      }
    }
  }
  subscribeToProjects();
  engine.registry.store.subscribe(subscribeToProjects);
  const { registry, unsavedChanges, notices, photoQueue } = engine;
  for (const source of [
    registry,
    unsavedChanges,
    notices,
    photoQueue.queuedPhotos,
    photoQueue.scheduler,
  ]) {
    source.store.subscribe(updateOverview);
  }
  connectivity.subscribe(updateOverview);
  return store;
}
