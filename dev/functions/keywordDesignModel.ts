import { removeDanglingLinks, upsertEntityType } from '@/domain/definition/edits';
import type { Definition } from '@/domain/definition/schema';
import { TEMPLATE_KEYS, type TemplateKey, TEMPLATES } from '@/domain/templates';
import type { DesignModel, DesignRequest, ModelOutput } from '@/functions/src/design/designModel';
import { convertToModelDesign } from '@/functions/src/design/modelInput';
import { convertToDefinition } from '@/functions/src/design/modelOutput';
import text from '@/locales/en/templates.json';

import { applyCommand, applyFieldList } from './keywordCommands';

const TEMPLATE_KEYWORDS: Record<TemplateKey, RegExp> = {
  tickets: /ticket|issue|bug|repair|helpdesk/gi,
  tasks: /task|to-?do|deadline/gi,
  cases: /case|customer|client|complaint/gi,
  maintenance: /maintenance|checklist|inspection|equipment/gi,
  budget: /budget|calculat|estimate/gi,
  approvals: /approv|request|purchase/gi,
  register: /register|inventory|asset|member/gi,
};

/** Stands for the device's currency, which the server fills in where the model returns `null`. */
const UNSET_CURRENCY_CODE = 'XXX';
const IDENTITY = "I'm the development stand-in, not an AI";
const USAGE = 'Try "add a due date", "rename Notes to Comments" or "remove the status Waiting".';

/** A rule-based design model for development without a model endpoint. It reads English only. */
export class KeywordDesignModel implements DesignModel {
  generateDesign({ message, currentDesign }: DesignRequest): Promise<ModelOutput> {
    const definition =
      currentDesign &&
      convertToDefinition({ ...currentDesign, language: 'en' }, UNSET_CURRENCY_CODE);
    return Promise.resolve(definition ? refineDesign(definition, message) : createDesign(message));
  }
}

function createDesign(description: string): ModelOutput {
  const countMatches = (key: TemplateKey): number =>
    description.match(TEMPLATE_KEYWORDS[key])?.length ?? 0;
  const templateKey = TEMPLATE_KEYS.reduce(
    (best, key) => (countMatches(key) > countMatches(best) ? key : best),
    'register'
  );
  const template = TEMPLATES[templateKey].buildDefinition({
    text,
    language: 'en',
    currencyCode: UNSET_CURRENCY_CODE,
  });
  const fieldList = /\bwith ([^.]+)/i.exec(description)?.[1] ?? '';
  const entityTypes = template.entityTypes.map((entityType, index) =>
    index === 0 ? applyFieldList(entityType, fieldList) : entityType
  );

  const { name } = text[templateKey];
  return buildOutput(
    removeDanglingLinks({ ...template, entityTypes }),
    `I started from the ${name} template. ${IDENTITY}.`,
    name
  );
}

function refineDesign(definition: Definition, message: string): ModelOutput {
  for (const entityType of definition.entityTypes) {
    const result = applyCommand(entityType, message);
    if (result) return buildOutput(upsertEntityType(definition, result.entityType), result.reply);
  }
  return buildOutput(definition, `I didn't understand that: ${IDENTITY}. ${USAGE}`);
}

function buildOutput(
  definition: Definition,
  reply: string,
  projectName: string | null = null
): ModelOutput {
  const { entityTypes, calculators } = convertToModelDesign(definition);
  for (const field of entityTypes.flatMap(({ fields }) => fields)) {
    if (field.currencyCode === UNSET_CURRENCY_CODE) field.currencyCode = null;
  }
  return { language: 'en', projectName, entityTypes, calculators, reply };
}
