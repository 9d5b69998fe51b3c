import type { Calculator } from '../definition/schema';
import { compileProgram, type Program } from '../formula/program';

const programCache = new WeakMap<Calculator, Program>();

/** Compiles the formulas of `calculator`, once for each calculator object. */
export function compileCalculator(calculator: Calculator): Program {
  const { inputs, outputs, hiddenCells = [] } = calculator;
  const program =
    programCache.get(calculator) ?? compileProgram([...inputs, ...outputs, ...hiddenCells]);
  programCache.set(calculator, program);
  return program;
}
