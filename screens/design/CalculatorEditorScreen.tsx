import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { TextField } from '@/components/form/TextField';
import { SheetReview } from '@/components/import/SheetReview';
import { findByKey } from '@/domain/collections';
import { removeCalculator } from '@/domain/definition/edits';
import { type Definition, labelSchema } from '@/domain/definition/schema';
import { buildCalculator, convertToSheet } from '@/domain/import/calculator';
import { reviseCalculator } from '@/domain/import/linkedEntityType';
import type { Review } from '@/domain/import/review';
import type { Sheet } from '@/domain/import/sheet';
import { MAX_LABEL_LENGTH } from '@/domain/limits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraft } from '@/hooks/useDraft';
import { useDraftEditor } from '@/hooks/useDraftEditor';
import { useLanguage } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/services/device/toast';

function openSheet(definition: Definition, calculatorKey: string): Sheet {
  const calculator = findByKey(definition.calculators, calculatorKey);
  if (!calculator) throw new Error(`the draft has no calculator "${calculatorKey}"`);
  return convertToSheet(calculator);
}

/** Reopens the review of a calculator, to rename it or correct its labels, defaults and limits. */
export function CalculatorEditorScreen({ route }: ScreenProps<'CalculatorEditor'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, calculatorKey } = route.params;
  const { currencyCode } = useLanguage();
  const { definition } = useDraft(projectId);
  const [initialSheet] = useState(() => openSheet(definition, calculatorKey));
  const [sheet, setSheet] = useState(initialSheet);
  const [nameText, setNameText] = useState(initialSheet.name);
  const name = labelSchema.safeParse(nameText).data;
  const nameError = t('common.invalidName', { limit: MAX_LABEL_LENGTH });

  const { commitDefinition, confirmRemoval } = useDraftEditor(
    projectId,
    sheet !== initialSheet || nameText !== initialSheet.name
  );
  const save = useAsyncAction(async (review: Review) => {
    if (!name) return showToast('error', nameError);
    return commitDefinition(
      reviseCalculator(
        definition,
        buildCalculator(review, { key: calculatorKey, name }),
        currencyCode
      )
    );
  });
  const remove = useAsyncAction(async () => {
    if (await confirmRemoval(initialSheet.name, t('design.removeCalculatorMessage'))) {
      await commitDefinition(removeCalculator(definition, calculatorKey));
    }
  });

  const nameCard = (
    <Card style={styles.nameCard}>
      <TextField
        label={t('design.calculatorName')}
        value={nameText}
        onChangeText={setNameText}
        error={name ? undefined : nameError}
      />
    </Card>
  );
  return (
    <Screen>
      <ScreenHeader
        title={t('design.editCalculator')}
        right={
          <IconButton
            icon="trash-outline"
            color="red"
            size={22}
            label={t('common.remove')}
            onPress={remove.run}
          />
        }
      />
      <SheetReview
        sheet={sheet}
        listHeader={nameCard}
        submitLabel={t('common.save')}
        isSubmitting={save.isRunning}
        onChange={setSheet}
        onSubmit={save.run}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ nameCard: { marginBottom: 12 } });
