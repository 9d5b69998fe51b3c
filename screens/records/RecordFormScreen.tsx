import { dequal } from 'dequal/lite';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import type { BarHint } from '@/components/common/BottomBar';
import { HeaderButton, ScreenHeader } from '@/components/common/ScreenHeader';
import { ToastHost } from '@/components/common/ToastHost';
import { type FormSubmission, RecordForm } from '@/components/records/RecordForm';
import { getEntityLabel, getStatus, requireEntityType } from '@/domain/definition/selectors';
import type { DecimalSeparator } from '@/domain/records/typedNumber';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useProject } from '@/hooks/useProject';
import { useConfirmTransition } from '@/hooks/useRecordChange';
import { useFormatter } from '@/hooks/useRuntime';
import type { RouteParams, ScreenProps } from '@/navigation/routes';
import { playSaveHaptic } from '@/services/device/haptics';
import { buildFormDraft } from '@/sync/buildFormDraft';
import type { FormContent, FormDraft } from '@/sync/formDraft';
import type { SyncEngine } from '@/sync/syncEngine';
import { getArchivedValues } from '@/sync/unsavedChange';

function openDraft(
  engine: SyncEngine,
  params: RouteParams['RecordForm'],
  decimalSeparator: DecimalSeparator
): FormDraft {
  const storedDraft = engine.formDrafts.getDraft();
  if (params.isRestored && storedDraft) return storedDraft;

  const replica = engine.getReplica(params.projectId);
  const version = replica.getMetadata().liveVersion;
  if (!version) throw new Error(`project ${params.projectId} has no live version`);
  const entityType = requireEntityType(version.definition, params.entityKey);
  const record = replica.records.getRecord(params.recordId ?? '');
  return buildFormDraft({
    ...params,
    version,
    entityType,
    record,
    decimalSeparator,
    generateId: randomUUID,
  });
}

/** The form keeps the design and the values that it opened with, whatever arrives meanwhile. */
export function RecordFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'RecordForm'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, isRestored = false } = params;
  const { engine, overview } = useAccount();
  const { role, people } = useProject(projectId);
  const { decimalSeparator } = useFormatter();
  const confirmTransition = useConfirmTransition(projectId);
  const hasSyncProblem = useStore(overview, ({ status }) => status.problem !== null);
  const [draft] = useState(() => openDraft(engine, params, decimalSeparator));
  const [isEdited, setIsEdited] = useState(false);
  const markSaved = useDiscardGuard(isEdited || isRestored, () => engine.formDrafts.clearDraft());
  const { session } = draft;
  const { base, version, itemId, unsavedChangeId } = session;
  const entityType = requireEntityType(version.definition, base.entityKey);

  const storeDraft = useCallback(
    (content: FormContent) => {
      const hasEdits = !dequal(content, draft.content);
      setIsEdited(hasEdits);
      const write =
        hasEdits || isRestored
          ? engine.formDrafts.saveDraft({ ...draft, content })
          : engine.formDrafts.clearDraft();
      // The draft is only a precaution against a kill; Save reports storage that is full.
      write.catch(() => undefined);
    },
    [engine, draft, isRestored]
  );

  const save = useAsyncAction(
    async ({ values, status }: FormSubmission) => {
      if (status !== base.status && !(await confirmTransition(getStatus(entityType, status)))) {
        return;
      }
      const archivedValues = getArchivedValues(
        engine.unsavedChanges.findEntry(unsavedChangeId ?? ''),
        entityType
      );
      const edit = { itemId, base, version, status, values: { ...archivedValues, ...values } };
      if (await engine.saveEdit(projectId, edit)) {
        playSaveHaptic();
      }
      if (unsavedChangeId) await engine.unsavedChanges.removeEntry(unsavedChangeId);
      markSaved();
      navigation.goBack();
      // A prefilled form returns to a screen that does not list the new record.
      if (params.values) navigation.push('RecordDetail', { projectId, recordId: base.recordId });
    },
    { hasInlineError: true }
  );

  function getHint(): BarHint | undefined {
    if (save.errorMessage) return { icon: 'alert-circle', color: 'red', text: save.errorMessage };
    if (isRestored && !isEdited) return { icon: 'refresh', text: t('form.restored') };
    return hasSyncProblem
      ? { icon: 'cloud-offline-outline', text: t('form.offlineHint') }
      : undefined;
  }

  return (
    <>
      <ScreenHeader
        title={t(base.isNew ? 'records.new' : 'records.edit', {
          label: getEntityLabel(entityType),
        })}
        left={
          <HeaderButton
            icon="close"
            label={t('common.cancel')}
            onPress={() => navigation.goBack()}
          />
        }
      />
      <RecordForm
        draft={draft}
        entityType={entityType}
        role={role}
        people={people}
        hint={getHint()}
        isSaving={save.isRunning}
        onChange={storeDraft}
        onSubmit={save.run}
      />
      {Platform.OS === 'ios' && <ToastHost />}
    </>
  );
}
