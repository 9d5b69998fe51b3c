import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { DesignOfflineBanner } from '@/components/design/DesignOfflineBanner';
import { DescriptionBox } from '@/components/projects/DescriptionBox';
import { TemplateGallery } from '@/components/projects/TemplateGallery';
import { type TemplateKey, TEMPLATES } from '@/domain/templates';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLanguage } from '@/hooks/useRuntime';
import { TEMPLATE_TEXTS } from '@/locales/templateTexts';
import { buildResetAction } from '@/navigation/resetAction';
import type { ScreenProps } from '@/navigation/routes';

export function NewProjectScreen({ navigation }: ScreenProps<'NewProject'>): ReactElement {
  const { t } = useTranslation();
  const { engine, changeProject } = useAccount();
  const { language, currencyCode } = useLanguage();
  const [attempt, setAttempt] = useState<{ templateKey: TemplateKey; projectId: string }>();
  const text = TEMPLATE_TEXTS[language];

  const createFromTemplate = useAsyncAction(async (templateKey: TemplateKey) => {
    // A retry keeps its project id, so that a lost response does not create a second project.
    const projectId = attempt?.templateKey === templateKey ? attempt.projectId : randomUUID();
    setAttempt({ templateKey, projectId });
    const definition = TEMPLATES[templateKey].buildDefinition({ text, language, currencyCode });
    await changeProject('createProject', {
      projectId,
      name: text[templateKey].name,
      source: 'template',
      definition,
    });
    navigation.dispatch(buildResetAction({ name: 'DesignChat', params: { projectId } }));
  });

  function openDesignChat(description: string): void {
    // The replica is registered here, because a screen must not change a store while it renders.
    const { projectId } = engine.getReplica(randomUUID());
    navigation.navigate('DesignChat', { projectId, description });
  }

  return (
    <ScrollScreen header={<DesignOfflineBanner />}>
      <ScreenHeader title={t('projects.new')} />
      <AppText role="heading" variant="heading">
        {t('newProject.heading')}
      </AppText>
      <DescriptionBox
        onSubmit={(description) => navigation.isFocused() && openDesignChat(description)}
      />
      <ListCard>
        <ListRow
          title={t('import.title')}
          subtitle={t('import.tagline')}
          leading={<IconTile icon="grid" color="green" size={36} />}
          onPress={() => navigation.navigate('Import', {})}
        />
      </ListCard>
      <Section title={t('newProject.templates')}>
        <TemplateGallery
          text={text}
          loadingKey={createFromTemplate.isRunning ? (attempt?.templateKey ?? null) : null}
          onSelect={createFromTemplate.run}
        />
      </Section>
    </ScrollScreen>
  );
}
