import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { AssignableRole } from '@/domain/identity';
import type { Membership } from '@/domain/projects/project';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useNow } from '@/hooks/useNow';
import { useFormatter } from '@/hooks/useRuntime';
import { showToast } from '@/services/device/toast';

import { ActionMenu, type MenuAction } from '../common/ActionMenu';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { layout } from '../common/layout';
import { ListRow } from '../common/ListRow';

/** A member or an invitation, with a menu that changes its role or removes it. */
export function MemberRow({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { changeProject } = useAccount();
  const confirmAction = useConfirmation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { id: membershipId, projectId, role, accepted, invitedEmail: email } = membership;
  const name = membership.displayName || email;
  const formatter = useFormatter();
  const sentTime = formatter.formatTimeAgo(membership.invitedAt, useNow());
  const removeLabel = t(accepted ? 'members.remove' : 'members.cancelInvitation');

  const setRole = useAsyncAction((newRole: AssignableRole) =>
    changeProject('setMemberRole', { projectId, membershipId, role: newRole })
  );
  const resend = useAsyncAction(async (invitedRole: AssignableRole) => {
    await changeProject('inviteMember', {
      projectId,
      email,
      role: invitedRole,
      locale: formatter.language,
    });
    showToast('success', t('members.invited', { email }));
  });
  const remove = useAsyncAction(async () => {
    const message = t(accepted ? 'members.removeMessage' : 'members.cancelMessage');
    if (
      await confirmAction({
        title: t('common.removeTitle', { name }),
        message,
        actionLabel: t('common.remove'),
        isDestructive: true,
      })
    ) {
      await changeProject('revokeMembership', { projectId, membershipId });
    }
  });

  const leading = accepted ? (
    <Avatar name={name} size={40} />
  ) : (
    <IconTile icon="mail-outline" color="gray" size={40} />
  );
  if (role === 'owner') {
    return (
      <ListRow
        title={t('members.you', { name })}
        subtitle={email}
        leading={leading}
        trailing={
          <AppText variant="callout" color="secondary">
            {t('roles.owner')}
          </AppText>
        }
      />
    );
  }

  const buildRoleAction = (option: AssignableRole): MenuAction => ({
    icon: option === 'editor' ? 'create-outline' : 'eye-outline',
    label: t(`roles.${option}`),
    description: t(`members.${option}Description`),
    isSelected: option === role,
    onPress: () => setRole.run(option),
  });
  const roleLabel = (
    <View style={layout.tightRow}>
      <AppText variant="callout" weight="medium" color="blue">
        {t(`roles.${role}`)}
      </AppText>
      <Icon name="chevron-down" size={15} color="blue" />
    </View>
  );
  return (
    <View>
      <ListRow
        title={name}
        subtitle={accepted ? email : t('members.sent', { time: sentTime })}
        leading={leading}
        trailing={
          setRole.isRunning || resend.isRunning || remove.isRunning ? (
            <ActivityIndicator />
          ) : (
            roleLabel
          )
        }
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        isVisible={isMenuOpen}
        title={name}
        actions={[
          buildRoleAction('editor'),
          buildRoleAction('viewer'),
          !accepted && {
            icon: 'paper-plane-outline',
            label: t('members.resend'),
            onPress: () => resend.run(role),
          },
          {
            icon: 'person-remove-outline',
            label: removeLabel,
            isDestructive: true,
            onPress: remove.run,
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}
