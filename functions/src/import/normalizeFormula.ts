import { isReference, parseA1Ref, tokenize } from '@borgar/fx';

import type { Workbook, Worksheet } from './workbook';

const MAX_NAME_DEPTH = 4;
const ABSOLUTE_REFERENCE = /!(\$[A-Z]+|\$\d+|:)+$/;

/** Replaces defined names with what they stand for, and drops the prefix of `sheet` itself. */
export function normalizeFormula(
  formula: string,
  workbook: Workbook,
  sheet: Worksheet,
  depth = 0
): string {
  return tokenize(formula)
    .map((token) =>
      isReference(token) ? normalizeReference(token.value, workbook, sheet, depth) : token.value
    )
    .join('')
    .replace(/^=/, '');
}

function normalizeReference(
  text: string,
  workbook: Workbook,
  sheet: Worksheet,
  depth: number
): string {
  const reference = parseA1Ref(text);
  const context = reference?.context ?? [];
  if (!reference || context.length > 1) return text;

  const sheetKey = context[0]?.toLowerCase() ?? sheet.key;
  if ('range' in reference) {
    return sheetKey === sheet.key ? text.slice(text.lastIndexOf('!') + 1) : text;
  }

  const definition = findNameDefinition(workbook, reference.name, sheetKey);
  return definition !== undefined && depth < MAX_NAME_DEPTH
    ? normalizeFormula(definition, workbook, sheet, depth + 1)
    : text;
}

/** Returns the single absolute reference, constant or other name that `name` is defined as. */
function findNameDefinition(
  { definedNames }: Workbook,
  name: string,
  sheetKey: string
): string | undefined {
  const candidates = definedNames.filter(
    (definedName) => definedName.name.toLowerCase() === name.toLowerCase()
  );
  const definedName =
    candidates.find(({ scope }) => scope?.toLowerCase() === sheetKey) ??
    candidates.find(({ scope }) => !scope);
  if (!definedName || tokenize(definedName.value).length !== 1) return undefined;

  // A relative reference in a name points to a different cell in each formula that uses the name.
  const reference = parseA1Ref(definedName.value);
  const isRelative =
    reference !== undefined && 'range' in reference && !ABSOLUTE_REFERENCE.test(definedName.value);
  return isRelative ? undefined : definedName.value;
}
