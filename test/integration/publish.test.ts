import { buildTemplate } from '@/dev/seed/sampleDefinitions';
import { getInitialStatus, getStatus } from '@/domain/definition/selectors';
import { removeStatus } from '@/domain/definition/statusEdits';
import { getNextStatuses } from '@/domain/records/permissions';
import { buildSampleRecords } from '@/domain/records/sampleRecords';
import { TEMPLATE_KEYS } from '@/domain/templates';
import { publishProject } from '@/functions/src/projects/publishProject';

import { createTeam, getOutcome } from '../support/backend';
import { buildDefinition, DEFINITION, TICKET } from '../support/builders';

const WITHOUT_WAITING = buildDefinition(removeStatus(TICKET, 'waiting'));
const TEMPLATE_ENTITY_TYPES = TEMPLATE_KEYS.flatMap((templateKey) =>
  buildTemplate(templateKey).entityTypes.map((entityType) => ({ templateKey, entityType }))
);

async function createStartedTicket() {
  const { project, owner } = await createTeam();
  const recordId = await project.createRecord(owner, 'ticket', { summary: 'Leak' });
  await project.changeRecord(owner, recordId, { status: 'in_progress' });
  return {
    project,
    moveToWaiting: () => project.changeRecord(owner, recordId, { status: 'waiting' }),
  };
}

it.each(TEMPLATE_ENTITY_TYPES)(
  'publishes $templateKey and takes a $entityType.key to a final status',
  async ({ templateKey, entityType }) => {
    const { project, owner } = await createTeam(buildTemplate(templateKey));
    const sample = buildSampleRecords(project.version.definition, [owner.id], new Date()).find(
      ({ entityKey }) => entityKey === entityType.key
    )!;
    const recordId = await project.createRecord(owner, entityType.key, sample.values);

    let status = getInitialStatus(entityType);
    while (!status.isFinal) {
      status = getNextStatuses(entityType, status.key, 'owner').at(-1)!;
      await project.changeRecord(owner, recordId, { status: status.key });
    }

    expect(getStatus(entityType, (await project.readRecord(recordId)).status).isFinal).toBe(true);
  }
);

it('refuses to remove a status that has records, with their count', async () => {
  const { project, moveToWaiting } = await createStartedTicket();
  await moveToWaiting();

  await expect(project.publishDefinition(WITHOUT_WAITING)).rejects.toMatchObject({
    reason: 'status-in-use',
    message: expect.stringContaining('1 records'),
  });
});

it('lets exactly one of a publish and a move into the removed status succeed', async () => {
  const { project, moveToWaiting } = await createStartedTicket();
  await project.saveDraft(WITHOUT_WAITING);

  const outcomes = await Promise.all([
    getOutcome(project.publishDraft()),
    getOutcome(moveToWaiting()),
  ]);

  expect(outcomes.filter((outcome) => outcome === 'ok')).toHaveLength(1);
});

it('returns the same live version for a repeated request', async () => {
  const { project, projectId } = await createTeam();
  const request = { projectId, versionId: await project.saveDraft(DEFINITION) };

  const response = await publishProject(project.getCallerContext(), request);

  expect(await publishProject(project.getCallerContext(), request)).toEqual(response);
});
