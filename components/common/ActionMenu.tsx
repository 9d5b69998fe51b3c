import { type ReactElement, useRef } from 'react';
import { Platform, ScrollView } from 'react-native';

import type { IconName } from '@/constants/icons';

import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { SheetModal } from './SheetModal';

export interface MenuAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  isVisible: boolean;
  title: string;
  /** `false` entries are skipped. */
  actions: (MenuAction | false)[];
  onClose: () => void;
}

export function ActionMenu({ isVisible, title, actions, onClose }: ActionMenuProps): ReactElement {
  const deferredActionRef = useRef<MenuAction>(null);

  function selectAction(action: MenuAction): void {
    onClose();
    // iOS cannot present an alert or another modal until this one is gone.
    if (Platform.OS === 'ios') deferredActionRef.current = action;
    else action.onPress();
  }

  function runDeferredAction(): void {
    deferredActionRef.current?.onPress();
    deferredActionRef.current = null;
  }

  return (
    <SheetModal isVisible={isVisible} title={title} onClose={onClose} onDismiss={runDeferredAction}>
      <ScrollView alwaysBounceVertical={false}>
        {actions.map(
          (action, index) =>
            action && (
              <ListRow
                key={index}
                title={action.label}
                subtitle={action.description}
                titleColor={action.isDestructive ? 'red' : 'primary'}
                leading={
                  <IconTile icon={action.icon} color={action.isDestructive ? 'red' : 'gray'} />
                }
                trailing={null}
                isSelected={action.isSelected}
                onPress={() => selectAction(action)}
              />
            )
        )}
      </ScrollView>
    </SheetModal>
  );
}
