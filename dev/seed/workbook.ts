import escapeXml from 'escape-html';
import { strToU8, zipSync } from 'fflate';

import { groupByKey, removeDuplicates } from '@/domain/collections';
import { parseAddress } from '@/domain/formula/addresses';

type Constant = string | number | boolean;

interface DetailedCell {
  /** The constant, or the stored result of `formula`. */
  value?: Constant;
  formula?: string;
  /** The attributes of the formula element, for shared and array formulas. */
  formulaAttributes?: string;
  format?: string;
}

export interface SheetSpec {
  /** By address. A string that starts with "=" is a formula without a stored result. */
  cells: Record<string, Constant | DetailedCell>;
  /** Elements that follow the cell data, such as `dataValidations`. */
  extraXml?: string;
}

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const FIRST_CUSTOM_FORMAT_ID = 164;

function expandCell(cell: Constant | DetailedCell): DetailedCell {
  if (typeof cell === 'object') return cell;
  return typeof cell === 'string' && cell.startsWith('=')
    ? { formula: cell.slice(1) }
    : { value: cell };
}

function renderCell(
  address: string,
  { value, formula, formulaAttributes = '', format = '' }: DetailedCell,
  formats: string[]
): string {
  const type = typeof value === 'string' ? 'str' : typeof value === 'boolean' ? 'b' : 'n';
  const formulaXml =
    formula === undefined ? '' : `<f ${formulaAttributes}>${escapeXml(formula)}</f>`;
  const valueXml =
    value === undefined
      ? ''
      : `<v>${typeof value === 'string' ? escapeXml(value) : Number(value)}</v>`;
  return `<c r="${address}" t="${type}" s="${formats.indexOf(format) + 1}">${formulaXml}${valueXml}</c>`;
}

function renderSheet({ cells, extraXml = '' }: SheetSpec, formats: string[]): string {
  const rows = [...groupByKey(Object.entries(cells), ([address]) => parseAddress(address).row + 1)]
    .sort(([first], [second]) => first - second)
    .map(
      ([row, rowCells]) =>
        `<row r="${row}">${rowCells.map(([address, cell]) => renderCell(address, expandCell(cell), formats)).join('')}</row>`
    );
  return `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rows.join('')}</sheetData>${extraXml}</worksheet>`;
}

function renderStyles(formats: string[]): string {
  const numberFormats = formats.map(
    (code, index) =>
      `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${escapeXml(code)}"/>`
  );
  const cellFormats = formats.map(
    (_code, index) => `<xf numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" applyNumberFormat="1"/>`
  );
  return `<styleSheet xmlns="${MAIN_NAMESPACE}"><numFmts>${numberFormats.join('')}</numFmts><cellXfs><xf numFmtId="0"/>${cellFormats.join('')}</cellXfs></styleSheet>`;
}

function renderRelationships(targets: { type: string; path: string }[]): string {
  const elements = targets.map(
    ({ type, path }, index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${path}"/>`
  );
  return `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${elements.join('')}</Relationships>`;
}

/** Writes a minimal .xlsx file, with exact control over stored results, for tests and benchmarks. */
export function buildWorkbook(
  sheets: Record<string, SheetSpec>,
  definedNames: Record<string, string> = {}
): Buffer {
  const specs = Object.values(sheets);
  const formats = removeDuplicates(
    specs.flatMap(({ cells }) =>
      Object.values(cells).flatMap((cell) => expandCell(cell).format ?? [])
    )
  );
  const sheetElements = Object.keys(sheets).map(
    (name, index) =>
      `<sheet name="${escapeXml(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`
  );
  const nameElements = Object.entries(definedNames).map(
    ([name, value]) => `<definedName name="${name}">${escapeXml(value)}</definedName>`
  );
  const getSheetPath = (index: number): string => `worksheets/sheet${index + 1}.xml`;

  const parts: Record<string, string> = {
    '[Content_Types].xml':
      '<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"><Default Extension="xml" ContentType="application/xml"/></Types>',
    '_rels/.rels': renderRelationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheetElements.join('')}</sheets><definedNames>${nameElements.join('')}</definedNames></workbook>`,
    'xl/_rels/workbook.xml.rels': renderRelationships([
      ...specs.map((_spec, index) => ({ type: 'worksheet', path: getSheetPath(index) })),
      { type: 'styles', path: 'styles.xml' },
    ]),
    'xl/styles.xml': renderStyles(formats),
    ...Object.fromEntries(
      specs.map((spec, index) => [`xl/${getSheetPath(index)}`, renderSheet(spec, formats)])
    ),
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])))
  );
}
