import { delay, http, HttpResponse } from 'msw';

import { buildField } from '@/dev/seed/sampleDefinitions';
import type { Definition } from '@/domain/definition/schema';
import { generateValidDesign } from '@/functions/src/design/generateValidDesign';

import { buildDefinition, DEFINITION, TICKET } from '../support/builders';
import { buildModelField, buildModelOutput, MODEL_TICKET } from '../support/fakeDesignModel';
import {
  buildCompletion,
  hostedModel,
  mockModelEndpoint,
  MODEL_URL,
} from '../support/modelEndpoint';

jest.mock('firebase-functions/logger', () => ({ error: jest.fn() }));

const endpoint = mockModelEndpoint();
const invalidOutput = buildModelOutput({
  entityTypes: [{ ...MODEL_TICKET, titleField: 'missing' }],
});

function generateDesign(currentDefinition: Definition | null = null, abortSignal?: AbortSignal) {
  return generateValidDesign(
    hostedModel,
    { message: 'Track repair tickets', currentDefinition, currencyCode: 'SEK' },
    abortSignal
  );
}

function listSchemaNodes(node: any): any[] {
  const children = [
    ...Object.values(node.properties ?? {}),
    ...(node.anyOf ?? []),
    ...(node.items ? [node.items] : []),
  ];
  return [node, ...children.flatMap(listSchemaNodes)];
}

it("converts the model's output to a definition", async () => {
  endpoint.respondWith(buildModelOutput());

  expect((await generateDesign()).definition.entityTypes).toMatchObject([
    { key: 'ticket', label: { en: 'Ticket' } },
  ]);
});

it("gives a currency field the device's currency when the model names none", async () => {
  const fields = [
    ...MODEL_TICKET.fields,
    buildModelField({ key: 'cost', label: 'Cost', type: 'currency' }),
  ];
  endpoint.respondWith(buildModelOutput({ entityTypes: [{ ...MODEL_TICKET, fields }] }));

  expect((await generateDesign()).definition.entityTypes[0]?.fields.at(-1)?.currencyCode).toBe(
    'SEK'
  );
});

describe('output schema', () => {
  async function readJsonSchema() {
    endpoint.respondWith(buildModelOutput());
    await generateDesign();
    return endpoint.requests[0].response_format.json_schema;
  }

  it('is sent in strict mode', async () => {
    expect((await readJsonSchema()).strict).toBe(true);
  });

  it('requires every property and allows no others', async () => {
    const objects = listSchemaNodes((await readJsonSchema()).schema).filter(
      ({ type }) => type === 'object'
    );

    expect(
      objects.map(({ required, additionalProperties }) => [required, additionalProperties])
    ).toEqual(objects.map(({ properties }) => [Object.keys(properties), false]));
  });

  it('uses only keywords that strict mode accepts', async () => {
    const keywords = listSchemaNodes((await readJsonSchema()).schema).flatMap(Object.keys);

    expect([
      '$schema',
      'type',
      'properties',
      'required',
      'additionalProperties',
      'items',
      'enum',
      'anyOf',
    ]).toEqual(expect.arrayContaining(keywords));
  });
});

it('retries invalid output with the validation errors', async () => {
  endpoint.respondWith(invalidOutput, buildModelOutput());

  await generateDesign();

  expect(endpoint.requests[1].messages.at(-1).content).toContain(
    'ticket.titleField "missing" must be'
  );
});

it('fails when the retry is invalid too', async () => {
  endpoint.respondWith(invalidOutput, invalidOutput, buildModelOutput());

  await expect(generateDesign()).rejects.toMatchObject({ reason: 'design-failed' });
});

it.each([
  ['status 429', () => new HttpResponse(null, { status: 429 })],
  ['status 500', () => new HttpResponse(null, { status: 500 })],
  ['a refusal', () => buildCompletion({ content: null, refusal: 'I cannot help with that.' })],
  ['truncated output', () => buildCompletion({ content: '{"language":"en","entityTy' }, 'length')],
])('fails on %s', async (_description, respond) => {
  endpoint.server.use(http.post(MODEL_URL, respond));

  await expect(generateDesign()).rejects.toMatchObject({ reason: 'design-failed' });
});

it('fails when the endpoint does not answer in time', async () => {
  endpoint.server.use(
    http.post(MODEL_URL, () =>
      delay(1000).then(() => buildCompletion({ content: JSON.stringify(buildModelOutput()) }))
    )
  );

  await expect(generateDesign(null, AbortSignal.timeout(20))).rejects.toMatchObject({
    reason: 'design-failed',
  });
});

it('keeps an imported calculator that the model does not repeat', async () => {
  const fields = [
    ...MODEL_TICKET.fields,
    buildModelField({ key: 'parts_cost', label: 'Parts cost', type: 'currency' }),
  ];
  endpoint.respondWith(buildModelOutput({ entityTypes: [{ ...MODEL_TICKET, fields }] }));

  expect((await generateDesign(DEFINITION)).definition.calculators).toEqual(DEFINITION.calculators);
});

it('does not send archived fields', async () => {
  endpoint.respondWith(buildModelOutput());

  await generateDesign(
    buildDefinition({
      fields: [...TICKET.fields, buildField('fax', 'Fax number', 'text', { archived: true })],
    })
  );

  expect(JSON.stringify(endpoint.requests[0])).not.toContain('Fax number');
});
