import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/hooks/useTheme';

import { layout } from './layout';

const PULSE_DURATION_MS = 600;

interface PulseProps {
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Fades its content in and out. Reanimated skips the animation if the user reduces motion. */
export function Pulse({ delayMs = 0, style, children }: PulseProps): ReactElement {
  const opacity = useSharedValue(0.45);
  useEffect(() => {
    opacity.set(
      withDelay(delayMs, withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true))
    );
  }, [opacity, delayMs]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}

/** Placeholder rows for a list that is loading. */
export function SkeletonRows({ rowCount = 5 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <Pulse>
        {Array.from({ length: rowCount }, (_value, index) => (
          <View key={index} style={[layout.wideRow, styles.row]}>
            <View style={[styles.block, styles.tile]} />
            <View style={[layout.fill, layout.stack]}>
              <View
                style={[styles.block, index % 2 === 0 ? styles.longTitle : styles.shortTitle]}
              />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </View>
        ))}
      </Pulse>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { padding: 16 },
  block: { borderRadius: 8, backgroundColor: theme.border },
  tile: { width: 40, height: 40, borderRadius: 12 },
  longTitle: { width: '75%', height: 14 },
  shortTitle: { width: '55%', height: 14 },
  subtitle: { width: '35%', height: 10 },
}));
