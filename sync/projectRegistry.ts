import { createStore } from 'zustand/vanilla';

import { type ErrorReason, getErrorReason } from '@/domain/errors';
import type { Project } from '@/domain/projects/project';

import type { SyncContext } from './context';
import type { ProjectReplica } from './projectReplica';
import { ProjectSync } from './projectSync';
import { readJson, writeJson } from './storage/json';
import { getAccountKey, listProjectIds } from './storage/keys';

export interface RegistryState {
  projects: readonly ProjectSync[];
  /** Device time of the last answer from the server; `null` until the project list first arrives. */
  lastSyncedAt: string | null;
  /** Why the project listener is not receiving changes, or `null`. */
  listenerErrorReason: ErrorReason | null;
}

/** Tracks which projects the account has, through one listener, and holds the sync of each. */
export class ProjectRegistry {
  readonly store = createStore<RegistryState>(() => ({
    projects: [],
    lastSyncedAt: null,
    listenerErrorReason: null,
  }));
  private readonly lastSyncedKey: string;
  private unsubscribe: (() => void) | null = null;

  constructor(
    private readonly context: SyncContext,
    private readonly onProjectSynced: (replica: ProjectReplica) => void
  ) {
    this.lastSyncedKey = getAccountKey(context.userId, 'cache', 'lastSyncedAt');
  }

  async loadProjects(storageKeys: readonly string[]): Promise<void> {
    const projects = [...listProjectIds(this.context.userId, storageKeys)].map((id) =>
      this.createProjectSync(id)
    );
    await Promise.all(projects.map(({ replica }) => replica.loadReplica(storageKeys)));
    this.store.setState({
      projects,
      lastSyncedAt: await readJson<string>(this.context.storage, this.lastSyncedKey),
    });
  }

  getProjects(): readonly ProjectSync[] {
    return this.store.getState().projects;
  }

  /** Returns the sync of a project, which is empty if the device knows nothing of it yet. */
  getProject(projectId: string): ProjectSync {
    const existingProject = this.getProjects().find(
      ({ replica }) => replica.projectId === projectId
    );
    if (existingProject) return existingProject;
    const project = this.createProjectSync(projectId);
    this.store.setState({ projects: [...this.getProjects(), project] });
    return project;
  }

  /** Starts the listener, or restarts one that has failed. */
  ensureListener(): void {
    if (this.unsubscribe && this.store.getState().listenerErrorReason === null) return;
    this.stopListener();
    this.unsubscribe = this.context.transport.watchProjects(
      (projects) => this.handleProjectList(projects),
      (error) => this.store.setState({ listenerErrorReason: getErrorReason(error) })
    );
  }

  stopListener(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  /** Fetches a project that this device just changed, without waiting for the listener. */
  async refreshProject(projectId: string): Promise<void> {
    const document = await this.context.transport.fetchProject(projectId);
    const project = this.getProject(projectId);
    project.replica.metadata.receiveProject(document);
    void project.requestSync();
    await project.replica.metadata.fetchOutdatedParts();
  }

  private createProjectSync(projectId: string): ProjectSync {
    return new ProjectSync(projectId, this.context, (replica) => {
      this.recordServerContact();
      this.onProjectSynced(replica);
    });
  }

  private handleProjectList(documents: Project[]): void {
    for (const document of documents) {
      this.getProject(document.id).replica.metadata.receiveProject(document);
    }
    for (const project of this.getProjects()) {
      if (!documents.some(({ id }) => id === project.replica.projectId)) {
        project.replica.metadata.markRemoved();
      }
      void project.requestSync();
    }
    this.store.setState({ listenerErrorReason: null });
    this.recordServerContact();
  }

  private recordServerContact(): void {
    const lastSyncedAt = this.context.getNow().toISOString();
    this.store.setState({ lastSyncedAt });
    // The time is only displayed, and sync itself reports storage that is full.
    writeJson(this.context.storage, this.lastSyncedKey, lastSyncedAt).catch(() => undefined);
  }
}
