import type { Project } from '@/domain/projects/project';
import type { ProjectOverview } from '@/stores/overviewStore';
import { getAvailableProject } from '@/sync/projectMetadata';

import { useAccount, useProjectOverviews } from './useAccount';

/** Returns the projects that the user can open: published ones first, each group oldest first. */
export function useAvailableProjects(): { project: Project; overview: ProjectOverview }[] {
  return useProjectOverviews()
    .flatMap((overview) => {
      const project = getAvailableProject(overview.metadata);
      return project ? { project, overview } : [];
    })
    .sort(
      ({ project: first }, { project: second }) =>
        Number(first.state === 'draft') - Number(second.state === 'draft') ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt)
    );
}

/** Returns the user's own deleted projects that are not purged yet. The server decides on a restore. */
export function useDeletedProjects(): { id: string; name: string; deletedAt: string }[] {
  const { userId } = useAccount();

  return useProjectOverviews().flatMap(({ metadata: { project, isRemoved } }) => {
    if (isRemoved || project?.ownerId !== userId) return [];
    const { id, name, deletedAt } = project;
    return deletedAt === null ? [] : { id, name, deletedAt };
  });
}
