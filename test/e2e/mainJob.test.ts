import { randomUUID } from 'node:crypto';

import { DEV_PASSWORD } from '@/dev/seed/accounts';
import { buildTemplate } from '@/dev/seed/sampleDefinitions';

import { createTeam } from '../support/backend';
import { parseCsv } from '../support/exports';
import { downloadExport, openPhone, readScreen } from '../support/phones';

it('takes a new account from a description to an offline ticket on a second device', async () => {
  const email = `${randomUUID()}@example.com`;
  const phone = await openPhone();
  await phone.tapButton('Create an account');
  await phone.fillField('Your name', 'Maya Lind');
  await phone.fillField('Email', email);
  await phone.fillField('Password', DEV_PASSWORD);
  await phone.tapButton('Create account');

  await phone.tapButton('New project');
  await phone.fillField(
    'How does your team work?',
    'Track repair tickets with priority and technician'
  );
  for (const name of [
    'Build my app',
    'Preview',
    'Publish…',
    'Publish',
    'Open the app',
    'New ticket',
  ]) {
    await phone.tapButton(name);
  }

  await phone.setOffline(true);
  await phone.fillField('Summary', 'Freezer not cooling');
  await phone.tapButton('Save');
  await phone.waitForText(/1 to sync/);
  await phone.restartApp();
  await phone.waitForText('1 to sync');
  await phone.setOffline(false);

  const secondPhone = await openPhone({ email });
  for (const text of ['Repair desk', 'Freezer not cooling', 'History']) {
    await secondPhone.tapText(text);
  }
  expect(await readScreen(secondPhone, /^Created this record/)).toMatch(
    /Today ML Maya Lind .* Created this record with 1 value/
  );
});

it("shows an editor's offline task, with its create entry, on a device that is already open", async () => {
  const { owner, editor } = await createTeam(buildTemplate('tasks'), 'Summer fair');
  const [ownerPhone, editorPhone] = [await openPhone(owner), await openPhone(editor)];
  for (const phone of [ownerPhone, editorPhone]) await phone.tapText('Summer fair');
  await editorPhone.tapButton('New task');

  await editorPhone.setOffline(true);
  await editorPhone.fillField('Title', 'Book the venue');
  await editorPhone.tapButton('Save');
  await editorPhone.waitForText(/1 to sync/);
  await editorPhone.setOffline(false);

  await ownerPhone.tapText('Book the venue');
  await ownerPhone.tapText('History');
  expect(await readScreen(ownerPhone, /^Created this record/)).toMatch(
    /Today JO Jonas Okafor .* Created this record/
  );
});

it('shows a date entered in Tokyo as the same day in Los Angeles, in the form, history and CSV', async () => {
  const { owner, editor, project } = await createTeam();
  await project.createRecord(owner, 'ticket', { summary: 'Freezer' });
  const tokyoPhone = await openPhone(editor, { timezoneId: 'Asia/Tokyo' });
  for (const text of ['Repair desk', 'Freezer', 'Edit']) await tokyoPhone.tapText(text);
  await tokyoPhone.page.locator('input[type=date]').fill('2031-05-21');
  await tokyoPhone.tapButton('Save');

  const phone = await openPhone(owner, { timezoneId: 'America/Los_Angeles' });
  for (const text of ['Repair desk', 'Freezer', 'History']) await phone.tapText(text);
  const historyText = await readScreen(phone, /2031/);
  await phone.tapButton('Edit');
  const formText = await readScreen(phone, 'Save');
  const [row] = parseCsv((await downloadExport(phone))['Repair desk/Tickets.csv']);

  expect([historyText, formText, row?.Due]).toEqual([
    expect.stringContaining('May 21, 2031'),
    expect.stringContaining('May 21, 2031'),
    '2031-05-21',
  ]);
});
