import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/domain/definition/schema';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';

const AVATAR_COLORS: ColorName[] = ['amber', 'teal', 'blue', 'green', 'violet'];

function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}

function getAvatarColor(name: string): ColorName {
  const hash = [...name].reduce(
    (sum, character, index) => sum + character.charCodeAt(0) * (index + 1),
    0
  );
  return AVATAR_COLORS[hash % AVATAR_COLORS.length] ?? 'gray';
}

export function Avatar({ name, size = 24 }: { name: string; size?: number }): ReactElement {
  const color = getAvatarColor(name);
  const backgroundColor = useTheme().palette[color].tint;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <AppText
        allowFontScaling={false}
        weight="semibold"
        color={color}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center', justifyContent: 'center' } });
