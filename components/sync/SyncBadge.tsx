import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SyncStatus } from '@/stores/syncStatus';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { TextButton } from '../common/TextButton';

interface SyncBadgeProps {
  status: SyncStatus;
  isDownloading: boolean;
  onPress: () => void;
}

/** "Not saved" outranks "to sync", which outranks "Up to date". */
export function SyncBadge({ status, isDownloading, onPress }: SyncBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { unsavedCount, pendingCount, problem } = status;
  if (unsavedCount > 0) {
    return (
      <TextButton
        variant="footnote"
        icon="alert-circle"
        color="red"
        label={t('sync.unsaved', { count: unsavedCount })}
        onPress={onPress}
      />
    );
  }
  if (pendingCount > 0) {
    return (
      <TextButton
        variant="footnote"
        icon="time-outline"
        color="amber"
        label={t('sync.toSync', { count: pendingCount })}
        onPress={onPress}
      />
    );
  }
  // Without a connection, the phone cannot know that it is up to date.
  const syncedLabel = t(problem ? 'sync.nothingToSync' : 'sync.upToDate');
  return (
    <View style={layout.tightRow}>
      <Icon name={isDownloading ? 'cloud-download-outline' : 'checkmark-done'} size={16} />
      <AppText variant="footnote" color="secondary">
        {isDownloading ? t('sync.downloading') : syncedLabel}
      </AppText>
    </View>
  );
}
