import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_TYPE_ICONS, type IconName } from '@/constants/icons';
import type { EntityType } from '@/domain/definition/schema';
import {
  getSortableFields,
  type ListOptions,
  SORT_BY_CREATION,
  SORT_BY_LAST_CHANGE,
  SORT_BY_STATUS,
} from '@/domain/list/options';

import { ActionMenu, type MenuAction } from '../common/ActionMenu';

interface SortMenuProps {
  isVisible: boolean;
  entityType: EntityType;
  options: ListOptions;
  onChange: (options: ListOptions) => void;
  onClose: () => void;
}

/** Choosing the current sort key again reverses the order. */
export function SortMenu({
  isVisible,
  entityType,
  options,
  onChange,
  onClose,
}: SortMenuProps): ReactElement {
  const { t } = useTranslation();

  function buildAction(sortKey: string, label: string, icon: IconName): MenuAction {
    const isSelected = options.sortKey === sortKey;
    const isDescending = isSelected
      ? !options.isDescending
      : [SORT_BY_LAST_CHANGE, SORT_BY_CREATION].includes(sortKey);
    const description = isSelected
      ? t(options.isDescending ? 'list.descending' : 'list.ascending')
      : undefined;
    return {
      label,
      icon,
      description,
      isSelected,
      onPress: () => onChange({ ...options, sortKey, isDescending }),
    };
  }

  const actions = [
    buildAction(SORT_BY_LAST_CHANGE, t('list.lastChanged'), 'time-outline'),
    buildAction(SORT_BY_CREATION, t('list.created'), 'add-circle-outline'),
    buildAction(SORT_BY_STATUS, t('records.status'), 'flag-outline'),
    ...getSortableFields(entityType).map(({ key, label, type }) =>
      buildAction(key, label, FIELD_TYPE_ICONS[type])
    ),
  ];
  return (
    <ActionMenu isVisible={isVisible} title={t('list.sort')} actions={actions} onClose={onClose} />
  );
}
