import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '@/components/common/BottomBar';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconIllustration } from '@/components/common/Illustrations';
import { ScrollScreen } from '@/components/common/Screen';
import { useProject } from '@/hooks/useProject';
import { buildResetAction } from '@/navigation/resetAction';
import type { ScreenProps } from '@/navigation/routes';

/** Follows a project's first publish. */
export function PublishedScreen({
  navigation,
  route: { params },
}: ScreenProps<'Published'>): ReactElement {
  const { t } = useTranslation();
  const { name } = useProject(params.projectId);
  const footer = (
    <BottomBar isTransparent>
      <Button
        variant="secondary"
        icon="people-outline"
        label={t('publish.inviteTeam')}
        onPress={() =>
          navigation.dispatch(
            buildResetAction({ name: 'AppHome', params }, { name: 'Members', params })
          )
        }
      />
      <Button label={t('publish.openApp')} onPress={() => navigation.replace('AppHome', params)} />
    </BottomBar>
  );
  return (
    <ScrollScreen footer={footer}>
      <EmptyState
        illustration={<IconIllustration icon="rocket" color="green" />}
        title={t('publish.liveTitle', { name })}
        message={t('publish.liveMessage')}
      />
    </ScrollScreen>
  );
}
