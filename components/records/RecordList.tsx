import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type RefreshControlProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_MARGIN } from '@/constants/theme';
import type { Definition, EntityType } from '@/domain/definition/schema';
import { getEntityLabel, getEntityPluralLabel } from '@/domain/definition/selectors';
import type { ListOptions } from '@/domain/list/options';
import { getSummaryFields } from '@/domain/list/summary';
import type { LocalRecord } from '@/domain/records/overlay';
import { useNow } from '@/hooks/useNow';
import type { People } from '@/hooks/useProject';
import { useRecordList } from '@/hooks/useRecordList';
import { useScrollAnchoring } from '@/hooks/useScrollAnchoring';
import { createThemedStyles } from '@/hooks/useTheme';
import type { RecordSource } from '@/sync/localRecords';

import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { IconIllustration, StepsIllustration } from '../common/Illustrations';
import { layout } from '../common/layout';
import { ScrollScreen } from '../common/Screen';
import { SkeletonRows } from '../common/Skeleton';
import { ListToolbar } from './ListToolbar';
import { ListTotal } from './ListTotal';
import { RecordRow } from './RecordRow';

const ADD_BUTTON_SIZE = 58;

interface RecordListProps {
  source: RecordSource;
  definition: Definition;
  entityType: EntityType;
  people: People;
  options: ListOptions;
  /** True while more records may still arrive from storage or from a first download. */
  isLoading?: boolean;
  unsavedRecordIds?: readonly string[];
  refreshControl?: ReactElement<RefreshControlProps>;
  onChangeOptions: (options: ListOptions) => void;
  /** Must keep its identity, or every row renders again. */
  onOpenRecord: (recordId: string) => void;
  /** Absent for a viewer. */
  onCreateRecord?: () => void;
}

export function RecordList(props: RecordListProps): ReactElement {
  const {
    definition,
    entityType,
    people,
    options,
    refreshControl,
    onChangeOptions,
    onCreateRecord,
  } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const addButtonOffset = useSafeAreaInsets().bottom + SCREEN_MARGIN;
  const { records, rows, countsByStatus, prepareSearch } = useRecordList(
    props.source,
    entityType,
    people,
    options
  );
  const summaryFields = useMemo(
    () => getSummaryFields(definition, entityType),
    [definition, entityType]
  );
  const createLabel = t('records.new', { label: getEntityLabel(entityType) });

  const scrollAnchoring = useScrollAnchoring();
  const listRef = useRef<FlashListRef<LocalRecord>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [options]);

  const addButton = onCreateRecord && (
    <IconButton
      icon="add"
      label={createLabel}
      color="onAccent"
      size={30}
      onPress={onCreateRecord}
      style={[styles.addButton, { bottom: addButtonOffset }]}
    />
  );
  if (records.length === 0 && props.isLoading) {
    return (
      <View style={layout.fill}>
        <SkeletonRows />
        {addButton}
      </View>
    );
  }
  if (records.length === 0) {
    return (
      <ScrollScreen background="surface" refreshControl={refreshControl}>
        <EmptyState
          illustration={<StepsIllustration statuses={entityType.statuses} />}
          title={t('list.emptyTitle', { label: getEntityPluralLabel(entityType) })}
          message={t(onCreateRecord ? 'list.emptyMessage' : 'list.emptyViewerMessage')}
          action={onCreateRecord && { label: createLabel, icon: 'add', onPress: onCreateRecord }}
        />
      </ScrollScreen>
    );
  }

  const clearFilters = (): void =>
    onChangeOptions({ ...options, searchText: '', statusKey: null, isAssignedToMe: false });
  return (
    <View style={layout.fill}>
      <ListToolbar
        entityType={entityType}
        options={options}
        recordCount={records.length}
        countsByStatus={countsByStatus}
        onChange={onChangeOptions}
        onSearchFocus={prepareSearch}
      />
      <ListTotal
        rows={rows}
        currencyFields={summaryFields.filter(({ type }) => type === 'currency')}
        fieldKey={options.totalFieldKey}
        onChangeField={(totalFieldKey) => onChangeOptions({ ...options, totalFieldKey })}
      />
      <FlashList
        {...scrollAnchoring}
        ref={listRef}
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <RecordRow
            record={item}
            entityType={entityType}
            summaryFields={summaryFields}
            people={people}
            now={now}
            hasUnsavedChange={props.unsavedRecordIds?.includes(item.id) ?? false}
            onPress={props.onOpenRecord}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconIllustration icon="search" color="gray" />}
            title={t('list.noMatchesTitle')}
            message={t('list.noMatchesMessage')}
            action={{ label: t('list.clearFilters'), variant: 'secondary', onPress: clearFilters }}
          />
        }

        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: addButtonOffset + ADD_BUTTON_SIZE + SCREEN_MARGIN }}
      />
      {addButton}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  addButton: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: theme.accent,
    boxShadow: `0 6px 16px ${theme.accent}59`,
  },
}));
