import type { IoniconsIconName } from '@react-native-vector-icons/ionicons';

import type { ColorName, EntityIcon, FieldType } from '@/domain/definition/schema';

export type IconName = IoniconsIconName;

export const FIELD_TYPE_ICONS: Record<FieldType, IconName> = {
  text: 'text-outline',
  longText: 'reorder-four-outline',
  number: 'keypad-outline',
  currency: 'cash-outline',
  date: 'calendar-outline',
  choice: 'list-outline',
  checkbox: 'checkbox-outline',
  person: 'person-outline',
  photo: 'image-outline',
};

export const ENTITY_ICON_COLORS: Record<EntityIcon, ColorName> = {
  ticket: 'blue',
  checkbox: 'violet',
  people: 'teal',
  construct: 'amber',
  calculator: 'teal',
  'shield-checkmark': 'violet',
  albums: 'blue',
  cube: 'amber',
  calendar: 'red',
  car: 'blue',
  home: 'teal',
  cash: 'green',
  'document-text': 'blue',
  heart: 'red',
  school: 'violet',
  cart: 'green',
};
