import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLastSyncedAt } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useFormatter } from '@/hooks/useRuntime';
import type { SyncStatus } from '@/stores/syncStatus';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { layout } from '../common/layout';
import { PROBLEM_ICONS } from './SyncStatusBanner';

export function SyncSummaryCard({ status }: { status: SyncStatus }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const lastSyncedAt = useLastSyncedAt();
  const { pendingCount, unsavedCount, problem } = status;

  function renderTile(): ReactElement {
    if (unsavedCount > 0) return <IconTile icon="alert-circle" color="red" size={44} />;
    if (problem) return <IconTile icon={PROBLEM_ICONS[problem]} color="amber" size={44} />;
    return pendingCount > 0 ? (
      <IconTile icon="sync" color="blue" size={44} />
    ) : (
      <IconTile icon="cloud-done" color="green" size={44} />
    );
  }

  function getTitle(): string {
    if (unsavedCount > 0) return t('sync.unsaved', { count: unsavedCount });
    if (pendingCount > 0) return t('sync.toSync', { count: pendingCount });
    return t(problem ? 'sync.nothingToSync' : 'sync.upToDate');
  }
  return (
    <Card>
      <View accessible style={layout.wideRow}>
        {renderTile()}
        <View style={layout.fill}>
          <AppText variant="headline">{getTitle()}</AppText>
          <AppText variant="caption" color="secondary">
            {problem && `${t(`banner.${problem}`)} `}
            {lastSyncedAt === null
              ? t('sync.neverSynced')
              : t('sync.lastSynced', { time: formatter.formatDateTime(lastSyncedAt, now) })}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
