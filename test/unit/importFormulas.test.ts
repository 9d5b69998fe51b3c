import { zipSync } from 'fflate';

import { buildWorkbook } from '@/dev/seed/workbook';
import { getFixedReferences, reviewSheet } from '@/domain/import/review';
import { assertWorkbookExtension } from '@/domain/import/workbookFile';
import { MAX_UNZIPPED_WORKBOOK_BYTES, MAX_WORKBOOK_BYTES } from '@/domain/limits';

import { buildList } from '../support/builders';
import {
  calculateCell,
  getCell,
  importCells,
  importWorkbook,
  parseFile,
} from '../support/workbooks';

it('gives each row of a filled-down formula its own references', async () => {
  const sheet = await importCells({
    A1: 2,
    B1: { formula: 'A1*$A$1', formulaAttributes: 't="shared" ref="B1:B2" si="0"' },
    A2: 5,
    B2: { formula: '', formulaAttributes: 't="shared" si="0"' },
  });

  expect(getCell(sheet, 'B2')?.expression).toBe('A2*$A$1');
});

it('keeps a cell with a defined name as an input', async () => {
  const sheet = await importWorkbook(
    { 'My sheet': { cells: { A1: 2, A2: '=rate*10' } } },
    { Rate: "'My sheet'!$A$1" }
  );

  expect(calculateCell(sheet, 'A2', { A1: '3' })).toBe(30);
});

describe('other sheets', () => {
  const Main = { cells: { A1: 2, A2: "=A1*'Price list'!B1" } };

  it.each([
    ['a constant', 48],
    ['the stored result of an unsupported formula', { formula: 'VLOOKUP(1,A5:B9,2)', value: 48 }],
    ['a formula without a stored result', '=A1*4'],
    ['a formula whose stored result is a placeholder 0', { formula: 'A1*4', value: 0 }],
  ])('resolves %s', async (_description, B1) => {
    expect(
      calculateCell(await importWorkbook({ Main, 'Price list': { cells: { A1: 12, B1 } } }), 'A2')
    ).toBe(96);
  });

  it('skips text in a range, as on the own sheet', async () => {
    const sheet = await importWorkbook({
      Main: { cells: { A1: '=AVERAGE(Data!A:A)' } },
      Data: { cells: { A1: 'Heading', A2: 2, A4: 4 } },
    });

    expect(calculateCell(sheet, 'A1')).toBe(3);
  });

  it('lists the references that were fixed', async () => {
    expect(
      getFixedReferences(
        reviewSheet(await importWorkbook({ Main, 'Price list': { cells: { B1: 48 } } }))
      )
    ).toEqual(["'Price list'!B1"]);
  });

  it.each([
    [
      'is calculated from an input of this sheet',
      { formula: 'Main!A1*3', value: 6 },
      'external-value-dependent',
    ],
    ['cannot be calculated', '=PMT(1,2,3)', 'external-value-missing'],
  ])('blocks a reference to a cell that %s', async (_description, B1, expectedKind) => {
    expect(
      getCell(await importWorkbook({ Main, 'Price list': { cells: { B1 } } }), 'A2')?.problem?.kind
    ).toBe(expectedKind);
  });
});

it('refuses a sheet with more than 5,000 cells before review', async () => {
  const cells = Object.fromEntries(buildList(5001, (index) => [`A${index + 1}`, '=1+1']));

  expect(await importCells(cells)).toMatchObject({ isTooLarge: true, cells: [] });
});

describe('unusable files', () => {
  const validFile = buildWorkbook({ Main: { cells: { A1: '=1' } } });

  it.each([
    ['0 bytes', () => Buffer.alloc(0), 'workbook-empty'],
    ['no content', () => buildWorkbook({ Main: { cells: {} } }), 'workbook-empty'],
    ['CSV text', () => Buffer.from('a,b\n1,2'), 'workbook-damaged'],
    ['a missing end', () => validFile.subarray(0, 400), 'workbook-damaged'],
    [
      'another kind of ZIP archive',
      () => Buffer.from(zipSync({ 'a.txt': new Uint8Array(9) })),
      'workbook-damaged',
    ],
    [
      'encryption',
      () => Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)]),
      'workbook-protected',
    ],
    ['more than 5 MB', () => Buffer.alloc(MAX_WORKBOOK_BYTES + 1), 'workbook-too-large'],
    [
      'more than 60 MB unzipped',
      () =>
        Buffer.from(
          zipSync({ 'a.xml': new Uint8Array(MAX_UNZIPPED_WORKBOOK_BYTES + 1) }, { level: 1 })
        ),
      'workbook-too-large-unzipped',
    ],
  ])('names the cause for a file with %s', async (_description, buildFile, reason) => {
    await expect(parseFile(buildFile())).rejects.toMatchObject({ reason });
  });

  it.each([
    ['old.xls', 'workbook-xls'],
    ['data.CSV', 'workbook-csv'],
    ['plan.numbers', 'workbook-not-xlsx'],
  ])('names the cause for %s', (fileName, reason) => {
    expect(() => assertWorkbookExtension(fileName)).toThrow(expect.objectContaining({ reason }));
  });
});
