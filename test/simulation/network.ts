import { setTimeout as sleep } from 'node:timers/promises';

import { API } from '@/domain/api';
import { removeUndefinedProperties } from '@/domain/json';
import type { Project } from '@/domain/projects/project';
import { readProject } from '@/functions/src/core/access';
import { getProjectCollection, readQuery } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { readVersion } from '@/functions/src/projects/versions';
import { pullChanges } from '@/functions/src/sync/pullChanges';
import { pushOutbox } from '@/functions/src/sync/pushOutbox';
import { uploadPhoto } from '@/functions/src/sync/uploadPhoto';
import type { SyncTransport } from '@/sync/ports';

import { type Interceptor, UNREACHABLE_ERROR } from '../support/testDevice';
import type { NetworkFault } from './scenario';

const HANDLERS = { pushOutbox, pullChanges, uploadPhoto };
const DELAY_MS = 60;

/** Connects devices to the real handlers, which run in this process against the Firestore emulator. */
export class SimulatedNetwork {
  private readonly listeners = new Set<(projects: Project[]) => void>();
  private readonly activeRequests = new Set<Promise<unknown>>();

  constructor(
    private readonly context: ServerContext,
    private readonly projectId: string
  ) {}

  createTransport(userId: string): SyncTransport {
    const { context, projectId } = this;
    const rejectUnused = () =>
      Promise.reject(new Error('the simulation does not use this request'));
    return {
      callApi: (name, request) =>
        this.trackRequest(
          HANDLERS[name]({ ...context, userId }, API[name].request.parse(request) as never).then(
            removeUndefinedProperties
          )
        ) as never,
      watchProjects: (onProjects) => {
        this.listeners.add(onProjects);
        return () => this.listeners.delete(onProjects);
      },
      fetchVersion: (_projectId, versionId) => readVersion(context, projectId, versionId),
      fetchMemberships: () =>
        readQuery(getProjectCollection(context.firestore, projectId, 'memberships')),
      fetchChatMessages: () =>
        readQuery(getProjectCollection(context.firestore, projectId, 'chatMessages')),
      fetchProject: rejectUnused,
      fetchHistory: rejectUnused,
      fetchPhoto: rejectUnused,
    };
  }

  /** Creates an interceptor that applies and removes the first of `faults` on each call. */
  createInterceptor(faults: NetworkFault[]): Interceptor {
    return async (send) => {
      switch (faults.shift()) {
        case 'loseRequest':
          throw UNREACHABLE_ERROR;
        case 'loseResponse':
          await send();
          throw UNREACHABLE_ERROR;
        case 'duplicate':
          return (await Promise.all([send(), send()]))[1];
        case 'delayRequest':
          // The device gives up, and the request arrives after later ones.
          void this.trackRequest(sleep(DELAY_MS).then(send));
          throw UNREACHABLE_ERROR;
        case 'delayResponse':
          return send().finally(() => sleep(DELAY_MS));
        default:
          return send();
      }
    };
  }

  /** Does what the Firestore listener does. */
  async broadcastProject() {
    const project = (await readProject(this.context, this.projectId))!;
    for (const listener of this.listeners) listener([project]);
  }

  async waitUntilIdle() {
    while (this.activeRequests.size > 0) await Promise.all(this.activeRequests);
  }

  private trackRequest<Result>(request: Promise<Result>) {
    const settled: Promise<unknown> = Promise.allSettled([request]).then(() =>
      this.activeRequests.delete(settled)
    );
    this.activeRequests.add(settled);
    return request;
  }
}
