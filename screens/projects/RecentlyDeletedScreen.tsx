import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { IconIllustration } from '@/components/common/Illustrations';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { DeletedProjectRow } from '@/components/projects/DeletedProjectRow';
import { RETENTION_DAYS } from '@/domain/limits';
import { useDeletedProjects } from '@/hooks/useProjectLists';
import type { ScreenProps } from '@/navigation/routes';

export function RecentlyDeletedScreen({
  navigation,
}: ScreenProps<'RecentlyDeleted'>): ReactElement {
  const { t } = useTranslation();
  const projects = useDeletedProjects();
  const explanation = t('deleted.explanation', { days: RETENTION_DAYS });
  return (
    <ScrollScreen>
      <ScreenHeader title={t('deleted.title')} />
      {projects.length > 0 ? (
        <Section footer={explanation}>
          <ListCard>
            {projects.map((project) => (
              <DeletedProjectRow key={project.id} {...project} />
            ))}
          </ListCard>
        </Section>
      ) : (
        <EmptyState
          illustration={<IconIllustration icon="trash" color="gray" />}
          title={t('deleted.emptyTitle')}
          message={explanation}
          action={{
            variant: 'secondary',
            label: t('project.backToProjects'),
            onPress: () => navigation.goBack(),
          }}
        />
      )}
    </ScrollScreen>
  );
}
