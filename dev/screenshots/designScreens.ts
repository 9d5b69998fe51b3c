import { removeField, upsertEntityType, upsertField } from '@/domain/definition/edits';
import { getField, requireEntityType } from '@/domain/definition/selectors';
import { removeStatus } from '@/domain/definition/statusEdits';
import { FAILING_MESSAGE } from '@/test/support/fakeDesignModel';

import { createSeedUser } from '../seed/accounts';
import { buildField } from '../seed/sampleDefinitions';
import type { ScreenshotSession } from './session';

export async function captureDesignScreens(session: ScreenshotSession): Promise<void> {
  await captureFirstDesign(session);
  await captureRedesign(session);
}

async function captureFirstDesign(session: ScreenshotSession): Promise<void> {
  const { phone, captureScreen } = await session.openSeries('design');
  const sendMessage = (message: string): Promise<void> =>
    phone.fillField('Ask for a change…', message).then(() => phone.tapButton('Send'));
  await phone.signIn((await createSeedUser(session.context, 'Noor Haddad')).email);
  await captureScreen('projects-empty', 'No projects yet.');
  await phone.tapButton('New project');
  await phone.fillField(
    'How does your team work?',
    'Track repair tickets with priority and technician'
  );
  await captureScreen('new-project', 'Start from a template');

  const resumeDesign = await phone.holdRequests('designProject');
  await phone.tapButton('Build my app');
  await captureScreen('chat-loading', 'Draft');
  resumeDesign();
  await phone.waitForText('Technician');
  await sendMessage('add a due date');
  await captureScreen('chat', 'Undo');
  await sendMessage(FAILING_MESSAGE);
  await captureScreen('chat-error', "Couldn't update the design; try again");
  await phone.tapButton('Edit');
  await phone.fillField('Ask for a change…', '');
  await phone.setOffline(true);
  await captureScreen('chat-offline', 'AI design needs a connection.');
  await phone.setOffline(false);

  await phone.tapButton('Preview');
  await captureScreen('preview', 'Dock door sticks');
  await phone.tapText('Dock door sticks');
  await captureScreen('preview-record', 'Move to In Progress');
  await phone.goBack();
  await phone.tapButton('Publish…');
  await captureScreen('publish-first', 'Publish your app');
  await phone.tapButton('Publish');
  await captureScreen('published', 'Invite your team');
  await phone.tapButton('Open the app');
  await captureScreen('app-home-empty', 'No tickets yet.');
}

async function captureRedesign(session: ScreenshotSession): Promise<void> {
  const { owner, repairDesk } = session.data;
  const { definition } = repairDesk.version;
  let ticket = requireEntityType(definition, 'ticket');
  ticket = upsertField(ticket, buildField('location', 'Location', 'text'));
  ticket = upsertField(ticket, { ...getField(ticket, 'notes'), label: 'Work log' });
  ticket = removeStatus(removeField(removeField(ticket, 'temperature'), 'photo'), 'waiting');
  await repairDesk.saveDraft(upsertEntityType(definition, ticket));

  const { phone, captureScreen } = await session.openSeries('redesign');
  await phone.signIn(owner.email);
  await phone.tapText('Repair desk');
  await phone.tapButton('More');
  await phone.tapText('Edit design');
  await phone.waitForText('Parts cost');
  await captureScreen('chat-empty', 'Ticket');
  await phone.tapButton('Expand or collapse the design summary');
  await captureScreen('summary', 'Work log');
  await phone.tapButton('Edit');
  await captureScreen('entity-editor', 'Reorder');
  await phone.tapButton('Reorder');
  await captureScreen('reorder', 'Save');
  await phone.tapButton('Cancel');
  await phone.tapText('Priority');
  await captureScreen('field-editor', 'Options');
  await phone.goBack();
  await phone.tapText('In Progress');
  await captureScreen('status-editor', 'Final status');
  await phone.goBack();
  await phone.goBack();
  await phone.tapText('Repair quote');
  await captureScreen('calculator-editor', 'Calculator name');
  await phone.goBack();
  await phone.tapButton('Preview');
  await phone.tapButton('Publish…');
  await captureScreen('publish-blocked', 'Show the tickets');
}
