import { buildWorkbook } from '@/dev/seed/workbook';

import { createTeam, createUser } from '../support/backend';
import { openPhone, openProjectMenuItem, readScreen } from '../support/phones';

const buildAreaWorkbook = (formula: string) =>
  buildWorkbook({ Main: { cells: { A1: 1, A2: 1, A3: formula } } });

async function reviewWorkbook(formula: string) {
  const phone = await openPhone(await createUser());
  await phone.tapButton('New project');
  await phone.tapText('Import spreadsheet');
  await phone.chooseFile('Choose a file', 'area.xlsx', buildAreaWorkbook(formula));
  return phone;
}

async function previewCalculator(formula: string) {
  const phone = await reviewWorkbook(formula);
  for (const address of ['A1', 'A2']) {
    await phone.tapText(address);
    await phone.fillField('Minimum', '0');
    await phone.tapButton('Done');
  }
  await phone.tapButton('Import');
  return phone;
}

it('multiplies the inputs as they are typed', async () => {
  const phone = await previewCalculator('=A1*A2');

  await phone.fillField('A1', '3');
  await phone.fillField('A2', '4');

  expect(await readScreen(phone, 'Reset')).toContain('A3 12 A1');
});

it('shows an inline error and no result for an input below its minimum', async () => {
  const phone = await previewCalculator('=A1*A2');

  await phone.fillField('A1', '−1');

  expect(await readScreen(phone, 'Enter 0 or more')).toContain('A3 — Check “A1”');
});

it('explains a division by zero', async () => {
  const phone = await previewCalculator('=A1/A2');

  await phone.fillField('A2', '0');

  expect(await readScreen(phone, 'Reset')).toContain("A3 — Can't divide by zero");
});

it('lists an unsupported function in red and keeps Import disabled', async () => {
  const phone = await reviewWorkbook('=SQRT(A1)');

  const color = await phone
    .findText("SQRT isn't supported")
    .evaluate((element) => getComputedStyle(element).color);

  expect([color, await phone.findControl('button', 'Import').isDisabled()]).toEqual([
    'rgb(185, 37, 27)',
    true,
  ]);
});

it('saves a calculation offline as a record whose result follows an edited input', async () => {
  const phone = await previewCalculator('=A1*A2');
  for (const name of ['Create project', 'Preview', 'Publish…', 'Publish', 'Open the app']) {
    await phone.tapButton(name);
  }
  await phone.setOffline(true);
  await phone.tapText('Calculators');
  await phone.tapText('2 inputs · 1 result');
  await phone.fillField('A1', '3');
  await phone.tapButton('Save as record');
  await phone.fillField('Name', 'Hallway');
  await phone.tapButton('Save');

  await phone.tapButton('Edit');
  await phone.fillField('A2', '5');
  await phone.tapButton('Save');

  expect(await readScreen(phone, 'Details')).toContain('A1 3 A2 5 A3 15');
});

it("adds a spreadsheet to an existing project's draft", async () => {
  const phone = await openPhone((await createTeam()).owner);
  await openProjectMenuItem(phone, 'Edit design');
  await phone.tapButton('Expand or collapse the design summary');

  await phone.tapText('Add a spreadsheet');
  await phone.chooseFile('Choose a file', 'area.xlsx', buildAreaWorkbook('=A1*A2'));
  for (const name of ['Import', 'Add to the design']) await phone.tapButton(name);

  expect(await readScreen(phone, 'Add a spreadsheet')).toContain(
    'Repair quote 4 inputs · 2 results Area 2 inputs · 1 result'
  );
});
