import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({ progress }: { progress: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: { height: 3, backgroundColor: theme.border },
  bar: { height: 3, backgroundColor: theme.palette.blue.bar },
}));
