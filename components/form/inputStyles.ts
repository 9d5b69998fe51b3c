import { CONTROL_HEIGHT, FONT_FAMILIES, RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

/** The box and text styles that every input shares. */
export const useInputStyles = createThemedStyles((theme) => ({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: theme.inputBorder,
    borderRadius: RADII.input,
    backgroundColor: theme.surface,
  },
  focused: { borderColor: theme.accent, boxShadow: `0 0 0 1px ${theme.accent}` },
  invalid: {
    borderColor: theme.palette.red.text,
    boxShadow: `0 0 0 1px ${theme.palette.red.text}`,
  },
  readOnly: { borderColor: theme.fill, backgroundColor: theme.fill },
  text: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    color: theme.text,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
