import type { ReactElement } from 'react';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import type { IconName } from '@/constants/icons';
import { RADII } from '@/constants/theme';
import type { ColorName } from '@/domain/definition/schema';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface ToastCardProps {
  icon: IconName;
  color: ColorName;
  text1?: string;
  onPress: () => void;
}

function ToastCard({ icon, color, text1, onPress }: ToastCardProps): ReactElement {
  return (
    <Touchable role="alert" onPress={onPress} style={[layout.wideRow, useStyles().toast]}>
      <Icon name={icon} size={22} color={color} />
      <AppText variant="callout" weight="medium" style={layout.fill}>
        {text1}
      </AppText>
    </Touchable>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <ToastCard {...toast} icon="checkmark-circle" color="green" />,
  warning: (toast) => <ToastCard {...toast} icon="warning" color="amber" />,
  error: (toast) => <ToastCard {...toast} icon="alert-circle" color="red" />,
};

/** Displays toasts. An iOS modal covers the root's host, so each modal screen mounts its own. */
export function ToastHost({ topInset = 0 }: { topInset?: number }): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={topInset + 8} />;
}

const useStyles = createThemedStyles((theme) => ({
  toast: {
    width: '92%',
    padding: 14,
    borderWidth: 1,
    borderColor: theme.border,
    borderRadius: RADII.card,
    backgroundColor: theme.surface,
    boxShadow: theme.shadow,
  },
}));
