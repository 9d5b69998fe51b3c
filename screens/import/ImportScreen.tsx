import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconIllustration } from '@/components/common/Illustrations';
import { ErrorNotice } from '@/components/common/Notice';
import { OnlineActionBar } from '@/components/common/OnlineActionBar';
import { Screen, ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SkeletonRows } from '@/components/common/Skeleton';
import { Tabs } from '@/components/common/Tabs';
import { SheetReview } from '@/components/import/SheetReview';
import { createKeyFromUuid } from '@/domain/definition/keys';
import { buildCalculator } from '@/domain/import/calculator';
import type { Review } from '@/domain/import/review';
import type { Sheet } from '@/domain/import/sheet';
import { getNameFromFileName } from '@/domain/import/workbookFile';
import { MAX_CALCULATOR_CELL_COUNT, MAX_WORKBOOK_BYTES, MEGABYTE } from '@/domain/limits';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRuntime } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { pickWorkbook } from '@/services/device/workbookPicker';

interface OpenWorkbook {
  fileName: string;
  sheets: Sheet[];
  selectedName: string | undefined;
  isEdited: boolean;
}

/** Prefers the first sheet that has something to type in, then the first that has a formula. */
function selectInitialSheet(sheets: Sheet[]): Sheet | undefined {
  return (
    sheets.find(({ cells }) => cells.some(({ role }) => role === 'input')) ??
    sheets.find(({ cells }) => cells.length > 0) ??
    sheets[0]
  );
}

export function ImportScreen({ navigation, route }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { callApi } = useAccount();
  const [workbook, setWorkbook] = useState<OpenWorkbook>();
  const [parsingFileName, setParsingFileName] = useState<string>();
  useDiscardGuard(useIsFocused() && Boolean(workbook?.isEdited));

  const openFile = useAsyncAction(
    async () => {
      const file = await pickWorkbook();
      if (!file) return;
      setWorkbook(undefined);
      setParsingFileName(file.name);
      try {
        const { sheets } = await callApi('parseWorkbook', {
          fileBase64: await device.readPickedFile(file.uri),
        });
        setWorkbook({
          fileName: file.name,
          sheets,
          selectedName: selectInitialSheet(sheets)?.name,
          isEdited: false,
        });
      } finally {
        setParsingFileName(undefined);
      }
    },
    { hasInlineError: true }
  );

  const sheet = workbook?.sheets.find(({ name }) => name === workbook.selectedName);
  const header = (
    <>
      <ScreenHeader title={t('import.title')} subtitle={parsingFileName ?? workbook?.fileName} />
      {workbook && sheet && (
        <Tabs
          options={workbook.sheets.map(({ name }) => ({ value: name, label: name }))}
          value={sheet.name}
          onChange={(selectedName) => setWorkbook({ ...workbook, selectedName })}
        />
      )}
    </>
  );

  if (workbook && sheet && sheet.cells.length > 0) {
    const updateSheet = (newSheet: Sheet): void =>
      setWorkbook({
        ...workbook,
        isEdited: true,
        sheets: workbook.sheets.map((other) => (other === sheet ? newSheet : other)),
      });
    const openPreview = (review: Review): void => {
      const identity = {
        key: createKeyFromUuid('calculator', randomUUID()),
        name: getNameFromFileName(workbook.fileName) || sheet.name,
      };
      navigation.navigate('ImportPreview', {
        ...route.params,
        calculator: buildCalculator(review, identity),
      });
    };
    return (
      <Screen>
        {header}
        <SheetReview
          key={sheet.name}
          sheet={sheet}
          submitLabel={t('import.action')}
          onChange={updateSheet}
          onSubmit={openPreview}
        />
      </Screen>
    );
  }

  const isParsing = parsingFileName !== undefined;
  return (
    <Screen>
      {header}
      <ScrollScreen
        footer={
          <OnlineActionBar
            icon="document-outline"
            label={t(isParsing ? 'import.reading' : 'import.chooseFile')}
            isLoading={isParsing}
            onPress={openFile.run}
          />
        }
      >
        <ErrorNotice message={openFile.errorMessage} />
        {isParsing ? (
          <ListCard>
            <SkeletonRows />
          </ListCard>
        ) : (
          <SheetPlaceholder sheet={sheet} />
        )}
      </ScrollScreen>
    </Screen>
  );
}

/** Introduces the import, or says why `sheet` cannot be reviewed. */
function SheetPlaceholder({ sheet }: { sheet: Sheet | undefined }): ReactElement {
  const { t } = useTranslation();
  if (!sheet) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="grid" color="green" />}
        title={t('import.tagline')}
        message={t('import.introduction', { limit: MAX_WORKBOOK_BYTES / MEGABYTE })}
      />
    );
  }
  const reason = sheet.isTooLarge ? 'tooLarge' : 'noFormulas';
  return (
    <EmptyState
      illustration={<IconIllustration icon="grid" color="amber" />}
      title={t(`import.${reason}Title`)}
      message={t(`import.${reason}Message`, { limit: MAX_CALCULATOR_CELL_COUNT })}
    />
  );
}
