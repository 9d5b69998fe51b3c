import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { OnlineActionBar } from '@/components/common/OnlineActionBar';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { ColorSelector } from '@/components/design/ColorSelector';
import { TransitionList } from '@/components/design/TransitionList';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { findByKey, removeByKey } from '@/domain/collections';
import { createKeyFromUuid } from '@/domain/definition/keys';
import {
  type EntityType,
  labelSchema,
  type Status,
  type Transition,
} from '@/domain/definition/schema';
import { getStatusColor } from '@/domain/definition/selectors';
import {
  isConnectedTo,
  removeStatus,
  suggestTransitions,
  upsertStatus,
} from '@/domain/definition/statusEdits';
import { MAX_LABEL_LENGTH } from '@/domain/limits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraftEditor, useDraftEntityType } from '@/hooks/useDraftEditor';
import type { ScreenProps } from '@/navigation/routes';

type StatusFormValues = Status & { transitions: Transition[] };

function buildInitialValues(
  entityType: EntityType,
  statusKey: string | undefined
): StatusFormValues {
  const status = findByKey(entityType.statuses, statusKey);
  if (status) {
    return {
      ...status,
      transitions: entityType.transitions.filter((transition) =>
        isConnectedTo(transition, status.key)
      ),
    };
  }
  const key = createKeyFromUuid('status', randomUUID());
  return {
    key,
    label: '',
    isInitial: false,
    isFinal: false,
    color: 'violet',
    transitions: suggestTransitions(entityType, key),
  };
}

export function StatusEditorScreen({ route }: ScreenProps<'StatusEditor'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, entityKey, statusKey } = route.params;
  const entityType = useDraftEntityType(projectId, entityKey);
  const [initialValues] = useState(() => buildInitialValues(entityType, statusKey));
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const updateValues = (update: Partial<StatusFormValues>): void =>
    setValues({ ...values, ...update });
  const { transitions, ...status } = values;
  const label = labelSchema.safeParse(status.label).data;

  const { commitEntityType, confirmRemoval } = useDraftEditor(projectId, values !== initialValues);
  const save = useAsyncAction(async () => {
    setIsSubmitted(true);
    if (label) await commitEntityType(upsertStatus(entityType, { ...status, label }, transitions));
  });
  const remove = useAsyncAction(async () => {
    if (await confirmRemoval(initialValues.label, t('design.removeStatusMessage'))) {
      await commitEntityType(removeStatus(entityType, status.key));
    }
  });

  return (
    <ScrollScreen
      footer={
        <OnlineActionBar label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />
      }
    >
      <ScreenHeader title={t(statusKey ? 'design.editStatus' : 'design.addStatus')} />
      <Card>
        <TextField
          label={t('design.name')}
          autoFocus={!statusKey}
          value={status.label}
          onChangeText={(text) => updateValues({ label: text })}
          error={
            isSubmitted && !label ? t('common.invalidName', { limit: MAX_LABEL_LENGTH }) : undefined
          }
        />
        <ColorSelector
          value={getStatusColor(status)}
          onChange={(color) => updateValues({ color })}
        />
        <SwitchField
          label={t('design.initial')}
          hint={t(initialValues.isInitial ? 'design.initialLockedHint' : 'design.initialHint')}
          value={status.isInitial}
          isDisabled={initialValues.isInitial}
          onChange={(isInitial) => updateValues({ isInitial })}
        />
        <SwitchField
          label={t('design.final')}
          hint={t('design.finalHint')}
          value={status.isFinal}
          onChange={(isFinal) => updateValues({ isFinal })}
        />
      </Card>
      {(['incoming', 'outgoing'] as const).map((direction) => (
        <Section
          key={direction}
          title={t(`design.${direction}`)}
          footer={direction === 'outgoing' ? t('design.accessHint') : undefined}
        >
          <TransitionList
            statusKey={status.key}
            direction={direction}
            otherStatuses={removeByKey(entityType.statuses, status.key)}
            transitions={transitions}
            onChange={(newTransitions) => updateValues({ transitions: newTransitions })}
          />
        </Section>
      ))}
      {statusKey !== undefined && (
        <Button
          variant="destructive"
          label={t('design.removeStatus')}
          isLoading={remove.isRunning}
          onPress={remove.run}
        />
      )}
    </ScrollScreen>
  );
}
