import { z } from 'zod';

import { cellValueSchema } from '../definition/schema';
import { formulaProblemSchema } from '../formula/problem';

const sheetCellSchema = z.object({
  cell: z.string(),
  label: z.string(),
  role: z.enum(['input', 'output', 'hidden', 'removed']),
  /** The constant, or the default of an input. Never the stored result of a formula. */
  value: cellValueSchema,
  /** The formula without "=", with defined names replaced by their references. */
  expression: z.string().optional(),
  /** The A1 references in `expression`. */
  references: z.array(z.string()),
  problem: formulaProblemSchema.optional(),
  numberFormat: z.string().optional(),
  required: z.boolean(),
  options: z.array(z.string()).optional(),
  min: z.number().optional(),
  max: z.number().optional(),
});
export type SheetCell = z.infer<typeof sheetCellSchema>;
export type CellRole = SheetCell['role'];

export const sheetSchema = z.object({
  name: z.string(),
  /** True if the sheet exceeds the limits of a calculator; `cells` is then empty. */
  isTooLarge: z.boolean(),
  cells: z.array(sheetCellSchema),
  /** The values of the cells on other sheets that the formulas read. */
  externalCells: z.array(z.object({ cell: z.string(), value: cellValueSchema })),
  mainCell: z.string().nullable(),
});
/** A worksheet as the user reviews it before it becomes a calculator. */
export type Sheet = z.infer<typeof sheetSchema>;
