import type { CollectionReference, Query } from 'firebase-admin/firestore';

import { hasEntityEverHeldData } from '@/domain/definition/publish';
import type { Definition, EntityType } from '@/domain/definition/schema';
import { getEntityPluralLabel } from '@/domain/definition/selectors';
import type { Project } from '@/domain/projects/project';
import type { DecimalSeparator } from '@/domain/records/typedNumber';

import { getProjectCollection, queryHistory, readDocumentsById } from '../core/collections';
import type { ServerContext } from '../core/context';
import { type CsvRow, formatCsv } from './csv';
import { createFileNamer, getPhotoPath } from './fileNames';
import type { RowFormatter } from './rows';
import type { ZipWriter } from './zipWriter';

const ROW_PAGE_SIZE = 2000;
const PHOTO_PAGE_SIZE = 10;

export interface ProjectExport {
  context: ServerContext;
  project: Project;
  definition: Definition;
  directory: string;
  formatter: RowFormatter;
  decimalSeparator: DecimalSeparator;
  zip: ZipWriter;
}

/** One CSV file, or the photos, of a project. */
export interface ExportSection {
  key: string;
  /** Writes the documents after `lastDocumentId`, and yields the id of each once it is written. */
  writeDocuments: (lastDocumentId: string | null) => AsyncGenerator<string>;
}

type RecordTitles = Map<string, CsvRow[number]>;

export function listSections(projectExport: ProjectExport): ExportSection[] {
  const { project, definition } = projectExport;
  const createFileName = createFileNamer(['history']);
  const titles: RecordTitles = new Map();
  const recordSections = definition.entityTypes
    .filter(({ key, archived }) => !archived || hasEntityEverHeldData(project, key))
    .map((entityType): ExportSection => {
      const fileName = `${createFileName(getEntityPluralLabel(entityType))}.csv`;
      return {
        key: `records/${entityType.key}`,
        writeDocuments: (lastId) =>
          writeRecords(projectExport, { entityType, fileName, titles }, lastId),
      };
    });
  return [
    ...recordSections,
    { key: 'history', writeDocuments: (lastId) => writeHistory(projectExport, titles, lastId) },
    { key: 'photos', writeDocuments: (lastId) => writePhotos(projectExport, lastId) },
  ];
}

async function* writeRecords(
  { context, project, directory, formatter, decimalSeparator, zip }: ProjectExport,
  {
    entityType,
    fileName,
    titles,
  }: { entityType: EntityType; fileName: string; titles: RecordTitles },
  lastId: string | null
): AsyncGenerator<string> {
  zip.startFile(`${directory}/${fileName}`);
  zip.appendContent(
    formatCsv([formatter.getRecordHeader(entityType)], decimalSeparator, { isFileStart: true })
  );

  const collection = getProjectCollection(context.firestore, project.id, 'records');
  const query = collection.where('entityKey', '==', entityType.key).orderBy('createdAt');
  for await (const page of readPages(collection, query.limit(ROW_PAGE_SIZE), lastId)) {
    for (const record of page) {
      titles.set(record.id, formatter.getRecordTitle(record));
      if (!record.deleted) {
        zip.appendContent(
          formatCsv([formatter.getRecordRow(entityType, record)], decimalSeparator)
        );
      }
      yield record.id;
    }
  }
}

async function* writeHistory(
  { context, project, directory, formatter, decimalSeparator, zip }: ProjectExport,
  titles: RecordTitles,
  lastId: string | null
): AsyncGenerator<string> {
  zip.startFile(`${directory}/history.csv`);
  zip.appendContent(
    formatCsv([formatter.getHistoryHeader()], decimalSeparator, { isFileStart: true })
  );

  const { firestore } = context;
  const collection = getProjectCollection(firestore, project.id, 'history');
  for await (const page of readPages(
    collection,
    queryHistory(firestore, project.id).limit(ROW_PAGE_SIZE),
    lastId
  )) {
    // The titles of records that an earlier part exported are not in memory.
    const missingIds = page
      .map(({ recordId }) => recordId)
      .filter((recordId) => !titles.has(recordId));
    const records = await readDocumentsById(
      getProjectCollection(firestore, project.id, 'records'),
      missingIds
    );
    for (const record of records.values()) titles.set(record.id, formatter.getRecordTitle(record));

    for (const document of page) {
      zip.appendContent(
        formatCsv(
          formatter.getHistoryRows(document, titles.get(document.recordId) ?? null),
          decimalSeparator
        )
      );
      yield document.id;
    }
  }
}

async function* writePhotos(
  { context, project, directory, zip }: ProjectExport,
  lastId: string | null
): AsyncGenerator<string> {
  const collection = getProjectCollection(context.firestore, project.id, 'photos');
  for await (const page of readPages(collection, collection.limit(PHOTO_PAGE_SIZE), lastId)) {
    for (const photo of page) {
      zip.startFile(`${directory}/${getPhotoPath(photo.id)}`, { isCompressed: false });
      zip.appendContent(photo.jpeg);
      yield photo.id;
    }
  }
}

/** Repeats `pageQuery` from after the document `lastId` of `collection` until it returns nothing. */
async function* readPages<Data>(
  collection: CollectionReference<object>,
  pageQuery: Query<Data>,
  lastId: string | null
): AsyncGenerator<Data[]> {
  const firstQuery =
    lastId === null ? pageQuery : pageQuery.startAfter(await collection.doc(lastId).get());
  let { docs } = await firstQuery.get();
  while (docs.length > 0) {
    yield docs.map((snapshot) => snapshot.data());
    ({ docs } = await pageQuery.startAfter(docs.at(-1)).get());
  }
}
