import type { IconName } from '@/constants/icons';
import type { DefinitionChange } from '@/domain/definition/diff';
import type { ColorName } from '@/domain/definition/schema';

export const CHANGE_STYLES: Record<
  DefinitionChange['action'],
  { icon: IconName; color: ColorName }
> = {
  added: { icon: 'add-circle', color: 'green' },
  removed: { icon: 'remove-circle', color: 'gray' },
  renamed: { icon: 'pencil', color: 'blue' },
  changed: { icon: 'options', color: 'violet' },
};

export function getChangeTitle({ label, previousLabel }: DefinitionChange): string {
  return previousLabel === null ? label : `${previousLabel} → ${label}`;
}
