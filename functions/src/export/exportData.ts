import type { ApiRequest, ApiResponse } from '@/domain/api';
import type { ExportCursor } from '@/domain/api/account';
import { AppError } from '@/domain/errors';
import type { Locale } from '@/domain/identity';
import { MAX_EXPORT_PART_BYTES, MEGABYTE } from '@/domain/limits';
import type { Project } from '@/domain/projects/project';

import { getCollection, getProjectCollection, readQuery } from '../core/collections';
import type { CallerContext } from '../core/context';
import { getServerText, readCallerLocale } from '../core/serverText';
import { readVersion } from '../projects/versions';
import { createFileNamer } from './fileNames';
import { listSections, type ProjectExport } from './projectSections';
import { RowFormatter } from './rows';
import { ZipWriter } from './zipWriter';

/** Leaves room for the document that crosses the threshold and for the ZIP directory. */
const PART_THRESHOLD_BYTES = MAX_EXPORT_PART_BYTES - MEGABYTE;

type ExportPosition = Omit<ExportCursor, 'partNumber'>;

/** Builds one ZIP part with the projects of the caller, starting at `cursor`. */
export async function exportData(
  context: CallerContext,
  request: ApiRequest<'exportData'>
): Promise<ApiResponse<'exportData'>> {
  const zip = new ZipWriter();
  const stopPosition = await writeProjects(context, request, zip);

  const partNumber = request.cursor?.partNumber ?? 1;
  const partSuffix = stopPosition || partNumber > 1 ? `-part-${partNumber}` : '';
  return {
    fileName: `stepwell-${context.getNow().toISOString().slice(0, 10)}${partSuffix}.zip`,
    zipBase64: zip.finishArchive().toString('base64'),
    nextCursor: stopPosition && { ...stopPosition, partNumber: partNumber + 1 },
  };
}

/** Returns the position at which the part became full, or `null` if everything was written. */
async function writeProjects(
  context: CallerContext,
  request: ApiRequest<'exportData'>,
  zip: ZipWriter
): Promise<ExportPosition | null> {
  const { cursor, decimalSeparator, locale = await readCallerLocale(context) } = request;
  const query = getCollection(context.firestore, 'projects').where(
    'memberIds',
    'array-contains',
    context.userId
  );
  const createDirectoryName = createFileNamer();
  const entries = (await readQuery(query))
    .filter(({ deletedAt }) => deletedAt === null)
    .map((project) => ({ project, directory: createDirectoryName(project.name) }));

  const startIndex = cursor
    ? entries.findIndex(({ project }) => project.id === cursor.projectId)
    : 0;
  if (startIndex === -1) {
    throw new AppError('not-a-member', 'cursor.projectId is not a project of the caller');
  }

  for (const { project, directory } of entries.slice(startIndex)) {
    const projectExport = {
      ...(await readExportSource(context, project, locale)),
      context,
      project,
      directory,
      decimalSeparator,
      zip,
    };
    const stopPosition = await writeProject(
      projectExport,
      project.id === cursor?.projectId ? cursor : null
    );
    if (stopPosition) return stopPosition;
  }
  return null;
}

async function readExportSource(
  context: CallerContext,
  project: Project,
  locale: Locale
): Promise<Pick<ProjectExport, 'definition' | 'formatter'>> {
  const [{ definition }, memberships] = await Promise.all([
    readVersion(context, project.id, project.liveVersionId ?? project.draftVersionId),
    readQuery(getProjectCollection(context.firestore, project.id, 'memberships')),
  ]);
  const userNames = new Map(memberships.map(({ id, displayName }) => [id, displayName]));
  return {
    definition,
    formatter: new RowFormatter(project, definition, userNames, getServerText(locale).export),
  };
}

async function writeProject(
  projectExport: ProjectExport,
  start: ExportPosition | null
): Promise<ExportPosition | null> {
  const { project, definition, directory, zip } = projectExport;
  if (!start) {
    zip.startFile(`${directory}/definition.json`);
    zip.appendContent(
      JSON.stringify(
        { formatVersion: project.formatVersion, name: project.name, ...definition },
        null,
        2
      )
    );
  }

  const sections = listSections(projectExport);
  const startIndex = start ? sections.findIndex(({ key }) => key === start.sectionKey) : 0;
  if (startIndex === -1) {
    throw new AppError('invalid-request', 'cursor.sectionKey is not a section of the project');
  }

  for (const { key, writeDocuments } of sections.slice(startIndex)) {
    for await (const lastDocumentId of writeDocuments(
      key === start?.sectionKey ? start.lastDocumentId : null
    )) {
      if (zip.byteCount >= PART_THRESHOLD_BYTES) {
        return { projectId: project.id, sectionKey: key, lastDocumentId };
      }
    }
  }
  return null;
}
