import { readFile } from 'node:fs/promises';

import type { ScreenshotSession } from './session';

const CONFLICT_TICKET = 'Walk-in freezer not cooling';

export async function captureRecordScreens(session: ScreenshotSession): Promise<void> {
  const { phone, captureScreen } = await session.openSeries('records');
  await phone.signIn(session.data.owner.email);
  await captureScreen('projects', 'Up to date');
  await phone.tapText('Repair desk');
  await captureScreen('app-home', CONFLICT_TICKET);
  await phone.tapButton('Sort by');
  await captureScreen('sort', 'Last changed');
  await phone.tapButton('Cancel');
  await phone.fillField('Search tickets', 'escalator');
  await captureScreen('no-matches', 'No matches');
  await phone.tapButton('Clear filters');

  await phone.tapText(CONFLICT_TICKET);
  await captureScreen('detail', 'Power isolated');
  await phone.tapText('History');
  await captureScreen('history', /both changed Priority/);
  await phone.tapText(/Saved offline/);
  await captureScreen('history-restore', 'Before');
  await phone.tapButton('Done');

  await phone.tapButton('Edit');
  await phone.fillField('Parts cost', '-20');
  await phone.tapButton('Save');
  await captureScreen('form-error', 'Enter 0 or more');
  await phone.chooseFile('Choose', 'photo.png', await readFile('assets/icon.png'), 'image/png');
  await phone.tapButton('Open full screen: Photo');
  await captureScreen('photo-viewer', 'Photo');
  await phone.tapButton('Close');
  await phone.findControl('textbox', 'Notes').scrollIntoViewIfNeeded();
  await captureScreen('form-photo', 'Remove');
  await phone.tapButton('Cancel');
  await captureScreen('form-discard', 'Discard your changes?');
  await phone.confirmAlert('Discard');
  await phone.waitForText('Details');

  await phone.restartApp();
  await phone.tapText('Repair desk');
  await phone.tapButton('More');
  await captureScreen('project-menu', 'Edit design');
  await phone.tapText('Activity');
  await captureScreen('activity', /both changed Priority/);

  await phone.restartApp();
  await phone.tapText('Repair desk');
  await phone.tapText('Calculators');
  await phone.tapText('Repair quote');
  await captureScreen('calculator', 'Save as record');
  await phone.fillField('Hourly rate', '900');
  await captureScreen('calculator-error', 'Enter 500 or less');

  await captureViewerScreens(session);
}

async function captureViewerScreens(session: ScreenshotSession): Promise<void> {
  const { phone, captureScreen } = await session.openSeries('viewer');
  const resumePulls = await phone.holdRequests('pullChanges');
  await phone.signIn(session.data.viewer.email);
  await phone.tapText('Repair desk');
  await captureScreen('app-home-loading', 'Tickets');
  resumePulls();
  await phone.tapText(CONFLICT_TICKET);
  await captureScreen('detail', /You're a viewer/);
}
