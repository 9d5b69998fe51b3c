import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Invitation } from '@/domain/api/members';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useLanguage, useRuntime, useSession } from '@/hooks/useRuntime';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonGroup } from '../common/ButtonGroup';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { layout } from '../common/layout';
import { Notice } from '../common/Notice';

interface InvitationCardProps {
  invitation: Invitation;
  isEmailVerified: boolean;
  onAnswered: () => Promise<void>;
}

export function InvitationCard({
  invitation,
  isEmailVerified,
  onAnswered,
}: InvitationCardProps): ReactElement {
  const { t } = useTranslation();
  const { callApi, changeProject } = useAccount();
  const confirmAction = useConfirmation();
  const { projectId, projectName, ownerName, role } = invitation;

  const accept = useAsyncAction(() =>
    changeProject('acceptInvitation', { projectId }).finally(onAnswered)
  );
  const decline = useAsyncAction(async () => {
    const request = {
      title: t('invitation.declineTitle', { project: projectName }),
      message: t('invitation.declineMessage'),
      actionLabel: t('invitation.decline'),
      isDestructive: true,
    };
    if (await confirmAction(request)) {
      await callApi('declineInvitation', { projectId }).finally(onAnswered);
    }
  });

  return (
    <Card>
      <View accessible style={layout.wideRow}>
        <IconTile icon="mail-open" color="blue" size={44} />
        <View style={layout.fill}>
          <AppText variant="headline">{projectName}</AppText>
          <AppText
            variant="caption"
            color="secondary"
          >{`${t('invitation.from', { name: ownerName })} · ${t(`roles.${role}`)}`}</AppText>
        </View>
      </View>
      {isEmailVerified ? (
        <ButtonGroup
          buttons={[
            {
              variant: 'secondary',
              isCompact: true,
              label: t('invitation.decline'),
              isLoading: decline.isRunning,
              onPress: decline.run,
            },
            {
              isCompact: true,
              label: t('invitation.accept'),
              isLoading: accept.isRunning,
              onPress: accept.run,
            },
          ]}
        />
      ) : (
        <EmailConfirmation />
      )}
    </Card>
  );
}

function EmailConfirmation(): ReactElement {
  const { t } = useTranslation();
  const { magicLinks } = useRuntime();
  const { language } = useLanguage();
  const email = useSession().user?.email ?? '';
  const [isLinkSent, setIsLinkSent] = useState(false);
  const sendLink = useAsyncAction(async () => {
    await magicLinks.sendLink(email, language);
    setIsLinkSent(true);
  });

  return (
    <>
      <Notice
        color={isLinkSent ? 'green' : 'gray'}
        icon={isLinkSent ? 'mail-unread-outline' : 'shield-checkmark-outline'}
        message={t(isLinkSent ? 'invitation.linkSent' : 'invitation.confirmFirst', { email })}
      />
      <Button
        isCompact
        variant={isLinkSent ? 'secondary' : 'primary'}
        label={t(isLinkSent ? 'magicLink.resend' : 'invitation.confirmEmail')}
        isLoading={sendLink.isRunning}
        onPress={sendLink.run}
      />
    </>
  );
}
