import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIELD_TYPE_ICONS } from '@/constants/icons';
import type { DefinitionChange } from '@/domain/definition/diff';
import type { Field } from '@/domain/definition/schema';
import { describeField } from '@/services/i18n/messages';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { CHANGE_STYLES } from './changeStyles';

interface FieldSummaryProps {
  field: Field;
  /** What the latest reply did to the field. */
  change: DefinitionChange | undefined;
}

export function FieldSummary({ field, change }: FieldSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={[layout.row, styles.row]}>
      <Icon name={FIELD_TYPE_ICONS[field.type]} size={18} />
      <View style={[layout.wrappingRow, layout.fill]}>
        <AppText variant="callout" style={layout.shrink}>
          {field.label}
        </AppText>
        {change && (
          <Badge label={t(`changes.${change.action}`)} color={CHANGE_STYLES[change.action].color} />
        )}
      </View>
      <AppText variant="footnote" color="secondary" align="right" style={styles.description}>
        {describeField(field, t)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 36 }, description: { maxWidth: '45%' } });
