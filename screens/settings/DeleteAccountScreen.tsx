import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { OnlineActionBar } from '@/components/common/OnlineActionBar';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { TextField } from '@/components/form/TextField';
import { ExportRow } from '@/components/settings/ExportRow';
import { emailSchema } from '@/domain/identity';
import { RETENTION_DAYS } from '@/domain/limits';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useProject } from '@/hooks/useProject';
import { useAvailableProjects } from '@/hooks/useProjectLists';
import { useSession } from '@/hooks/useRuntime';
import { useSyncPendingChanges } from '@/hooks/useSyncPendingChanges';
import { showToast } from '@/services/device/toast';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { callApi } = useAccount();
  const syncPendingChanges = useSyncPendingChanges();
  const { user, signOut } = useSession();
  const projects = useAvailableProjects();
  const [typedEmail, setTypedEmail] = useState('');
  const isConfirmed = emailSchema.safeParse(typedEmail).data === user?.email;

  const deleteAccount = useAsyncAction(async () => {
    if (!(await syncPendingChanges(t('sync.undeliveredWarning'), t('deleteAccount.action')))) {
      return;
    }
    await callApi('requestAccountDeletion', {});
    await signOut({ keepUnsyncedWork: false });
    showToast('success', t('deleteAccount.done', { days: RETENTION_DAYS }));
  });

  const footer = (
    <OnlineActionBar
      variant="destructive"
      hint={isConfirmed ? undefined : { text: t('deleteAccount.confirmHint') }}
      label={t('deleteAccount.action')}
      isDisabled={!isConfirmed}
      isLoading={deleteAccount.isRunning}
      onPress={deleteAccount.run}
    />
  );
  return (
    <ScrollScreen footer={footer}>
      <ScreenHeader title={t('deleteAccount.title')} />
      <Notice
        color="red"
        icon="warning"
        title={t('deleteAccount.warningTitle')}
        message={t('deleteAccount.warningMessage', { days: RETENTION_DAYS })}
      />
      {projects.length > 0 && (
        <>
          <Section title={t('projects.title')}>
            <ListCard>
              {projects.map(({ project }) => (
                <AffectedProjectRow key={project.id} projectId={project.id} />
              ))}
            </ListCard>
          </Section>
          <Section title={t('deleteAccount.exportFirst')}>
            <ListCard>
              <ExportRow />
            </ListCard>
          </Section>
        </>
      )}
      <Card>
        <TextField
          label={t('deleteAccount.confirmLabel', { email: user?.email })}
          value={typedEmail}
          onChangeText={setTypedEmail}
          keyboardType="email-address"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </Card>
    </ScrollScreen>
  );
}

function AffectedProjectRow({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const { name, role, people } = useProject(projectId);
  if (role !== 'owner') {
    return (
      <ListRow
        title={name}
        subtitle={t('deleteAccount.leavesProject')}
        leading={<IconTile icon="exit-outline" color="gray" />}
      />
    );
  }

  const names = people.members
    .filter(({ id }) => id !== people.currentUserId)
    .map((member) => member.name);
  const subtitle =
    names.length > 0
      ? t('deleteAccount.deletesSharedProject', { names: names.join(', ') })
      : t('deleteAccount.deletesProject');
  return (
    <ListRow title={name} subtitle={subtitle} leading={<IconTile icon="trash" color="red" />} />
  );
}
