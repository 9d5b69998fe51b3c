import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { BottomBar } from '@/components/common/BottomBar';
import { Button, type ButtonProps } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { layout } from '@/components/common/layout';
import { ScrollScreen } from '@/components/common/Screen';
import { Touchable } from '@/components/common/Touchable';
import { InvitationCard } from '@/components/projects/InvitationCard';
import { ProjectCard } from '@/components/projects/ProjectCard';
import { ProjectsPlaceholder } from '@/components/projects/ProjectsPlaceholder';
import { SyncStatusBanner } from '@/components/sync/SyncStatusBanner';
import { useSyncRefreshControl } from '@/components/sync/useSyncRefreshControl';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useInvitations } from '@/hooks/useInvitations';
import { useAvailableProjects, useDeletedProjects } from '@/hooks/useProjectLists';
import type { ScreenProps } from '@/navigation/routes';

export function ProjectsScreen({ navigation }: ScreenProps<'Projects'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { formDrafts } = useAccount().engine;
  const projects = useAvailableProjects();
  const deletedCount = useDeletedProjects().length;
  const { invitations, isEmailVerified, refreshInvitations } = useInvitations();
  const refreshControl = useSyncRefreshControl(refreshInvitations);

  // Reopens the form that was open when the app was killed.
  useEffect(() => {
    const session = formDrafts.getDraft()?.session;
    if (!session) return;
    navigation.navigate('AppHome', { projectId: session.projectId });
    navigation.navigate('RecordForm', {
      projectId: session.projectId,
      entityKey: session.base.entityKey,
      isRestored: true,
    });
  }, [navigation, formDrafts]);

  const openSync = (): void => navigation.navigate('Sync');
  const createButton: ButtonProps = {
    icon: 'add',
    label: t('projects.new'),
    onPress: () => navigation.navigate('NewProject'),
  };
  const isEmpty = projects.length === 0 && invitations.length === 0;
  const header = (
    <View style={[layout.row, styles.header, { marginTop: insets.top }]}>
      <AppText role="heading" variant="title" style={layout.fill}>
        {t('projects.title')}
      </AppText>
      <IconButton
        icon="settings-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );

  return (
    <ScrollScreen
      header={header}
      refreshControl={refreshControl}
      footer={
        !isEmpty && (
          <BottomBar isTransparent>
            <Button {...createButton} />
          </BottomBar>
        )
      }
    >
      <SyncStatusBanner isRounded onPress={openSync} />
      {invitations.map((invitation) => (
        <InvitationCard
          key={invitation.projectId}
          invitation={invitation}
          isEmailVerified={isEmailVerified}
          onAnswered={refreshInvitations}
        />
      ))}
      {projects.map(({ project, overview }) => (
        <ProjectCard
          key={project.id}
          project={project}
          overview={overview}
          onOpen={() =>
            navigation.navigate(project.state === 'published' ? 'AppHome' : 'DesignChat', {
              projectId: project.id,
            })
          }
          onOpenSync={openSync}
        />
      ))}
      {isEmpty && <ProjectsPlaceholder createButton={createButton} />}
      {deletedCount > 0 && (
        <Touchable
          onPress={() => navigation.navigate('RecentlyDeleted')}
          style={[layout.row, styles.deletedLink]}
        >
          <Icon name="trash-outline" size={18} />
          <AppText color="secondary" style={layout.fill}>
            {t('deleted.title')}
          </AppText>
          <AppText color="secondary">{deletedCount}</AppText>
          <Icon name="chevron-forward" size={18} />
        </Touchable>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: 6, paddingTop: 12 },
  deletedLink: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 4 },
});
