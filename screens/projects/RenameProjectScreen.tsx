import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameForm } from '@/components/form/NameForm';
import { useAccount } from '@/hooks/useAccount';
import { useDraft } from '@/hooks/useDraft';
import { useProject } from '@/hooks/useProject';
import type { ScreenProps } from '@/navigation/routes';

export function RenameProjectScreen({ route }: ScreenProps<'RenameProject'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, isDraftEdit } = route.params;
  const { engine, renameProject } = useAccount();
  const { definition, saveDefinition } = useDraft(projectId);

  /** In the design chat a rename is a version, so that Undo reverts it. */
  async function saveName(name: string): Promise<unknown> {
    if (isDraftEdit) return saveDefinition(definition, { name });
    await renameProject(projectId, name);
    return engine.registry.refreshProject(projectId);
  }

  return (
    <NameForm
      title={t('project.rename')}
      label={t('project.name')}
      currentName={useProject(projectId).name}
      onSave={saveName}
    />
  );
}
