import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Timeline } from '@/components/history/Timeline';
import { UnavailableProject } from '@/components/projects/UnavailableProject';
import { useProject } from '@/hooks/useProject';
import type { ScreenProps } from '@/navigation/routes';

export function ActivityScreen({ navigation, route }: ScreenProps<'Activity'>): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { name, isAvailable } = useProject(projectId);
  const insets = useSafeAreaInsets();
  if (!isAvailable) return <UnavailableProject />;

  return (
    <Screen background="surface">
      <ScreenHeader title={t('history.activity')} subtitle={name} />
      <Timeline
        projectId={projectId}
        recordId={null}
        bottomInset={insets.bottom}
        onPressEvent={({ recordId }) =>
          navigation.navigate('RecordDetail', { projectId, recordId, initialTab: 'history' })
        }
      />
    </Screen>
  );
}
