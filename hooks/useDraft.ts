import { dequal } from 'dequal/lite';
import { useTranslation } from 'react-i18next';

import { type Definition, EMPTY_DEFINITION } from '@/domain/definition/schema';
import { validateDefinition } from '@/domain/definition/validate';
import { removeUndefinedProperties } from '@/domain/json';
import type { SchemaVersion } from '@/domain/projects/project';
import { showToast } from '@/services/device/toast';
import { describeDefinitionIssue } from '@/services/i18n/messages';

import { useAccount } from './useAccount';
import { useProjectMetadata } from './useProject';

interface SaveDraftOptions {
  name?: string;
  source?: 'manual' | 'import';
}

interface Draft {
  version: SchemaVersion | null;
  definition: Definition;
  /** Saves a changed definition. Resolves to false, after telling the user why, if it is invalid. */
  saveDefinition: (definition: Definition, options?: SaveDraftOptions) => Promise<boolean>;
  undoVersion: () => Promise<void>;
}

/** Returns a function that tells the user the first problem of a definition, if it has one. */
export function useDefinitionCheck(): (definition: Definition) => boolean {
  const { t } = useTranslation();
  return (definition) => {
    const [issue] = validateDefinition(definition);
    if (issue) showToast('error', describeDefinitionIssue(issue, t));
    return !issue;
  };
}

export function useDraft(projectId: string): Draft {
  const { changeProject } = useAccount();
  const checkDefinition = useDefinitionCheck();
  const version = useProjectMetadata(projectId, ({ draftVersion }) => draftVersion);
  const baseVersionId = version?.id ?? '';

  return {
    version,
    definition: version?.definition ?? EMPTY_DEFINITION,
    async saveDefinition(definition, { name, source = 'manual' } = {}) {
      if (!checkDefinition(definition)) return false;
      if (
        name === undefined &&
        dequal(removeUndefinedProperties(definition), version?.definition)
      ) {
        return true;
      }
      await changeProject('saveDraft', { projectId, baseVersionId, definition, name, source });
      return true;
    },
    undoVersion: () => changeProject('undoDraft', { projectId, baseVersionId }),
  };
}
