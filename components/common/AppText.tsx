import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { FONT_FAMILIES, TEXT_VARIANTS, type Theme } from '@/constants/theme';
import type { ColorName } from '@/domain/definition/schema';
import { useTheme } from '@/hooks/useTheme';

export type TextColor = 'primary' | 'secondary' | 'onAccent' | 'inverse' | ColorName;

export function resolveTextColor(theme: Theme, color: TextColor): string {
  if (color === 'primary') return theme.text;
  if (color === 'secondary') return theme.secondaryText;
  if (color === 'inverse') return theme.surface;
  return color === 'onAccent' ? theme.onAccent : theme.palette[color].text;
}

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_VARIANTS;
  weight?: keyof typeof FONT_FAMILIES;
  color?: TextColor;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  color = 'primary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const textColor = resolveTextColor(useTheme(), color);
  const fontStyle = weight && { fontFamily: FONT_FAMILIES[weight] };
  return (
    <Text
      {...textProps}
      style={[TEXT_VARIANTS[variant], fontStyle, { color: textColor, textAlign: align }, style]}
    />
  );
}
