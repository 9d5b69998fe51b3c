import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { assertWorkbookExtension, assertWorkbookSize } from '@/domain/import/workbookFile';

/**
 * Lets the user pick a workbook; resolves to `null` on cancel. Any file type can be picked, so that
 * a wrong one gets an explanation rather than being greyed out.
 */
export async function pickWorkbook(): Promise<{ name: string; uri: string } | null> {
  // Android's content URI can be read in place, and Expo Go there cannot read the picker's copy.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: Platform.OS !== 'android' }))
    .assets?.[0];
  if (!asset) return null;
  assertWorkbookExtension(asset.name);
  if (asset.size !== undefined) assertWorkbookSize(asset.size);
  return asset;
}
