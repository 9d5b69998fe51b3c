import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Banner } from '@/components/common/Banner';
import { BottomBar } from '@/components/common/BottomBar';
import { ButtonGroup } from '@/components/common/ButtonGroup';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ProjectTabs } from '@/components/records/ProjectTabs';
import { RecordList } from '@/components/records/RecordList';
import type { EntityType } from '@/domain/definition/schema';
import { DEFAULT_LIST_OPTIONS, type ListOptions } from '@/domain/list/options';
import { usePreview } from '@/hooks/usePreview';
import { useProject } from '@/hooks/useProject';
import type { ScreenProps } from '@/navigation/routes';

/** The bottom bar already clears the home indicator, so the list above it must not. */
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export function PreviewScreen({ navigation, route }: ScreenProps<'Preview'>): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { name } = useProject(projectId);
  const { definition, people, source } = usePreview(projectId);
  const [optionsByEntity, setOptionsByEntity] = useState<Record<string, ListOptions>>({});

  function renderList(entityType: EntityType): ReactElement {
    const entityKey = entityType.key;
    return (
      <RecordList
        key={entityKey}
        source={source}
        definition={definition}
        entityType={entityType}
        people={people}
        options={optionsByEntity[entityKey] ?? DEFAULT_LIST_OPTIONS}
        onChangeOptions={(options) =>
          setOptionsByEntity({ ...optionsByEntity, [entityKey]: options })
        }
        onOpenRecord={(recordId) =>
          navigation.navigate('PreviewRecord', { projectId, entityKey, recordId })
        }
        onCreateRecord={() => navigation.navigate('PreviewForm', { projectId, entityKey })}
      />
    );
  }

  return (
    <Screen background="surface">
      <ScreenHeader title={name} subtitle={t('preview.title')} />
      <SafeAreaInsetsContext value={NO_INSETS}>
        <ProjectTabs
          definition={definition}
          banner={
            <Banner
              color="violet"
              icon="eye-outline"
              title={t('preview.sampleData')}
              detail={t('preview.nothingSaved')}
            />
          }
          renderList={renderList}
          onOpenCalculator={(calculatorKey) =>
            navigation.navigate('PreviewCalculator', { projectId, calculatorKey })
          }
        />
      </SafeAreaInsetsContext>
      <BottomBar>
        <ButtonGroup
          buttons={[
            {
              variant: 'secondary',
              label: t('preview.keepDesigning'),
              onPress: () => navigation.goBack(),
            },
            {
              label: t('preview.publish'),
              onPress: () => navigation.navigate('Publish', { projectId }),
            },
          ]}
        />
      </BottomBar>
    </Screen>
  );
}
