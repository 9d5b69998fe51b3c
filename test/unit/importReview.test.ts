import { buildTemplate } from '@/dev/seed/sampleDefinitions';
import { computeResultValues } from '@/domain/calculator/linkedRecord';
import { diffDefinitions } from '@/domain/definition/diff';
import { removeField, upsertEntityType, upsertField } from '@/domain/definition/edits';
import { definitionSchema, EMPTY_DEFINITION, type EntityType } from '@/domain/definition/schema';
import { getField, requireEntityType } from '@/domain/definition/selectors';
import { validateDefinition } from '@/domain/definition/validate';
import { buildCalculator, convertToSheet } from '@/domain/import/calculator';
import { addImportedCalculator, reviseCalculator } from '@/domain/import/linkedEntityType';
import { getCellConnections, reviewSheet, updateCells } from '@/domain/import/review';
import type { Sheet, SheetCell } from '@/domain/import/sheet';
import appText from '@/locales/en/app.json';

import { buildList } from '../support/builders';
import { calculateCell, convertToCalculator, importCells } from '../support/workbooks';

const getLabels = (cells: Pick<SheetCell, 'label'>[]) => cells.map(({ label }) => label);
const importDefinition = (sheet: Sheet) =>
  addImportedCalculator(
    EMPTY_DEFINITION,
    convertToCalculator(sheet),
    { ...appText.import.resultType, language: 'en' },
    'USD'
  );

function editBudgetItem(edit: (item: EntityType) => EntityType) {
  const budget = buildTemplate('budget');
  return upsertEntityType(budget, edit(requireEntityType(budget, 'item')));
}

describe('a record whose design was edited after the link', () => {
  const record = { entityKey: 'item', values: { quantity: 1, unit_price: 10, planned_cost: 10 } };

  it("is recomputed from a value that only the field's wider limit allows", () => {
    const definition = editBudgetItem((item) =>
      upsertField(item, { ...getField(item, 'tax_rate'), max: 300 })
    );

    expect(computeResultValues(definition, record, { tax_rate: 200 }).planned_cost).toBe(30);
  });

  it('loses a stale result when it no longer stores every input', () => {
    const definition = editBudgetItem((item) => removeField(item, 'tax_rate'));

    expect(computeResultValues(definition, record, { quantity: 2 }).planned_cost).toBeNull();
  });
});

describe('an unsupported cell', () => {
  let sheet: Sheet;
  beforeAll(async () => {
    sheet = await importCells({
      A1: 'Loan',
      B1: 1000,
      A2: 'Rate',
      B2: 0.01,
      A3: 'Payment',
      B3: { formula: 'PMT(B2,12,-B1)', value: 88.85 },
      A4: 'Interest',
      B4: '=B3*12-B1',
    });
  });

  it('blocks the import', () => {
    expect(getLabels(reviewSheet(sheet).blockingCells)).toEqual(['Payment']);
  });

  it('names the inputs and results that a fix disconnects', () => {
    const { upstreamInputs, downstreamOutputs } = getCellConnections(reviewSheet(sheet), ['B3']);

    expect([getLabels(upstreamInputs), getLabels(downstreamOutputs)]).toEqual([
      ['Loan', 'Rate'],
      ['Interest'],
    ]);
  });

  it('gives no result from its stored value once it is an input', () => {
    expect(calculateCell(updateCells(sheet, ['B3'], { role: 'input' }), 'B4')).toBeUndefined();
  });

  it('leaves out an input that only it used', () => {
    expect(
      getLabels(convertToCalculator(updateCells(sheet, ['B3'], { role: 'input' })).inputs)
    ).toEqual(['Loan', 'Payment']);
  });

  it('takes its dependent results with it when it is removed', () => {
    expect(reviewSheet(updateCells(sheet, ['B3'], { role: 'removed' })).outputs).toEqual([]);
  });
});

describe('the linked entity type', () => {
  let sheet: Sheet;
  beforeAll(async () => {
    sheet = await importCells({
      A1: 'Price',
      B1: { value: 200, format: '#,##0.00 [$€-407]' },
      A2: 'Tax',
      B2: { value: 0.25, format: '0%' },
      A3: 'Total',
      B3: { formula: 'B1*(1+B2)', format: '0.00' },
      A4: 'Size',
      B4: '=IF(B3>500,"Large","Small")',
    });
  });

  it('has a field of the matching type for each cell', () => {
    expect(importDefinition(sheet).entityTypes[0]?.fields).toMatchObject([
      { label: 'Name', type: 'text' },
      { label: 'Price', type: 'currency', currencyCode: 'EUR' },
      { label: 'Tax (%)', type: 'number' },
      { label: 'Total', type: 'number' },
      { label: 'Size', type: 'text' },
    ]);
  });

  it("recomputes the results when a record's input is edited", () => {
    const record = { entityKey: 'quote', values: { cell_b1: 200, cell_b2: 25 } };

    expect(computeResultValues(importDefinition(sheet), record, { cell_b1: 1000 })).toEqual({
      cell_b3: 1250,
      cell_b4: 'Large',
    });
  });

  it('keeps the key of a field whose label is corrected in a reopened review', () => {
    const definition = importDefinition(sheet);
    const reopened = updateCells(convertToSheet(definition.calculators[0]!), ['B1'], {
      label: 'Net price',
    });

    const changes = diffDefinitions(
      definition,
      reviseCalculator(definition, convertToCalculator(reopened), 'USD')
    );

    expect(changes.filter(({ subject }) => subject === 'field')).toMatchObject([
      { action: 'renamed', key: 'cell_b1' },
    ]);
  });

  it('stays valid for a calculator with more cells than an entity type has fields', async () => {
    const cells = Object.fromEntries(buildList(60, (index) => [`A${index * 2 + 1}`, index]));

    const definition = importDefinition(await importCells({ ...cells, C200: '=SUM(A1:A150)' }));

    expect(validateDefinition(definitionSchema.parse(definition))).toEqual([]);
  });
});

it("keeps the owner's field edits when a calculator is reopened and saved", () => {
  const template = editBudgetItem((item) =>
    upsertField(item, { ...getField(item, 'quantity'), label: 'Count', max: 9 })
  );
  const calculator = template.calculators[0]!;

  const revised = reviseCalculator(
    template,
    buildCalculator(reviewSheet(convertToSheet(calculator)), calculator),
    'EUR'
  );

  expect(revised.entityTypes).toEqual(template.entityTypes);
});
