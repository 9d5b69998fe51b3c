import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';

interface ButtonGroupProps {
  /** `false` entries are skipped. */
  buttons: (ButtonProps | false)[];
}

/** Buttons that share a row, and wrap when their labels do not fit. */
export function ButtonGroup({ buttons }: ButtonGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {buttons.map(
        (button, index) => button && <Button key={index} {...button} style={styles.button} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1 },
});
