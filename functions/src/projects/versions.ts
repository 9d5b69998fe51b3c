import type { WriteBatch } from 'firebase-admin/firestore';

import type { Definition } from '@/domain/definition/schema';
import { validateDefinition } from '@/domain/definition/validate';
import { AppError } from '@/domain/errors';
import type { Project, SchemaVersion } from '@/domain/projects/project';

import { getProjectCollection, readDocument, readDocumentsById } from '../core/collections';
import type { ServerContext } from '../core/context';

export type VersionContent = Pick<SchemaVersion, 'id' | 'definition' | 'source'> &
  Partial<SchemaVersion>;

export function findVersion(
  { firestore }: ServerContext,
  projectId: string,
  versionId: string
): Promise<SchemaVersion | undefined> {
  return readDocument(getProjectCollection(firestore, projectId, 'schemaVersions').doc(versionId));
}

export async function readVersion(
  context: ServerContext,
  projectId: string,
  versionId: string
): Promise<SchemaVersion> {
  const version = await findVersion(context, projectId, versionId);
  if (!version) throw new AppError('stale-version', `version ${versionId} does not exist`);
  return version;
}

/** Returns the definitions of those `versionIds` that are or were live. */
export async function readPublishedDefinitions(
  { firestore }: ServerContext,
  projectId: string,
  versionIds: string[]
): Promise<Map<string, Definition>> {
  const versions = await readDocumentsById(
    getProjectCollection(firestore, projectId, 'schemaVersions'),
    versionIds
  );
  return new Map(
    [...versions.values()]
      .filter(({ publishedAt }) => publishedAt !== null)
      .map(({ id, definition }) => [id, definition])
  );
}

/** Adds the next version of a project to `batch`, and returns the fields that make it the draft. */
export function addDraftVersion(
  { firestore, getNow }: ServerContext,
  batch: WriteBatch,
  project: Pick<Project, 'id' | 'versionCount'>,
  content: VersionContent
): Pick<Project, 'draftVersionId' | 'versionCount'> {
  const version: SchemaVersion = {
    projectId: project.id,
    number: project.versionCount + 1,
    parentVersionId: null,
    previousProjectName: null,
    publishedAt: null,
    createdAt: getNow().toISOString(),
    ...content,
  };
  batch.create(
    getProjectCollection(firestore, project.id, 'schemaVersions').doc(version.id),
    version
  );
  return { draftVersionId: version.id, versionCount: version.number };
}

export function assertCurrentDraft(project: Project, versionId: string | null): void {
  if (versionId !== project.draftVersionId) {
    throw new AppError(
      'stale-version',
      `version ${versionId} is not the draft ${project.draftVersionId}`
    );
  }
}

export function assertValidDefinition(definition: Definition): void {
  const issues = validateDefinition(definition);
  if (issues.length > 0) {
    throw new AppError('invalid-definition', issues.map(({ message }) => message).join('; '));
  }
}
