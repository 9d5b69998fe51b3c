import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { TEXT_VARIANTS, type Theme } from '@/constants/theme';

export const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
  // The iOS back menu would remove several screens at once, past a form's discard guard.
  headerBackButtonMenuEnabled: false,
  headerTitleStyle: {
    fontFamily: TEXT_VARIANTS.headline.fontFamily,
    fontSize: TEXT_VARIANTS.headline.fontSize,
    fontWeight: 'normal',
  },
};

export function buildNavigationTheme(theme: Theme): NavigationTheme {
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;
  const { background, surface: card, text, border } = theme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: theme.palette.blue.text,
      background,
      card,
      text,
      border,
    },
  };
}
