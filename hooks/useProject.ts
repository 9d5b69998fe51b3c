import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Role } from '@/domain/identity';
import type { SchemaVersion } from '@/domain/projects/project';
import { getAvailableProject, getRole, type Metadata } from '@/sync/projectMetadata';
import type { ProjectReplica } from '@/sync/projectReplica';

import { useAccount } from './useAccount';

export function useReplica(projectId: string): ProjectReplica {
  return useAccount().engine.getReplica(projectId);
}

export function useProjectMetadata<Selection>(
  projectId: string,
  select: (metadata: Metadata) => Selection
): Selection {
  return useStore(useReplica(projectId).metadata.store, useShallow(select));
}

/** The members of a project, as record components need them. */
export interface People {
  currentUserId: string;
  /** Current members, who can be chosen in a person field. */
  members: { id: string; name: string }[];
  /** Also knows former members. */
  getUserName: (userId: string) => string;
}

export interface ProjectView {
  name: string;
  isAvailable: boolean;
  role: Role;
  liveVersion: SchemaVersion | null;
  people: People;
}

/** Returns the parts of a project that do not change when a record is saved. */
export function useProject(projectId: string): ProjectView {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { memberships, ...view } = useProjectMetadata(projectId, (metadata) => ({
    name: metadata.project?.name ?? '',
    isAvailable: getAvailableProject(metadata) !== null,
    role: getRole(metadata, userId),
    liveVersion: metadata.liveVersion,
    memberships: metadata.members?.memberships,
  }));

  const people = useMemo((): People => {
    const accepted = (memberships ?? []).filter((membership) => membership.accepted);
    const names = new Map(
      accepted.map(({ id, displayName, invitedEmail }) => [id, displayName || invitedEmail])
    );
    const getUserName = (id: string): string => names.get(id) ?? t('common.deletedUser');
    const members = accepted
      .filter(({ removedAt }) => removedAt === null)
      .map(({ id }) => ({ id, name: getUserName(id) }));
    return {
      currentUserId: userId,
      members: members.sort((first, second) => first.name.localeCompare(second.name)),
      getUserName,
    };
  }, [memberships, userId, t]);

  return { ...view, people };
}
