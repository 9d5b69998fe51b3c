import { createSeedUser } from '../seed/accounts';
import { buildWorkbook } from '../seed/workbook';
import type { ScreenshotSession } from './session';

export function buildQuoteWorkbook(): Buffer {
  return buildWorkbook({
    Quote: {
      cells: {
        A2: 'Length (m)',
        B2: 4.2,
        A3: 'Width (m)',
        B3: 3.5,
        A4: 'Waste',
        B4: { value: 0.1, format: '0%' },
        A5: 'Price per m²',
        B5: '=VLOOKUP("Oak",Prices!A1:B2,2,FALSE)',
        A7: 'Area (m²)',
        B7: '=B2*B3*(1+B4)',
        A8: 'Total',
        B8: { formula: 'ROUND(B7*B5,2)', format: '$#,##0.00' },
      },
      extraXml:
        '<dataValidations><dataValidation type="decimal" operator="greaterThanOrEqual" sqref="B2:B3"><formula1>0</formula1></dataValidation></dataValidations>',
    },
    Prices: { cells: { A1: 'Oak', B1: 48, A2: 'Pine', B2: 31 } },
  });
}

export async function captureImportScreens(session: ScreenshotSession): Promise<void> {
  const { phone, captureScreen } = await session.openSeries('import');
  await phone.signIn((await createSeedUser(session.context, 'Ines Duarte')).email);
  await phone.tapButton('New project');
  await phone.tapText('Import spreadsheet');
  await phone.chooseFile('Choose a file', 'quote.xls', Buffer.from('legacy workbook'));
  await captureScreen('error', /old \.xls format/);

  const resumeParsing = await phone.holdRequests('parseWorkbook');
  await phone.chooseFile('Choose a file', 'flooring-quote.xlsx', buildQuoteWorkbook());
  await captureScreen('loading', 'Reading your spreadsheet…');
  resumeParsing();
  await captureScreen('blocked', "VLOOKUP isn't supported");
  await phone.tapText('Prices');
  await captureScreen('no-formulas', 'No formulas on this sheet');
  await phone.tapText('Quote');

  await phone.tapButton('Make it an input');
  await phone.tapText('Price per m²');
  await phone.fillField('Minimum', '0');
  await phone.fillField('Maximum', '500');
  await captureScreen('cell-editor', 'Starting value');
  await phone.tapButton('Done');
  await phone.tapButton('Import');
  await phone.fillField('Price per m²', '48');
  await captureScreen('preview', '$776.16');

  await phone.tapButton('Create project');
  await phone.tapButton('Preview');
  await phone.tapButton('New calculation');
  await phone.fillField('Price per m²', '48');
  await captureScreen('linked-form', '$776.16');
}
