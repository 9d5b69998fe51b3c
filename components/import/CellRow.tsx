import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { formatCellValue } from '@/domain/calculator/numberFormat';
import type { Review } from '@/domain/import/review';
import type { CellRole, SheetCell } from '@/domain/import/sheet';
import { useFormatter } from '@/hooks/useRuntime';
import { createThemedStyles } from '@/hooks/useTheme';
import { describeLimits } from '@/services/i18n/messages';

import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { Touchable } from '../common/Touchable';
import { CellHeading } from './CellHeading';

/** A longer label gets the full width, with the role control on its own line. */
const MAX_INLINE_LABEL_LENGTH = 22;
const NO_BREAK_SPACE = '\u00a0';

/** Text without choices cannot be an input, because an input is a number or a choice. */
function getAvailableRoles({ problem, value, options }: SheetCell): CellRole[] {
  if (problem) return ['input', 'removed'];
  return typeof value === 'string' && !options
    ? ['output', 'hidden']
    : ['input', 'output', 'hidden'];
}

interface CellRowProps {
  review: Review;
  cell: SheetCell;
  isFirst: boolean;
  isLast: boolean;
  onSetRole: (addresses: string[], role: CellRole) => void;
  onEdit: () => void;
}

export function CellRow({
  review,
  cell,
  isFirst,
  isLast,
  onSetRole,
  onEdit,
}: CellRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { localeTag } = useFormatter();
  const isInput = cell.role === 'input';
  const formatValue = (value: SheetCell['value']): string =>
    formatCellValue(value, cell.numberFormat, localeTag);

  function findWarning(): string | undefined {
    if (review.removedAddresses.has(cell.cell)) {
      return cell.role === 'removed' ? undefined : t('import.dependsOnRemoved');
    }
    return isInput && !review.usedAddresses.has(cell.cell) ? t('import.unusedInput') : undefined;
  }

  const warning = findWarning();
  const content =
    cell.expression !== undefined && !isInput
      ? `=${cell.expression}`
      : formatValue(cell.value) || t('history.empty');
  const constraints = cell.options
    ? t('design.optionCount', { count: cell.options.length })
    : describeLimits(cell, formatValue, t);
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <Touchable
        onPress={onEdit}
        style={[
          styles.heading,
          (cell.label.length > MAX_INLINE_LABEL_LENGTH || warning !== undefined) &&
            styles.fullWidth,
        ]}
      >
        <CellHeading cell={cell}>
          <AppText variant="footnote" color="secondary" numberOfLines={2}>
            {isInput ? `${content} · ${constraints ?? ''}` : content}
            {isInput && constraints === undefined && (
              <AppText variant="footnote" weight="semibold" color="blue">
                {t('import.setLimits').replaceAll(' ', NO_BREAK_SPACE)}
              </AppText>
            )}
          </AppText>
          {review.outputs[0] === cell && (
            <AppText variant="footnote" weight="semibold" color="green">
              {t('import.mainResult')}
            </AppText>
          )}
          {warning !== undefined && (
            <AppText variant="footnote" color="amber">
              {warning}
            </AppText>
          )}
        </CellHeading>
      </Touchable>
      <SegmentedControl
        label={cell.label}
        options={getAvailableRoles(cell).map((value) => ({
          value,
          label: t(`import.roles.${value}`),
        }))}
        value={cell.role}
        onChange={(role) => onSetRole([cell.cell], role)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 6,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
    backgroundColor: theme.surface,
  },
  firstRow: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastRow: {
    marginBottom: 12,
    borderBottomWidth: 0,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  heading: { minHeight: TOUCH_TARGET_SIZE, flexGrow: 1, flexBasis: 156, justifyContent: 'center' },
  fullWidth: { flexBasis: '100%' },
}));
