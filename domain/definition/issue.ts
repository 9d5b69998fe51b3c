export type DefinitionIssueCode =
  | 'calculator-count'
  | 'calculator-link'
  | 'cell-count'
  | 'definition-size'
  | 'duplicate-key'
  | 'duplicate-option'
  | 'entity-count'
  | 'field-count'
  | 'final-status'
  | 'formula'
  | 'initial-status'
  | 'min-above-max'
  | 'no-options'
  | 'no-output'
  | 'no-path-to-final'
  | 'status-count'
  | 'title-field'
  | 'transition'
  | 'unreachable-status'
  | 'visible-cell-count';

/** A violated rule. `code` and `label` build the user's text; `message` is for the model and logs. */
export interface DefinitionIssue {
  code: DefinitionIssueCode;
  label: string;
  message: string;
}

export function* findDuplicateKeyIssues(
  path: string,
  keys: readonly string[]
): Generator<DefinitionIssue> {
  const seenKeys = new Set<string>();
  for (const key of keys) {
    if (seenKeys.has(key)) {
      yield {
        code: 'duplicate-key',
        label: key,
        message: `${path} contains "${key}" more than once`,
      };
    }
    seenKeys.add(key);
  }
}

interface ValueConstraints {
  label: string;
  type: string;
  options?: string[];
  min?: number;
  max?: number;
}

/** Checks the options and limits of a field or a calculator input. */
export function* findConstraintIssues(
  path: string,
  { label, type, options = [], min = -Infinity, max = Infinity }: ValueConstraints
): Generator<DefinitionIssue> {
  if (type === 'choice' && options.length === 0) {
    yield { code: 'no-options', label, message: `${path} has type "choice" but no options` };
  }
  if (new Set(options).size < options.length) {
    yield { code: 'duplicate-option', label, message: `${path}.options contains a duplicate` };
  }
  if (min > max) {
    yield { code: 'min-above-max', label, message: `${path}.min is ${min}, above max ${max}` };
  }
}
