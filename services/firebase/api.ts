import { httpsCallable } from 'firebase/functions';

import type { ApiInput, ApiName, ApiResponse, CallApi } from '@/domain/api';
import { getClientTimeoutMs } from '@/domain/api/deployment';
import { removeUndefinedProperties } from '@/domain/json';

import type { FirebaseClients } from './clients';
import { requireSession, runRequest } from './request';

/** Creates a caller of Cloud Functions that acts as `userId`, or needs no session if that is `null`. */
export function createApiCaller(
  { auth, functions }: FirebaseClients,
  userId: string | null
): CallApi {
  return <Name extends ApiName>(
    name: Name,
    request: ApiInput<Name>
  ): Promise<ApiResponse<Name>> => {
    const timeout = getClientTimeoutMs(name);
    return runRequest(async () => {
      if (userId !== null) await requireSession(auth, userId);
      const callFunction = httpsCallable<ApiInput<Name>, ApiResponse<Name>>(functions, name, {
        timeout,
      });
      return (await callFunction(removeUndefinedProperties(request))).data;
    }, timeout);
  };
}
