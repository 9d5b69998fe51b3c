import { type CSSProperties, type ReactElement, useRef } from 'react';

import { DateBox } from '@/components/form/DateBox';
import type { DateInputProps } from '@/stores/runtime';

const INVISIBLE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  opacity: 0,
  pointerEvents: 'none',
};

/** Stands in for the native date picker with the browser's own. */
export function BrowserDateInput(props: DateInputProps): ReactElement {
  const inputRef = useRef<HTMLInputElement>(null);
  return (
    <DateBox {...props} onPress={() => inputRef.current?.showPicker()}>
      <input
        ref={inputRef}
        type="date"
        tabIndex={-1}
        value={props.value}
        onChange={({ target }) => props.onChange(target.value)}
        style={INVISIBLE_STYLE}
      />
    </DateBox>
  );
}
