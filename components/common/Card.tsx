import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, style }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A card of rows with a divider between each pair. */
export function ListCard({ children }: Pick<CardProps, 'children'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((theme) => ({
  card: { borderRadius: RADII.card, backgroundColor: theme.surface, overflow: 'hidden' },
  padded: { padding: 16, gap: 12 },
  divider: { height: 1, backgroundColor: theme.border },
}));
