import { collection, onSnapshot, query, where } from 'firebase/firestore';

import { AppError } from '@/domain/errors';
import type { Project } from '@/domain/projects/project';
import type { SyncTransport } from '@/sync/ports';

import type { FirebaseClients } from './clients';
import { convertToAppError } from './errors';

export function createProjectWatcher(
  { firestore }: FirebaseClients,
  userId: string
): SyncTransport['watchProjects'] {
  const projectsQuery = query(
    collection(firestore, 'projects'),
    where('memberIds', 'array-contains', userId)
  );
  return (onProjects, onError) =>
    onSnapshot(
      projectsQuery,
      { includeMetadataChanges: true },
      (snapshot) => {
        // Offline, the SDK reports its empty cache, which must not be read as "no projects".
        if (!snapshot.metadata.fromCache) {
          onProjects(snapshot.docs.map((document) => document.data() as Project));
        } else if (snapshot.empty) {
          onError(new AppError('unreachable', 'the project listener is not connected'));
        }
      },
      (error) => {
        // The rules allow this query to every valid session.
        const isDenied = error.code === 'permission-denied';
        onError(
          isDenied ? new AppError('session-expired', error.message) : convertToAppError(error)
        );
      }
    );
}
