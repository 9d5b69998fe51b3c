import { formatCellValue, getNumberKind } from '@/domain/calculator/numberFormat';
import { groupByKey } from '@/domain/collections';
import { formatAddress, isInRange, parseAddress } from '@/domain/formula/addresses';
import { FormulaError } from '@/domain/formula/values';

import type { Worksheet } from './workbook';

const MAX_LEFT_DISTANCE = 30;
const MAX_ABOVE_DISTANCE = 60;
/** Two parts and a cell address stay within `MAX_LABEL_LENGTH`. */
const MAX_PART_LENGTH = 52;
/** Symbols and units such as "=", "$" or "x" are not labels; one CJK character can be. */
const LABEL_TEXT = /\p{L}.*[\p{L}\d]|\d.*\p{L}|[\p{Script=Han}\p{Script=Hangul}]/u;

/** Finds the text that describes a cell, in the cells to its left and above it. */
export class LabelFinder {
  constructor(
    private readonly sheet: Worksheet,
    /** Cells whose text is a value of the calculation, such as a choice or a text result. */
    private readonly valueAddresses: ReadonlySet<string>
  ) {}

  findRowLabel(address: string): string | undefined {
    const { row, column } = parseAddress(address);
    for (let distance = 1; distance <= Math.min(column, MAX_LEFT_DISTANCE); distance += 1) {
      const text = this.readLabel(row, column - distance);
      if (text) return text;
    }
    return undefined;
  }

  /** Returns a distinct label for each address. */
  buildLabels(addresses: readonly string[]): Map<string, string> {
    const labels = new Map(
      addresses.map((address) => [
        address,
        this.findRowLabel(address) ?? this.findColumnHeading(address) ?? address,
      ])
    );
    for (const [label, group] of findDuplicateGroups(labels)) {
      // A heading can have two rows, of which only the upper one tells the columns apart.
      const headings = [0, 1]
        .map(
          (level) =>
            new Map(group.map((address) => [address, this.findColumnHeading(address, level)]))
        )
        .find((candidates) => new Set(candidates.values()).size > 1);
      for (const [address, heading] of headings ?? []) {
        if (heading && heading !== label) labels.set(address, `${label} · ${heading}`);
      }
    }
    for (const [label, group] of findDuplicateGroups(labels)) {
      group.forEach((address, index) => labels.set(address, `${label} (${index + 1})`));
    }
    return labels;
  }

  /** `level` selects the text that many rows above the nearest heading. */
  private findColumnHeading(address: string, level = 0): string | undefined {
    const { row, column } = parseAddress(address);
    for (let distance = 1; distance <= Math.min(row, MAX_ABOVE_DISTANCE); distance += 1) {
      if (this.readLabel(row - distance, column)) {
        return this.readLabel(row - distance - level, column);
      }
    }
    return undefined;
  }

  private readLabel(row: number, column: number): string | undefined {
    const mergedRange = this.sheet.mergedRanges.find((range) => isInRange(range, row, column));
    const address = formatAddress('', mergedRange?.top ?? row, mergedRange?.left ?? column);
    const { value = null, numberFormat } = this.sheet.cells.get(address) ?? {};
    if (value === null || value instanceof FormulaError || this.valueAddresses.has(address)) {
      return undefined;
    }
    if (typeof value === 'number' && getNumberKind(numberFormat) === 'date') {
      return formatCellValue(value, numberFormat, 'en');
    }
    // Text that starts with "=" spells out a formula for the reader.
    const isLabel = typeof value === 'string' && LABEL_TEXT.test(value) && !/^\s*[=＝]/.test(value);
    return isLabel ? cleanLabel(value) : undefined;
  }
}

function cleanLabel(text: string): string {
  const label = text
    .replace(/\s+/g, ' ')
    .replace(/[\s:：=]+$/, '')
    .trim();
  return label.length > MAX_PART_LENGTH
    ? `${label
        .slice(0, MAX_PART_LENGTH - 1)
        .toWellFormed()
        .trimEnd()}…`
    : label;
}

/** Returns each label that several addresses have, with those addresses. */
function findDuplicateGroups(labels: Map<string, string>): [string, string[]][] {
  const groups = groupByKey(labels.keys(), (address) => labels.get(address) ?? address);
  return [...groups].filter(([, addresses]) => addresses.length > 1);
}
