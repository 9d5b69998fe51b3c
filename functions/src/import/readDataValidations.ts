import { posix } from 'node:path';

import { type Element, parseXML } from '@borgar/simple-xml';
import { unzipSync } from 'fflate';

import { parseReference } from '@/domain/formula/addresses';

import type { DataValidation } from './workbook';

/** Matches the standard block and the `x14` extension, so that the cell data is not parsed again. */
const VALIDATIONS_BLOCK = /<(\w+:)?dataValidations[\s>].*?<\/\1dataValidations>/gs;

/** Reads the data validations of each sheet by sheet name, which the workbook reader omits. */
export function readDataValidations(file: Buffer): Map<string, DataValidation[]> {
  const parts = unzipSync(file, { filter: ({ name }) => /workbook|worksheets\//.test(name) });
  const readPart = (path: string): string => new TextDecoder().decode(parts[path]);
  const relationships = findElements(readPart('xl/_rels/workbook.xml.rels'), 'Relationship');

  const validationsBySheet = new Map<string, DataValidation[]>();
  for (const sheet of findElements(readPart('xl/workbook.xml'), 'sheet')) {
    const relationship = relationships.find(
      (element) => element.getAttribute('Id') === sheet.getAttribute('r:id')
    );
    const sheetPath = posix.resolve('/xl', relationship?.getAttribute('Target') ?? '').slice(1);
    const blocks = readPart(sheetPath).match(VALIDATIONS_BLOCK) ?? [];
    const elements = blocks.flatMap((block) => findElements(block, 'dataValidation'));
    validationsBySheet.set(sheet.getAttribute('name') ?? '', elements.map(convertValidation));
  }
  return validationsBySheet;
}

function findElements(xml: string, tagName: string): Element[] {
  return xml === '' ? [] : parseXML(xml).getElementsByTagName(tagName);
}

function convertValidation(element: Element): DataValidation {
  const getChildText = (tagName: string): string =>
    element.getElementsByTagName(tagName)[0]?.textContent.trim() ?? '';
  const references = element.getAttribute('sqref') ?? getChildText('sqref');
  return {
    ranges: references.split(' ').flatMap((reference) => parseReference(reference) ?? []),
    type: element.getAttribute('type') ?? 'none',
    operator: element.getAttribute('operator') ?? 'between',
    formulas: [getChildText('formula1'), getChildText('formula2')],
  };
}
