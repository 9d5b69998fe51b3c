import type templateText from '@/locales/en/templates.json';

import type { ColorName, EntityIcon, EntityType, Field, Transition } from '../definition/schema';
import type { Locale } from '../identity';

export type TemplateText = typeof templateText;

export interface TemplateContext {
  text: TemplateText;
  language: Locale;
  currencyCode: string;
}

type FieldSpec = Pick<Field, 'type' | 'min' | 'max'> & { required?: boolean };

interface EntitySpec<FieldKey extends string, StatusKey extends string> {
  key: string;
  icon: EntityIcon;
  text: {
    label: string;
    pluralLabel: string;
    fields: Record<FieldKey, Pick<Field, 'label' | 'options' | 'sampleValues'>>;
    statuses: Record<StatusKey, string>;
  };
  /** In form order. The first field is the title. */
  fields: Record<FieldKey, FieldSpec>;
  /** In flow order. The first status is the initial one. */
  statuses: Record<StatusKey, { color: ColorName; isFinal?: boolean }>;
  transitions: Transition[];
}

/** Combines the structure of a template's entity type with its translated text. */
export function buildEntityType<FieldKey extends string, StatusKey extends string>(
  { language, currencyCode }: TemplateContext,
  { key, icon, text, transitions, ...spec }: EntitySpec<FieldKey, StatusKey>
): EntityType {
  const fieldKeys = Object.keys(spec.fields) as FieldKey[];
  const statusKeys = Object.keys(spec.statuses) as StatusKey[];
  return {
    key,
    label: { [language]: text.label },
    pluralLabel: text.pluralLabel,
    icon,
    titleField: fieldKeys[0] ?? '',
    fields: fieldKeys.map((fieldKey) => ({
      key: fieldKey,
      required: false,
      archived: false,
      ...spec.fields[fieldKey],
      ...text.fields[fieldKey],
      ...(spec.fields[fieldKey].type === 'currency' && { currencyCode }),
    })),
    statuses: statusKeys.map((statusKey, index) => ({
      key: statusKey,
      label: text.statuses[statusKey],
      isInitial: index === 0,
      isFinal: false,
      ...spec.statuses[statusKey],
    })),
    transitions,
  };
}
