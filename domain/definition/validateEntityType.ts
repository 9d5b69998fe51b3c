import { findByKey } from '../collections';
import { findReachableNodes } from '../graph';
import { MAX_FIELD_COUNT, MAX_STATUS_COUNT, MIN_STATUS_COUNT } from '../limits';
import { type DefinitionIssue, findConstraintIssues, findDuplicateKeyIssues } from './issue';
import type { EntityType } from './schema';
import { canBeTitleField, getActiveFields, getEntityLabel } from './selectors';

export function* findEntityTypeIssues(entityType: EntityType): Generator<DefinitionIssue> {
  yield* findFieldIssues(entityType);
  const statusIssues = [...findStatusIssues(entityType), ...findTransitionIssues(entityType)];
  yield* statusIssues.length > 0 ? statusIssues : findReachabilityIssues(entityType);
}

function* findFieldIssues(entityType: EntityType): Generator<DefinitionIssue> {
  const { key } = entityType;
  const label = getEntityLabel(entityType);
  const fields = getActiveFields(entityType);
  if (fields.length > MAX_FIELD_COUNT) {
    const message = `${key}.fields.length is ${fields.length}; the maximum is ${MAX_FIELD_COUNT}`;
    yield { code: 'field-count', label, message };
  }
  const titleField = findByKey(fields, entityType.titleField);
  if (!titleField || !canBeTitleField(titleField)) {
    const message = `${key}.titleField "${entityType.titleField}" must be the key of a field that is not a photo or a checkbox`;
    yield { code: 'title-field', label, message };
  }
  yield* findDuplicateKeyIssues(
    `${key}.fields`,
    entityType.fields.map((field) => field.key)
  );
  for (const field of fields) yield* findConstraintIssues(`${key}.${field.key}`, field);
}

function* findStatusIssues(entityType: EntityType): Generator<DefinitionIssue> {
  const { key, statuses } = entityType;
  const label = getEntityLabel(entityType);
  if (statuses.length < MIN_STATUS_COUNT || statuses.length > MAX_STATUS_COUNT) {
    const message = `${key}.statuses.length is ${statuses.length}; it must be ${MIN_STATUS_COUNT} to ${MAX_STATUS_COUNT}`;
    yield { code: 'status-count', label, message };
  }
  const initialCount = statuses.filter((status) => status.isInitial).length;
  if (initialCount !== 1) {
    const message = `${key} has ${initialCount} initial statuses; it must have exactly 1`;
    yield { code: 'initial-status', label, message };
  }
  if (!statuses.some((status) => status.isFinal)) {
    yield { code: 'final-status', label, message: `${key} has no final status` };
  }
  yield* findDuplicateKeyIssues(
    `${key}.statuses`,
    statuses.map((status) => status.key)
  );
}

function* findTransitionIssues(entityType: EntityType): Generator<DefinitionIssue> {
  const { key, statuses, transitions } = entityType;
  for (const { from, to } of transitions) {
    if (from === to || !findByKey(statuses, from) || !findByKey(statuses, to)) {
      const message = `${key} transition "${from}" -> "${to}" must connect two different status keys`;
      yield { code: 'transition', label: getEntityLabel(entityType), message };
    }
  }
  yield* findDuplicateKeyIssues(
    `${key}.transitions`,
    transitions.map(({ from, to }) => `${from} -> ${to}`)
  );
}

function* findReachabilityIssues(entityType: EntityType): Generator<DefinitionIssue> {
  const { statuses, transitions } = entityType;
  const keysAfterInitial = findReachableNodes(
    statuses.filter((status) => status.isInitial).map((status) => status.key),
    (key) => transitions.filter(({ from }) => from === key).map(({ to }) => to)
  );
  const keysBeforeFinal = findReachableNodes(
    statuses.filter((status) => status.isFinal).map((status) => status.key),
    (key) => transitions.filter(({ to }) => to === key).map(({ from }) => from)
  );
  for (const { key, label } of statuses) {
    const path = `${entityType.key} status "${key}"`;
    if (!keysAfterInitial.has(key)) {
      const message = `${path} is not reachable from the initial status`;
      yield { code: 'unreachable-status', label, message };
    }
    if (!keysBeforeFinal.has(key)) {
      yield { code: 'no-path-to-final', label, message: `${path} has no path to a final status` };
    }
  }
}
