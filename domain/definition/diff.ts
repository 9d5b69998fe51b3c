import { dequal } from 'dequal/lite';

import { findByKey } from '../collections';
import { removeUndefinedProperties } from '../json';
import type { Calculator, Definition, EntityType } from './schema';
import {
  getActiveEntityTypes,
  getActiveFields,
  getEntityLabel,
  getStatus,
  getStatusColor,
} from './selectors';

export interface DefinitionChange {
  subject: 'entityType' | 'field' | 'status' | 'transition' | 'calculator';
  action: 'added' | 'removed' | 'renamed' | 'changed';
  /** `null` for a calculator. */
  entityKey: string | null;
  key: string;
  label: string;
  previousLabel: string | null;
}

/** One element of a definition, reduced to the properties that are compared. */
interface ComparableItem {
  subject: DefinitionChange['subject'];
  entityKey: string | null;
  key: string;
  label: string;
  settings: unknown[];
}

/** Lists what differs between two definitions. An archived item counts as absent. */
export function diffDefinitions(before: Definition, after: Definition): DefinitionChange[] {
  const beforeItems = indexItems(before);
  const afterItems = indexItems(after);
  const changes: DefinitionChange[] = [];

  for (const [id, item] of afterItems) {
    const previous = beforeItems.get(id);
    if (!previous) {
      changes.push(buildChange(item, 'added'));
      continue;
    }
    // A transition has no label of its own: its label is made of status labels.
    if (item.label !== previous.label && item.subject !== 'transition') {
      changes.push({ ...buildChange(item, 'renamed'), previousLabel: previous.label });
    }
    if (!dequal(item.settings, previous.settings)) changes.push(buildChange(item, 'changed'));
  }

  const remainingTypes = getActiveEntityTypes(after);
  for (const [id, item] of beforeItems) {
    const isTopLevel = item.subject === 'entityType' || item.subject === 'calculator';
    if (!afterItems.has(id) && (isTopLevel || findByKey(remainingTypes, item.entityKey))) {
      changes.push(buildChange(item, 'removed'));
    }
  }
  return changes;
}

function buildChange(
  { subject, entityKey, key, label }: ComparableItem,
  action: DefinitionChange['action']
): DefinitionChange {
  return { subject, action, entityKey, key, label, previousLabel: null };
}

function indexItems(definition: Definition): Map<string, ComparableItem> {
  const items = [
    ...getActiveEntityTypes(definition).flatMap(listEntityItems),
    ...definition.calculators.map(describeCalculator),
  ];
  return new Map(items.map((item) => [[item.subject, item.entityKey, item.key].join('/'), item]));
}

function listEntityItems(entityType: EntityType): ComparableItem[] {
  const entityKey = entityType.key;
  const fields = getActiveFields(entityType).map(
    ({ key, label, type, required, options, min, max, currencyCode }): ComparableItem => ({
      subject: 'field',
      entityKey,
      key,
      label,
      settings: [type, required, options, min, max, currencyCode],
    })
  );
  const statuses = entityType.statuses.map((status): ComparableItem => ({
    subject: 'status',
    entityKey,
    key: status.key,
    label: status.label,
    settings: [status.isInitial, status.isFinal, getStatusColor(status)],
  }));
  const transitions = entityType.transitions.map(({ from, to, allowedRoles }): ComparableItem => ({
    subject: 'transition',
    entityKey,
    key: `${from}/${to}`,
    label: `${getStatus(entityType, from).label} → ${getStatus(entityType, to).label}`,
    settings: [...allowedRoles].sort(),
  }));
  const label = getEntityLabel(entityType);
  const settings = [entityType.titleField, entityType.icon];
  return [
    { subject: 'entityType', entityKey, key: entityKey, label, settings },
    ...fields,
    ...statuses,
    ...transitions,
  ];
}

function describeCalculator({
  key,
  name,
  inputs,
  outputs,
  hiddenCells,
  linkedEntity,
}: Calculator): ComparableItem {
  const settings = removeUndefinedProperties([inputs, outputs, hiddenCells, linkedEntity]);
  return { subject: 'calculator', entityKey: null, key, label: name, settings };
}

/** Drops the changes that another change implies, such as the fields of a new entity type. */
export function summarizeChanges(changes: readonly DefinitionChange[]): DefinitionChange[] {
  const structuralChanges = changes.filter(
    ({ action }) => action === 'added' || action === 'removed'
  );
  return changes.filter((change) => !structuralChanges.some((cause) => isImpliedBy(change, cause)));
}

function isImpliedBy(change: DefinitionChange, cause: DefinitionChange): boolean {
  if (change === cause || change.entityKey !== cause.entityKey) return false;
  if (cause.subject === 'entityType') return true;
  return (
    cause.subject === 'status' &&
    change.subject === 'transition' &&
    change.key.split('/').includes(cause.key)
  );
}
