import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

import {
  API,
  type ApiName,
  type ApiRequest,
  type ApiResponse,
  type PublicApiName,
} from '@/domain/api';
import { getServerTimeoutSeconds } from '@/domain/api/deployment';
import { AppError, type ErrorReason } from '@/domain/errors';

import { getCollection, readDocument } from './collections';
import type { CallerContext, PublicContext, ServerContext } from './context';
import { logFailure } from './logging';

export type Callable = CallableFunction<unknown, unknown>;
type Handler<Name extends ApiName, Context> = (
  context: Context,
  request: ApiRequest<Name>
) => Promise<ApiResponse<Name>>;

/** Any other reason is reported as `failed-precondition`. */
const ERROR_CODES: Partial<Record<ErrorReason, FunctionsErrorCode>> = {
  'design-failed': 'unavailable',
  'invalid-definition': 'invalid-argument',
  'invalid-request': 'invalid-argument',
  'mail-failed': 'unavailable',
  'membership-not-found': 'not-found',
  'not-a-member': 'permission-denied',
  'rate-limited': 'resource-exhausted',
  'role-denied': 'permission-denied',
  'server-error': 'internal',
  'session-expired': 'unauthenticated',
};

/** Defines callables that verify the session, parse the request and report `AppError` reasons. */
export class CallableFactory {
  constructor(
    private readonly context: ServerContext,
    private readonly defaultOptions: CallableOptions
  ) {}

  createAuthenticated<Name extends ApiName>(
    name: Name,
    handler: Handler<Name, CallerContext>,
    options: CallableOptions = {}
  ): Callable {
    return this.createCallable(name, options, async (request) => {
      const userId = await this.findSessionUserId(request);
      if (userId === null) {
        throw new AppError('session-expired', `${name} requires a valid session`);
      }
      return handler({ ...this.context, userId }, parseRequest(name, request.data));
    });
  }

  createPublic<Name extends PublicApiName>(
    name: Name,
    handler: Handler<Name, PublicContext>,
    options: CallableOptions = {}
  ): Callable {
    return this.createCallable(name, options, async (request) => {
      const userId = await this.findSessionUserId(request);
      return handler(
        { ...this.context, userId, ipAddress: getIpAddress(request) },
        parseRequest(name, request.data)
      );
    });
  }

  private createCallable(
    name: ApiName,
    options: CallableOptions,
    handleRequest: (request: CallableRequest<unknown>) => Promise<unknown>
  ): Callable {
    const timeoutSeconds = getServerTimeoutSeconds(name);
    return onCall({ ...this.defaultOptions, timeoutSeconds, ...options }, async (request) => {
      try {
        return await handleRequest(request);
      } catch (error) {
        if (!(error instanceof AppError)) logFailure(name, error);
        const { reason, message } =
          error instanceof AppError ? error : new AppError('server-error', `${name} failed`);
        throw new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason });
      }
    });
  }

  /** An ID token stays valid for an hour after revocation, so its `auth_time` is checked too. */
  private async findSessionUserId({ auth }: CallableRequest<unknown>): Promise<string | null> {
    if (!auth) return null;
    const user = await readDocument(getCollection(this.context.firestore, 'users').doc(auth.uid));
    return auth.token.auth_time >= (user?.sessionsRevokedAt ?? 0) ? auth.uid : null;
  }
}

function parseRequest<Name extends ApiName>(name: Name, data: unknown): ApiRequest<Name> {
  const result = API[name].request.safeParse(data);
  if (!result.success) throw new AppError('invalid-request', z.prettifyError(result.error));
  return result.data as ApiRequest<Name>;
}

/** Google's front end appends the peer address; earlier entries are supplied by the client. */
function getIpAddress({ rawRequest }: CallableRequest<unknown>): string {
  return rawRequest.get('x-forwarded-for')?.split(',').pop()?.trim() ?? rawRequest.ip ?? 'unknown';
}
