import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { IconIllustration } from '@/components/common/Illustrations';
import { Notice } from '@/components/common/Notice';
import { OnlineActionBar } from '@/components/common/OnlineActionBar';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { DefinitionSummary } from '@/components/design/DefinitionSummary';
import { PublishChangeList } from '@/components/design/PublishChangeList';
import { UnavailableProject } from '@/components/projects/UnavailableProject';
import { diffDefinitions } from '@/domain/definition/diff';
import { buildPublishedDefinition, findBlockingStatuses } from '@/domain/definition/publish';
import { EMPTY_DEFINITION } from '@/domain/definition/schema';
import { getEntityPluralLabel } from '@/domain/definition/selectors';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProjectMetadata, useReplica } from '@/hooks/useProject';
import { buildResetAction } from '@/navigation/resetAction';
import type { ScreenProps } from '@/navigation/routes';
import { playSaveHaptic } from '@/services/device/haptics';
import { showToast } from '@/services/device/toast';
import { getAvailableProject } from '@/sync/projectMetadata';

export function PublishScreen({
  navigation,
  route: { params },
}: ScreenProps<'Publish'>): ReactElement {
  const { t } = useTranslation();
  const { projectId } = params;
  const { changeProject } = useAccount();
  const project = useProjectMetadata(projectId, getAvailableProject);
  // The versions are fixed when the screen opens, so that what is published is what was reviewed.
  const [{ draftVersion, liveVersion }] = useState(useReplica(projectId).getMetadata());
  const live = liveVersion?.definition ?? EMPTY_DEFINITION;
  const published = useMemo(
    () => buildPublishedDefinition(draftVersion?.definition ?? live, live),
    [draftVersion, live]
  );
  const changes = useMemo(() => diffDefinitions(live, published), [live, published]);

  const publish = useAsyncAction(async (versionId: string) => {
    await changeProject('publishProject', { projectId, versionId });
    playSaveHaptic();
    if (liveVersion) showToast('success', t('publish.done'));
    navigation.dispatch(buildResetAction({ name: liveVersion ? 'AppHome' : 'Published', params }));
  });

  if (!project || !draftVersion) return <UnavailableProject />;
  const header = (
    <ScreenHeader
      title={t(liveVersion ? 'publish.changesTitle' : 'publish.firstTitle')}
      subtitle={project.name}
    />
  );
  if (draftVersion.id === liveVersion?.id) {
    return (
      <ScrollScreen>
        {header}
        <EmptyState
          illustration={<IconIllustration icon="checkmark-done" color="green" />}
          title={t('publish.noChangesTitle')}
          message={t('publish.noChangesMessage')}
          action={{
            label: t('publish.openApp'),
            onPress: () => navigation.dispatch(buildResetAction({ name: 'AppHome', params })),
          }}
        />
      </ScrollScreen>
    );
  }

  const blockingStatuses = findBlockingStatuses(published, project.statusCounts);
  const isBlocked = blockingStatuses.length > 0;
  const readyHint = t(liveVersion ? 'publish.changesHint' : 'publish.firstHint');
  return (
    <ScrollScreen
      footer={
        <OnlineActionBar
          hint={{ text: isBlocked ? t('publish.blockedHint') : readyHint }}
          label={t('publish.action')}
          isDisabled={isBlocked}
          isLoading={publish.isRunning}
          onPress={() => publish.run(draftVersion.id)}
        />
      }
    >
      {header}
      {blockingStatuses.map(({ entityType, status, recordCount }) => (
        <Notice
          key={`${entityType.key}/${status.key}`}
          color="red"
          icon="alert-circle"
          title={t('publish.blockedTitle', { count: recordCount, status: status.label })}
          message={t('publish.blockedMessage')}
          actions={[
            {
              label: t('publish.showRecords', { label: getEntityPluralLabel(entityType) }),
              onPress: () =>
                navigation.push('AppHome', {
                  projectId,
                  filter: { entityKey: entityType.key, statusKey: status.key },
                }),
            },
          ]}
        />
      ))}
      {changes.length === 0 && (
        <Notice color="blue" icon="swap-vertical" message={t('publish.layoutOnly')} />
      )}
      {liveVersion ? (
        <PublishChangeList changes={changes} published={published} project={project} />
      ) : (
        <DefinitionSummary definition={published} />
      )}
    </ScrollScreen>
  );
}
