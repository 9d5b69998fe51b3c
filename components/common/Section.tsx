import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { layout } from './layout';

interface SectionProps {
  title?: string;
  action?: ReactNode;
  footer?: string;
  children?: ReactNode;
}

export function Section({ title, action, footer, children }: SectionProps): ReactElement {
  return (
    <View style={layout.stack}>
      {title !== undefined && (
        <View style={[layout.row, styles.header]}>
          <AppText
            role="heading"
            variant="caption"
            weight="semibold"
            color="secondary"
            style={layout.fill}
          >
            {title}
          </AppText>
          {action}
        </View>
      )}
      {children}
      {footer !== undefined && (
        <AppText variant="footnote" color="secondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 4, paddingTop: 4 },
  footer: { paddingHorizontal: 4 },
});
