import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RETENTION_DAYS } from '@/domain/limits';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useProject } from '@/hooks/useProject';
import { useSyncPendingChanges } from '@/hooks/useSyncPendingChanges';

import { ActionMenu, type MenuAction } from '../common/ActionMenu';

interface ProjectMenuProps {
  projectId: string;
  /** Set in the design chat, whose menu only renames and deletes. */
  isDraft?: boolean;
  isVisible: boolean;
  onClose: () => void;
}

export function ProjectMenu({
  projectId,
  isDraft = false,
  isVisible,
  onClose,
}: ProjectMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, callApi, changeProject } = useAccount();
  const { name, role } = useProject(projectId);
  const confirmAction = useConfirmation();
  const syncPendingChanges = useSyncPendingChanges(projectId);

  const deleteProject = useAsyncAction(async () => {
    const message = t('project.deleteMessage', { days: RETENTION_DAYS });
    if (
      !(await confirmAction({
        title: t('common.deleteTitle', { name }),
        message,
        actionLabel: t('common.delete'),
        isDestructive: true,
      }))
    ) {
      return;
    }
    if (!(await syncPendingChanges(t('sync.undeliveredWarning'), t('common.delete')))) return;
    await changeProject('deleteProject', { projectId });
    navigation.dispatch(StackActions.popToTop());
  });

  const leaveProject = useAsyncAction(async () => {
    const message = t('project.leaveMessage');
    if (
      !(await confirmAction({
        title: t('project.leaveTitle', { name }),
        message,
        actionLabel: t('project.leave'),
        isDestructive: true,
      }))
    ) {
      return;
    }
    if (!(await syncPendingChanges(t('sync.undeliveredWarning'), t('project.leave')))) return;
    await callApi('revokeMembership', { projectId, membershipId: userId });
    navigation.dispatch(StackActions.popToTop());
  });

  const memberActions: MenuAction[] = [
    {
      icon: 'pulse-outline',
      label: t('history.activity'),
      onPress: () => navigation.navigate('Activity', { projectId }),
    },
    { icon: 'sync-outline', label: t('sync.title'), onPress: () => navigation.navigate('Sync') },
  ];
  const ownerActions: MenuAction[] = [
    {
      icon: 'people-outline',
      label: t('members.title'),
      onPress: () => navigation.navigate('Members', { projectId }),
    },
    {
      icon: 'sparkles-outline',
      label: t('project.editDesign'),
      onPress: () => navigation.navigate('DesignChat', { projectId }),
    },
  ];
  const draftActions: MenuAction[] = [
    {
      icon: 'pencil-outline',
      label: t('project.rename'),
      onPress: () => navigation.navigate('RenameProject', { projectId, isDraftEdit: isDraft }),
    },
    {
      icon: 'trash-outline',
      label: t('project.delete'),
      isDestructive: true,
      onPress: deleteProject.run,
    },
  ];
  const leaveAction: MenuAction = {
    icon: 'exit-outline',
    label: t('project.leave'),
    isDestructive: true,
    onPress: leaveProject.run,
  };

  const publishedActions =
    role === 'owner'
      ? [...memberActions, ...ownerActions, ...draftActions]
      : [...memberActions, leaveAction];
  return (
    <ActionMenu
      isVisible={isVisible}
      title={name}
      actions={isDraft ? draftActions : publishedActions}
      onClose={onClose}
    />
  );
}
