import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { IconIllustration } from '@/components/common/Illustrations';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ProjectMenu } from '@/components/projects/ProjectMenu';
import { UnavailableProject } from '@/components/projects/UnavailableProject';
import { ProjectTabs } from '@/components/records/ProjectTabs';
import { SyncedRecordList } from '@/components/records/SyncedRecordList';
import { SyncStatusBanner } from '@/components/sync/SyncStatusBanner';
import { useProject } from '@/hooks/useProject';
import { useDownloadProgress } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';

export function AppHomeScreen({ navigation, route }: ScreenProps<'AppHome'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, filter } = route.params;
  const { name, isAvailable, liveVersion } = useProject(projectId);
  const downloadProgress = useDownloadProgress(projectId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!isAvailable) return <UnavailableProject />;

  const banner = (
    <SyncStatusBanner
      projectId={projectId}
      downloadProgress={downloadProgress}
      onPress={() => navigation.navigate('Sync')}
    />
  );
  return (
    <Screen background="surface">
      <ScreenHeader
        title={name}
        right={
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {liveVersion ? (
        <ProjectTabs
          definition={liveVersion.definition}
          initialEntityKey={filter?.entityKey}
          banner={banner}
          renderList={(entityType) => (
            <SyncedRecordList
              key={entityType.key}
              projectId={projectId}
              definition={liveVersion.definition}
              entityType={entityType}
              initialStatusKey={filter?.entityKey === entityType.key ? filter.statusKey : undefined}
              isDownloading={downloadProgress !== null}
            />
          )}
          onOpenCalculator={(calculatorKey) =>
            navigation.navigate('Calculator', { projectId, calculatorKey })
          }
        />
      ) : (
        <>
          {banner}
          <EmptyState
            illustration={<IconIllustration icon="cloud-download" color="blue" />}
            title={t('common.notDownloaded')}
            message={t('common.downloadWhenOnline')}
          />
        </>
      )}
      <ProjectMenu
        projectId={projectId}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
