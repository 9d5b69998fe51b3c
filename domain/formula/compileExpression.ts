import {
  type AstExpression,
  type CallExpression,
  parse,
  type ReferenceIdentifier,
  tokenize,
} from '@borgar/fx';

import { getCellCount, parseReference, type RangeResolver } from './addresses';
import { type CellResults, FORMULA_FUNCTIONS, type Operand } from './functions';
import { BINARY_OPERATORS, FINAL_BINARY_OPERATORS, UNARY_OPERATORS } from './operators';
import { UnsupportedFormulaError } from './problem';
import { type CellValue, FormulaError } from './values';

interface Scope {
  /** The sheet that an unqualified reference points to. */
  sheet: string;
  resolveRange: RangeResolver;
}

const OMITTED_ARGUMENT: Operand = { getValue: () => 0 };

export function parseExpression(expression: string): AstExpression {
  try {
    return parse(tokenize(expression));
  } catch {
    throw new UnsupportedFormulaError({ kind: 'invalid-syntax', detail: expression });
  }
}

/** Compiles an Excel formula to a closure. Throws `UnsupportedFormulaError` outside the subset. */
export function compileExpression(expression: string, scope: Scope): Operand {
  return compileNode(parseExpression(expression), scope, FINAL_BINARY_OPERATORS);
}

function compileNode(
  node: AstExpression | null | undefined,
  scope: Scope,
  binaryOperators: typeof BINARY_OPERATORS = BINARY_OPERATORS
): Operand {
  if (!node) return OMITTED_ARGUMENT;

  switch (node.type) {
    case 'Literal':
      if (node.value === Infinity || node.value === -Infinity) throw buildSyntaxError(node.raw);
      return { getValue: () => node.value };
    case 'ReferenceIdentifier':
      return compileReference(node, scope, { acceptsRanges: false });
    case 'CallExpression':
      return compileCall(node, scope);
    case 'UnaryExpression': {
      const { getValue } = compileNode(node.arguments[0], scope);
      const applyOperator = UNARY_OPERATORS[node.operator];
      if (!applyOperator) throw buildSyntaxError(node.operator);
      return { getValue: (results) => applyOperator(getValue(results)) };
    }
    case 'BinaryExpression': {
      const getLeft = compileNode(node.arguments[0], scope).getValue;
      const getRight = compileNode(node.arguments[1], scope).getValue;
      const applyOperator = binaryOperators[node.operator];
      if (!applyOperator) throw buildSyntaxError(node.operator);
      return { getValue: (results) => applyOperator(getLeft(results), getRight(results)) };
    }
    case 'ErrorLiteral':
      throw buildSyntaxError(node.raw);
    case 'ArrayExpression':
      throw buildSyntaxError('{…}');
    case 'LambdaExpression':
      throw new UnsupportedFormulaError({ kind: 'unsupported-function', detail: 'LAMBDA' });
    case 'LetExpression':
      throw new UnsupportedFormulaError({ kind: 'unsupported-function', detail: 'LET' });
  }
}

function buildSyntaxError(detail: string): UnsupportedFormulaError {
  return new UnsupportedFormulaError({ kind: 'unsupported-syntax', detail });
}

function compileCall(node: CallExpression, scope: Scope): Operand {
  if (!('name' in node.callee)) throw buildSyntaxError('(…)(…)');
  // A file stores the functions added after Excel 2007 with prefixes such as "_xlfn.".
  const name = node.callee.name.replace(/^(_xl\w+\.)+/i, '').toUpperCase();
  const formulaFunction = FORMULA_FUNCTIONS[name];
  if (!formulaFunction) {
    throw new UnsupportedFormulaError({ kind: 'unsupported-function', detail: name });
  }

  const { minArgumentCount, maxArgumentCount, evaluate } = formulaFunction;
  if (node.arguments.length < minArgumentCount || node.arguments.length > maxArgumentCount) {
    throw new UnsupportedFormulaError({ kind: 'argument-count', detail: name });
  }
  const operands = node.arguments.map((argument: AstExpression | null) =>
    argument?.type === 'ReferenceIdentifier'
      ? compileReference(argument, scope, formulaFunction)
      : compileNode(argument, scope)
  );
  return { getValue: (results) => evaluate(operands, results) };
}

function compileReference(
  node: ReferenceIdentifier,
  scope: Scope,
  { acceptsRanges }: { acceptsRanges: boolean }
): Operand {
  const range = parseReference(node.value, scope.sheet);
  if (!range) {
    throw new UnsupportedFormulaError({ kind: 'unsupported-reference', detail: node.value });
  }
  if (getCellCount(range) > 1 && !acceptsRanges) {
    throw new UnsupportedFormulaError({ kind: 'array-formula', detail: node.value });
  }
  const addresses = scope.resolveRange(range);
  const [firstAddress = ''] = addresses;
  return {
    getValue: (results) => readCell(results, firstAddress),
    getCellValues: (results) => addresses.map((address) => readCell(results, address)),
  };
}

function readCell(results: CellResults, address: string): CellValue {
  const result = results.get(address) ?? null;
  if (result instanceof FormulaError) throw result;
  return result;
}
