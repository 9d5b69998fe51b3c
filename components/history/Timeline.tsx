import { FlashList } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/theme';
import type { TimelineEvent } from '@/domain/records/timeline';
import { useNow } from '@/hooks/useNow';
import { useFormatter } from '@/hooks/useRuntime';
import { useScrollAnchoring } from '@/hooks/useScrollAnchoring';
import { useTimeline } from '@/hooks/useTimeline';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconIllustration } from '../common/Illustrations';
import { SkeletonRows } from '../common/Skeleton';
import { TimelineRow } from './TimelineRow';

interface TimelineProps {
  projectId: string;
  /** `null` shows the saves of all records. */
  recordId: string | null;
  bottomInset?: number;
  onPressEvent: (event: TimelineEvent) => void;
}

/** The saves of a record or a project, newest first, grouped by day. */
export function Timeline({
  projectId,
  recordId,
  bottomInset = 0,
  onPressEvent,
}: TimelineProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const scrollAnchoring = useScrollAnchoring();
  const { events, loadOlder } = useTimeline(projectId, recordId);

  if (!events) {
    return (
      <View style={styles.loading}>
        <SkeletonRows />
      </View>
    );
  }
  if (events.length === 0 && !loadOlder) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="time" color="violet" />}
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
      />
    );
  }

  const isOnSameDay = (event: TimelineEvent, otherIndex: number): boolean =>
    isSameDay(event.at, events[otherIndex]?.at ?? NaN);
  return (
    <FlashList
      data={events}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View>
          {!isOnSameDay(item, index - 1) && (
            <AppText
              role="heading"
              variant="caption"
              weight="semibold"
              color="secondary"
              style={styles.day}
            >
              {formatter.formatDay(item.at, now)}
            </AppText>
          )}
          <TimelineRow
            projectId={projectId}
            event={item}
            showsRecordTitle={recordId === null}
            hasConnector={isOnSameDay(item, index + 1)}
            onPress={() => onPressEvent(item)}
          />
        </View>
      )}
      ListFooterComponent={
        loadOlder && (
          <Button
            variant="secondary"
            label={t('history.loadOlder')}
            isLoading={loadOlder.isRunning}
            onPress={loadOlder.run}
          />
        )
      }
      {...scrollAnchoring}
      contentContainerStyle={{ padding: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN + bottomInset }}
    />
  );
}

const styles = StyleSheet.create({ loading: { flex: 1 }, day: { marginBottom: 10 } });
