import { getDocumentAsync } from 'expo-document-picker';

import { assertWorkbookExtension, assertWorkbookSize } from '@/domain/import/workbookFile';

/**
 * Lets the user pick a workbook; resolves to `null` on cancel. Any file type can be picked, so that
 * a wrong one gets an explanation rather than being greyed out.
 */
export async function pickWorkbook(): Promise<{ name: string; uri: string } | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  assertWorkbookExtension(asset.name);
  if (asset.size !== undefined) assertWorkbookSize(asset.size);
  return asset;
}
