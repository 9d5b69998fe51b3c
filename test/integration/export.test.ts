import { randomBytes } from 'node:crypto';

import { SeedProject } from '@/dev/seed/seedProject';
import { removeField } from '@/domain/definition/edits';
import { MAX_EXPORT_PART_BYTES } from '@/domain/limits';
import type { FieldValues } from '@/domain/records/schema';
import { revokeMembership } from '@/functions/src/members/memberships';
import { uploadPhoto } from '@/functions/src/sync/uploadPhoto';

import { createTeam, readHistory, serverContext, type Team } from '../support/backend';
import { buildDefinition, buildList, JPEG_BASE64, TICKET } from '../support/builders';
import { exportFiles, exportPart, parseCsv } from '../support/exports';

const TICKETS_PATH = 'Repair desk/Tickets.csv';
const HISTORY_PATH = 'Repair desk/history.csv';

let team: Team;
beforeEach(async () => {
  team = await createTeam();
});

const createTicket = (values: FieldValues = {}) =>
  team.project.createRecord(team.editor, 'ticket', { summary: 'Leak', ...values });
const removeEditor = () =>
  revokeMembership(team.project.getCallerContext(), {
    projectId: team.projectId,
    membershipId: team.editor.id,
  });
const exportRows = async (path: string) => parseCsv((await exportFiles(team.owner))[path]);

function addPhoto(photoId: string, jpegBase64: string) {
  return uploadPhoto(team.project.getCallerContext(), {
    userId: team.owner.id,
    projectId: team.projectId,
    photoId,
    jpegBase64,
  });
}

it('gives a viewer a CSV per entity type, the history and the definition', async () => {
  expect(Object.keys(await exportFiles(team.viewer))).toEqual([
    'Repair desk/definition.json',
    TICKETS_PATH,
    'Repair desk/Equipment.csv',
    HISTORY_PATH,
  ]);
});

it('omits a project from which the user was removed', async () => {
  await removeEditor();

  expect(await exportFiles(team.editor)).toEqual({});
});

it.each([TICKETS_PATH, HISTORY_PATH])('writes %s in UTF-8 with a byte-order mark', async (path) => {
  await createTicket({ summary: 'Åsa 冷凍庫 냉동고' });

  expect((await exportFiles(team.owner))[path]?.toString('utf8')).toMatch(
    /^\ufeff.*Åsa 冷凍庫 냉동고/s
  );
});

it('keeps the columns apart for a decimal-comma user', async () => {
  const notes = 'one; "two"\nthree';
  await createTicket({ parts_cost: 12.5, notes });

  const files = await exportFiles(team.owner, { decimalSeparator: ',' });

  expect(parseCsv(files[TICKETS_PATH], ';')).toMatchObject([
    { 'Parts cost': '12,5', Notes: notes, Status: 'New' },
  ]);
});

it('keeps formula-like text as text and a negative number as a number', async () => {
  await createTicket({ notes: '=1+1', temperature: -5 });

  expect(await exportRows(TICKETS_PATH)).toMatchObject([
    { Notes: "'=1+1", 'Temperature (°C)': '-5' },
  ]);
});

it('gives unsafe and colliding names safe, distinct paths', async () => {
  const definition = {
    entityTypes: [{ ...TICKET, key: 'history', pluralLabel: 'History' }],
    calculators: [],
  };
  await removeEditor();
  for (const name of ['../a/b', '..\\a\\b']) {
    await SeedProject.createPublished(serverContext, team.editor, name, definition);
  }

  const csvPaths = Object.keys(await exportFiles(team.editor)).filter((path) =>
    path.endsWith('.csv')
  );

  expect(csvPaths).toEqual([
    '_a_b/History (2).csv',
    '_a_b/history.csv',
    '_a_b (2)/History (2).csv',
    '_a_b (2)/history.csv',
  ]);
});

it('names a removed member', async () => {
  await createTicket({ technician: team.editor.id });

  await removeEditor();

  expect(await exportRows(HISTORY_PATH)).toContainEqual(
    expect.objectContaining({ Who: 'Jonas Okafor', 'New value': 'Jonas Okafor' })
  );
});

it('lists a deleted record only in the history', async () => {
  await team.project.changeRecord(team.owner, await createTicket(), { isDelete: true });

  expect(await exportRows(TICKETS_PATH)).toEqual([]);
  expect((await exportRows(HISTORY_PATH)).at(-1)).toMatchObject({
    Record: 'Leak',
    Change: 'Deleted',
  });
});

it('includes a removed field only if it held data', async () => {
  await createTicket({ notes: 'Kept' });

  await team.project.publishDefinition(
    buildDefinition(removeField(removeField(TICKET, 'notes'), 'photo'))
  );

  const [row] = await exportRows(TICKETS_PATH);
  expect(Object.entries(row!).filter(([header]) => /Notes|Photo/.test(header))).toEqual([
    ['Notes (archived)', 'Kept'],
  ]);
});

it('includes each photo at the path that its record names', async () => {
  await addPhoto('crack', JPEG_BASE64);
  await createTicket({ photo: 'crack' });

  const files = await exportFiles(team.owner);

  expect(files[`Repair desk/${parseCsv(files[TICKETS_PATH])[0]?.Photo}`]?.toString('base64')).toBe(
    JPEG_BASE64
  );
});

it('continues in a second part after 20 MB', async () => {
  const photoIds = buildList(32, (index) => `photo${index + 10}`);
  for (const photoId of photoIds) await addPhoto(photoId, randomBytes(700_000).toString('base64'));

  const first = await exportPart(team.owner);
  const second = await exportPart(team.owner, { cursor: first.nextCursor });

  expect(first.byteCount).toBeLessThanOrEqual(MAX_EXPORT_PART_BYTES);
  expect(
    [first, second]
      .flatMap(({ files }) => Object.keys(files))
      .filter((path) => path.endsWith('.jpg'))
  ).toEqual(photoIds.map((id) => `Repair desk/photos/${id}.jpg`));
});

it('continues the history of a later part with a header and record titles', async () => {
  await createTicket({ summary: 'First' });
  await createTicket({ summary: 'Second' });
  const lastDocumentId = (await readHistory(team.projectId))[0]!.id;

  const files = await exportFiles(team.owner, {
    cursor: { partNumber: 2, projectId: team.projectId, sectionKey: 'history', lastDocumentId },
  });

  expect(parseCsv(files[HISTORY_PATH]).map((row) => row.Record)).toEqual(['Second', 'Second']);
});
