import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII } from '@/constants/theme';
import type { ColorName, Status } from '@/domain/definition/schema';
import { createThemedStyles } from '@/hooks/useTheme';

import { StatusChip } from './Badge';
import { IconTile } from './IconTile';

const STEP_OFFSET = 30;

/** Up to three record cards that rise like steps, one for each status. */
export function StepsIllustration({ statuses }: { statuses: readonly Status[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.steps}>
      {statuses.slice(0, 3).map((status, index) => (
        <View
          key={status.key}
          style={[styles.card, styles.step, { marginLeft: index * STEP_OFFSET }]}
        >
          <StatusChip status={status} />
          <View style={[styles.line, styles.stepLine]} />
        </View>
      ))}
    </View>
  );
}

/** An icon on a small stack of cards. */
export function IconIllustration({
  icon,
  color,
}: {
  icon: IconName;
  color: ColorName;
}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={[styles.card, styles.backCard]} />
      <View style={[styles.card, styles.frontCard]}>
        <IconTile icon={icon} color={color} size={60} />
        <View style={[styles.line, styles.longLine]} />
        <View style={[styles.line, styles.shortLine]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: {
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: theme.isDark ? theme.border : theme.fill,
    backgroundColor: theme.surface,
    boxShadow: theme.shadow,
  },
  steps: { flexDirection: 'column-reverse', gap: 10 },
  step: { width: 196, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 11 },
  line: { height: 8, borderRadius: 4, backgroundColor: theme.fill },
  stepLine: { flex: 1 },
  backCard: {
    position: 'absolute',
    inset: 0,
    transform: [{ rotate: '-9deg' }, { translateX: -12 }],
  },
  frontCard: { alignItems: 'center', gap: 8, padding: 20 },
  longLine: { width: 76, marginTop: 6 },
  shortLine: { width: 48 },
}));
