import type { Phone } from '@/dev/browser/phone';
import { getCollection, readQuery } from '@/functions/src/core/collections';

import { createTeam, createUser, serverContext } from '../support/backend';
import { parseCsv } from '../support/exports';
import { FAILING_MESSAGE } from '../support/fakeDesignModel';
import { downloadExport, openPhone, openProjectMenuItem, readScreen } from '../support/phones';

describe('a described workflow', () => {
  let phone: Phone;
  let userId: string;

  beforeEach(async () => {
    const user = await createUser();
    userId = user.id;
    phone = await openPhone(user);
    await phone.tapButton('New project');
    await phone.fillField(
      'How does your team work?',
      'Track repair tickets with priority and technician'
    );
    await phone.tapButton('Build my app');
    await phone.waitForText('Technician');
  });

  async function sendMessage(message: string) {
    await phone.fillField('Ask for a change…', message);
    await phone.tapButton('Send');
  }

  it('becomes a draft with a status flow and a priority choice', async () => {
    expect(await readScreen(phone, 'Draft')).toContain(
      'Ticket Edit New In Progress Done Summary Text · required Priority Choice · 3 options'
    );
  });

  it('lists the date field that a message adds', async () => {
    await sendMessage('add a due date');

    expect(await readScreen(phone, 'Undo')).toContain('Due date Added Date');
  });

  it('returns to the previous version on Undo', async () => {
    await sendMessage('add a due date');

    await phone.tapButton('Undo');

    expect(await readScreen(phone, 'Undone')).toContain('Technician Person Add a spreadsheet');
  });

  it('gets no version from a message that is sent offline', async () => {
    await phone.setOffline(true);

    await sendMessage('add a due date');

    expect(await readScreen(phone, 'Try again')).toContain(
      'add a due date AI design needs a connection.'
    );
    expect(
      await readQuery(
        getCollection(serverContext.firestore, 'projects').where('ownerId', '==', userId)
      )
    ).toMatchObject([{ versionCount: 1 }]);
  });

  it('keeps the typed text when the model fails', async () => {
    await sendMessage(FAILING_MESSAGE);

    expect(await readScreen(phone, 'Try again')).toContain(
      `${FAILING_MESSAGE} Couldn't update the design; try again`
    );
  });

  it('gets a field from the field editor', async () => {
    for (const text of ['Edit', 'Add field']) await phone.tapText(text);

    await phone.fillField('Name', 'Site');
    await phone.findControl('combobox', 'Type').selectOption({ label: 'Choice' });
    await phone.fillField('Options', 'North\nSouth\n');
    await phone.tapButton('Save');

    expect(await readScreen(phone, 'Reorder')).toContain('Site Choice · 2 options');
  });

  it('gets a connected status from the status editor', async () => {
    for (const text of ['Edit', 'Add status']) await phone.tapText(text);

    await phone.fillField('Name', 'Review');
    await phone.findControl('radiogroup', 'Who can move it on to: Done').getByText('Owner').click();
    await phone.tapButton('Save');

    expect(await readScreen(phone, 'Reorder')).toContain(
      'can move to Done, Review Review can move to Done (owner only)'
    );
  });

  it('saves a new field order', async () => {
    for (const name of ['Edit', 'Reorder', 'Move up: Technician', 'Save']) {
      await phone.tapButton(name);
    }

    expect(await readScreen(phone, 'Add field')).toContain('Technician Person Priority');
  });
});

it('archives a removed field that has data, which stays in history and export', async () => {
  const { owner, project } = await createTeam();
  await project.changeRecord(
    owner,
    await project.createRecord(owner, 'ticket', { summary: 'Freezer' }),
    { values: { notes: 'Iced over' } }
  );
  const phone = await openPhone(owner);
  await openProjectMenuItem(phone, 'Edit design');

  for (const name of ['Edit', /^Notes/, 'Remove field']) await phone.tapButton(name);
  await phone.confirmAlert('Remove');
  await phone.waitForText('Reorder');
  await phone.goBack();
  for (const name of ['Preview', 'Publish…']) await phone.tapButton(name);
  await phone.waitForText('Archived. Values stay in history and export.');
  await phone.tapButton('Publish');

  for (const text of ['Freezer', 'History']) await phone.tapText(text);
  expect(await readScreen(phone, 'Today')).toContain('Notes Empty Iced over');
  expect(parseCsv((await downloadExport(phone))['Repair desk/Tickets.csv'])).toMatchObject([
    { 'Notes (archived)': 'Iced over' },
  ]);
});
