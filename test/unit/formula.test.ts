import fc from 'fast-check';

import { compileProgram, runProgram } from '@/domain/formula/program';
import { type CellValue, FormulaError } from '@/domain/formula/values';

import { buildList } from '../support/builders';

function evaluateFormula(expression: string, constants: Record<string, CellValue> = {}) {
  const cells = Object.entries(constants).map(([cell, value]) => ({ cell, value }));
  const result = runProgram(compileProgram([...cells, { cell: 'Z1', expression }])).get('Z1');
  return result instanceof FormulaError ? result.code : result;
}

it.each([
  ['ROUND(-10.5,0)', -11],
  ['ROUND(1.005,2)', 1.01],
  ['ROUND(1250,-2)', 1300],
  ['-2^2', 4],
  ['0-2^2', -4],
  ['2^3^2', 64],
  ['50%', 0.5],
  ['0.1+0.2=0.3', true],
  ['0.1+0.2-0.3', 0],
  ['"a"="A"', true],
  ['"a">5', true],
  ['IF(TRUE,1,1/0)', 1],
  ['IF(FALSE,1)', false],
  ['AND(1,TRUE)', true],
  ['or(0,FALSE)', false],
  ['"3"*2', 6],
  ['MIN(3,1)+MAX(3,1)', 4],
  ['A1', 0],
  ['A1=""', true],
])('evaluates %s to %j', (expression, expected) => {
  expect(evaluateFormula(expression)).toBe(expected);
});

it.each([
  ['1/0', 'division-by-zero'],
  ['AVERAGE(A1:A3)', 'division-by-zero'],
  ['(-27)^(1/3)', 'invalid-number'],
  ['1E308*10', 'invalid-number'],
  ['"a"+1', 'invalid-value'],
  ['Z1+1', 'circular'],
])('gives %s the error %s', (expression, expected) => {
  expect(evaluateFormula(expression)).toBe(expected);
});

it('ignores blanks and text in an averaged range', () => {
  expect(evaluateFormula('AVERAGE(A1:A4)', { A1: 2, A2: 'note', A3: null, A4: 4 })).toBe(3);
});

it('sums a whole column through an absolute reference', () => {
  expect(evaluateFormula('SUM($A:$A)', { A1: 2, A900000: 4, B1: 100 })).toBe(6);
});

it('evaluates a chain of 5,000 formulas that are listed last to first', () => {
  const cells = buildList(5000, (index) => ({
    cell: `A${index + 1}`,
    expression: `A${index + 2}+1`,
  }));

  expect(runProgram(compileProgram(cells)).get('A1')).toBe(5000);
});

it('marks only the cells of a cycle as circular', () => {
  const { problems } = compileProgram([
    { cell: 'A1', expression: 'A2' },
    { cell: 'A2', expression: 'A1' },
    { cell: 'A3', expression: 'A1' },
  ]);

  expect([...problems.keys()].sort()).toEqual(['A1', 'A2']);
});

it.each([
  ['VLOOKUP(1,A1:B2,2)', 'unsupported-function', 'VLOOKUP'],
  ['_xlfn.XLOOKUP(1,A1,B1)', 'unsupported-function', 'XLOOKUP'],
  ['constructor(1)', 'unsupported-function', 'CONSTRUCTOR'],
  ['A1&"x"', 'unsupported-syntax', '&'],
  ['SUM(Table1[Cost])', 'unsupported-reference', 'Table1[Cost]'],
  ['A1:A3*2', 'array-formula', 'A1:A3'],
  ['ROUND(1)', 'argument-count', 'ROUND'],
  ['1+', 'invalid-syntax', '1+'],
])('reports %s as %s', (expression, kind, detail) => {
  expect(compileProgram([{ cell: 'Z1', expression }]).problems.get('Z1')).toEqual({ kind, detail });
});

describe('properties', () => {
  const options = { seed: 7, numRuns: 1000 };
  const cents = fc.integer({ min: -1e9, max: 1e9 });

  it('never yields NaN or Infinity', () => {
    const { expression } = fc.letrec<{ expression: string }>((tie) => ({
      expression: fc.oneof(
        { maxDepth: 4 },
        fc.constantFrom('0', '-1', '0.5', '1E308', '1E-308', '"x"', '""', 'TRUE', 'A1'),
        fc
          .tuple(
            tie('expression'),
            fc.constantFrom('+', '-', '*', '/', '^', '<'),
            tie('expression')
          )
          .map((parts) => `(${parts.join('')})`),
        fc
          .tuple(
            fc.constantFrom('SUM', 'MIN', 'MAX', 'AVERAGE', 'ROUND', 'IF', 'AND', 'OR'),
            tie('expression'),
            tie('expression')
          )
          .map(([name, first, second]) => `${name}(${first},${second})`)
      ),
    }));

    fc.assert(
      fc.property(
        expression,
        (text) =>
          void expect([NaN, Infinity, -Infinity, 'unsupported']).not.toContainEqual(
            evaluateFormula(text)
          )
      ),
      options
    );
  });

  it('rounds a half cent away from zero, as integer arithmetic does', () => {
    fc.assert(
      fc.property(cents.filter(Boolean), (amount) => {
        const halfway = (amount * 10 + Math.sign(amount) * 5) / 1000;
        expect(evaluateFormula('ROUND(A1,2)', { A1: halfway })).toBe(
          (amount + Math.sign(amount)) / 100
        );
      }),
      options
    );
  });

  it('gives multiplication precedence over addition', () => {
    fc.assert(
      fc.property(
        cents,
        fc.nat(1000),
        fc.nat(1000),
        (A1, A2, A3) => void expect(evaluateFormula('A1+A2*A3', { A1, A2, A3 })).toBe(A1 + A2 * A3)
      ),
      options
    );
  });
});
