import fc from 'fast-check';

import {
  DEFAULT_LIST_OPTIONS,
  type ListOptions,
  SORT_BY_LAST_CHANGE,
  SORT_BY_STATUS,
} from '@/domain/list/options';
import { sumFieldValues } from '@/domain/list/summary';
import type { FieldValues, RecordDocument } from '@/domain/records/schema';
import { RecordListModel } from '@/stores/recordListModel';
import { LocalRecords } from '@/sync/localRecords';

import { buildItem, buildList, buildRecord, TICKET } from '../support/builders';

const context = {
  entityType: TICKET,
  userId: 'maya',
  locale: 'en',
  getUserName: (id: string) => (id === 'maya' ? 'Maya Lind' : 'Jonas Okafor'),
};

function createSource(valuesList: FieldValues[]) {
  const documents = new Map<string, RecordDocument>(
    valuesList.map((values, index) => [
      `r${index}`,
      buildRecord({ id: `r${index}`, values, sequenceNumber: index + 1 }),
    ])
  );
  const source = new LocalRecords(
    { getDocument: (id) => documents.get(id), getDocuments: () => [...documents.values()] },
    { userId: 'maya', getInitialStatusKey: () => 'new' }
  );
  return { source, documents };
}

function listValues(valuesList: FieldValues[], options: Partial<ListOptions>) {
  return new RecordListModel(createSource(valuesList).source, context)
    .getSnapshot({ ...DEFAULT_LIST_OPTIONS, ...options })
    .rows.map(({ values }) => values);
}

describe('search', () => {
  const match = {
    summary: 'Call Åsa',
    notes: '冷凍庫 repair',
    technician: 'maya',
    parts_cost: 12.5,
  };

  it.each(['asa', 'ÅSA', 'A\u030asa', 'repair call', '冷凍', 'lind', '12,5'])(
    'finds the record with %j',
    (searchText) => {
      expect(listValues([match, { summary: 'Other' }], { searchText })).toEqual([match]);
    }
  );

  it('treats pattern characters as text', () => {
    expect(listValues([match], { searchText: '.*' })).toEqual([]);
  });
});

it('filters the records that are assigned to the user', () => {
  expect(
    listValues([{ technician: 'maya' }, { technician: 'jonas' }, {}], { isAssignedToMe: true })
  ).toEqual([{ technician: 'maya' }]);
});

it('ignores a remembered filter whose status no longer exists', () => {
  expect(listValues([{}, {}], { statusKey: 'removed' })).toHaveLength(2);
});

it.each([
  ['choices by option order', 'priority', false, ['Low', 'Medium', 'High', null]],
  ['empty values last when descending', 'parts_cost', true, [10, 9, 0, null]],
  ['numbers inside text by value', 'summary', false, ['apple', 'Pump 2', 'Pump 10', 'zinc']],
])('sorts %s', (_description, sortKey, isDescending, expected) => {
  const shuffled = [2, 3, 0, 1].map((index) => ({ [sortKey]: expected[index] ?? null }));

  expect(listValues(shuffled, { sortKey, isDescending }).map((values) => values[sortKey])).toEqual(
    expected
  );
});

it('lists an unsent save first although its device time is older', () => {
  const { source } = createSource([{}, {}]);

  source.handleOutboxChange([
    { queueIndex: 1, item: buildItem({ recordId: 'r0', savedAt: '2001-01-01T00:00:00.000Z' }) },
  ]);

  expect(
    new RecordListModel(source, context).getSnapshot(DEFAULT_LIST_OPTIONS).rows.map(({ id }) => id)
  ).toEqual(['r0', 'r1']);
});

it('totals cents without floating-point error', () => {
  expect(
    sumFieldValues(
      buildList(1000, () => buildRecord({ values: { parts_cost: 0.1 } })),
      'parts_cost'
    )
  ).toBe(100);
});

it('equals a rebuilt list after any sequence of changes', () => {
  const changeArbitrary = fc.record({
    index: fc.nat(12),
    priority: fc.constantFrom('Low', 'High', null),
    status: fc.constantFrom('new', 'done'),
    deleted: fc.boolean(),
  });
  const batchesArbitrary = fc.array(
    fc.uniqueArray(changeArbitrary, { selector: ({ index }) => index })
  );
  const optionsArbitrary = fc.record({
    sortKey: fc.constantFrom(SORT_BY_LAST_CHANGE, SORT_BY_STATUS, 'priority'),
    isDescending: fc.boolean(),
    statusKey: fc.constantFrom(null, 'new'),
  });

  fc.assert(
    fc.property(batchesArbitrary, optionsArbitrary, (batches, overrides) => {
      const options = { ...DEFAULT_LIST_OPTIONS, ...overrides };
      const { source, documents } = createSource([]);
      const model = new RecordListModel(source, context);
      model.subscribe(() => undefined);
      model.getSnapshot(options);
      let sequenceNumber = 0;

      for (const batch of batches) {
        const previousRecords = new Map(
          batch.map(({ index }) => [`r${index}`, documents.get(`r${index}`)])
        );
        for (const { index, priority, ...fields } of batch) {
          sequenceNumber += 1;
          documents.set(
            `r${index}`,
            buildRecord({ ...fields, id: `r${index}`, values: { priority }, sequenceNumber })
          );
        }
        source.handleServerChange(previousRecords);
      }

      expect(model.getSnapshot(options).rows).toEqual(
        new RecordListModel(source, context).getSnapshot(options).rows
      );
    }),
    { seed: 3, numRuns: 300 }
  );
});
