import type { TFunction } from 'i18next';

import type { DefinitionIssue } from '@/domain/definition/issue';
import type { Field } from '@/domain/definition/schema';
import { type ErrorReason, getErrorReason } from '@/domain/errors';
import * as limits from '@/domain/limits';
import type { ValueError } from '@/domain/records/validateValue';

type FormatLimit = (limit: number) => string;

const ERROR_LIMITS: Partial<Record<ErrorReason, number>> = {
  'link-invalid': limits.MAGIC_LINK_LIFETIME_MINUTES,
  'member-limit': limits.MAX_MEMBER_COUNT,
  'restore-expired': limits.RETENTION_DAYS,
  'workbook-too-large': limits.MAX_WORKBOOK_BYTES / limits.MEGABYTE,
};

const ISSUE_LIMITS: Partial<Record<DefinitionIssue['code'], number>> = {
  'calculator-count': limits.MAX_CALCULATOR_COUNT,
  'cell-count': limits.MAX_CALCULATOR_CELL_COUNT,
  'entity-count': limits.MAX_ENTITY_TYPE_COUNT,
  'field-count': limits.MAX_FIELD_COUNT,
  'status-count': limits.MAX_STATUS_COUNT,
  'visible-cell-count': limits.MAX_VISIBLE_CELL_COUNT,
};

export function describeError(error: unknown, t: TFunction): string {
  const reason = getErrorReason(error);
  return t(`errors.${reason}`, { limit: ERROR_LIMITS[reason] });
}

export function describeSignInError(error: unknown, t: TFunction): string {
  return ['unreachable', 'timeout'].includes(getErrorReason(error))
    ? t('auth.offline')
    : describeError(error, t);
}

export function describeDesignError(error: unknown, t: TFunction): string {
  const reason = getErrorReason(error);
  if (reason === 'unreachable') return t('chat.offline');
  return reason === 'rate-limited' || reason === 'session-expired'
    ? describeError(error, t)
    : t('errors.design-failed');
}

export function describeDefinitionIssue(
  { code, label }: Pick<DefinitionIssue, 'code' | 'label'>,
  t: TFunction
): string {
  return t(`definitionIssues.${code}`, { label, limit: ISSUE_LIMITS[code] });
}

export function describeValueError(
  error: ValueError,
  formatLimit: FormatLimit,
  t: TFunction
): string {
  return t(`valueErrors.${error.code}`, {
    limit: 'limit' in error ? formatLimit(error.limit) : '',
  });
}

export function describeField(
  { type, options, currencyCode, required }: Field,
  t: TFunction
): string {
  const optionCount = options && t('design.optionCount', { count: options.length });
  return [
    t(`fieldTypes.${type}`),
    optionCount,
    currencyCode,
    required && t('design.requiredSummary'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeCalculatorSize(
  { inputs, outputs }: Record<'inputs' | 'outputs', unknown[]>,
  t: TFunction
): string {
  return `${t('calculator.inputs', { count: inputs.length })} · ${t('calculator.results', { count: outputs.length })}`;
}

/** Joins the first `maxCount` items, followed by the number of those left out. */
export function formatShortList(items: readonly string[], maxCount: number, t: TFunction): string {
  const text = items.slice(0, maxCount).join(', ');
  return items.length > maxCount
    ? `${text} ${t('common.andMore', { count: items.length - maxCount })}`
    : text;
}

export function describeLimits(
  { min, max }: { min?: number; max?: number },
  formatLimit: FormatLimit,
  t: TFunction
): string | undefined {
  if (min !== undefined && max !== undefined) {
    return t('limits.between', { min: formatLimit(min), max: formatLimit(max) });
  }
  if (min !== undefined) return t('limits.min', { min: formatLimit(min) });
  return max === undefined ? undefined : t('limits.max', { max: formatLimit(max) });
}
