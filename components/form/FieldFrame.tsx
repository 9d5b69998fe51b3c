import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

export interface FieldFrameProps {
  label?: string;
  isRequired?: boolean;
  labelAction?: ReactNode;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below it. */
export function FieldFrame({
  label,
  isRequired,
  labelAction,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      {label !== undefined && (
        <View style={layout.row}>
          <AppText variant="caption" weight="semibold" style={layout.fill}>
            {isRequired ? `${label} *` : label}
          </AppText>
          {labelAction}
        </View>
      )}
      {children}
      {error !== undefined && (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={17} color="red" />
          <AppText variant="footnote" color="red" style={layout.fill}>
            {error}
          </AppText>
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="footnote" color="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6 }, error: { flexDirection: 'row', gap: 4 } });
