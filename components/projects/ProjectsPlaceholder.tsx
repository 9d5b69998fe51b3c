import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Status } from '@/domain/definition/schema';
import { useAccount, useLastSyncedAt, useSyncStatus } from '@/hooks/useAccount';
import { useLanguage } from '@/hooks/useRuntime';
import { TEMPLATE_TEXTS } from '@/locales/templateTexts';

import type { ButtonProps } from '../common/Button';
import { ListCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { IconIllustration, StepsIllustration } from '../common/Illustrations';
import { SkeletonRows } from '../common/Skeleton';

/** Shown when the list has no project: because there is none, or because it has not arrived yet. */
export function ProjectsPlaceholder({ createButton }: { createButton: ButtonProps }): ReactElement {
  const { t } = useTranslation();
  const { engine } = useAccount();
  const { problem } = useSyncStatus();
  const hasProjectList = useLastSyncedAt() !== null;
  const labels = TEMPLATE_TEXTS[useLanguage().language].tickets.ticket.statuses;

  if (hasProjectList) {
    const statuses = (['new', 'in_progress', 'done'] as const).map((key): Status => ({
      key,
      label: labels[key],
      isInitial: key === 'new',
      isFinal: key === 'done',
    }));
    return (
      <EmptyState
        illustration={<StepsIllustration statuses={statuses} />}
        title={t('projects.emptyTitle')}
        message={t('projects.emptyMessage')}
        action={createButton}
      />
    );
  }
  if (!problem) {
    return (
      <ListCard>
        <SkeletonRows rowCount={3} />
      </ListCard>
    );
  }
  return (
    <EmptyState
      illustration={<IconIllustration icon="cloud-offline" color="amber" />}
      title={t('projects.notLoadedTitle')}
      message={t('common.downloadWhenOnline')}
      action={{
        variant: 'secondary',
        label: t('common.tryAgain'),
        onPress: () => void engine.syncNow(),
      }}
    />
  );
}
