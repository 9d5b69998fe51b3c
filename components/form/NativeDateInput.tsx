import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { formatDateValue, parseDateValue } from '@/domain/records/dateValue';
import { useFormatter } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import type { DateInputProps } from '@/stores/runtime';

import { SheetModal } from '../common/SheetModal';
import { DateBox } from './DateBox';

/** Opens Android's date dialog, or the iOS calendar in a sheet. */
export function NativeDateInput(props: DateInputProps): ReactElement {
  const { label, value, onChange } = props;
  const { accent } = useTheme();
  const { localeTag } = useFormatter();
  const [sheetDate, setSheetDate] = useState<Date | null>(null);

  function openPicker(): void {
    Keyboard.dismiss();
    const date = value === '' ? new Date() : parseDateValue(value);
    if (Platform.OS === 'ios') {
      setSheetDate(date);
    } else {
      DateTimePickerAndroid.open({
        value: date,
        onValueChange: (_event, newDate) => onChange(formatDateValue(newDate)),
      });
    }
  }

  function confirmSheetDate(): void {
    if (sheetDate) onChange(formatDateValue(sheetDate));
    setSheetDate(null);
  }

  return (
    <DateBox {...props} onPress={openPicker}>
      <SheetModal
        isVisible={sheetDate !== null}
        title={label}
        onClose={() => setSheetDate(null)}
        onDone={confirmSheetDate}
      >
        {sheetDate && (
          <DateTimePicker
            mode="date"
            display="inline"
            value={sheetDate}
            locale={localeTag}
            accentColor={accent}
            onValueChange={(_event, date) => setSheetDate(date)}
            style={styles.calendar}
          />
        )}
      </SheetModal>
    </DateBox>
  );
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
