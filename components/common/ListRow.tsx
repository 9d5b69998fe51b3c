import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type TextColor } from './AppText';
import { Icon } from './Icon';
import { layout } from './layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: TextColor;
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  isSelected,
  onPress,
}: ListRowProps): ReactElement {
  const isRadio = isSelected !== undefined;
  const content = (
    <>
      {leading}
      <View style={layout.fill}>
        <AppText weight="medium" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {isSelected && <Icon name="checkmark" color="blue" />}
      {onPress && !isRadio && trailing === undefined && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!onPress) return <View style={[layout.wideRow, styles.row]}>{content}</View>;
  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[layout.wideRow, styles.row]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: 16, paddingVertical: 11 },
});
