import { act, screen } from '@testing-library/react-native';

import { getEditBase } from '@/domain/records/overlay';
import type { FieldValues } from '@/domain/records/schema';
import { revokeMembership, setMemberRole } from '@/functions/src/members/memberships';

import { createTeam, type Team } from '../support/backend';
import { answerAlert, pressButton, pressText, TestApp } from '../support/screens/testApp';

let team: Team;
let recordId: string;

beforeEach(async () => {
  team = await createTeam();
  recordId = await team.project.createRecord(team.editor, 'ticket', { summary: 'Freezer' });
});

async function openRecord(user: Team['owner']) {
  const app = await TestApp.launchProject(user);
  await pressText('Freezer');
  await screen.findByText('Details');
  return app;
}

async function createConflict(firstValues: FieldValues, secondValues: FieldValues) {
  const { project, owner, editor } = team;
  const base = getEditBase(await project.readRecord(recordId));
  await project.applyItems(owner, [project.buildItem(base, { values: firstValues })]);
  await project.applyItems(editor, [project.buildItem(base, { values: secondValues })]);
}

it('offers a viewer no Edit, Delete or transition', async () => {
  await openRecord(team.viewer);

  expect(screen.queryAllByRole('button', { name: /Edit|More|Delete|Move to/ })).toEqual([]);
});

it('becomes read-only as soon as the editor is made a viewer', async () => {
  await openRecord(team.editor);

  await act(() =>
    setMemberRole(team.project.getCallerContext(), {
      projectId: team.projectId,
      membershipId: team.editor.id,
      role: 'viewer',
    })
  );

  expect(await screen.findByText(/You're a viewer/)).toBeOnTheScreen();
});

it('moves one step on a double tap', async () => {
  await openRecord(team.owner);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  await pressButton('Move to In Progress');
  await pressButton('Move to Done');
  jest.useRealTimers();

  expect(screen.getByText('In Progress')).toBeOnTheScreen();
});

it('locks the record after an editor confirms a move to a final status', async () => {
  await team.project.changeRecord(team.owner, recordId, { status: 'in_progress' });
  await openRecord(team.editor);

  await pressButton('Move to Done');
  await answerAlert('Move to Done');

  expect(await screen.findByText(/^Locked/)).toBeOnTheScreen();
});

it('saves a deleted record as a new one from Activity', async () => {
  await openRecord(team.editor);
  await pressButton('More');
  await pressText('Delete');
  await answerAlert('Delete');
  await screen.findByText('No tickets yet.');

  await pressButton('More');
  await pressText('Activity');
  await pressText('Deleted this record');
  await pressButton('Save as new record');
  await pressButton('Save');

  expect(await screen.findByText('Move to In Progress')).toBeOnTheScreen();
});

describe('History', () => {
  it('restores the overwritten value of a conflict with one tap, offline', async () => {
    await createConflict({ parts_cost: 10 }, { parts_cost: 20 });
    await (await openRecord(team.owner)).setOffline(true);

    await pressText('History');
    await pressText('Use “$10.00” instead');
    await pressText('Details');

    expect(await screen.findByText('$10.00')).toBeOnTheScreen();
  });

  it('keeps both sides of a long-text conflict', async () => {
    await createConflict({ notes: 'Order a timer' }, { notes: 'Iced over' });
    await openRecord(team.owner);

    await pressText('History');
    await pressText('Keep both');
    await pressText('Details');

    expect(await screen.findByText('Iced over\n\nOrder a timer')).toBeOnTheScreen();
  });

  it('restores an earlier value as a new save', async () => {
    await team.project.changeRecord(team.owner, recordId, { values: { parts_cost: 10 } });
    await team.project.changeRecord(team.owner, recordId, { values: { parts_cost: 20 } });
    await openRecord(team.editor);

    await pressText('History');
    await pressText('$20.00');
    await pressButton('Restore');
    await pressText('Details');

    expect(await screen.findByText('$10.00')).toBeOnTheScreen();
  });

  it('names a removed member', async () => {
    await revokeMembership(team.project.getCallerContext(), {
      projectId: team.projectId,
      membershipId: team.editor.id,
    });
    await openRecord(team.viewer);

    await pressText('History');

    expect(await screen.findByText('Jonas Okafor')).toBeOnTheScreen();
  });
});
