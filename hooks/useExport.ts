import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiResponse } from '@/domain/api';
import type { ExportCursor } from '@/domain/api/account';
import { deleteTemporaryFiles } from '@/services/device/deviceServices';

import { useAccount } from './useAccount';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useLanguage, useRuntime } from './useRuntime';
import { useSyncPendingChanges } from './useSyncPendingChanges';

/** Syncs, then downloads each export part and hands it to the share sheet. */
export function useExport(): AsyncAction & { progressText: string } {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { callApi } = useAccount();
  const { language: locale, decimalSeparator } = useLanguage().formatter;
  const syncPendingChanges = useSyncPendingChanges();
  const [progressText, setProgressText] = useState('');

  /** Resolves to the next cursor, or to `null` if this part is the last or the user stops. */
  async function sharePart(part: ApiResponse<'exportData'>): Promise<ExportCursor | null> {
    setProgressText(t('export.sharing'));
    await device.shareFile({
      fileName: part.fileName,
      mimeType: 'application/zip',
      base64: part.zipBase64,
    });
    if (!part.nextCursor) return null;

    // The share sheet does not report whether the file was saved.
    const actions = [{ label: t('export.shareAgain') }, { label: t('common.continue') }];
    const actionIndex = await device.showConfirmation({
      title: part.fileName,
      message: t('export.moreParts'),
      actions,
      cancelLabel: t('common.cancel'),
    });
    if (actionIndex === 0) return sharePart(part);
    return actionIndex === null ? null : part.nextCursor;
  }

  const action = useAsyncAction(async () => {
    setProgressText(t('export.syncing'));
    if (!(await syncPendingChanges(t('export.incomplete'), t('export.anyway')))) return;
    await deleteTemporaryFiles(device);
    let cursor: ExportCursor | null = null;
    do {
      setProgressText(
        cursor ? t('export.preparingPart', { part: cursor.partNumber }) : t('export.preparing')
      );
      cursor = await sharePart(await callApi('exportData', { decimalSeparator, cursor, locale }));
    } while (cursor);
  });
  return { ...action, progressText };
}
