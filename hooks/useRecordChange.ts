import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import type { Field, Status } from '@/domain/definition/schema';
import type { RecordEdit } from '@/domain/records/outboxItem';
import { getEditBase, type LocalRecord } from '@/domain/records/overlay';
import { canEditRecord } from '@/domain/records/permissions';
import type { FieldValue } from '@/domain/records/schema';
import { validateValue } from '@/domain/records/validateValue';
import { playSaveHaptic } from '@/services/device/haptics';
import { showToast } from '@/services/device/toast';
import { describeValueError } from '@/services/i18n/messages';

import { useAccount } from './useAccount';
import { useAsyncAction } from './useAsyncAction';
import { useConfirmation } from './useConfirmation';
import { useProject, useReplica } from './useProject';
import { useFormatter } from './useRuntime';

type RecordChange = Pick<RecordEdit, 'values' | 'status' | 'isDelete'>;
export type RestoreValue = (field: Field, value: FieldValue) => void;

/** Returns a function that saves a change to a record as it is shown, without a form. */
export function useSaveRecordChange(
  projectId: string
): (record: LocalRecord, change: RecordChange) => Promise<void> {
  const { engine } = useAccount();
  const { liveVersion } = useProject(projectId);
  return async (record, change) => {
    if (!liveVersion) throw new Error(`project ${projectId} has no live version`);
    await engine.saveEdit(projectId, {
      ...change,
      itemId: randomUUID(),
      base: getEditBase(record),
      version: liveVersion,
    });
    playSaveHaptic();
  };
}

/** Returns a function that saves an earlier value again, or `undefined` if the user may not. */
export function useRestoreValue(
  projectId: string,
  record: LocalRecord | undefined
): RestoreValue | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { role } = useProject(projectId);
  const entityType = useReplica(projectId).findEntityType(record?.entityKey ?? '');
  const saveChange = useSaveRecordChange(projectId);

  const restoreAction = useAsyncAction(
    async (target: LocalRecord, field: Field, value: FieldValue) => {
      const error = validateValue(field, value);
      if (error) {
        const reason = describeValueError(error, (limit) => formatter.formatNumber(limit), t);
        showToast('error', t('history.cannotRestore', { reason }));
        return;
      }
      await saveChange(target, { values: { [field.key]: value } });
      showToast('success', t('history.restored', { field: field.label }));
    }
  );

  if (
    !record ||
    record.deleted ||
    !entityType ||
    entityType.archived ||
    !canEditRecord(entityType, record.status, role)
  ) {
    return undefined;
  }
  return (field, value) => restoreAction.run(record, field, value);
}

/** Returns a function that asks an editor before a move that locks the record. */
export function useConfirmTransition(projectId: string): (status: Status) => Promise<boolean> {
  const { t } = useTranslation();
  const { role } = useProject(projectId);
  const confirmAction = useConfirmation();
  return async ({ isFinal, label }) => {
    if (!isFinal || role === 'owner') return true;
    return confirmAction({
      title: t('records.lockTitle', { status: label }),
      message: t('records.lockMessage'),
      actionLabel: t('records.moveTo', { status: label }),
    });
  };
}
