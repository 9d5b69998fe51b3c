import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Role } from '@/domain/identity';
import type { ChatMessage, Membership, Project, SchemaVersion } from '@/domain/projects/project';
import { takeWithinBytes } from '@/domain/size';

import type { SyncDependencies } from './ports';
import { readJson, removeKeys, writeJson } from './storage/json';
import { getProjectKey } from './storage/keys';

const MAX_CHAT_BYTES = 512 * 1024;

/** Each property is one storage key. `draftVersion` and `chat` exist only on the owner's devices. */
export interface Metadata {
  project: Project | null;
  /** True once the server's project list no longer contains the project. */
  isRemoved: boolean | null;
  liveVersion: SchemaVersion | null;
  draftVersion: SchemaVersion | null;
  members: { revision: number; memberships: Membership[] } | null;
  /** `messages` is ordered newest first. */
  chat: { revision: string; messages: ChatMessage[] } | null;
}

type MetadataName = keyof Metadata;

const EMPTY_METADATA: Metadata = {
  project: null,
  isRemoved: null,
  liveVersion: null,
  draftVersion: null,
  members: null,
  chat: null,
};
const METADATA_NAMES = Object.keys(EMPTY_METADATA) as MetadataName[];

/** Returns the project if the user can still open it. */
export function getAvailableProject({ project, isRemoved }: Metadata): Project | null {
  return project?.deletedAt === null && !isRemoved ? project : null;
}

/** Returns the role of `userId`, which is `viewer` until the members have been fetched. */
export function getRole({ project, members }: Metadata, userId: string): Role {
  if (project?.ownerId === userId) return 'owner';
  return members?.memberships.find(({ id }) => id === userId)?.role ?? 'viewer';
}

/** Everything that a device keeps of a project besides its records and history. */
export class ProjectMetadata {
  readonly store = createStore<Metadata>(() => EMPTY_METADATA);
  private storedMetadata = EMPTY_METADATA;
  private readonly fetchMutex = new Mutex();

  constructor(
    private readonly projectId: string,
    private readonly dependencies: SyncDependencies
  ) {}

  async loadMetadata(): Promise<void> {
    const entries = await Promise.all(
      METADATA_NAMES.map(
        async (name) =>
          [name, await readJson(this.dependencies.storage, this.getKey(name))] as const
      )
    );
    this.storedMetadata = { ...EMPTY_METADATA, ...Object.fromEntries(entries) };
    this.store.setState(this.storedMetadata);
  }

  /** Adopts a project document from the server, unless a newer one has arrived first. */
  receiveProject(project: Project): void {
    const current = this.store.getState().project;
    const isStale = current?.syncEpoch === project.syncEpoch && current.revision > project.revision;
    if (!isStale) this.store.setState({ project, isRemoved: null });
  }

  markRemoved(): void {
    this.store.setState({ isRemoved: true });
  }

  /** Fetches the definitions, members and chat that differ from the project document. */
  fetchOutdatedParts(): Promise<void> {
    return this.fetchMutex.runExclusive(async () => {
      const current = this.store.getState();
      const project = getAvailableProject(current);
      if (!project) return;

      const isOwner = project.ownerId === this.dependencies.userId;
      const [liveVersion, draftVersion, members, chat] = await Promise.all([
        this.getVersion(project.liveVersionId),
        this.getVersion(isOwner ? project.draftVersionId : null),
        this.getMembers(project),
        isOwner ? this.getChat(project) : null,
      ]);
      const parts = { liveVersion, draftVersion, members, chat };
      if (!shallow({ ...current, ...parts }, current)) this.store.setState(parts);
    });
  }

  /** Writes the properties that changed since they were last stored. */
  async flushMetadata(names: readonly MetadataName[] = METADATA_NAMES): Promise<void> {
    for (const name of names) {
      const metadata = this.store.getState();
      if (metadata[name] === this.storedMetadata[name]) continue;
      // `latestChanges` holds record values, which belong only in the record cache.
      const value =
        name === 'project' ? { ...metadata.project, latestChanges: null } : metadata[name];
      await writeJson(this.dependencies.storage, this.getKey(name), value);
      this.storedMetadata = { ...this.storedMetadata, [name]: metadata[name] };
    }
  }

  /** Erases the stored properties. Memory keeps them, so that an open form keeps its labels. */
  async eraseMetadata({ keptNames }: { keptNames: readonly MetadataName[] }): Promise<void> {
    const names = METADATA_NAMES.filter((name) => !keptNames.includes(name));
    await removeKeys(
      this.dependencies.storage,
      names.map((name) => this.getKey(name))
    );
    for (const name of names) this.storedMetadata = { ...this.storedMetadata, [name]: null };
  }

  private getKey(name: MetadataName): string {
    return getProjectKey(this.dependencies.userId, 'cache', this.projectId, name);
  }

  private async getVersion(versionId: string | null): Promise<SchemaVersion | null> {
    if (versionId === null) return null;
    const { liveVersion, draftVersion } = this.store.getState();
    const knownVersion = [liveVersion, draftVersion].find((version) => version?.id === versionId);
    return knownVersion ?? this.dependencies.transport.fetchVersion(this.projectId, versionId);
  }

  private async getMembers(project: Project): Promise<Metadata['members']> {
    const { members } = this.store.getState();
    if (members?.revision === project.membershipRevision) return members;
    return {
      revision: project.membershipRevision,
      memberships: await this.dependencies.transport.fetchMemberships(project),
    };
  }

  private async getChat(project: Project): Promise<Metadata['chat']> {
    const { chat } = this.store.getState();
    // A chat turn adds a version, and Undo changes the draft.
    const revision = `${project.versionCount}/${project.draftVersionId}`;
    if (chat?.revision === revision) return chat;
    const newestMessages = await this.dependencies.transport.fetchChatMessages(project.id);
    return { revision, messages: takeWithinBytes(newestMessages, MAX_CHAT_BYTES) };
  }
}
