import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, TOUCH_TARGET_SIZE } from '@/constants/theme';
import type { Status } from '@/domain/definition/schema';
import { createThemedStyles } from '@/hooks/useTheme';
import type { FormContent } from '@/sync/formDraft';

import { StatusChip } from '../common/Badge';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { Touchable } from '../common/Touchable';
import { FieldFrame } from '../form/FieldFrame';

interface StatusSelectorProps {
  control: Control<FormContent>;
  currentStatus: Status;
  nextStatuses: Status[];
}

/** Offers the record's current status and those to which the user may move it. */
export function StatusSelector({
  control,
  currentStatus,
  nextStatuses,
}: StatusSelectorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'status' }).field;

  function renderOption(status: Status): ReactElement {
    const isSelected = status.key === value;
    return (
      <Touchable
        key={status.key}
        role="radio"
        aria-label={status.label}
        aria-checked={isSelected}
        onPress={() => onChange(status.key)}
        style={[styles.option, isSelected && styles.selectedOption]}
      >
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          color={isSelected ? 'blue' : 'secondary'}
        />
        <StatusChip status={status} />
      </Touchable>
    );
  }

  return (
    <FieldFrame label={t('records.status')}>
      <View style={layout.wrappingRow}>
        {nextStatuses.length === 0 ? (
          <StatusChip status={currentStatus} />
        ) : (
          [currentStatus, ...nextStatuses].map(renderOption)
        )}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((theme) => ({
  option: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: theme.inputBorder,
    borderRadius: RADII.input,
  },
  selectedOption: { borderColor: theme.accent },
}));
