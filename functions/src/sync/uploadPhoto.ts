import type { ApiRequest, ApiResponse } from '@/domain/api';

import { assertSameUser, readProject } from '../core/access';
import { getProjectCollection, readDocument } from '../core/collections';
import { tryCreate } from '../core/commit';
import type { CallerContext } from '../core/context';
import { findWriteRejection } from './writeAccess';

/** Stores a photo once. An existing `photoId` is a retry for its creator and refused for others. */
export async function uploadPhoto(
  context: CallerContext,
  request: ApiRequest<'uploadPhoto'>
): Promise<ApiResponse<'uploadPhoto'>> {
  assertSameUser(context, request.userId);
  const { firestore, userId } = context;
  const { projectId, photoId } = request;

  const [project, membership] = await Promise.all([
    readProject(context, projectId),
    readDocument(getProjectCollection(firestore, projectId, 'memberships').doc(userId)),
  ]);
  const rejectionCode = findWriteRejection(project, membership);
  if (rejectionCode) return { rejectionCode };

  const reference = getProjectCollection(firestore, projectId, 'photos').doc(photoId);
  const jpeg = Buffer.from(request.jpegBase64, 'base64');
  const photo = { id: photoId, jpeg, createdBy: userId, createdAt: context.getNow().toISOString() };
  const isStored =
    (await tryCreate(reference.create(photo))) ||
    (await readDocument(reference))?.createdBy === userId;
  return { rejectionCode: isStored ? null : 'invalid-value' };
}
