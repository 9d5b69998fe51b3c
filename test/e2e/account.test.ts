import { randomUUID } from 'node:crypto';

import japaneseText from '@/locales/ja/app.json';

import { createTeam, serverContext, type Team } from '../support/backend';
import { downloadExport, openPhone, openProjectMenuItem, readScreen } from '../support/phones';

let team: Team;
let phone: Awaited<ReturnType<typeof openPhone>>;

beforeEach(async () => {
  team = await createTeam();
  await team.project.createRecord(team.owner, 'ticket', { summary: 'Freezer' });
  await team.project.createRecord(team.owner, 'asset', { name: 'Boiler' });
  phone = await openPhone(team.owner);
  await phone.waitForText('Up to date');
});

describe('a deleted project', () => {
  beforeEach(async () => {
    await openProjectMenuItem(phone, 'Delete project');
    await phone.confirmAlert('Delete');
    await phone.tapText('Recently deleted');
  });

  it('is listed with 30 days left', async () => {
    expect(await readScreen(phone, 'Restore')).toContain('Repair desk 30 days left');
  });

  it('is restored with its records', async () => {
    await phone.tapButton('Restore');
    await phone.tapButton('Back to Projects');
    await phone.tapText('Repair desk');

    expect(await readScreen(phone, 'All 1')).toContain('Freezer');
  });
});

it('exports two CSV files, the history and the definition', async () => {
  expect(Object.keys(await downloadExport(phone)).sort()).toEqual([
    'Repair desk/Equipment.csv',
    'Repair desk/Tickets.csv',
    'Repair desk/definition.json',
    'Repair desk/history.csv',
  ]);
});

it("switches to Japanese offline without a restart, and leaves the project's labels alone", async () => {
  await phone.setOffline(true);

  await phone.tapButton('Settings');
  for (const text of ['Language', '日本語']) await phone.tapText(text);
  await phone.waitForText(japaneseText.settings.deviceLanguage);
  await phone.goBack();
  await phone.goBack();
  await phone.tapText('Repair desk');

  expect(await readScreen(phone, 'Freezer')).toContain(`${japaneseText.list.assignedToMe} New 1`);
});

it('lists an invitation with the chosen role', async () => {
  const email = `${randomUUID()}@example.com`;
  await openProjectMenuItem(phone, 'Members');

  await phone.fillField('Invite by email', email);
  await phone.findControl('combobox', 'Role').selectOption({ label: 'Viewer' });
  await phone.tapButton('Send invite');

  expect(await readScreen(phone, 'Invited')).toContain(`Invited ${email} Sent just now Viewer`);
});

it('deletes the account after its address is typed', async () => {
  await phone.tapButton('Settings');
  await phone.tapText('Request account deletion');

  await phone.fillField(/to confirm$/, team.owner.email);
  await phone.tapButton('Delete my account');
  await phone.waitForText('Welcome to Stepwell');

  expect((await serverContext.auth.getUser(team.owner.id)).disabled).toBe(true);
});
