import type { Definition, EntityIcon } from '../definition/schema';
import { buildApprovalsTemplate } from './approvals';
import { buildBudgetTemplate } from './budget';
import type { TemplateContext, TemplateText } from './builders';
import { buildCasesTemplate } from './cases';
import { buildMaintenanceTemplate } from './maintenance';
import { buildRegisterTemplate } from './register';
import { buildTasksTemplate } from './tasks';
import { buildTicketsTemplate } from './tickets';

export type TemplateKey = keyof TemplateText;

interface Template {
  icon: EntityIcon;
  buildDefinition: (context: TemplateContext) => Definition;
}

export const TEMPLATES: Record<TemplateKey, Template> = {
  tickets: { icon: 'ticket', buildDefinition: buildTicketsTemplate },
  tasks: { icon: 'checkbox', buildDefinition: buildTasksTemplate },
  cases: { icon: 'people', buildDefinition: buildCasesTemplate },
  maintenance: { icon: 'construct', buildDefinition: buildMaintenanceTemplate },
  budget: { icon: 'cash', buildDefinition: buildBudgetTemplate },
  approvals: { icon: 'shield-checkmark', buildDefinition: buildApprovalsTemplate },
  register: { icon: 'albums', buildDefinition: buildRegisterTemplate },
};

export const TEMPLATE_KEYS = Object.keys(TEMPLATES) as TemplateKey[];
