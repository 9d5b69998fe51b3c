import { readFileSync } from 'node:fs';

import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '@/dev/addresses';

type Database = ReturnType<RulesTestContext['firestore']>;

const MEMBERS = ['viewer', 'editor', 'owner'];
const ACTORS = ['signed out', 'stranger', 'invited', ...MEMBERS, 'removed', 'revoked session'];
const REVOKED_AT = 1000;
const PROJECT = { ownerId: 'owner', name: 'Repair desk', memberIds: MEMBERS, deletedAt: null };

const DOCUMENTS = {
  'users/owner': { displayName: 'Maya', locale: 'en', sessionsRevokedAt: REVOKED_AT },
  'projects/p': PROJECT,
  'projects/p/records/a': { values: {} },
  'projects/p/history/a': { entries: [] },
  'projects/p/photos/a': { createdBy: 'editor' },
  'projects/p/memberships/editor': { role: 'editor', accepted: true },
  'projects/p/memberships/removed': { role: 'editor', accepted: true, removedAt: '2027' },
  'projects/p/memberships/invitation': {
    role: 'editor',
    accepted: false,
    invitedEmail: 'invited@example.com',
  },
  'projects/p/schemaVersions/live': { publishedAt: '2027' },
  'projects/p/schemaVersions/draft': { publishedAt: null },
  'projects/p/chatMessages/a': { text: 'hello' },
  'projects/deleted': { ...PROJECT, deletedAt: '2027' },
  'projects/deleted/records/a': { values: {} },
  'magicLinkCodes/a': { email: 'owner@example.com' },
  'usageCounters/a': { count: 1 },
};

/** For each document: who may get it, and who may list its whole collection. */
const READERS: [string, string[], string[]][] = [
  ['users/owner', ['owner'], []],
  ['projects/p', MEMBERS, []],
  ['projects/p/records/a', MEMBERS, MEMBERS],
  ['projects/p/history/a', MEMBERS, MEMBERS],
  ['projects/p/photos/a', MEMBERS, MEMBERS],
  ['projects/p/memberships/editor', MEMBERS, ['owner']],
  ['projects/p/memberships/invitation', ['owner'], ['owner']],
  ['projects/p/schemaVersions/live', MEMBERS, ['owner']],
  ['projects/p/schemaVersions/draft', ['owner'], ['owner']],
  ['projects/p/chatMessages/a', ['owner'], ['owner']],
  ['projects/deleted', MEMBERS, []],
  ['projects/deleted/records/a', [], []],
  ['magicLinkCodes/a', [], []],
  ['usageCounters/a', [], []],
];

let environment: RulesTestEnvironment;
const databases = new Map<string, Database>();

function createContext(actor: string) {
  if (actor === 'signed out') return environment.unauthenticatedContext();
  if (actor === 'revoked session') {
    return environment.authenticatedContext('owner', { auth_time: REVOKED_AT - 1 });
  }
  return environment.authenticatedContext(actor, {
    auth_time: REVOKED_AT,
    email: `${actor}@example.com`,
    email_verified: true,
  });
}

/** Runs `operation` as each actor, and returns those whom the rules allow. */
async function findAllowedActors(
  operation: (database: Database, actor: string) => Promise<unknown>
) {
  const allowedActors = [];
  for (const [actor, database] of databases) {
    try {
      await operation(database, actor);
      allowedActors.push(actor);
    } catch (error: any) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedActors;
}

beforeAll(async () => {
  setLogLevel('silent');
  const rules = readFileSync('firebase/firestore.rules', 'utf8');
  environment = await initializeTestEnvironment({
    projectId: 'demo-stepwell-rules',
    firestore: { rules, host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    for (const [path, data] of Object.entries(DOCUMENTS)) await database.doc(path).set(data);
  });
  for (const actor of ACTORS) databases.set(actor, createContext(actor).firestore());
});

afterAll(() => environment.cleanup());

describe.each(READERS)('%s', (path, documentReaders, collectionReaders) => {
  it.each<[string, string[], (database: Database) => Promise<unknown>]>([
    ['read', documentReaders, (database) => database.doc(path).get()],
    ['list', collectionReaders, (database) => database.doc(path).parent.get()],
    [
      'create',
      [],
      (database) => database.doc(path).parent.add(DOCUMENTS[path as keyof typeof DOCUMENTS]),
    ],
    ['update', [], (database) => database.doc(path).update({ extra: true })],
    ['delete', [], (database) => database.doc(path).delete()],
  ])('allows %s to %j', async (_operationName, expected, operation) => {
    expect(await findAllowedActors(operation)).toEqual(expected);
  });
});

it.each<[string, object, string[]]>([
  ['users/owner', { displayName: 'Maya Lind', locale: 'sv' }, ['owner']],
  ['users/owner', { displayName: '名'.repeat(60) }, ['owner']],
  ['users/owner', { plan: 'pro' }, []],
  ['users/owner', { sessionsRevokedAt: 0 }, []],
  ['users/owner', { displayName: ' ' }, []],
  ['users/owner', { locale: 'xx' }, []],
  ['projects/p', { name: 'Workshop' }, ['owner']],
  ['projects/p', { name: 'x'.repeat(61) }, []],
  ['projects/p', { name: 7 }, []],
  ['projects/p', { name: 'Mine', ownerId: 'editor' }, []],
  ['projects/p', { memberIds: [...MEMBERS, 'stranger'] }, []],
  ['projects/deleted', { deletedAt: null }, []],
  ['projects/deleted', { name: 'Workshop' }, []],
  ['projects/p/memberships/editor', { role: 'owner' }, []],
  ['projects/p/memberships/invitation', { accepted: true }, []],
  ['projects/p/history/a', { entries: ['edited'] }, []],
])('allows updating %s with %j to %j', async (path, fields, expected) => {
  expect(await findAllowedActors((database) => database.doc(path).update(fields))).toEqual(
    expected
  );
});

it('lets nobody create their own user document', async () => {
  expect(
    await findAllowedActors((database, actor) =>
      database.doc(`users/${actor}`).set({ displayName: 'New', locale: 'en' })
    )
  ).toEqual([]);
});

it('lets only members list the accepted memberships', async () => {
  expect(
    await findAllowedActors((database) =>
      database.collection('projects/p/memberships').where('accepted', '==', true).get()
    )
  ).toEqual(MEMBERS);
});

it('lets only a user with a valid session list their projects', async () => {
  expect(
    await findAllowedActors((database) =>
      database.collection('projects').where('memberIds', 'array-contains', 'owner').get()
    )
  ).toEqual(['owner']);
});
