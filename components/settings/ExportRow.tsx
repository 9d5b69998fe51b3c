import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useExport } from '@/hooks/useExport';
import { useAvailableProjects } from '@/hooks/useProjectLists';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { run, isRunning, progressText } = useExport();
  const hasProjects = useAvailableProjects().length > 0;
  const description = t(hasProjects ? 'export.description' : 'projects.emptyTitle');
  return (
    <ListRow
      title={t('export.title')}
      subtitle={isRunning ? progressText : description}
      leading={<IconTile icon="download" color="green" />}
      trailing={isRunning ? <ActivityIndicator /> : undefined}
      onPress={hasProjects ? run : undefined}
    />
  );
}
