import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
} from 'firebase-admin/firestore';

import type { User } from '@/domain/identity';
import type { ChatMessage, Membership, Project, SchemaVersion } from '@/domain/projects/project';
import type { HistoryDocument, StoredRecord } from '@/domain/records/schema';

/** The history document of an item that changed nothing. No query returns it. */
export type ItemReceipt = Pick<
  HistoryDocument,
  'id' | 'userId' | 'at' | 'outcome' | 'rejectionCode' | 'entries'
>;

interface RootDocuments {
  users: User;
  projects: Project;
  magicLinkCodes: { email: string; expiresAt: string };
  usageCounters: { count: number; expiresAt: string };
}

interface ProjectDocuments {
  memberships: Membership;
  schemaVersions: SchemaVersion;
  chatMessages: ChatMessage;
  records: StoredRecord;
  history: HistoryDocument | ItemReceipt;
  photos: { id: string; jpeg: Buffer; createdBy: string; createdAt: string };
}

function getTypedCollection<Data>(firestore: Firestore, path: string): CollectionReference<Data> {
  return firestore.collection(path) as CollectionReference<Data>;
}

export function getCollection<Name extends keyof RootDocuments>(
  firestore: Firestore,
  name: Name
): CollectionReference<RootDocuments[Name]> {
  return getTypedCollection(firestore, name);
}

export function getProjectCollection<Name extends keyof ProjectDocuments>(
  firestore: Firestore,
  projectId: string,
  name: Name
): CollectionReference<ProjectDocuments[Name]> {
  return getTypedCollection(firestore, `projects/${projectId}/${name}`);
}

/** Returns the saves of a project in order. Receipts have no `sequenceNumber` and do not match. */
export function queryHistory(firestore: Firestore, projectId: string): Query<HistoryDocument> {
  return getProjectCollection(firestore, projectId, 'history').orderBy(
    'sequenceNumber'
  ) as Query<HistoryDocument>;
}

export function queryAllMemberships(firestore: Firestore): Query<Membership> {
  return firestore.collectionGroup('memberships') as Query as Query<Membership>;
}

export async function readDocument<Data>(
  reference: DocumentReference<Data>
): Promise<Data | undefined> {
  return (await reference.get()).data();
}

export async function readQuery<Data>(query: Query<Data>): Promise<Data[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Reads the documents with `ids` in one request. The result omits those that do not exist. */
export async function readDocumentsById<Data>(
  collection: CollectionReference<Data>,
  ids: Iterable<string>
): Promise<Map<string, Data>> {
  const references = [...new Set(ids)].map((id) => collection.doc(id));
  if (references.length === 0) return new Map();
  const snapshots = await collection.firestore.getAll(...(references as DocumentReference[]));
  return new Map(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.id, snapshot.data() as Data])
  );
}
