import { setMemberRole } from '@/functions/src/members/memberships';
import { uploadPhoto } from '@/functions/src/sync/uploadPhoto';

import { waitUntil } from '../support/async';
import { createTeam, readCollection, type Team } from '../support/backend';
import { JPEG_BASE64 } from '../support/builders';
import { openDevice, openOfflineDevice } from '../support/devices';
import { type TestDevice, UNREACHABLE_ERROR } from '../support/testDevice';

let team: Team;
let device: TestDevice;
beforeEach(async () => {
  team = await createTeam();
  device = await openOfflineDevice(team.editor, team.projectId);
});

async function createRecordWithPhoto() {
  const photoId = await device.engine.photoFiles.addPhoto(JPEG_BASE64);
  await device.createRecord({ summary: 'Crack', photo: photoId });
  return photoId;
}

it('delivers all text and 19 of 20 photos when one upload keeps failing', async () => {
  const failingId = await createRecordWithPhoto();
  for (let index = 1; index < 20; index += 1) await createRecordWithPhoto();
  device.intercept = (send, _name, { photoId }) =>
    photoId === failingId ? Promise.reject(UNREACHABLE_ERROR) : send();

  await device.reconnect();

  expect({
    recordCount: (await readCollection(team.projectId, 'records')).length,
    photoCount: (await readCollection(team.projectId, 'photos')).length,
    pendingCount: device.getStatus().pendingCount,
  }).toEqual({ recordCount: 20, photoCount: 19, pendingCount: 1 });
});

describe('after the cache is cleared and the sandbox moves', () => {
  let photoId: string;
  beforeEach(async () => {
    photoId = await createRecordWithPhoto();
    device.fileSystem.files.cache.clear();
    device.fileSystem.sandboxPath = '/moved';
    await device.restartApp();
  });

  it('still shows an unsent photo', async () => {
    expect(await device.engine.photoFiles.resolvePhotoUri(team.projectId, photoId)).toMatch(
      /^file:\/\/\/moved\/documents/
    );
  });

  it('still uploads it', async () => {
    await device.reconnect();

    expect((await readCollection(team.projectId, 'photos'))[0]?.jpeg.toString('base64')).toBe(
      JPEG_BASE64
    );
  });
});

it("prefetches the photo of an open record onto a colleague's device", async () => {
  await createRecordWithPhoto();
  await device.reconnect();

  const { cache } = (await openDevice(team.viewer, team.projectId)).fileSystem.files;
  await waitUntil(() => cache.size > 0);

  expect([...cache.values()]).toEqual([JPEG_BASE64]);
});

it('keeps a refused photo under Not saved, with its file', async () => {
  const photoId = await createRecordWithPhoto();
  await setMemberRole(team.project.getCallerContext(), {
    projectId: team.projectId,
    membershipId: team.editor.id,
    role: 'viewer',
  });

  await device.reconnect();
  await device.restartApp();

  expect(device.engine.unsavedChanges.findEntry(photoId)).toMatchObject({
    kind: 'photo',
    rejectionCode: 'role-denied',
  });
  expect(await device.engine.photoFiles.readUnsentPhoto(photoId)).toBe(JPEG_BASE64);
});

it('deletes a photo that was picked but never saved', async () => {
  await device.engine.photoFiles.addPhoto(JPEG_BASE64);

  await device.restartApp();

  expect(device.fileSystem.files.documents.size).toBe(0);
});

it('evicts the oldest cached photos beyond the size limit', async () => {
  for (const photoId of ['old', 'new']) {
    await device.engine.photoFiles.cachePhoto(photoId, JPEG_BASE64);
  }

  await device.engine.photoFiles.trimCache(10);

  expect([...device.fileSystem.files.cache.keys()]).toEqual([expect.stringContaining('new.jpg')]);
});

it.each([
  ['editor', null],
  ['owner', 'invalid-value'],
] as const)(
  "answers the %s's upload of a photo id that the editor used with %s",
  async (role, rejectionCode) => {
    const uploadAs = (user: Team['owner']) =>
      uploadPhoto(team.project.getCallerContext(user), {
        userId: user.id,
        projectId: team.projectId,
        photoId: 'photo',
        jpegBase64: JPEG_BASE64,
      });
    await uploadAs(team.editor);

    expect(await uploadAs(team[role])).toEqual({ rejectionCode });
  }
);
