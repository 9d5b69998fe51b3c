import { revokeSessions } from '@/functions/src/auth/sessions';

import type { Phone } from '../browser/phone';
import type { ScreenshotSession } from './session';

async function editNotes(phone: Phone, summary: string, notes: string): Promise<void> {
  await phone.tapText(summary);
  await phone.tapButton('Edit');
  await phone.fillField('Notes', notes);
  await phone.tapButton('Save');
  await phone.waitForText('To sync');
  await phone.goBack();
}

export async function captureSyncScreens(session: ScreenshotSession): Promise<void> {
  const { owner, editor, repairDesk, ticketIds } = session.data;
  const getTicketId = (summary: string): string => ticketIds.get(summary) ?? '';
  const { phone, captureScreen } = await session.openSeries('sync');
  await phone.signIn(editor.email);
  await phone.tapText('Repair desk');
  await phone.waitForText('Leak under staff sink');

  await phone.setOffline(true);
  await editNotes(phone, 'Leak under staff sink', 'Trap replaced. Check again in a week.');
  await editNotes(phone, 'Replace boiler valve', 'The valve arrives on Monday.');
  await phone.tapButton('New ticket');
  await phone.fillField('Summary', 'Cold room light is out');
  await captureScreen('form-offline', 'Syncs when Stepwell is open and online');
  await phone.tapButton('Save');
  await captureScreen('app-home-offline', /3 to sync/);
  await phone.tapText(/3 to sync/);
  await captureScreen('waiting', 'To sync');

  await repairDesk.changeRecord(owner, getTicketId('Leak under staff sink'), { status: 'done' });
  await repairDesk.changeRecord(owner, getTicketId('Replace boiler valve'), {
    values: { notes: 'Ask for the 3/4 inch model.' },
  });
  await repairDesk.changeRecord(owner, getTicketId('Roof vent rattles'), { isDelete: true });
  await phone.setOffline(false);
  await captureScreen('toast', /Details are under Sync/);
  await phone.tapText(/Details are under Sync/);
  await captureScreen('not-saved', 'Keep both');
  await phone.goBack();
  await captureScreen('app-home-not-saved', /wasn't saved/);
  await phone.tapText('Leak under staff sink');
  await captureScreen('record-locked', /Locked/);

  await phone.goBack();
  await phone.tapButton('More');
  await phone.tapText('Activity');
  await phone.tapText('Deleted this record');
  await captureScreen('record-deleted', 'Save as new record');

  await revokeSessions(session.context, await session.context.auth.getUser(editor.id));
  await phone.restartApp();
  await captureScreen('projects-not-saved', '1 not saved');
  await phone.tapText('1 not saved');
  await phone.tapButton('Sign in again');
  await captureScreen('sign-in-again', 'Forgot?');
}
