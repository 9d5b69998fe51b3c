import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/theme';
import { groupByKey } from '@/domain/collections';
import {
  buildSheetGraph,
  getFixedReferences,
  type Review,
  reviewSheet,
  updateCells,
} from '@/domain/import/review';
import type { CellRole, Sheet, SheetCell } from '@/domain/import/sheet';
import { MAX_VISIBLE_CELL_COUNT } from '@/domain/limits';
import { describeCalculatorSize, formatShortList } from '@/services/i18n/messages';

import { BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { CellEditor } from './CellEditor';
import { CellRow } from './CellRow';
import { ProblemCard } from './ProblemCard';

/** Further blocking cells appear as these are fixed, or are fixed all at once. */
const MAX_PROBLEM_CARD_COUNT = 20;
const MAX_NAMED_REFERENCE_COUNT = 8;
const SECTIONS = ['values', 'formulas', 'hidden'] as const;
type SectionName = (typeof SECTIONS)[number];

type ReviewItem =
  | { type: 'problem'; key: string; cells: SheetCell[] }
  | { type: 'fixedReferences'; key: string; references: string[] }
  | { type: 'heading'; key: SectionName }
  | { type: 'cell'; key: string; cell: SheetCell; isFirst: boolean; isLast: boolean };

function getSectionName({ role, expression, problem }: SheetCell): SectionName {
  if (role === 'hidden' && !problem) return 'hidden';
  return expression === undefined ? 'values' : 'formulas';
}

/** A cell stays in the section in which it started, so that rows do not move as roles change. */
function buildReviewItems(review: Review, initialSheet: Sheet): ReviewItem[] {
  const { sheet, blockingCells } = review;
  const items: ReviewItem[] = blockingCells
    .slice(0, MAX_PROBLEM_CARD_COUNT)
    .map((cell) => ({ type: 'problem', key: cell.cell, cells: [cell] }));
  if (blockingCells.length > 2) {
    items.unshift({ type: 'problem', key: 'all', cells: blockingCells });
  }

  const references = getFixedReferences(review);
  if (references.length > 0) items.push({ type: 'fixedReferences', key: 'references', references });

  const blockingSet = new Set(blockingCells);
  const sections = groupByKey(sheet.cells.entries(), ([index, cell]) =>
    getSectionName(initialSheet.cells[index] ?? cell)
  );
  for (const name of SECTIONS) {
    const cells = (sections.get(name) ?? [])
      .map(([, cell]) => cell)
      .filter((cell) => !blockingSet.has(cell));
    if (cells.length > 0) items.push({ type: 'heading', key: name });
    cells.forEach((cell, index) =>
      items.push({
        type: 'cell',
        key: cell.cell,
        cell,
        isFirst: index === 0,
        isLast: index === cells.length - 1,
      })
    );
  }
  return items;
}

interface SheetReviewProps {
  sheet: Sheet;
  listHeader?: ReactElement;
  submitLabel: string;
  isSubmitting?: boolean;
  onChange: (sheet: Sheet) => void;
  onSubmit: (review: Review) => void;
}

/** Lists the cells of one sheet for review. Give it a `key` that identifies the sheet. */
export function SheetReview({
  sheet,
  listHeader,
  submitLabel,
  isSubmitting,
  onChange,
  onSubmit,
}: SheetReviewProps): ReactElement {
  const { t } = useTranslation();
  const [initialSheet] = useState(sheet);
  const [editedCell, setEditedCell] = useState<SheetCell>();
  const graph = useMemo(() => buildSheetGraph(initialSheet), [initialSheet]);
  const review = useMemo(() => reviewSheet(sheet, graph), [sheet, graph]);
  const items = useMemo(() => buildReviewItems(review, initialSheet), [review, initialSheet]);
  const setRole = (addresses: string[], role: CellRole): void =>
    onChange(updateCells(sheet, addresses, { role }));

  function saveCell({ cell }: SheetCell, update: Partial<SheetCell>, isMainResult: boolean): void {
    onChange({
      ...updateCells(sheet, [cell], update),
      mainCell: isMainResult ? cell : sheet.mainCell,
    });
    setEditedCell(undefined);
  }

  function findBlocker(): string | undefined {
    const { blockingCells, inputs, outputs } = review;
    if (sheet.cells.every(({ problem }) => problem)) return t('import.nothingSupported');
    if (blockingCells.length > 0) return t('import.fixCells', { count: blockingCells.length });
    if (outputs.length === 0) return t('definitionIssues.no-output');
    return inputs.length + outputs.length > MAX_VISIBLE_CELL_COUNT
      ? t('definitionIssues.visible-cell-count', { limit: MAX_VISIBLE_CELL_COUNT })
      : undefined;
  }

  function renderItem({ item }: { item: ReviewItem }): ReactElement {
    switch (item.type) {
      case 'problem':
        return <ProblemCard review={review} cells={item.cells} onSetRole={setRole} />;
      case 'heading':
        return (
          <View style={styles.spaced}>
            <Section title={t(`import.sections.${item.key}`)} />
          </View>
        );
      case 'cell':
        return (
          <CellRow
            review={review}
            cell={item.cell}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onSetRole={setRole}
            onEdit={() => setEditedCell(item.cell)}
          />
        );
      case 'fixedReferences':
        return (
          <View style={styles.spaced}>
            <Notice
              color="blue"
              icon="lock-closed-outline"
              title={t('import.fixedReferences')}
              message={formatShortList(item.references, MAX_NAMED_REFERENCE_COUNT, t)}
            />
          </View>
        );
    }
  }

  const blocker = findBlocker();
  return (
    <>
      <FlashList
        data={items}
        keyExtractor={({ type, key }) => `${type}/${key}`}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={listHeader}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      <BottomBar hint={{ text: blocker ?? describeCalculatorSize(review, t) }}>
        <Button
          label={submitLabel}
          isDisabled={blocker !== undefined}
          isLoading={isSubmitting}
          onPress={() => onSubmit(review)}
        />
      </BottomBar>
      {editedCell && (
        <CellEditor
          cell={editedCell}
          isMainResult={review.outputs[0] === editedCell}
          onSave={(update, isMain) => saveCell(editedCell, update, isMain)}
          onClose={() => setEditedCell(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN },
  spaced: { marginBottom: 8 },
});
