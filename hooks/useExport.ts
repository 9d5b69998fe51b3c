import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiResponse } from '@/domain/api';
import type { ExportCursor } from '@/domain/api/account';
import { deleteSharedFiles } from '@/services/device/deviceServices';

import { useAccount } from './useAccount';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useConfirmation } from './useConfirmation';
import { useLanguage, useRuntime } from './useRuntime';

/** Syncs, then downloads each export part and hands it to the share sheet. */
export function useExport(): AsyncAction & { progressText: string } {
  const { t } = useTranslation();
  const { device } = useRuntime();
  const { callApi, engine, overview } = useAccount();
  const { language: locale, regionDecimalSeparator: decimalSeparator } = useLanguage();
  const confirmAction = useConfirmation();
  const [progressText, setProgressText] = useState('');

  async function syncPendingChanges(): Promise<boolean> {
    setProgressText(t('export.syncing'));
    await engine.syncNow();
    const count = overview.getState().status.pendingCount;
    if (count === 0) return true;
    return confirmAction({
      title: t('sync.toSync', { count }),
      message: t('export.incomplete'),
      actionLabel: t('export.anyway'),
    });
  }

  const action = useAsyncAction(async () => {
    if (!(await syncPendingChanges())) return;
    await deleteSharedFiles(device);
    let cursor: ExportCursor | null = null;
    do {
      setProgressText(
        cursor ? t('export.preparingPart', { part: cursor.partNumber }) : t('export.preparing')
      );
      const part: ApiResponse<'exportData'> = await callApi('exportData', {
        decimalSeparator,
        cursor,
        locale,
      });
      setProgressText(t('export.sharing'));
      await device.shareFile({
        fileName: part.fileName,
        mimeType: 'application/zip',
        base64: part.zipBase64,
      });
      cursor = part.nextCursor;
    } while (cursor);
  });
  return { ...action, progressText };
}
