import type { ReactElement } from 'react';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function AddRow({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <ListRow
      title={label}
      titleColor="blue"
      leading={<IconTile icon="add" color="blue" />}
      trailing={null}
      onPress={onPress}
    />
  );
}
