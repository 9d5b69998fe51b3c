import { z } from 'zod';

export const formulaProblemSchema = z.object({
  kind: z.enum([
    'argument-count',
    'array-formula',
    'circular-reference',
    'invalid-syntax',
    'unsupported-function',
    'unsupported-reference',
    'unsupported-syntax',
    // The cell holds an error constant such as #N/A.
    'error-value',
    // The formula reads a cell of another sheet that has an error or no computable value.
    'external-value-missing',
    // The formula reads a cell of another sheet that is itself calculated from this sheet.
    'external-value-dependent',
  ]),
  /** The function name, operator or reference that causes the problem. */
  detail: z.string(),
});

/** Why a cell cannot be part of a calculator. */
export type FormulaProblem = z.infer<typeof formulaProblemSchema>;

export class UnsupportedFormulaError extends Error {
  constructor(readonly problem: FormulaProblem) {
    super(`${problem.kind}: ${problem.detail}`);
  }
}
