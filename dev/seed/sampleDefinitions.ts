import type { Calculator, Definition, Field } from '@/domain/definition/schema';
import { requireEntityType } from '@/domain/definition/selectors';
import { type TemplateKey, TEMPLATES } from '@/domain/templates';
import text from '@/locales/en/templates.json';

export function buildTemplate(key: TemplateKey): Definition {
  return TEMPLATES[key].buildDefinition({ text, language: 'en', currencyCode: 'USD' });
}

export function buildField(
  key: string,
  label: string,
  type: Field['type'],
  settings: Partial<Field> = {}
): Field {
  return { key, label, type, required: false, archived: false, ...settings };
}

const QUOTE_CALCULATOR: Calculator = {
  key: 'repair_quote',
  name: 'Repair quote',
  inputs: [
    { cell: 'A1', label: 'Hours', type: 'number', required: true, min: 0, defaultValue: 3.5 },
    {
      cell: 'A2',
      label: 'Hourly rate',
      type: 'number',
      required: true,
      min: 0,
      max: 500,
      defaultValue: 85,
    },
    {
      cell: 'A3',
      label: 'Parts',
      type: 'number',
      required: false,
      min: 0,
      defaultValue: 340,
      fieldKey: 'parts_cost',
    },
    {
      cell: 'A4',
      label: 'Tax',
      type: 'number',
      required: false,
      min: 0,
      defaultValue: 0.08,
      numberFormat: '0%',
    },
  ],
  outputs: [
    {
      cell: 'B1',
      label: 'Total',
      expression: 'ROUND((B2+A3)*(1+A4),2)',
      decimals: 2,
      numberFormat: '$#,##0.00',
    },
    { cell: 'B2', label: 'Labor', expression: 'A1*A2', decimals: 2, numberFormat: '$#,##0.00' },
  ],
  linkedEntity: 'ticket',
  isImported: true,
};

/** Tickets with all nine field types, equipment, and a calculator. */
export function buildRepairDeskDefinition(): Definition {
  const ticket = requireEntityType(buildTemplate('tickets'), 'ticket');
  const fields = [
    ...ticket.fields.slice(0, 2),
    buildField('technician', 'Technician', 'person'),
    buildField('due_date', 'Due', 'date'),
    buildField('parts_cost', 'Parts cost', 'currency', { min: 0, currencyCode: 'USD' }),
    buildField('temperature', 'Temperature (°C)', 'number'),
    buildField('power_isolated', 'Power isolated', 'checkbox'),
    buildField('photo', 'Photo', 'photo'),
    buildField('notes', 'Notes', 'longText'),
  ];
  return {
    entityTypes: [{ ...ticket, fields }, requireEntityType(buildTemplate('maintenance'), 'asset')],
    calculators: [QUOTE_CALCULATOR],
  };
}
