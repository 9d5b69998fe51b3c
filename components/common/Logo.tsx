import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

export function Logo(): ReactElement {
  const { accent, onAccent } = useTheme();
  const step = { width: 26, height: 10, rx: 5, fill: onAccent };
  return (
    <Svg width={64} height={64} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={18} fill={accent} />
      <Rect {...step} x={14} y={45} opacity={0.55} />
      <Rect {...step} x={23} y={31} opacity={0.78} />
      <Rect {...step} x={32} y={17} />
    </Svg>
  );
}
