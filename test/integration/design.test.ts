import { randomUUID } from 'node:crypto';

import { SeedProject } from '@/dev/seed/seedProject';
import type { ApiRequest } from '@/domain/api';
import { readProject } from '@/functions/src/core/access';
import { designProject } from '@/functions/src/design/designProject';
import { convertToModelDesign } from '@/functions/src/design/modelInput';
import { SYSTEM_PROMPT } from '@/functions/src/design/prompt';
import { saveDraft, undoDraft } from '@/functions/src/projects/drafts';

import { createUser, getOutcome, readCollection, serverContext } from '../support/backend';
import { buildDefinition, DEFINITION } from '../support/builders';
import { buildModelOutput, FAILING_MESSAGE } from '../support/fakeDesignModel';
import { hostedModel, mockModelEndpoint } from '../support/modelEndpoint';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

let owner: SeedProject['owner'];
let project: SeedProject;
beforeAll(async () => {
  owner = await createUser();
});
beforeEach(async () => {
  project = await SeedProject.createPublished(serverContext, owner, 'Repair desk', DEFINITION);
});

function buildRequest(overrides: Partial<ApiRequest<'designProject'>> = {}) {
  return {
    projectId: project.id,
    requestId: randomUUID(),
    message: 'add a due date',
    baseVersionId: project.version.id,
    currencyCode: 'USD',
    ...overrides,
  };
}

const sendRequest = (request = buildRequest()) =>
  designProject(project.getCallerContext(), request);

async function undoVersion() {
  return undoDraft(project.getCallerContext(), {
    projectId: project.id,
    baseVersionId: (await project.readProject()).draftVersionId,
  });
}

describe('a chat turn', () => {
  it('changes the draft and leaves the live version alone', async () => {
    const { versionId } = await sendRequest();

    expect(await project.readProject()).toMatchObject({
      draftVersionId: versionId,
      liveVersionId: project.version.id,
    });
  });

  it('is stored once when its request is repeated', async () => {
    const request = buildRequest();

    await Promise.all([sendRequest(request), sendRequest(request)]);
    await sendRequest(request);

    expect(await readCollection(project.id, 'chatMessages')).toHaveLength(2);
  });

  it('is refused on a stale base version', async () => {
    await sendRequest();

    expect(await getOutcome(sendRequest())).toBe('stale-version');
  });

  it('leaves the project unchanged when the model fails', async () => {
    const before = await project.readProject();

    await getOutcome(sendRequest(buildRequest({ message: FAILING_MESSAGE })));

    expect(await project.readProject()).toEqual(before);
  });

  it('creates no project when the model fails on the description', async () => {
    const projectId = randomUUID();

    await getOutcome(
      sendRequest(buildRequest({ projectId, baseVersionId: null, message: FAILING_MESSAGE }))
    );

    expect(await readProject(serverContext, projectId)).toBeUndefined();
  });
});

describe('the request to the model', () => {
  const endpoint = mockModelEndpoint();

  it('holds only the prompt, the definition and the message when the project has records', async () => {
    await project.createRecord(owner, 'ticket', { summary: 'A private summary' });
    endpoint.respondWith(buildModelOutput());

    await designProject(
      { ...project.getCallerContext(), getDesignModel: () => hostedModel },
      buildRequest()
    );

    const design = JSON.stringify(convertToModelDesign(project.version.definition));
    expect(endpoint.requests).toEqual([
      {
        model: 'test-model',
        response_format: expect.anything(),
        messages: [
          { role: 'system', content: SYSTEM_PROMPT },
          {
            role: 'user',
            content: `<current_design>\n${design}\n</current_design>\n\n<builder_message>\nadd a due date\n</builder_message>`,
          },
        ],
      },
    ]);
  });
});

describe('undo', () => {
  it('steps back version by version', async () => {
    const firstEditId = await project.saveDraft(buildDefinition({ pluralLabel: 'Repairs' }));
    await project.saveDraft(buildDefinition({ pluralLabel: 'Jobs' }));

    expect([await undoVersion(), await undoVersion()]).toEqual([
      { versionId: firstEditId },
      { versionId: project.version.id },
    ]);
  });

  it('stops at the published version', async () => {
    expect(await getOutcome(undoVersion())).toBe('nothing-to-undo');
  });

  it('restores the name that a version changed', async () => {
    await saveDraft(project.getCallerContext(), {
      projectId: project.id,
      baseVersionId: project.version.id,
      source: 'manual',
      definition: DEFINITION,
      name: 'Workshop',
    });

    await undoVersion();

    expect((await project.readProject()).name).toBe('Repair desk');
  });

  it('marks the reply that made the version', async () => {
    await sendRequest();

    await undoVersion();

    expect(
      (await readCollection(project.id, 'chatMessages')).filter(({ isUndone }) => isUndone)
    ).toMatchObject([{ role: 'assistant' }]);
  });
});

it('refuses to save an invalid definition', async () => {
  expect(await getOutcome(project.saveDraft(buildDefinition({ transitions: [] })))).toBe(
    'invalid-definition'
  );
});
