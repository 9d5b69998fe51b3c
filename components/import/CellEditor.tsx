import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '@/constants/theme';
import { formatInputText, parseInputText } from '@/domain/calculator/inputText';
import { type CalculatorInput, labelSchema } from '@/domain/definition/schema';
import { buildInput } from '@/domain/import/calculator';
import type { SheetCell } from '@/domain/import/sheet';
import { MAX_LABEL_LENGTH } from '@/domain/limits';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useRuntime';

import { CalculatorInputField } from '../calculator/CalculatorInputField';
import { AppText } from '../common/AppText';
import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { layout } from '../common/layout';
import { ScrollScreen } from '../common/Screen';
import { TextButton } from '../common/TextButton';
import { SwitchField } from '../form/SwitchField';
import { TextField } from '../form/TextField';

interface CellEditorProps {
  cell: SheetCell;
  isMainResult: boolean;
  onSave: (update: Partial<SheetCell>, isMainResult: boolean) => void;
  onClose: () => void;
}

/** Edits the label of a cell, and the default and limits of an input in the input's own unit. */
export function CellEditor({ cell, isMainResult, onSave, onClose }: CellEditorProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { decimalSeparator } = useFormatter();
  const confirmDiscard = useConfirmDiscard();
  const [initialValues] = useState(() => ({
    label: cell.label,
    required: cell.required,
    isMain: isMainResult,
    value: formatInputText(cell, cell.value, decimalSeparator),
    min: formatInputText(cell, cell.min, decimalSeparator),
    max: formatInputText(cell, cell.max, decimalSeparator),
  }));
  const [values, setValues] = useState(initialValues);
  const setValue = (name: string, value: string | boolean): void =>
    setValues({ ...values, [name]: value });

  // Each setting is edited as an optional input of the same kind, addressed by the setting's name.
  const baseInput = { ...buildInput(cell), required: false, min: undefined, max: undefined };
  const parseLimit = (text: string): number | undefined => {
    const { value } = parseInputText(baseInput, text, decimalSeparator);
    return typeof value === 'number' ? value : undefined;
  };
  const limits = { min: parseLimit(values.min), max: parseLimit(values.max) };
  const settings: (CalculatorInput & { cell: 'value' | 'min' | 'max' })[] = [];
  if (cell.role === 'input') {
    settings.push({ ...baseInput, ...limits, cell: 'value', label: t('import.defaultValue') });
  }
  if (cell.role === 'input' && !cell.options) {
    settings.push(
      { ...baseInput, cell: 'min', label: t('design.min') },
      { ...baseInput, min: limits.min, cell: 'max', label: t('design.max') }
    );
  }

  const label = labelSchema.safeParse(values.label).data;
  const errorCount =
    Number(!label) +
    settings.filter((input) => parseInputText(input, values[input.cell], decimalSeparator).error)
      .length;

  function saveCell(): void {
    const inputUpdate = {
      ...limits,
      required: values.required,
      value: parseInputText(baseInput, values.value, decimalSeparator).value,
    };
    onSave({ label, ...(cell.role === 'input' && inputUpdate) }, values.isMain);
  }

  async function closeEditor(): Promise<void> {
    if (values === initialValues || (await confirmDiscard())) onClose();
  }

  const header = (
    <View style={[layout.row, styles.header, { marginTop: insets.top }]}>
      <AppText role="heading" variant="heading" style={layout.fill}>
        {t('import.cell', { address: cell.cell })}
      </AppText>
      <TextButton variant="body" label={t('common.cancel')} onPress={() => void closeEditor()} />
    </View>
  );
  const footer = (
    <BottomBar
      hint={errorCount > 0 ? { text: t('form.fixFields', { count: errorCount }) } : undefined}
    >
      <Button label={t('common.done')} isDisabled={errorCount > 0} onPress={saveCell} />
    </BottomBar>
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="slide"
      onRequestClose={() => void closeEditor()}
    >
      <ScrollScreen background="surface" header={header} footer={footer}>
        <TextField
          label={t('design.name')}
          value={values.label}
          onChangeText={(text) => setValue('label', text)}
          error={label ? undefined : t('common.invalidName', { limit: MAX_LABEL_LENGTH })}
          hint={cell.expression && `=${cell.expression}`}
        />
        {settings.map((input) => (
          <CalculatorInputField
            key={input.cell}
            input={input}
            text={values[input.cell]}
            isTouched
            onChange={setValue}
          />
        ))}
        {cell.role === 'input' && (
          <SwitchField
            label={t('design.required')}
            value={values.required}
            onChange={(value) => setValue('required', value)}
          />
        )}
        {cell.role === 'output' && (
          <SwitchField
            label={t('import.mainResult')}
            hint={t('import.mainResultHint')}
            value={values.isMain}
            isDisabled={isMainResult}
            onChange={(value) => setValue('isMain', value)}
          />
        )}
      </ScrollScreen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 20, paddingBottom: 4 },
});
