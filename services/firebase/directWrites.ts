import { doc, updateDoc } from 'firebase/firestore/lite';

import type { User } from '@/domain/identity';

import type { FirebaseClients } from './clients';
import { requireSession, runRequest } from './request';

/** The only writes that the security rules allow a client to make. */
export interface DirectWrites {
  updateProfile: (profile: Partial<Pick<User, 'displayName' | 'locale'>>) => Promise<void>;
  renameProject: (projectId: string, name: string) => Promise<void>;
}

export function createDirectWrites(
  { auth, restFirestore }: FirebaseClients,
  userId: string
): DirectWrites {
  const updateDocument = (path: string, fields: Record<string, string>): Promise<void> =>
    runRequest(async () => {
      await requireSession(auth, userId);
      await updateDoc(doc(restFirestore, path), fields);
    });
  return {
    updateProfile: (profile) => updateDocument(`users/${userId}`, profile),
    renameProject: (projectId, name) => updateDocument(`projects/${projectId}`, { name }),
  };
}
