import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADII } from '@/constants/theme';
import type { ColorName } from '@/domain/definition/schema';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { TextButton } from './TextButton';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  color: ColorName;
  icon: IconName;
  title?: string;
  message: string;
  actions?: NoticeAction[];
}

export function Notice({ color, icon, title, message, actions = [] }: NoticeProps): ReactElement {
  const backgroundColor = useTheme().palette[color].tint;
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="caption" weight="semibold" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="caption" color={color}>
          {message}
        </AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton
                key={action.label}
                {...action}
                color={color}
                isUnderlined
                style={layout.shrink}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

/** Renders nothing without a message. */
export function ErrorNotice({ message }: { message: string | undefined }): ReactElement | null {
  return message === undefined ? null : (
    <Notice color="red" icon="alert-circle" message={message} />
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADII.input },
  content: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, rowGap: 16, marginTop: 6 },
});
