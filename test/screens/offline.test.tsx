import { act, screen } from '@testing-library/react-native';

import * as selectors from '@/domain/list/summary';

import { createTeam, type Team } from '../support/backend';
import {
  answerAlert,
  getLastAlert,
  pressButton,
  pressText,
  reportConnection,
  signIn,
  TestApp,
  typeText,
} from '../support/screens/testApp';

let team: Team;
let app: TestApp;
let recordId: string;

beforeEach(async () => {
  team = await createTeam();
  recordId = await team.project.createRecord(team.owner, 'ticket', { summary: 'Freezer' });
  app = await TestApp.launchProject(team.editor);
  await screen.findByText('Freezer');
});

async function saveNotes(notes: string) {
  await pressText('Freezer');
  await pressButton('Edit');
  await typeText('Notes', notes);
  await pressButton('Save');
}

async function restartWithUnsentEdit() {
  await app.setOffline(true);
  await saveNotes('Iced over');
  app.killAndRestart();
}

it('starts and saves an edit while the server accepts connections and never answers', async () => {
  app.network.setMode('hang');
  app.killAndRestart();

  await pressText('Repair desk');
  await saveNotes('Iced over');

  expect(await screen.findByText('To sync')).toBeOnTheScreen();
});

it('syncs when the system reports no network but the server answers', async () => {
  await reportConnection(false);

  await saveNotes('Iced over');

  expect(await screen.findByText(/^Synced · Jonas Okafor/)).toBeOnTheScreen();
});

it('remembers a filter across a restart', async () => {
  await pressText('Waiting 0');

  app.killAndRestart();
  await pressText('Repair desk');

  expect(await screen.findByRole('radio', { name: 'Waiting 0' })).toBeChecked();
});

it('saves an edit of a record that was deleted meanwhile as a new record', async () => {
  await restartWithUnsentEdit();
  await pressText('1 to sync');
  await act(() => team.project.changeRecord(team.owner, recordId, { isDelete: true }));
  app.network.setMode('forward');

  await pressButton('Sync now');
  await pressButton('Save as new record');
  await pressButton('Save');

  await screen.findByText(/^Synced · Jonas Okafor/);
  expect(screen.getByText('Iced over')).toBeOnTheScreen();
});

it('recovers from a render error with the outbox intact', async () => {
  await restartWithUnsentEdit();
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getSummaryFields = jest.spyOn(selectors, 'getSummaryFields').mockImplementation(() => {
    throw new Error('a render error');
  });

  await pressText('Repair desk');
  await pressButton('Try again');
  [logError, getSummaryFields].forEach((spy) => spy.mockRestore());

  expect(await screen.findByText('1 to sync')).toBeOnTheScreen();
});

describe('signing out with an unsent change', () => {
  beforeEach(async () => {
    await restartWithUnsentEdit();
    await pressButton('Settings');
    await pressText('Sign out');
  });

  it('warns with the number of changes', () => {
    expect(getLastAlert().message).toMatch(/^1 change hasn't synced/);
  });

  it('sends a kept change after the next sign-in', async () => {
    await answerAlert('Keep and sign out');
    await screen.findByText('Welcome to Stepwell');
    app.network.setMode('forward');

    await signIn(team.editor.email);
    await pressText('Repair desk');
    await pressText('Freezer');

    expect(await screen.findByText(/^Synced · Jonas Okafor/)).toBeOnTheScreen();
  });
});
