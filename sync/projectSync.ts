import type { Project } from '@/domain/projects/project';

import type { SyncContext } from './context';
import { getAvailableProject } from './projectMetadata';
import { ProjectReplica } from './projectReplica';
import { applyPage, fetchPage, getInlinePage, isBehind } from './pull';
import { pushOutbox } from './push';
import { TaskScheduler } from './scheduler';

/** Keeps the replica of one project in step with the server. */
export class ProjectSync {
  readonly replica: ProjectReplica;
  readonly scheduler: TaskScheduler;
  /** The calls of `forceSync` that no complete pull has answered yet. */
  private forcedPullCount = 0;

  constructor(
    projectId: string,
    private readonly context: SyncContext,
    private readonly onSynced: (replica: ProjectReplica) => void
  ) {
    this.replica = new ProjectReplica(projectId, context);
    this.scheduler = new TaskScheduler(() => this.runSync(), context.isStarted);
  }

  /** Pushes, and fetches whatever the known project document shows to be outdated. */
  requestSync(): Promise<void> {
    return this.scheduler.requestRun();
  }

  /** Also pulls when nothing seems outdated, in case the listener is disconnected. */
  forceSync(): Promise<void> {
    this.forcedPullCount += 1;
    return this.scheduler.requestRun();
  }

  /** Loads the records or the history for a screen, and downloads again after a cache miss. */
  async loadCollection(name: 'records' | 'history'): Promise<void> {
    const { cache } = this.replica;
    await (name === 'records' ? cache.loadRecords() : cache.loadHistory());
    if (!cache.getCursors()) void this.requestSync();
  }

  private async runSync(): Promise<void> {
    const { replica, context } = this;
    const initialProject = getAvailableProject(replica.getMetadata());
    const hasUnsentItems = replica.outbox.getItems().length > 0;
    const hasTimedOut = this.scheduler.store.getState().errorReason === 'timeout';
    try {
      if (initialProject) await replica.cache.prepareCursors(initialProject);
    } finally {
      // Full storage must not keep queued items from being sent.
      await pushOutbox(replica, context, { hasTimedOut });
    }

    const project = getAvailableProject(replica.getMetadata());
    if (!project) return this.eraseUnavailableProject();

    await replica.metadata.fetchOutdatedParts();
    await replica.metadata.flushMetadata();
    const hasPulled = await this.pullIfOutdated(project);
    if (hasUnsentItems || hasPulled) this.onSynced(replica);
  }

  /** Applies one page per run, so that a save during a long download is pushed between pages. */
  private async pullIfOutdated(project: Project): Promise<boolean> {
    const { replica, context } = this;
    const isOutdated = (): boolean =>
      this.forcedPullCount > 0 || isBehind(replica.cache.getCursors(), project);
    if (project.state === 'draft' || !isOutdated()) return false;

    // The cursors are missing after a cache miss in this run; the next run creates them.
    const cursors = replica.cache.getCursors();
    if (cursors) {
      const { forcedPullCount } = this;
      const inlinePage = forcedPullCount === 0 ? getInlinePage(project, cursors) : null;
      const page = inlinePage ?? (await fetchPage(replica, context, cursors));
      await applyPage(replica, context, cursors, page);
      if (!page.hasMore) this.forcedPullCount -= forcedPullCount;
    }
    if (isOutdated()) void this.requestSync();
    return cursors !== null;
  }

  private async eraseUnavailableProject(): Promise<void> {
    const { project, isRemoved } = this.replica.getMetadata();
    if (!project && !isRemoved) return;
    // Recently deleted lists a deleted project, so its document is kept.
    const keptNames = isRemoved ? [] : (['project'] as const);
    await this.replica.cache.eraseCache();
    await this.replica.metadata.flushMetadata(keptNames);
    await this.replica.metadata.eraseMetadata({ keptNames });
    await this.removeNotices();
  }

  private async removeNotices(): Promise<void> {
    const { notices } = this.context;
    for (const { id, projectId } of notices.getEntries()) {
      if (projectId === this.replica.projectId) await notices.removeEntry(id);
    }
  }
}
