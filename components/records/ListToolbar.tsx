import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RADII, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { findByKey } from '@/domain/collections';
import type { EntityType } from '@/domain/definition/schema';
import { getEntityPluralLabel } from '@/domain/definition/selectors';
import { getFieldsOfType, type ListOptions } from '@/domain/list/options';
import { useFormatter } from '@/hooks/useRuntime';
import { createThemedStyles } from '@/hooks/useTheme';

import { FilterChip } from '../common/FilterChip';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { layout } from '../common/layout';
import { BareTextInput } from '../form/BareTextInput';
import { SortMenu } from './SortMenu';

interface ListToolbarProps {
  entityType: EntityType;
  options: ListOptions;
  recordCount: number;
  countsByStatus: ReadonlyMap<string, number>;
  onChange: (options: ListOptions) => void;
  onSearchFocus: () => void;
}

/** Search, sort order and filter chips of a record list. */
export function ListToolbar({
  entityType,
  options,
  recordCount,
  countsByStatus,
  onChange,
  onSearchFocus,
}: ListToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const [isSortMenuOpen, setIsSortMenuOpen] = useState(false);
  const searchLabel = t('list.search', { label: getEntityPluralLabel(entityType) });
  const statusKey = findByKey(entityType.statuses, options.statusKey)?.key ?? null;

  return (
    <View>
      <View style={[layout.row, styles.searchRow]}>
        <View style={[layout.row, styles.control, styles.searchBox]}>
          <Icon name="search" size={18} />
          <BareTextInput
            aria-label={searchLabel}
            placeholder={searchLabel}
            value={options.searchText}
            onChangeText={(searchText) => onChange({ ...options, searchText })}
            onFocus={onSearchFocus}
            autoCorrect={false}
            returnKeyType="search"
            style={styles.searchInput}
          />
          {options.searchText !== '' && (
            <IconButton
              icon="close-circle"
              label={t('list.clearSearch')}
              color="secondary"
              size={18}
              onPress={() => onChange({ ...options, searchText: '' })}
            />
          )}
        </View>
        <IconButton
          icon="swap-vertical"
          label={t('list.sort')}
          size={20}
          onPress={() => setIsSortMenuOpen(true)}
          style={styles.control}
        />
      </View>

      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          label={`${t('list.all')} ${formatter.formatNumber(recordCount)}`}
          isSelected={statusKey === null && !options.isAssignedToMe}
          onPress={() => onChange({ ...options, statusKey: null, isAssignedToMe: false })}
        />
        {getFieldsOfType(entityType, 'person').length > 0 && (
          <FilterChip
            role="checkbox"
            label={t('list.assignedToMe')}
            isSelected={options.isAssignedToMe}
            onPress={() => onChange({ ...options, isAssignedToMe: !options.isAssignedToMe })}
          />
        )}
        {entityType.statuses.map(({ key, label }) => (
          <FilterChip
            key={key}
            label={`${label} ${formatter.formatNumber(countsByStatus.get(key) ?? 0)}`}
            isSelected={statusKey === key}
            onPress={() => onChange({ ...options, statusKey: statusKey === key ? null : key })}
          />
        ))}
      </ScrollView>
      <SortMenu
        isVisible={isSortMenuOpen}
        entityType={entityType}
        options={options}
        onChange={onChange}
        onClose={() => setIsSortMenuOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  searchRow: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12, paddingBottom: 4 },
  control: { borderRadius: RADII.input, backgroundColor: theme.fill },
  searchBox: { flex: 1, minHeight: TOUCH_TARGET_SIZE, paddingLeft: 12 },
  searchInput: { alignSelf: 'stretch', paddingVertical: 8 },
  chips: { paddingHorizontal: SCREEN_MARGIN - 3 },
}));
