import {
  type Bytes,
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  type QueryConstraint,
  where,
} from 'firebase/firestore/lite';

import { getClientTimeoutMs } from '@/domain/api/deployment';
import { AppError } from '@/domain/errors';
import type { SyncTransport } from '@/sync/ports';

import { createApiCaller } from './api';
import type { FirebaseClients } from './clients';
import { createProjectWatcher } from './projectListener';
import { requireSession, runRequest } from './request';

const MAX_CHAT_MESSAGE_COUNT = 200;

export function createSyncTransport(clients: FirebaseClients, userId: string): SyncTransport {
  const { auth, restFirestore } = clients;

  function findDocument<Data>(path: string, timeoutMs?: number): Promise<Data | undefined> {
    return runRequest(async () => {
      await requireSession(auth, userId);
      return (await getDoc(doc(restFirestore, path))).data() as Data | undefined;
    }, timeoutMs);
  }

  async function readDocument<Data>(path: string): Promise<Data> {
    const data = await findDocument<Data>(path);
    if (!data) throw new AppError('server-error', `document ${path} does not exist`);
    return data;
  }

  function readQuery<Data>(path: string, constraints: QueryConstraint[]): Promise<Data[]> {
    return runRequest(async () => {
      await requireSession(auth, userId);
      const { docs } = await getDocs(query(collection(restFirestore, path), ...constraints));
      return docs.map((snapshot) => snapshot.data() as Data);
    });
  }

  return {
    callApi: createApiCaller(clients, userId),
    watchProjects: createProjectWatcher(clients, userId),
    fetchProject: (projectId) => readDocument(`projects/${projectId}`),
    fetchVersion: (projectId, versionId) =>
      readDocument(`projects/${projectId}/schemaVersions/${versionId}`),
    fetchMemberships: ({ id, ownerId }) =>
      readQuery(
        `projects/${id}/memberships`,
        ownerId === userId ? [] : [where('accepted', '==', true)]
      ),
    fetchChatMessages: (projectId) =>
      readQuery(`projects/${projectId}/chatMessages`, [
        orderBy('index', 'desc'),
        limit(MAX_CHAT_MESSAGE_COUNT),
      ]),
    fetchHistory: ({ projectId, recordId, beforeSequenceNumber, limit: maxCount }) =>
      readQuery(`projects/${projectId}/history`, [
        ...(recordId === null ? [] : [where('recordId', '==', recordId)]),
        where('sequenceNumber', '<', beforeSequenceNumber),
        orderBy('sequenceNumber', 'desc'),
        limit(maxCount),
      ]),
    fetchPhoto: async (projectId, photoId) => {
      const photo = await findDocument<{ jpeg: Bytes }>(
        `projects/${projectId}/photos/${photoId}`,
        getClientTimeoutMs('uploadPhoto')
      );
      return photo?.jpeg.toBase64() ?? null;
    },
  };
}
