import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { TextField, type TextFieldProps } from './TextField';

/** The iOS number pads have no minus key. */
export const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** A text field whose keypad has a minus key unless `min` rules out negative numbers. */
export function NumberField({
  min = -Infinity,
  ...fieldProps
}: TextFieldProps & { min?: number }): ReactElement {
  return (
    <TextField
      autoCorrect={false}
      keyboardType={min >= 0 ? 'decimal-pad' : SIGNED_KEYBOARD_TYPE}
      {...fieldProps}
    />
  );
}
