import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { useInputStyles } from './inputStyles';

export type BareTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input with the app's font and colors, and no box. */
export function BareTextInput({ style, ...inputProps }: BareTextInputProps): ReactElement {
  const { secondaryText } = useTheme();
  return (
    <TextInput
      placeholderTextColor={secondaryText}
      {...inputProps}
      style={[useInputStyles().text, style]}
    />
  );
}
