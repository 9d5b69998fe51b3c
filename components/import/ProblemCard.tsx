import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getCellConnections, type Review } from '@/domain/import/review';
import type { CellRole, SheetCell } from '@/domain/import/sheet';
import { createThemedStyles } from '@/hooks/useTheme';
import { formatShortList } from '@/services/i18n/messages';

import { AppText } from '../common/AppText';
import { ButtonGroup } from '../common/ButtonGroup';
import { Card } from '../common/Card';
import { CellHeading } from './CellHeading';

const MAX_NAMED_CELL_COUNT = 4;

interface ProblemCardProps {
  review: Review;
  /** One blocking cell, or all of them to fix at once. */
  cells: SheetCell[];
  onSetRole: (addresses: string[], role: CellRole) => void;
}

/** Names why cells block the import, and what each way of fixing them disconnects. */
export function ProblemCard({ review, cells, onSetRole }: ProblemCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const addresses = cells.map(({ cell }) => cell);
  const { upstreamInputs, downstreamOutputs } = getCellConnections(review, addresses);
  const singleCell = cells.length === 1 ? cells[0] : undefined;

  function listLabels(namedCells: SheetCell[]): string {
    return formatShortList(
      namedCells.map(({ label }) => label),
      MAX_NAMED_CELL_COUNT,
      t
    );
  }

  const buttonProps = { variant: 'secondary', isCompact: true } as const;
  return (
    <Card style={styles.card}>
      {singleCell?.problem ? (
        <CellHeading cell={singleCell} isBlocking>
          <AppText variant="footnote" color="red">
            {t(`formulaProblems.${singleCell.problem.kind}`, { detail: singleCell.problem.detail })}
          </AppText>
        </CellHeading>
      ) : (
        <AppText weight="semibold" color="red">
          {t('import.fixAll', { count: cells.length })}
        </AppText>
      )}
      {upstreamInputs.length > 0 && (
        <AppText variant="footnote" color="secondary">
          {t('import.disconnectsInputs', { labels: listLabels(upstreamInputs) })}
        </AppText>
      )}
      {downstreamOutputs.length > 0 && (
        <AppText variant="footnote" color="secondary">
          {t('import.affectsResults', { labels: listLabels(downstreamOutputs) })}
        </AppText>
      )}
      <ButtonGroup
        buttons={[
          {
            ...buttonProps,
            label: t(singleCell ? 'import.makeInput' : 'import.makeAllInputs'),
            onPress: () => onSetRole(addresses, 'input'),
          },
          {
            ...buttonProps,
            label: t(singleCell ? 'common.remove' : 'import.removeAll'),
            onPress: () => onSetRole(addresses, 'removed'),
          },
        ]}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  card: { gap: 10, marginBottom: 12, borderWidth: 1, borderColor: theme.palette.red.text },
}));
