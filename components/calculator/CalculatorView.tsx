import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RADII } from '@/constants/theme';
import {
  getDefaultInputTexts,
  type InputTexts,
  runCalculator,
} from '@/domain/calculator/calculate';
import { formatCellValue, getOutputFormat } from '@/domain/calculator/numberFormat';
import type { Calculator, CalculatorOutput } from '@/domain/definition/schema';
import type { CellResults } from '@/domain/formula/functions';
import { FormulaError } from '@/domain/formula/values';
import { useFormatter } from '@/hooks/useRuntime';
import { createThemedStyles } from '@/hooks/useTheme';

import { ListCard } from '../common/Card';
import { ScrollScreen } from '../common/Screen';
import { HeaderButton, ScreenHeader } from '../common/ScreenHeader';
import { Section } from '../common/Section';
import { ValueRow } from '../common/ValueRow';
import { CalculatorInputField } from './CalculatorInputField';
import { fitsInResultCard, ResultCard, type ResultText } from './ResultCard';

const MAX_CARD_LINE_COUNT = 2;

interface CalculatorViewProps {
  calculator: Calculator;
  subtitle?: string;
  /** Receives `null` while an input is invalid. */
  renderFooter?: (results: CellResults | null) => ReactNode;
}

/** A calculator that recomputes on each keystroke, with its main result pinned above the inputs. */
export function CalculatorView({
  calculator,
  subtitle,
  renderFooter,
}: CalculatorViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { decimalSeparator, localeTag } = useFormatter();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [editedTexts, setEditedTexts] = useState<InputTexts>({});
  const setInputText = useCallback(
    (address: string, text: string) =>
      setEditedTexts((current) => ({ ...current, [address]: text })),
    []
  );

  const defaultTexts = useMemo(
    () => getDefaultInputTexts(calculator, decimalSeparator),
    [calculator, decimalSeparator]
  );
  const texts = { ...defaultTexts, ...editedTexts };
  const { inputErrors, results } = runCalculator(calculator, texts, decimalSeparator);

  function describeResult(output: CalculatorOutput): ResultText {
    const { cell, label } = output;
    const result = results?.get(cell) ?? null;
    if (result instanceof FormulaError) {
      return { cell, label, value: '', error: t(`formulaErrors.${result.code}`) };
    }
    if (typeof result === 'boolean') {
      return { cell, label, value: t(result ? 'common.yes' : 'common.no') };
    }
    return { cell, label, value: formatCellValue(result, getOutputFormat(output), localeTag) };
  }

  const [mainResult, ...otherResults] = calculator.outputs.map(describeResult);
  const areAllInCard =
    otherResults.length <= MAX_CARD_LINE_COUNT && otherResults.every(fitsInResultCard);
  const invalidInput = calculator.inputs.find(({ cell }) => inputErrors.has(cell));
  const message =
    invalidInput &&
    t(texts[invalidInput.cell] ? 'calculator.checkInput' : 'calculator.fillInput', {
      label: invalidInput.label,
    });

  // With the keyboard open, a small phone has room only for the main result and the focused input.
  return (
    <ScrollScreen
      background="surface"
      header={
        mainResult && (
          <ResultCard
            mainResult={mainResult}
            otherResults={areAllInCard && !isKeyboardVisible ? otherResults : []}
            message={message}
          />
        )
      }
      footer={!isKeyboardVisible && renderFooter?.(results)}
    >
      <ScreenHeader
        title={calculator.name}
        subtitle={subtitle}
        right={
          <HeaderButton
            icon="refresh"
            label={t('calculator.reset')}
            onPress={() => setEditedTexts({})}
          />
        }
      />
      {calculator.inputs.map((input) => (
        <CalculatorInputField
          key={input.cell}
          input={input}
          text={texts[input.cell] ?? ''}
          isTouched={input.cell in editedTexts}
          onChange={setInputText}
        />
      ))}
      {!areAllInCard && (
        <Section title={t('calculator.moreResults')}>
          <View style={styles.outline}>
            <ListCard>
              {otherResults.map(({ cell, ...rowProps }) => (
                <ValueRow key={cell} {...rowProps} />
              ))}
            </ListCard>
          </View>
        </Section>
      )}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  outline: { borderWidth: 1, borderColor: theme.border, borderRadius: RADII.card },
}));
