import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Picker } from '@react-native-picker/picker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { removeField } from '@/domain/definition/edits';

import { createTeam, type Team } from '../support/backend';
import { buildDefinition, TICKET } from '../support/builders';
import {
  answerAlert,
  getLastAlert,
  pressButton,
  pressText,
  TestApp,
  typeText,
} from '../support/screens/testApp';

let team: Team;
let app: TestApp;
let recordId: string;

beforeEach(async () => {
  team = await createTeam();
  recordId = await team.project.createRecord(team.owner, 'ticket', {
    summary: 'Freezer',
    parts_cost: 12.5,
  });
  app = await TestApp.launchProject(team.editor);
  await pressText('Freezer');
  await pressButton('Edit');
});

const waitUntilStored = (text: string) =>
  waitFor(() => expect([...app.storage.entries.values()].join()).toContain(text));

it('offers only the allowed transition besides the current status', () => {
  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
    'New',
    'In Progress',
  ]);
});

it.each([
  ['Parts cost', '-20', 'Enter 0 or more'],
  ['Parts cost', '12,5,3', 'Enter a number'],
  ['Summary', ' ', 'This is required'],
])('shows an inline error when %s is %j', async (label, text, expected) => {
  await typeText(label, text);
  await pressButton('Save');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('uses a keypad with a minus key for a number that can be negative', () => {
  expect(screen.getByLabelText('Temperature (°C)')).toHaveProp(
    'keyboardType',
    Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
  );
});

it("saves a choice from the platform's picker", async () => {
  if (Platform.OS === 'ios') await pressButton('Priority');
  await act(async () => screen.UNSAFE_getAllByType(Picker)[0]!.props.onValueChange('High'));
  if (Platform.OS === 'ios') await pressButton('Done');

  await pressButton('Save');

  await screen.findByText('Details');
  expect(screen.getByText('High')).toBeOnTheScreen();
});

it("saves the local day from the platform's date picker", async () => {
  await pressButton('Due');
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker' as never).props
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  await act(async () => picker.onValueChange({}, new Date(2027, 4, 21, 23, 30)));
  if (Platform.OS === 'ios') await pressButton('Done');

  await pressButton('Save');

  await screen.findByText('Details');
  expect(screen.getByText('May 21, 2027')).toBeOnTheScreen();
});

it('queues nothing when it is saved unchanged', async () => {
  await app.setOffline(true);

  await typeText('Parts cost', '12,50');
  await pressButton('Save');

  expect(await screen.findByText(/^Synced/)).toBeOnTheScreen();
});

it("keeps a colleague's change that arrives while it is open", async () => {
  await typeText('Notes', 'Iced over');
  await act(() =>
    team.project.changeRecord(team.owner, recordId, { values: { summary: 'Walk-in freezer' } })
  );
  await waitUntilStored('Walk-in freezer');

  await pressButton('Save');
  await screen.findByText(/^Synced · Jonas/);

  expect((await act(() => team.project.readRecord(recordId))).values).toMatchObject({
    summary: 'Walk-in freezer',
    notes: 'Iced over',
  });
});

it('keeps typed text when a design without that field is published', async () => {
  await typeText('Notes', 'Iced over');

  await act(() =>
    team.project.publishDefinition(
      buildDefinition({ ...removeField(TICKET, 'notes'), pluralLabel: 'Work orders' })
    )
  );
  await waitUntilStored('Work orders');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Iced over');
});

it('stays open with its values when storage is full', async () => {
  await typeText('Notes', 'Iced over');
  app.storage.isFull = true;

  await pressButton('Save');

  await screen.findByText(/^Not saved: this phone's storage is full/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Iced over');
});

it('asks before changes are discarded', async () => {
  await typeText('Notes', 'Iced over');

  await pressButton('Cancel');

  expect(getLastAlert().title).toBe('Discard your changes?');
});

it('is not restored after its changes were discarded', async () => {
  await typeText('Notes', 'Iced over');
  await pressButton('Cancel');
  await answerAlert('Discard');

  app.killAndRestart();

  expect(await screen.findByText('Editor · Published')).toBeOnTheScreen();
});
