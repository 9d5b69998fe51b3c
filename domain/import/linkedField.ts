import { dequal } from 'dequal/lite';

import { findCurrencyCode, getNumberKind } from '../calculator/numberFormat';
import type { Field, VisibleCell } from '../definition/schema';
import { canYieldText } from '../formula/inspect';
import type { CellResult } from '../formula/values';
import { MAX_LABEL_LENGTH } from '../limits';
import { roundToSignificantDigits } from '../records/typedNumber';

const DERIVED_PROPERTIES = [
  'label',
  'type',
  'required',
  'options',
  'min',
  'max',
  'currencyCode',
] as const;

/** Copies to `field` only what differs between the fields derived before and after a cell's edit. */
export function applyCellEdits(field: Field, before: Field, after: Field): Field {
  const changedNames = DERIVED_PROPERTIES.filter((name) => !dequal(before[name], after[name]));
  return { ...field, ...Object.fromEntries(changedNames.map((name) => [name, after[name]])) };
}

/** Derives the field that stores a calculator input or output. */
export function buildLinkedField(
  key: string,
  cell: VisibleCell,
  defaultResult: CellResult | undefined,
  localCurrencyCode: string
): Field {
  const input = 'expression' in cell ? undefined : cell;
  const field = { key, label: cell.label, required: input?.required ?? false, archived: false };
  if (input?.options) return { ...field, type: 'choice', options: input.options };

  const numberKind = getNumberKind(cell.numberFormat);
  const hasTextResult =
    typeof defaultResult === 'boolean' ||
    (typeof defaultResult === 'string' && defaultResult !== '');
  if (
    numberKind === 'time' ||
    numberKind === 'dateTime' ||
    hasTextResult ||
    ('expression' in cell && canYieldText(cell.expression))
  ) {
    return { ...field, type: 'text' };
  }
  if (numberKind === 'date') return { ...field, type: 'date' };
  if (numberKind === 'percent') {
    const label = cell.label.includes('%')
      ? cell.label
      : `${cell.label.slice(0, MAX_LABEL_LENGTH - 4)} (%)`;
    return {
      ...field,
      label,
      type: 'number',
      min: convertToPercent(input?.min),
      max: convertToPercent(input?.max),
    };
  }
  const currencyCode = findCurrencyCode(cell.numberFormat, localCurrencyCode);
  return {
    ...field,
    type: currencyCode ? 'currency' : 'number',
    currencyCode,
    min: input?.min,
    max: input?.max,
  };
}

function convertToPercent(fraction: number | undefined): number | undefined {
  return fraction === undefined ? undefined : roundToSignificantDigits(fraction * 100);
}
