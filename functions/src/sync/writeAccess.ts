import type { Membership, Project } from '@/domain/projects/project';
import { canWriteRecords } from '@/domain/records/permissions';
import type { RejectionCode } from '@/domain/records/schema';

/** Returns why the holder of `membership` may not write records or photos, or `null`. */
export function findWriteRejection(
  project: Project | undefined,
  membership: Membership | undefined
): RejectionCode | null {
  if (!project) return 'project-deleted';
  if (!membership || membership.removedAt !== null) return 'not-a-member';
  if (project.deletedAt !== null) return 'project-deleted';
  return canWriteRecords(membership.role) ? null : 'role-denied';
}
