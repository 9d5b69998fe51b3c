import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findByKey } from '@/domain/collections';
import { upsertEntityType } from '@/domain/definition/edits';
import type { Definition, EntityType } from '@/domain/definition/schema';
import { requireEntityType } from '@/domain/definition/selectors';

import { useConfirmation } from './useConfirmation';
import { useDiscardGuard } from './useDiscardGuard';
import { useDraft } from './useDraft';

interface DraftEditor {
  /** Saves a version and leaves the screen, unless the definition is invalid. */
  commitDefinition: (definition: Definition) => Promise<void>;
  commitEntityType: (entityType: EntityType) => Promise<void>;
  confirmRemoval: (name: string, message: string) => Promise<boolean>;
}

/** The behavior that the screens for direct edits share. */
export function useDraftEditor(projectId: string, hasChanges: boolean): DraftEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { definition, saveDefinition } = useDraft(projectId);
  const confirmAction = useConfirmation();
  const markSaved = useDiscardGuard(hasChanges);

  async function commitDefinition(newDefinition: Definition): Promise<void> {
    if (!(await saveDefinition(newDefinition))) return;
    markSaved();
    navigation.goBack();
  }

  return {
    commitDefinition,
    commitEntityType: (entityType) => commitDefinition(upsertEntityType(definition, entityType)),
    confirmRemoval: (name, message) =>
      confirmAction({
        title: t('common.removeTitle', { name }),
        message,
        actionLabel: t('common.remove'),
        isDestructive: true,
      }),
  };
}

/** Returns an entity type of the draft, or its initial state once a change has removed it. */
export function useDraftEntityType(projectId: string, entityKey: string): EntityType {
  const { definition } = useDraft(projectId);
  const [initialEntityType] = useState(() => requireEntityType(definition, entityKey));
  return findByKey(definition.entityTypes, entityKey) ?? initialEntityType;
}
