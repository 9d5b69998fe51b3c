import type { z } from 'zod';

import { ACCOUNT_API, PUBLIC_API } from './account';
import { MEMBERS_API } from './members';
import { PROJECTS_API } from './projects';
import { SYNC_API } from './sync';

/** The request and response schema of every callable function. */
export const API = { ...SYNC_API, ...PROJECTS_API, ...MEMBERS_API, ...ACCOUNT_API, ...PUBLIC_API };

export type ApiName = keyof typeof API;
export type PublicApiName = keyof typeof PUBLIC_API;

/** A request as the app sends it. */
export type ApiInput<Name extends ApiName> = z.input<(typeof API)[Name]['request']>;
/** A request after the server has parsed it. */
export type ApiRequest<Name extends ApiName> = z.output<(typeof API)[Name]['request']>;
export type ApiResponse<Name extends ApiName> = z.output<(typeof API)[Name]['response']>;

/** Calls a function by name. Rejects with an `AppError`. */
export type CallApi<Names extends ApiName = ApiName> = <Name extends Names>(
  name: Name,
  request: ApiInput<Name>
) => Promise<ApiResponse<Name>>;
