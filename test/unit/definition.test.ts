import { buildField, buildTemplate } from '@/dev/seed/sampleDefinitions';
import { diffDefinitions, summarizeChanges } from '@/domain/definition/diff';
import {
  removeEntityType,
  removeField,
  reorderFields,
  upsertField,
} from '@/domain/definition/edits';
import { buildPublishedDefinition, findBlockingStatuses } from '@/domain/definition/publish';
import { type Definition, type EntityType, keySchema } from '@/domain/definition/schema';
import {
  findTransition,
  getField,
  getStatus,
  requireEntityType,
} from '@/domain/definition/selectors';
import {
  buildTransition,
  removeStatus,
  suggestTransitions,
  upsertStatus,
} from '@/domain/definition/statusEdits';
import { validateDefinition } from '@/domain/definition/validate';

import { buildDefinition, buildList, DEFINITION, TICKET } from '../support/builders';

const REVIEW = { key: 'review', label: 'Review', isInitial: false, isFinal: false };
const buildFields = (count: number, settings = {}) =>
  buildList(count, (index) => buildField(`extra_${index}`, 'Extra', 'text', settings));

describe('validation', () => {
  const buildWithExpression = (expression: string): Definition => ({
    ...DEFINITION,
    calculators: [
      {
        key: 'sum',
        name: 'Sum',
        inputs: [],
        outputs: [{ cell: 'B1', label: 'Total', expression, decimals: 0 }],
      },
    ],
  });

  it.each([
    ['no entity type', { entityTypes: [], calculators: [] }, 'entity-count'],
    [
      'nine entity types',
      {
        entityTypes: buildList(9, (index) => ({ ...TICKET, key: `type_${index}` })),
        calculators: [],
      },
      'entity-count',
    ],
    [
      '41 fields',
      buildDefinition({ fields: [...TICKET.fields, ...buildFields(32)] }),
      'field-count',
    ],
    [
      'a repeated field key',
      buildDefinition({ fields: [...TICKET.fields, getField(TICKET, 'notes')] }),
      'duplicate-key',
    ],
    ['an unknown title field', buildDefinition({ titleField: 'missing' }), 'title-field'],
    [
      'a choice without options',
      buildDefinition(upsertField(TICKET, buildField('size', 'Size', 'choice'))),
      'no-options',
    ],
    [
      'a minimum above the maximum',
      buildDefinition(
        upsertField(TICKET, buildField('size', 'Size', 'number', { min: 2, max: 1 }))
      ),
      'min-above-max',
    ],
    [
      'one status',
      buildDefinition({
        statuses: [{ ...REVIEW, isInitial: true, isFinal: true }],
        transitions: [],
      }),
      'status-count',
    ],
    [
      '13 statuses',
      buildDefinition({
        statuses: [
          ...TICKET.statuses,
          ...buildList(9, (index) => ({ ...REVIEW, key: `step_${index}` })),
        ],
      }),
      'status-count',
    ],
    [
      'two initial statuses',
      buildDefinition({ statuses: [...TICKET.statuses, { ...REVIEW, isInitial: true }] }),
      'initial-status',
    ],
    [
      'no final status',
      buildDefinition({
        statuses: TICKET.statuses.map((status) => ({ ...status, isFinal: false })),
      }),
      'final-status',
    ],
    [
      'a transition to an unknown status',
      buildDefinition({ transitions: [...TICKET.transitions, buildTransition('new', 'missing')] }),
      'transition',
    ],
    [
      'an unreachable status',
      buildDefinition(upsertStatus(TICKET, REVIEW, [buildTransition('review', 'done')])),
      'unreachable-status',
    ],
    [
      'a status without a path to a final one',
      buildDefinition(upsertStatus(TICKET, REVIEW, [buildTransition('new', 'review')])),
      'no-path-to-final',
    ],
    ['a formula that does not parse', buildWithExpression('1+'), 'formula'],
    ['a formula that reads an unknown cell', buildWithExpression('A9'), 'formula'],
  ])('reports %s', (_description, definition, expectedCode) => {
    expect(validateDefinition(definition).map(({ code }) => code)).toEqual([expectedCode]);
  });

  it('does not count archived fields toward the limit', () => {
    expect(
      validateDefinition(
        buildDefinition({ fields: [...TICKET.fields, ...buildFields(40, { archived: true })] })
      )
    ).toEqual([]);
  });

  it.each(['constructor', '__proto__', 'Due', 'a/b', ''])('refuses the key %j', (key) => {
    expect(keySchema.safeParse(key).success).toBe(false);
  });
});

describe('publishing', () => {
  const publishTicket = (ticket: EntityType, live = DEFINITION) =>
    buildPublishedDefinition(buildDefinition(ticket), live);
  const getFields = (definition: Definition, label: string) =>
    requireEntityType(definition, 'ticket').fields.filter((field) => field.label === label);

  it('archives a removed field', () => {
    expect(getFields(publishTicket(removeField(TICKET, 'notes')), 'Notes')).toMatchObject([
      { key: 'notes', archived: true },
    ]);
  });

  it('keeps the key of a field whose type stays compatible', () => {
    expect(
      getFields(publishTicket(upsertField(TICKET, buildField('notes', 'Notes', 'text'))), 'Notes')
    ).toMatchObject([{ key: 'notes', archived: false }]);
  });

  it('replaces a retyped field with a new one', () => {
    expect(
      getFields(publishTicket(upsertField(TICKET, buildField('notes', 'Notes', 'date'))), 'Notes')
    ).toMatchObject([
      { key: 'notes_2', type: 'date', archived: false },
      { key: 'notes', type: 'longText', archived: true },
    ]);
  });

  it('never reuses the key of an archived field', () => {
    const live = publishTicket(removeField(TICKET, 'notes'));

    expect(getFields(publishTicket(TICKET, live), 'Notes').map(({ key }) => key)).toEqual([
      'notes_2',
      'notes',
    ]);
  });

  it('links a calculator to the new key of a retyped field', () => {
    const published = publishTicket(
      upsertField(TICKET, buildField('parts_cost', 'Parts cost', 'text'))
    );

    expect(published.calculators[0]?.inputs[2]?.fieldKey).toBe('parts_cost_2');
  });

  it('archives a removed entity type', () => {
    expect(
      requireEntityType(
        buildPublishedDefinition(removeEntityType(DEFINITION, 'asset'), DEFINITION),
        'asset'
      ).archived
    ).toBe(true);
  });

  it('keeps the label of a removed status for history', () => {
    expect(
      getStatus(
        requireEntityType(publishTicket(removeStatus(TICKET, 'waiting')), 'ticket'),
        'waiting'
      ).label
    ).toBe('Waiting');
  });

  it('counts the records in a removed status', () => {
    expect(
      findBlockingStatuses(publishTicket(removeStatus(TICKET, 'waiting')), {
        ticket: { waiting: 3, new: 5 },
      })
    ).toMatchObject([{ status: { key: 'waiting' }, recordCount: 3 }]);
  });
});

describe('diff', () => {
  const describeChanges = (ticket: EntityType) =>
    summarizeChanges(diffDefinitions(DEFINITION, buildDefinition(ticket))).map(
      ({ action, subject, key }) => `${action} ${subject} ${key}`
    );

  it.each(
    [
      [upsertField(TICKET, buildField('site', 'Site', 'text')), 'added field site'],
      [upsertField(TICKET, { ...getField(TICKET, 'notes'), label: 'Log' }), 'renamed field notes'],
      [
        upsertField(TICKET, { ...getField(TICKET, 'notes'), required: true }),
        'changed field notes',
      ],
      [removeField(TICKET, 'notes'), 'removed field notes'],
      [upsertStatus(TICKET, REVIEW, suggestTransitions(TICKET, 'review')), 'added status review'],
      [
        { ...TICKET, transitions: [...TICKET.transitions, buildTransition('new', 'done')] },
        'added transition new/done',
      ],
    ].map(([ticket, expected]) => ({ ticket: ticket as EntityType, expected }))
  )('reports only: $expected', ({ ticket, expected }) => {
    expect(describeChanges(ticket)).toEqual([expected]);
  });
});

describe('direct edits', () => {
  it.each(['new', 'in_progress', 'waiting'])(
    'leaves a valid flow after removing the status %s',
    (statusKey) => {
      expect(validateDefinition(buildDefinition(removeStatus(TICKET, statusKey)))).toEqual([]);
    }
  );

  it('keeps an approval owner-only when the status before it is removed', () => {
    const request = removeStatus(
      requireEntityType(buildTemplate('approvals'), 'request'),
      'submitted'
    );

    expect(findTransition(request, 'draft', 'approved')?.allowedRoles).toEqual(['owner']);
  });

  it('selects another title when the title field is removed', () => {
    expect(removeField(TICKET, 'summary').titleField).toBe('priority');
  });

  it('unlinks a calculator from a removed entity type', () => {
    expect(validateDefinition(removeEntityType(DEFINITION, 'ticket'))).toEqual([]);
  });

  it('moves the listed fields first', () => {
    expect(
      reorderFields(TICKET, ['notes'])
        .fields.slice(0, 2)
        .map(({ key }) => key)
    ).toEqual(['notes', 'summary']);
  });
});
