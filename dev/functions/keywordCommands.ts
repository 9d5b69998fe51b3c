import { removeField, upsertField } from '@/domain/definition/edits';
import { createUniqueKey } from '@/domain/definition/keys';
import type { EntityType, Field, FieldType } from '@/domain/definition/schema';
import {
  isConnectedTo,
  removeStatus,
  suggestTransitions,
  upsertStatus,
} from '@/domain/definition/statusEdits';

const FIELD_TYPE_KEYWORDS: [RegExp, FieldType][] = [
  [/date|deadline|due\b/i, 'date'],
  [/cost|price|amount|fee/i, 'currency'],
  [/quantity|hours|count\b|weight/i, 'number'],
  [/priority|severity|urgency/i, 'choice'],
  [/technician|assignee|owner|responsible|approver/i, 'person'],
  [/photo|picture|image/i, 'photo'],
  [/notes?\b|description|comment/i, 'longText'],
  [/checkbox|\?$/i, 'checkbox'],
];

interface CommandResult {
  entityType: EntityType;
  reply: string;
}

function formatLabel(phrase: string): string {
  const label = phrase
    .replace(/\b(an?|the|field|status|called|named)\b|["“”.]/gi, '')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, 40);
  return label.charAt(0).toUpperCase() + label.slice(1);
}

function createKey(label: string, existingItems: { key: string }[]): string {
  return createUniqueKey(
    label
      .toLowerCase()
      .match(/[a-z]+/g)
      ?.join('_') ?? 'item',
    existingItems
  );
}

function findByLabel<Item extends { label: string }>(
  items: Item[],
  phrase: string
): Item | undefined {
  return items.find(({ label }) => label.toLowerCase() === formatLabel(phrase).toLowerCase());
}

function buildField(entityType: EntityType, phrase: string): Field {
  const label = formatLabel(phrase);
  const type = FIELD_TYPE_KEYWORDS.find(([keywords]) => keywords.test(label))?.[1] ?? 'text';
  const options = type === 'choice' ? ['Low', 'Medium', 'High'] : undefined;
  return {
    key: createKey(label, entityType.fields),
    label,
    type,
    options,
    required: false,
    archived: false,
  };
}

/** Gives `template` its title field and the fields in a list like "priority, cost and technician". */
export function applyFieldList(template: EntityType, fieldList: string): EntityType {
  const phrases = fieldList.split(/,|\band\b/).filter((phrase) => formatLabel(phrase) !== '');
  if (phrases.length === 0) return template;
  return phrases.reduce(
    (entityType, phrase) =>
      upsertField(
        entityType,
        findByLabel(template.fields, phrase) ?? buildField(entityType, phrase)
      ),
    { ...template, fields: template.fields.slice(0, 1) }
  );
}

/** Applies "add X", "remove X" or "rename X to Y", or returns `null` if `message` is none of them. */
export function applyCommand(entityType: EntityType, message: string): CommandResult | null {
  const [, oldPhrase, newPhrase] = /\brename (.+) to (.+)/i.exec(message) ?? [];
  if (oldPhrase && newPhrase) return renameItem(entityType, oldPhrase, formatLabel(newPhrase));
  const removedPhrase = /\b(?:remove|delete) (.+)/i.exec(message)?.[1];
  if (removedPhrase) return removeItem(entityType, removedPhrase);
  const addedPhrase = /\badd (.+)/i.exec(message)?.[1];
  return addedPhrase && formatLabel(addedPhrase) ? addItem(entityType, addedPhrase) : null;
}

function addItem(entityType: EntityType, phrase: string): CommandResult {
  const label = formatLabel(phrase);
  if (findByLabel([...entityType.fields, ...entityType.statuses], phrase)) {
    return { entityType, reply: `${label} is already there.` };
  }

  const reply = `I added ${label}.`;
  if (!/\bstatus\b/i.test(phrase)) {
    return { entityType: upsertField(entityType, buildField(entityType, phrase)), reply };
  }
  const status = {
    key: createKey(label, entityType.statuses),
    label,
    isInitial: false,
    isFinal: false,
    color: 'violet' as const,
  };
  return {
    entityType: upsertStatus(entityType, status, suggestTransitions(entityType, status.key)),
    reply,
  };
}

function removeItem(entityType: EntityType, phrase: string): CommandResult | null {
  const field = findByLabel(entityType.fields, phrase);
  if (field) {
    return { entityType: removeField(entityType, field.key), reply: `I removed ${field.label}.` };
  }
  const status = findByLabel(entityType.statuses, phrase);
  return status
    ? { entityType: removeStatus(entityType, status.key), reply: `I removed ${status.label}.` }
    : null;
}

function renameItem(entityType: EntityType, phrase: string, label: string): CommandResult | null {
  const reply = `${formatLabel(phrase)} is now ${label}.`;
  const field = findByLabel(entityType.fields, phrase);
  if (field) return { entityType: upsertField(entityType, { ...field, label }), reply };
  const status = findByLabel(entityType.statuses, phrase);
  if (!status) return null;
  const transitions = entityType.transitions.filter((transition) =>
    isConnectedTo(transition, status.key)
  );
  return { entityType: upsertStatus(entityType, { ...status, label }, transitions), reply };
}
