import type { ColorName } from '@/domain/definition/schema';

/** Design tokens. LOOK.md explains their use. */

export interface PaletteColor {
  text: string;
  tint: string;
  bar: string;
}

export interface Theme {
  isDark: boolean;
  accent: string;
  onAccent: string;
  background: string;
  surface: string;
  fill: string;
  border: string;
  inputBorder: string;
  text: string;
  secondaryText: string;
  scrim: string;
  photoBackdrop: string;
  shadow: string;
  palette: Record<ColorName, PaletteColor>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  accent: '#0B63E5',
  onAccent: '#FFFFFF',
  background: '#F2F3F7',
  surface: '#FFFFFF',
  fill: '#EEF0F4',
  border: '#E1E4EA',
  inputBorder: '#C3C9D4',
  text: '#101828',
  secondaryText: '#5B6472',
  scrim: '#10182866',
  photoBackdrop: '#000000',
  shadow: '0 4px 16px #1018281F',
  palette: {
    gray: { text: '#475467', tint: '#EDEFF3', bar: '#B6BDCA' },
    blue: { text: '#0B5CD5', tint: '#E6EFFE', bar: '#3B86F7' },
    amber: { text: '#93500A', tint: '#FEF1D9', bar: '#F5A524' },
    green: { text: '#11703F', tint: '#DFF5E7', bar: '#2DB46B' },
    red: { text: '#B9251B', tint: '#FDE9E7', bar: '#EF5A4E' },
    violet: { text: '#6338C9', tint: '#EFE9FD', bar: '#8E6BF0' },
    teal: { text: '#0A6B72', tint: '#DCF4F4', bar: '#1FA9B1' },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  accent: '#1F6FEB',
  onAccent: '#FFFFFF',
  background: '#0B0D12',
  surface: '#161A22',
  fill: '#232935',
  border: '#2A303C',
  inputBorder: '#4A5365',
  text: '#F2F4F7',
  secondaryText: '#9BA5B5',
  scrim: '#000000A6',
  photoBackdrop: '#000000',
  shadow: '0 4px 16px #00000099',
  palette: {
    gray: { text: '#C3CAD6', tint: '#2A303C', bar: '#B6BDCA' },
    blue: { text: '#7FB2FF', tint: '#14294A', bar: '#3B86F7' },
    amber: { text: '#F7C26B', tint: '#3A2A10', bar: '#F5A524' },
    green: { text: '#6FDB9D', tint: '#11321F', bar: '#2DB46B' },
    red: { text: '#FF9C92', tint: '#421A17', bar: '#EF5A4E' },
    violet: { text: '#C1A9FF', tint: '#2B2050', bar: '#8E6BF0' },
    teal: { text: '#6CD8DC', tint: '#0F3235', bar: '#1FA9B1' },
  },
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 38, lineHeight: 46, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  headline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  callout: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
};

export const RADII = { bubble: 18, card: 16, button: 14, input: 12, pill: 999 };
export const SCREEN_MARGIN = 16;
export const CONTROL_HEIGHT = 50;
export const TOUCH_TARGET_SIZE = 44;
export const TRANSITION_MS = 200;
