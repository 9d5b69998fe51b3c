import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTITY_ICON_COLORS, type IconName } from '@/constants/icons';
import type { ColorName, EntityIcon } from '@/domain/definition/schema';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  color: ColorName;
  size?: number;
}

export function IconTile({ icon, color, size = 34 }: IconTileProps): ReactElement {
  const backgroundColor = useTheme().palette[color].tint;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size * 0.52} color={color} />
    </View>
  );
}

export function EntityIconTile({
  icon = 'albums',
  size,
}: {
  icon?: EntityIcon;
  size?: number;
}): ReactElement {
  return <IconTile icon={icon} color={ENTITY_ICON_COLORS[icon]} size={size} />;
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
