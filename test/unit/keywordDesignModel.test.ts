import { KeywordDesignModel } from '@/dev/functions/keywordDesignModel';
import { buildTemplate } from '@/dev/seed/sampleDefinitions';
import { diffDefinitions, summarizeChanges } from '@/domain/definition/diff';
import type { Definition } from '@/domain/definition/schema';
import { TEMPLATE_KEYS } from '@/domain/templates';
import { generateValidDesign } from '@/functions/src/design/generateValidDesign';

const DESCRIPTION = 'Track repair tickets with priority and technician';

function generateDesign(message: string, currentDefinition: Definition | null = null) {
  return generateValidDesign(new KeywordDesignModel(), {
    message,
    currentDefinition,
    currencyCode: 'USD',
  });
}

it('builds the nearest template with the listed fields', async () => {
  const { definition } = await generateDesign(DESCRIPTION);

  expect(definition.entityTypes[0]?.fields.map(({ label, type }) => `${label}: ${type}`)).toEqual([
    'Summary: text',
    'Priority: choice',
    'Technician: person',
  ]);
});

it.each([
  ['add a due date', 'added field Due date'],
  ['add a status called Review', 'added status Review'],
  ['rename Priority to Urgency', 'renamed field Urgency'],
  ['rename the status Done to Fixed', 'renamed status Fixed'],
  ['remove the technician field', 'removed field Technician'],
  ['remove the status Waiting', 'removed status Waiting'],
])('applies %j', async (message, expected) => {
  const before = (await generateDesign(DESCRIPTION)).definition;

  const after = (await generateDesign(message, before)).definition;

  expect(
    summarizeChanges(diffDefinitions(before, after)).map(
      ({ action, subject, label }) => `${action} ${subject} ${label}`
    )
  ).toEqual([expected]);
});

it('says when it does not understand', async () => {
  expect((await generateDesign('make it nicer', buildTemplate('tasks'))).reply).toContain(
    "I didn't understand"
  );
});

it.each(TEMPLATE_KEYS)(
  "passes the %s template through the model's format unchanged",
  async (key) => {
    const template = buildTemplate(key);

    expect((await generateDesign('make it nicer', template)).definition).toEqual(template);
  }
);
