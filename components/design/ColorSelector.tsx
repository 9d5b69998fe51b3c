import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { COLOR_NAMES, type ColorName } from '@/domain/definition/schema';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { FieldFrame } from '../form/FieldFrame';

export function ColorSelector({
  value,
  onChange,
}: {
  value: ColorName;
  onChange: (color: ColorName) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <FieldFrame label={t('design.color')}>
      <View role="radiogroup" style={styles.row}>
        {COLOR_NAMES.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={t(`colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.touchTarget}
          >
            <View
              style={[
                styles.swatch,
                { backgroundColor: palette[color][color === value ? 'text' : 'bar'] },
              ]}
            >
              {color === value && <Icon name="checkmark" color="inverse" />}
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -5 },
  touchTarget: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 5 },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
