import { Ionicons } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';

import { resolveTextColor, type TextColor } from './AppText';

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** A decorative icon. Its meaning must also be in a label. */
export function Icon({ name, size = 20, color = 'secondary' }: IconProps): ReactElement {
  return (
    <Ionicons aria-hidden name={name} size={size} color={resolveTextColor(useTheme(), color)} />
  );
}
