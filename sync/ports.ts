import type { CallApi } from '@/domain/api';
import type { ChatMessage, Membership, Project, SchemaVersion } from '@/domain/projects/project';
import type { HistoryDocument } from '@/domain/records/schema';

/** The subset of AsyncStorage that the engine uses. Only a single-key write is atomic. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  multiRemove: (keys: readonly string[]) => Promise<void>;
}

export interface StoredFile {
  name: string;
  byteCount: number;
  modifiedAtMs: number;
}

/** One directory of files. Callers keep names, because the app's sandbox path can change. */
export interface FileDirectory {
  writeFile: (name: string, base64: string) => Promise<void>;
  /** Resolves to `null` if the file does not exist, as does `getFileUri`. */
  readFile: (name: string) => Promise<string | null>;
  getFileUri: (name: string) => Promise<string | null>;
  deleteFile: (name: string) => Promise<void>;
  listFiles: () => Promise<StoredFile[]>;
}

/** The system may clear a `cache` directory at any time. */
export type OpenDirectory = (location: 'documents' | 'cache', name: string) => FileDirectory;

export interface HistoryQuery {
  projectId: string;
  /** `null` selects the history of all records. */
  recordId: string | null;
  beforeSequenceNumber: number;
  limit: number;
}

/** The server, as seen by one user. Every method rejects with an `AppError` and has a timeout. */
export interface SyncTransport {
  callApi: CallApi<'pushOutbox' | 'pullChanges' | 'uploadPhoto'>;
  /** Reports all of the user's projects whenever the server changes one. Returns the unsubscriber. */
  watchProjects: (
    onProjects: (projects: Project[]) => void,
    onError: (error: unknown) => void
  ) => () => void;
  fetchProject: (projectId: string) => Promise<Project>;
  fetchVersion: (projectId: string, versionId: string) => Promise<SchemaVersion>;
  fetchMemberships: (project: Project) => Promise<Membership[]>;
  fetchChatMessages: (projectId: string) => Promise<ChatMessage[]>;
  fetchHistory: (query: HistoryQuery) => Promise<HistoryDocument[]>;
  /** Resolves to base64, or to `null` if the photo has not been uploaded yet. */
  fetchPhoto: (projectId: string, photoId: string) => Promise<string | null>;
}

export interface SyncDependencies {
  userId: string;
  storage: KeyValueStorage;
  transport: SyncTransport;
  openDirectory: OpenDirectory;
  generateId: () => string;
  /** Used only for times that are displayed. */
  getNow: () => Date;
}
