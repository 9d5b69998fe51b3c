import { setTimeout as sleep } from 'node:timers/promises';

import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';

import { AppError } from '@/domain/errors';
import type { Project } from '@/domain/projects/project';

import { getCollection } from './collections';
import type { ServerContext } from './context';

const MAX_ATTEMPT_COUNT = 30;
const BASE_RETRY_DELAY_MS = 20;
const MAX_RETRY_DELAY_MS = 1000;
const CONTENTION_CODES: unknown[] = [
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.ABORTED,
];

export interface ProjectChange<Result> {
  result: Result;
  /** The changed fields of the project document, or `null` to commit nothing. */
  update: Partial<Project> | null;
}

/**
 * Commits `batch` and the project update atomically, provided that the project document has not
 * changed since `prepareChange` received it; otherwise runs `prepareChange` again. Every write to
 * an existing project goes through here, which serializes them without Firestore's locks.
 */
export async function commitProjectChange<Result>(
  { firestore, getNow }: ServerContext,
  projectId: string,
  prepareChange: (
    project: Project | undefined,
    batch: WriteBatch,
    attemptCount: number
  ) => Promise<ProjectChange<Result>> | ProjectChange<Result>
): Promise<Result> {
  const reference = getCollection(firestore, 'projects').doc(projectId);
  for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount += 1) {
    const snapshot = await reference.get();
    const project = snapshot.data();
    const batch = firestore.batch();
    const { result, update } = await prepareChange(project, batch, attemptCount);
    if (!project || !update) return result;

    const fields = { ...update, revision: project.revision + 1, updatedAt: getNow().toISOString() };
    batch.update(reference, fields, { lastUpdateTime: snapshot.updateTime });
    try {
      await batch.commit();
      return result;
    } catch (error) {
      if (!isContentionError(error)) throw error;
      await sleep(
        Math.random() * Math.min(BASE_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS)
      );
    }
  }
  throw new AppError(
    'server-error',
    `project ${projectId} is still contended after ${MAX_ATTEMPT_COUNT} attempts`
  );
}

function isContentionError(error: unknown): boolean {
  return CONTENTION_CODES.includes(getErrorCode(error));
}

/** Returns the `code` of a Firestore, Auth or SMTP error. */
export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

/** Resolves to false, instead of rejecting, if the document of a create already exists. */
export async function tryCreate(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    if (getErrorCode(error) === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}
