import { type AstExpression, isRange, tokenize } from '@borgar/fx';

import { removeDuplicates } from '../collections';
import { parseExpression } from './compileExpression';
import { COMPARISON_OPERATORS } from './operators';
import type { CellValue } from './values';

/** Returns the A1 references in a formula, which need not be a supported one. */
export function listReferences(expression: string): string[] {
  return removeDuplicates(
    tokenize(expression)
      .filter(isRange)
      .map(({ value }) => value)
  );
}

/** True if a branch of the formula yields a boolean or non-empty text. */
export function canYieldText(expression: string): boolean {
  return canNodeYieldText(parseExpression(expression));
}

function canNodeYieldText(node: AstExpression | null): boolean {
  if (node?.type === 'Literal') return typeof node.value !== 'number' && node.value !== '';
  if (node?.type === 'BinaryExpression') return node.operator in COMPARISON_OPERATORS;
  if (node?.type !== 'CallExpression') return false;

  const name = node.callee.name.toUpperCase();
  if (name === 'IF') return node.arguments.slice(1).some(canNodeYieldText);
  return ['AND', 'OR', 'TRUE', 'FALSE'].includes(name);
}

/** Returns the formula whose result is the constant `value`. */
export function formatLiteral(value: CellValue): string {
  return typeof value === 'string'
    ? `"${value.replaceAll('"', '""')}"`
    : String(value ?? 0).toUpperCase();
}
