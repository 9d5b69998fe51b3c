import { addDays } from 'date-fns/addDays';
import { subMinutes } from 'date-fns/subMinutes';

import { formatDateValue } from '@/domain/records/dateValue';
import { getEditBase } from '@/domain/records/overlay';
import type { ServerContext } from '@/functions/src/core/context';
import { deleteProject } from '@/functions/src/projects/deletion';

import { createSeedUser, type SeedUser } from './accounts';
import { buildRepairDeskDefinition, buildTemplate } from './sampleDefinitions';
import { SeedProject } from './seedProject';

export const SAMPLE_EMAILS = {
  owner: 'maya@example.com',
  editor: 'jonas@example.com',
  viewer: 'sam@example.com',
};

const STARTED = ['in_progress'];
const WAITING = ['in_progress', 'waiting'];
const DONE = ['in_progress', 'done'];

/** Oldest first. */
const TICKETS = [
  { summary: 'Dishwasher leaves residue', priority: 'Medium', cost: 64, statuses: DONE },
  { summary: 'Fire door does not latch', priority: 'High', cost: 118.5, statuses: DONE },
  { summary: 'Repaint parking lines', priority: 'Low', cost: null, statuses: [] },
  { summary: 'Office thermostat stuck', priority: 'Medium', cost: 89, statuses: DONE },
  { summary: 'Cracked tile at the entrance', priority: 'Low', cost: 22, statuses: DONE },
  { summary: 'Roof vent rattles', priority: 'Low', cost: null, statuses: [] },
  { summary: 'Forklift charger fault', priority: 'High', cost: 410, statuses: DONE },
  { summary: 'Leak under staff sink', priority: 'Medium', cost: 18.4, statuses: STARTED },
  { summary: 'Flickering lights, aisle 4', priority: 'Low', cost: null, statuses: STARTED },
  { summary: 'Replace boiler valve', priority: 'High', cost: 275, statuses: WAITING },
  { summary: 'Loading dock door sticks', priority: 'Medium', cost: null, statuses: [] },
];

const ASSETS = [
  { name: 'Walk-in freezer', location: 'Kitchen', serial_number: 'WF-20418' },
  { name: 'Boiler', location: 'Basement', serial_number: 'BX-7731' },
  { name: 'Forklift', location: 'Warehouse', serial_number: 'FL-0092' },
];

const REQUESTS = [
  {
    title: 'Cordless drill set',
    amount: 289,
    category: 'Equipment',
    statuses: ['submitted', 'approved'],
  },
  {
    title: 'Refrigerant handling course',
    amount: 640,
    category: 'Training',
    statuses: ['submitted', 'approved'],
  },
  {
    title: 'Trade fair in Chicago',
    amount: 1850,
    category: 'Travel',
    statuses: ['submitted', 'rejected'],
  },
  { title: 'Thermal camera', amount: 420, category: 'Equipment', statuses: ['submitted'] },
  { title: 'Label printer', amount: 135, category: 'Equipment', statuses: [] },
];

export type SampleTeam = Record<keyof typeof SAMPLE_EMAILS, SeedUser>;

export interface SampleData extends SampleTeam {
  repairDesk: SeedProject;
  /** By summary. */
  ticketIds: Map<string, string>;
}

/** Sets how far in the past the server's clock is. */
type SetAge = (minutes: number) => void;

/** Creates three users and their projects, with about two weeks of history. */
export async function createSampleData(serverContext: ServerContext): Promise<SampleData> {
  let ageInMinutes = 20_000;
  const context = { ...serverContext, getNow: (): Date => subMinutes(new Date(), ageInMinutes) };
  const setAge: SetAge = (minutes) => (ageInMinutes = minutes);
  const team = {
    owner: await createSeedUser(context, 'Maya Lind', { email: SAMPLE_EMAILS.owner }),
    editor: await createSeedUser(context, 'Jonas Okafor', { email: SAMPLE_EMAILS.editor }),
    viewer: await createSeedUser(context, 'Sam Kato', { email: SAMPLE_EMAILS.viewer }),
  };

  const repairDesk = await SeedProject.createPublished(
    context,
    team.owner,
    'Repair desk',
    buildRepairDeskDefinition()
  );
  setAge(19_900);
  await repairDesk.addMember(team.editor, 'editor');
  setAge(19_800);
  await repairDesk.addMember(team.viewer, 'viewer');
  for (const values of ASSETS) await repairDesk.createRecord(team.owner, 'asset', values);
  const ticketIds = await createTickets(repairDesk, team, setAge);
  await createConflictingEdits(repairDesk, team, setAge);

  setAge(2900);
  await repairDesk.inviteAddress('robin@example.com', 'viewer');
  await createApprovals(context, team);
  await SeedProject.createDraft(context, team.owner, 'Summer fair budget', buildTemplate('budget'));
  const oldProject = await SeedProject.createPublished(
    context,
    team.owner,
    'Office move',
    buildTemplate('tasks')
  );
  await deleteProject(oldProject.getCallerContext(), { projectId: oldProject.id });

  setAge(0);
  return { ...team, repairDesk, ticketIds };
}

async function createTickets(
  project: SeedProject,
  { owner, editor }: SampleTeam,
  setAge: SetAge
): Promise<Map<string, string>> {
  const ticketIds = new Map<string, string>();
  for (const [index, { summary, priority, cost, statuses }] of TICKETS.entries()) {
    const ageInMinutes = 150 * (TICKETS.length - index) ** 2;
    const technician = index % 3 === 0 ? owner : editor;
    const values = {
      summary,
      priority,
      parts_cost: cost,
      technician: technician.id,
      due_date: formatDateValue(addDays(new Date(), index - 5)),
    };
    setAge(ageInMinutes);
    const recordId = await project.createRecord(owner, 'ticket', values);
    for (const [stepIndex, status] of statuses.entries()) {
      setAge(ageInMinutes - 95 * (stepIndex + 1));
      await project.changeRecord(technician, recordId, { status });
    }
    ticketIds.set(summary, recordId);
  }
  return ticketIds;
}

/** The owner edits a ticket offline while the editor changes the same field. */
async function createConflictingEdits(
  project: SeedProject,
  { owner, editor }: SampleTeam,
  setAge: SetAge
): Promise<void> {
  setAge(130);
  const recordId = await project.createRecord(editor, 'ticket', {
    summary: 'Walk-in freezer not cooling',
    priority: 'Low',
    technician: owner.id,
    due_date: formatDateValue(addDays(new Date(), 3)),
    temperature: -4,
    power_isolated: true,
    notes:
      'The compressor runs but the evaporator is iced over. A new defrost timer is in the van.',
  });
  const offlineBase = getEditBase(await project.readRecord(recordId));
  setAge(31);
  await project.changeRecord(editor, recordId, {
    values: { priority: 'Medium' },
    status: 'in_progress',
  });
  setAge(4);
  await project.applyItems(owner, [
    project.buildItem(
      offlineBase,
      { values: { parts_cost: 340, priority: 'High' } },
      subMinutes(new Date(), 49)
    ),
  ]);
}

async function createApprovals(
  context: ServerContext,
  { owner, editor }: SampleTeam
): Promise<void> {
  const project = await SeedProject.createPublished(
    context,
    owner,
    'Purchase approvals',
    buildTemplate('approvals')
  );
  await project.addMember(editor, 'editor');
  for (const { statuses, ...values } of REQUESTS) {
    const recordId = await project.createRecord(editor, 'request', {
      ...values,
      requested_by: editor.id,
    });
    for (const status of statuses) {
      await project.changeRecord(status === 'submitted' ? editor : owner, recordId, { status });
    }
  }
}
