import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { findByKey } from '@/domain/collections';
import type { Field } from '@/domain/definition/schema';
import { sumFieldValues } from '@/domain/list/summary';
import type { RecordDocument } from '@/domain/records/schema';
import { useFormatter } from '@/hooks/useRuntime';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Touchable } from '../common/Touchable';

interface ListTotalProps {
  rows: readonly RecordDocument[];
  currencyFields: Field[];
  fieldKey: string | null;
  onChangeField: (fieldKey: string) => void;
}

/** The sum of a currency field over the filtered rows. Pressing it selects the next such field. */
export function ListTotal({
  rows,
  currencyFields,
  fieldKey,
  onChangeField,
}: ListTotalProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const field = findByKey(currencyFields, fieldKey) ?? currencyFields[0];
  if (!field || rows.length === 0) return null;

  const nextField =
    currencyFields[(currencyFields.indexOf(field) + 1) % currencyFields.length] ?? field;
  const canSwitch = nextField !== field;
  return (
    <Touchable
      role={canSwitch ? 'button' : 'summary'}
      disabled={!canSwitch}
      onPress={() => onChangeField(nextField.key)}
      style={[layout.row, styles.bar, canSwitch && styles.touchTarget]}
    >
      <AppText variant="footnote" color="secondary" numberOfLines={1} style={layout.fill}>
        {t('list.total', { label: field.label })}
      </AppText>
      <AppText variant="caption" weight="semibold">
        {formatter.formatValue(field, sumFieldValues(rows, field.key))}
      </AppText>
      {canSwitch && <Icon name="chevron-expand" size={14} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  bar: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 4,
    paddingBottom: 8,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
  },
  touchTarget: { minHeight: TOUCH_TARGET_SIZE },
}));
