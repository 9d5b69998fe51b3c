import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { ListCard } from '@/components/common/Card';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { SkeletonRows } from '@/components/common/Skeleton';
import { InviteCard } from '@/components/members/InviteCard';
import { MemberRow } from '@/components/members/MemberRow';
import type { Membership } from '@/domain/projects/project';
import { useIsOffline } from '@/hooks/useAccount';
import { useProject, useProjectMetadata } from '@/hooks/useProject';
import type { ScreenProps } from '@/navigation/routes';

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const { name } = useProject(projectId);
  const isOffline = useIsOffline();
  const memberships = useProjectMetadata(projectId, ({ members }) => members?.memberships ?? [])
    .filter(({ removedAt }) => removedAt === null)
    .sort((first, second) => Date.parse(first.invitedAt) - Date.parse(second.invitedAt));
  const members = memberships.filter(({ accepted }) => accepted);
  const invitations = memberships.filter(({ accepted }) => !accepted);

  return (
    <ScrollScreen
      header={
        isOffline && (
          <Banner color="amber" icon="cloud-offline-outline" title={t('members.offline')} />
        )
      }
    >
      <ScreenHeader title={t('members.title')} subtitle={name} />
      <InviteCard projectId={projectId} />
      {members.length > 0 ? (
        <MemberSection
          title={t('members.count', { count: members.length })}
          memberships={members}
        />
      ) : (
        <SkeletonRows rowCount={3} />
      )}
      {invitations.length > 0 && (
        <MemberSection title={t('members.pending')} memberships={invitations} />
      )}
    </ScrollScreen>
  );
}

function MemberSection({
  title,
  memberships,
}: {
  title: string;
  memberships: Membership[];
}): ReactElement {
  return (
    <Section title={title}>
      <ListCard>
        {memberships.map((membership) => (
          <MemberRow key={membership.id} membership={membership} />
        ))}
      </ListCard>
    </Section>
  );
}
