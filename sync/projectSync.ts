import type { Project } from '@/domain/projects/project';

import type { SyncContext } from './context';
import { getAvailableProject } from './projectMetadata';
import { ProjectReplica } from './projectReplica';
import { isBehind, pullPage } from './pull';
import { pushOutbox } from './push';
import { TaskScheduler } from './scheduler';

/** Keeps the replica of one project in step with the server. */
export class ProjectSync {
  readonly replica: ProjectReplica;
  readonly scheduler: TaskScheduler;
  private isPullRequired = false;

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
    this.isPullRequired = true;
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
    try {
      if (initialProject) await replica.cache.prepareCursors(initialProject);
    } finally {
      // Full storage must not keep queued items from being sent.
      await pushOutbox(replica, context);
    }

    const project = getAvailableProject(replica.getMetadata());
    if (!project) return this.eraseUnavailableProject();

    await replica.metadata.fetchOutdatedParts();
    await replica.metadata.flushMetadata();
    const hasPulled = await this.pullIfOutdated(project);
    if (hasUnsentItems || hasPulled) this.onSynced(replica);
  }

  /** Pulls one page per run, so that a save during a long download is pushed between pages. */
  private async pullIfOutdated(project: Project): Promise<boolean> {
    const { cache } = this.replica;
    const cursors = cache.getCursors();
    if (project.state === 'draft' || (!this.isPullRequired && !isBehind(cursors, project)))
      return false;

    if (cursors) {
      this.isPullRequired = false;
      const hasMore = await pullPage(this.replica, this.context, project, cursors).catch(
        (error: unknown) => {
          this.isPullRequired = true;
          throw error;
        }
      );
      this.isPullRequired ||= hasMore;
    }
    if (this.isPullRequired || isBehind(cache.getCursors(), project)) void this.requestSync();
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
