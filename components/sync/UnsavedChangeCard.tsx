import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { canWriteRecords } from '@/domain/records/permissions';
import type { RejectionCode } from '@/domain/records/schema';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useProject, useReplica } from '@/hooks/useProject';
import { useFormatter, useRuntime } from '@/hooks/useRuntime';
import { createThemedStyles } from '@/hooks/useTheme';
import type { UnsavedChange, UnsavedItem } from '@/sync/unsavedChange';

import { AppText } from '../common/AppText';
import { ButtonGroup } from '../common/ButtonGroup';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { RecordPhoto } from '../records/RecordPhoto';

/** Sending the same change again cannot succeed after these rejections. */
const PERMANENT_REJECTIONS: RejectionCode[] = ['invalid-value', 'record-deleted'];

interface UnsavedChangeCardProps {
  change: UnsavedChange;
  onSaveAsNew: (change: UnsavedItem) => void;
}

/** A change that the server refused: why, what the user wrote, and what they can do with it. */
export function UnsavedChangeCard({ change, onSaveAsNew }: UnsavedChangeCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { device } = useRuntime();
  const { engine } = useAccount();
  const { isAvailable, role } = useProject(change.projectId);
  const replica = useReplica(change.projectId);
  const confirmAction = useConfirmation();

  const title =
    formatter.formatValue(change.recordTitle.field, change.recordTitle.value) ||
    t('records.untitled');
  const item = change.kind === 'item' ? change : undefined;
  const lines = (item?.typedValues ?? []).map(({ field, value }) => ({
    label: field.label,
    text: formatter.formatValue(field, value) || t('history.empty'),
  }));
  if (item?.statusLabel) lines.push({ label: t('records.status'), text: item.statusLabel });

  const retry = useAsyncAction(() => engine.retryUnsavedChange(change));
  const share = useAsyncAction(async () => {
    const base64 = item ? null : await engine.photoFiles.readUnsentPhoto(change.id);
    if (base64 !== null) {
      return device.shareFile({ fileName: `${change.id}.jpg`, mimeType: 'image/jpeg', base64 });
    }
    return device.shareText(
      [
        `${change.projectName} · ${title}`,
        ...lines.map(({ label, text }) => `${label}: ${text}`),
      ].join('\n')
    );
  });
  const discard = useAsyncAction(async () => {
    const request = {
      title: t('unsaved.discardTitle'),
      message: t('unsaved.discardMessage', { title }),
      actionLabel: t('common.discard'),
      isDestructive: true,
    };
    if (await confirmAction(request)) await engine.unsavedChanges.removeEntry(change.id);
  });

  const entityType = item && replica.findEntityType(item.retryItem.payload.entityKey);
  const canCreateRecord =
    isAvailable && canWriteRecords(role) && entityType !== undefined && !entityType.archived;
  const isDelete = item?.retryItem.op === 'delete';
  const buttonProps = { variant: 'secondary', isCompact: true } as const;
  return (
    <Card>
      <View style={styles.header}>
        <View style={layout.row}>
          <Icon name="alert-circle" color="red" />
          <AppText weight="semibold" numberOfLines={2} style={layout.fill}>
            {title}
          </AppText>
        </View>
        <AppText variant="caption" color="secondary">
          {`${change.projectName} · ${t(`rejections.${change.rejectionCode}`)}`}
        </AppText>
      </View>
      {item ? (
        <View style={[layout.stack, styles.values]}>
          {isDelete && <AppText variant="caption">{t('unsaved.youDeleted')}</AppText>}
          {lines.map(({ label, text }, index) => (
            <View key={index}>
              <AppText variant="footnote" color="secondary">
                {label}
              </AppText>
              <AppText selectable variant="caption">
                {text}
              </AppText>
            </View>
          ))}
        </View>
      ) : (
        <RecordPhoto projectId={change.projectId} photoId={change.id} label={title} />
      )}
      <ButtonGroup
        buttons={[
          !PERMANENT_REJECTIONS.includes(change.rejectionCode) && {
            ...buttonProps,
            label: t('common.tryAgain'),
            onPress: retry.run,
          },
          item !== undefined &&
            item.typedValues.length > 0 &&
            canCreateRecord && {
              ...buttonProps,
              label: t('records.saveAsNew'),
              onPress: () => onSaveAsNew(item),
            },
          !isDelete && { ...buttonProps, label: t('common.share'), onPress: share.run },
          {
            ...buttonProps,
            variant: 'plainDestructive',
            label: t('common.discard'),
            onPress: discard.run,
          },
        ]}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: { gap: 4 },
  values: { padding: 12, borderRadius: RADII.input, backgroundColor: theme.fill },
}));
