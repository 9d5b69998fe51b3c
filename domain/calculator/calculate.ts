import type { Calculator } from '../definition/schema';
import type { CellResults } from '../formula/functions';
import { runProgram } from '../formula/program';
import type { CellValue } from '../formula/values';
import type { DecimalSeparator } from '../records/typedNumber';
import type { ValueError } from '../records/validateValue';
import { compileCalculator } from './compile';
import { formatInputText, parseInputText } from './inputText';

/** The text of each input control, by cell address. */
export type InputTexts = Record<string, string>;

export interface Calculation {
  inputErrors: Map<string, ValueError>;
  /** The result of every cell, or `null` while any input is invalid. */
  results: CellResults | null;
}

export function getDefaultInputTexts(
  calculator: Calculator,
  separator: DecimalSeparator
): InputTexts {
  return Object.fromEntries(
    calculator.inputs.map((input) => [
      input.cell,
      formatInputText(input, input.defaultValue, separator),
    ])
  );
}

/** Parses `texts` by the rules of `inputs`, and evaluates the calculator if all are valid. */
export function runCalculator(
  calculator: Calculator,
  texts: InputTexts,
  separator: DecimalSeparator,
  inputs: Calculator['inputs'] = calculator.inputs
): Calculation {
  const inputErrors = new Map<string, ValueError>();
  const inputValues = new Map<string, CellValue>();
  for (const input of inputs) {
    const { value, error } = parseInputText(input, texts[input.cell] ?? '', separator);
    if (error) inputErrors.set(input.cell, error);
    else inputValues.set(input.cell, value);
  }
  const results =
    inputErrors.size === 0 ? runProgram(compileCalculator(calculator), inputValues) : null;
  return { inputErrors, results };
}
