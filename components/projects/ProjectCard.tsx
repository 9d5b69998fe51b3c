import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getActiveEntityTypes, getStatusColor } from '@/domain/definition/selectors';
import type { Project } from '@/domain/projects/project';
import { useAccount } from '@/hooks/useAccount';
import { useNow } from '@/hooks/useNow';
import { useDownloadProgress } from '@/hooks/useRecords';
import { useFormatter } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import type { ProjectOverview } from '@/stores/overviewStore';
import { getRole } from '@/sync/projectMetadata';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { EntityIconTile } from '../common/IconTile';
import { layout } from '../common/layout';
import { TextButton } from '../common/TextButton';
import { Touchable } from '../common/Touchable';
import { SyncBadge } from '../sync/SyncBadge';

interface ProjectCardProps {
  project: Project;
  overview: ProjectOverview;
  onOpen: () => void;
  onOpenSync: () => void;
}

export function ProjectCard({
  project,
  overview,
  onOpen,
  onOpenSync,
}: ProjectCardProps): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const editedTime = useFormatter().formatTimeAgo(project.updatedAt, useNow());
  const { metadata } = overview;
  const icon = (metadata.liveVersion ?? metadata.draftVersion)?.definition.entityTypes[0]?.icon;
  const subtitle = `${t(`roles.${getRole(metadata, userId)}`)} · ${t(`projects.${project.state}`)}`;

  // The whole card is touchable, but a screen reader reaches the header and the badge separately.
  return (
    <Touchable accessible={false} focusable={false} role="none" onPress={onOpen}>
      <Card>
        <Touchable
          aria-label={`${project.name}, ${subtitle}`}
          onPress={onOpen}
          style={layout.wideRow}
        >
          <EntityIconTile icon={icon} size={44} />
          <View style={layout.fill}>
            <AppText variant="headline" numberOfLines={2}>
              {project.name}
            </AppText>
            <AppText variant="caption" color="secondary">
              {subtitle}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} />
        </Touchable>
        {project.state === 'published' ? (
          <ProjectProgress project={project} overview={overview} onOpenSync={onOpenSync} />
        ) : (
          <View style={[layout.wrappingRow, styles.footer]}>
            <AppText variant="footnote" color="secondary">
              {t('projects.edited', { time: editedTime })}
            </AppText>
            <TextButton
              variant="footnote"
              label={t('projects.continueDesigning')}
              onPress={onOpen}
            />
          </View>
        )}
      </Card>
    </Touchable>
  );
}

function ProjectProgress({
  project,
  overview,
  onOpenSync,
}: Omit<ProjectCardProps, 'onOpen'>): ReactElement {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const isDownloading = useDownloadProgress(project.id) !== null;
  const statusCounts = useAccount()
    .engine.getReplica(project.id)
    .records.overlayStatusCounts(project.statusCounts);
  const definition = overview.metadata.liveVersion?.definition;

  const segments = (definition ? getActiveEntityTypes(definition) : [])
    .flatMap(({ key, statuses }) =>
      statuses.map((status) => ({ status, count: statusCounts[key]?.[status.key] ?? 0 }))
    )
    .filter(({ count }) => count > 0)
    .sort((first, second) => Number(first.status.isFinal) - Number(second.status.isFinal));
  const countRecords = (isFinal: boolean): number =>
    segments
      .filter(({ status }) => status.isFinal === isFinal)
      .reduce((total, { count }) => total + count, 0);
  const summary = `${t('projects.open', { count: countRecords(false) })} · ${t('projects.closed', { count: countRecords(true) })}`;

  return (
    <>
      {segments.length > 0 && (
        <View style={styles.bar}>
          {segments.map(({ status, count }, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { flex: count, backgroundColor: palette[getStatusColor(status)].bar },
              ]}
            />
          ))}
        </View>
      )}
      <View style={[layout.wrappingRow, styles.footer]}>
        <AppText variant="footnote" color="secondary">
          {segments.length > 0 ? summary : t('projects.noRecords')}
        </AppText>
        <SyncBadge status={overview.status} isDownloading={isDownloading} onPress={onOpenSync} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 4, height: 6, borderRadius: 3 },
  footer: { justifyContent: 'space-between' },
});
