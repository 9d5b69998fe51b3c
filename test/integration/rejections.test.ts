import { buildField } from '@/dev/seed/sampleDefinitions';
import { removeField, upsertField } from '@/domain/definition/edits';
import { getField } from '@/domain/definition/selectors';
import { revokeMembership, setMemberRole } from '@/functions/src/members/memberships';
import { deleteProject } from '@/functions/src/projects/deletion';

import { waitUntil } from '../support/async';
import { createTeam, readCollection, type Team } from '../support/backend';
import { buildDefinition, TICKET } from '../support/builders';
import { openDevice, openOfflineDevice } from '../support/devices';
import { exportFiles, parseCsv } from '../support/exports';

describe('when the second of five queued edits finds its record locked', () => {
  async function syncFiveEdits() {
    const team = await createTeam();
    const device = await openDevice(team.editor, team.projectId);
    const recordIds = [];
    for (const summary of ['A', 'B', 'C', 'D', 'E']) {
      recordIds.push(await device.createRecord({ summary }));
    }
    await device.engine.syncNow();
    device.isOffline = true;
    for (const recordId of recordIds) {
      await device.changeRecord(recordId, { values: { notes: 'Checked' } });
    }
    const lockedId = recordIds[1]!;
    for (const status of ['in_progress', 'done']) {
      await team.project.changeRecord(team.owner, lockedId, { status });
    }
    await device.reconnect();
    return { ...team, device, lockedId };
  }

  it('applies the other four', async () => {
    const { projectId } = await syncFiveEdits();

    const editedRecords = (await readCollection(projectId, 'records')).filter(
      ({ values }) => values.notes
    );
    expect(editedRecords.map(({ values }) => values.summary).sort()).toEqual(['A', 'C', 'D', 'E']);
  });

  it('keeps it under Not saved, with its reason and values, across a restart', async () => {
    const { device } = await syncFiveEdits();

    await device.restartApp();

    expect(device.engine.unsavedChanges.getEntries()).toMatchObject([
      {
        rejectionCode: 'record-locked',
        recordTitle: { value: 'B' },
        typedValues: [{ field: { label: 'Notes' }, value: 'Checked' }],
      },
    ]);
  });

  it('applies it on a retry after the record is reopened', async () => {
    const { device, project, owner, lockedId } = await syncFiveEdits();
    await project.changeRecord(owner, lockedId, { status: 'in_progress' });

    await device.engine.retryUnsavedChange(device.engine.unsavedChanges.getEntries()[0]!);
    await device.engine.syncNow();

    expect((await project.readRecord(lockedId)).values.notes).toBe('Checked');
  });
});

const removeEditor = ({ project, projectId, editor }: Team) =>
  revokeMembership(project.getCallerContext(), { projectId, membershipId: editor.id });

it.each([
  [
    'role-denied',
    ({ project, projectId, editor }: Team) =>
      setMemberRole(project.getCallerContext(), {
        projectId,
        membershipId: editor.id,
        role: 'viewer',
      }),
  ],
  ['not-a-member', removeEditor],
  [
    'project-deleted',
    ({ project, projectId }: Team) => deleteProject(project.getCallerContext(), { projectId }),
  ],
])('keeps a save that is refused with %s', async (rejectionCode, removeAccess) => {
  const team = await createTeam();
  const device = await openOfflineDevice(team.editor, team.projectId);
  await device.createRecord({ summary: 'Leak' });

  await removeAccess(team);
  await device.reconnect();

  expect(device.engine.unsavedChanges.getEntries()).toMatchObject([
    { rejectionCode, projectName: 'Repair desk', typedValues: [{ value: 'Leak' }] },
  ]);
});

it('erases the cached project of a removed member', async () => {
  const team = await createTeam();
  await team.project.createRecord(team.owner, 'ticket', { summary: 'Leak' });
  const device = await openDevice(team.editor, team.projectId);

  await removeEditor(team);
  await waitUntil(() => device.replica.getMetadata().isRemoved);
  await device.engine.syncNow();

  expect([...device.storage.entries.keys()].filter((key) => key.includes(team.projectId))).toEqual(
    []
  );
});

it('creates a record that was filled in offline while the design changed', async () => {
  const ticket = upsertField(TICKET, buildField('serial', 'Serial', 'text'));
  const { owner, editor, project, projectId } = await createTeam(buildDefinition(ticket));
  const device = await openOfflineDevice(editor, projectId);
  await device.createRecord({ summary: 'Pump', notes: 'Noisy', serial: 'S-1' });

  const renamed = upsertField(ticket, { ...getField(ticket, 'notes'), label: 'Log' });
  await project.publishDefinition(
    buildDefinition(
      upsertField(
        removeField(renamed, 'serial'),
        buildField('site', 'Site', 'text', { required: true })
      )
    )
  );
  await device.reconnect();

  expect(parseCsv((await exportFiles(owner))['Repair desk/Tickets.csv'])).toMatchObject([
    { Summary: 'Pump', Log: 'Noisy', 'Serial (archived)': 'S-1' },
  ]);
});
