import { reviewSheet } from '@/domain/import/review';

import { buildList } from '../support/builders';
import {
  buildValidationXml,
  calculateCell,
  getCell,
  importCells,
  importWorkbook,
} from '../support/workbooks';

describe('labels', () => {
  it.each([
    ['the cell to the left', { B2: 'Length:', C2: 1 }, 'Length'],
    ['further left, past a unit', { A2: 'Price', B2: '$', C2: 1 }, 'Price'],
    ['the cell above', { C1: '幅', C2: 1 }, '幅'],
    ['the address when there is no text', { C2: 1 }, 'C2'],
  ])('uses %s', async (_description, cells, expected) => {
    expect(getCell(await importCells({ ...cells, E9: '=C2' }), 'C2')?.label).toBe(expected);
  });

  it('adds the column heading where two labels would be the same', async () => {
    const sheet = await importCells({
      B1: 'Hours',
      C1: 'Rate',
      A2: 'Design',
      B2: 3,
      C2: 90,
      A4: 'Total',
      B4: '=B2*C2',
    });

    expect(reviewSheet(sheet).inputs.map(({ label }) => label)).toEqual([
      'Design · Hours',
      'Design · Rate',
    ]);
  });
});

describe('inputs', () => {
  it.each([
    ['type="decimal"', ['0', '500'], { min: 0, max: 500 }],
    ['type="whole" operator="greaterThan"', ['0'], { min: 1 }],
    ['type="decimal" operator="lessThanOrEqual"', ['9.5'], { max: 9.5 }],
    ['type="list"', ['"1,2,4"'], { options: ['1', '2', '4'] }],
  ])('reads the data validation %s', async (attributes, formulas, expected) => {
    const sheet = await importCells(
      { A1: 2, A2: '=A1' },
      buildValidationXml(`${attributes} sqref="A1"`, ...formulas)
    );

    expect(getCell(sheet, 'A1')).toMatchObject(expected);
  });

  it('reads choices from a range on another sheet', async () => {
    const extraXml = buildValidationXml('type="list" sqref="A1"', 'Lists!$A$1:$A$2');
    const sheet = await importWorkbook({
      Main: { cells: { A1: 'Oak', A2: '=IF(A1="Oak",48,31)' }, extraXml },
      Lists: { cells: { A1: 'Oak', A2: 'Pine' } },
    });

    expect(calculateCell(sheet, 'A2', { A1: 'Pine' })).toBe(31);
  });

  it('offers the texts that formulas compare a cell with', async () => {
    expect(
      getCell(await importCells({ A1: 'No', A2: '=IF($A$1="Yes",1,0)' }), 'A1')?.options
    ).toEqual(['Yes', 'No']);
  });

  it('lets a compared text be left empty, to reach the other branch', async () => {
    expect(
      calculateCell(await importCells({ A1: 'Yes', A2: '=IF(A1="Yes",1,2)' }), 'A2', { A1: '' })
    ).toBe(2);
  });

  it('offers an empty cell that a formula refers to', async () => {
    expect(getCell(await importCells({ A1: 'Discount', B2: '=100-B1' }), 'B1')).toMatchObject({
      role: 'input',
      label: 'Discount',
      required: false,
    });
  });

  it('offers a number that is stored as text', async () => {
    expect(getCell(await importCells({ A1: ' 12.5', A2: '=A1*2' }), 'A1')).toMatchObject({
      role: 'input',
      value: 12.5,
    });
  });

  it.each([
    ['0%', 0.1, '25', 0.25],
    ['h:mm', 0.25, '12:00', 0.5],
    ['m/d/yy h:mm', 46_000.25, '2027-01-09 18:00', 46_396.75],
    ['yyyy-mm-dd', 46_000, '2027-01-09', 46_396],
  ])('reads typed text in the unit of the format %s', async (format, value, text, expected) => {
    expect(
      calculateCell(await importCells({ A1: { value, format }, A2: '=A1' }), 'A2', { A1: text })
    ).toBe(expected);
  });
});

describe('outputs', () => {
  it('selects the final formula that combines the most cells as the main result', async () => {
    expect(
      (
        await importCells({
          A1: 2,
          A2: 3,
          A3: '=A1*A2',
          A4: '=A3*1.25',
          A5: '=A1+1',
          A6: '=IF(A4>9,"High","Low")',
        })
      ).mainCell
    ).toBe('A4');
  });

  it('hides a filled-down run and shows its total', async () => {
    const run = Object.fromEntries(
      buildList(12, (index) => [`A${index + 2}`, `=A${index + 1}*1.1`])
    );

    const { outputs } = reviewSheet(await importCells({ A1: 100, ...run, A15: '=SUM(A2:A13)' }));

    expect(outputs.map(({ cell }) => cell)).toEqual(['A15']);
  });

  it('hides a long table of constants', async () => {
    const table = Object.fromEntries(buildList(200, (index) => [`A${index + 1}`, index]));

    const { inputs } = reviewSheet(
      await importCells({ ...table, C300: 2, C301: '=SUM(A1:A200)*C300' })
    );

    expect(inputs.map(({ cell }) => cell)).toEqual(['C300']);
  });
});
