import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorView } from '@/components/calculator/CalculatorView';
import { OnlineActionBar } from '@/components/common/OnlineActionBar';
import { type Definition, EMPTY_DEFINITION } from '@/domain/definition/schema';
import { addImportedCalculator } from '@/domain/import/linkedEntityType';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDefinitionCheck } from '@/hooks/useDraft';
import { useLanguage } from '@/hooks/useRuntime';
import { buildResetAction } from '@/navigation/resetAction';
import type { ScreenProps } from '@/navigation/routes';

/** Lets the user try an imported calculator, and then adds it to a draft or to a new project. */
export function ImportPreviewScreen({
  navigation,
  route,
}: ScreenProps<'ImportPreview'>): ReactElement {
  const { t } = useTranslation();
  const { calculator } = route.params;
  const { engine, changeProject } = useAccount();
  const { language, currencyCode } = useLanguage();
  const checkDefinition = useDefinitionCheck();
  const isNewProject = route.params.projectId === undefined;
  const [projectId] = useState(() => route.params.projectId ?? randomUUID());

  function addCalculator(definition: Definition): Definition {
    // Among several calculators, each list of results is named after its own.
    const labels =
      definition.calculators.length > 0
        ? { label: calculator.name, pluralLabel: calculator.name }
        : {};
    return addImportedCalculator(
      definition,
      calculator,
      { ...t('import.resultType', { returnObjects: true }), ...labels, language },
      currencyCode
    );
  }

  const save = useAsyncAction(async () => {
    const draft = isNewProject ? null : engine.getReplica(projectId).getMetadata().draftVersion;
    const definition = addCalculator(draft?.definition ?? EMPTY_DEFINITION);
    if (!checkDefinition(definition)) return;

    const request = { projectId, definition, source: 'import' } as const;
    if (draft) {
      await changeProject('saveDraft', { ...request, baseVersionId: draft.id });
      navigation.popTo('DesignChat', { projectId });
    } else {
      await changeProject('createProject', { ...request, name: calculator.name });
      navigation.dispatch(buildResetAction({ name: 'DesignChat', params: { projectId } }));
    }
  });

  return (
    <CalculatorView
      calculator={calculator}
      subtitle={t('preview.title')}
      renderFooter={() => (
        <OnlineActionBar
          hint={{ text: t('import.previewHint') }}
          label={t(isNewProject ? 'import.createDraft' : 'import.addToDraft')}
          isLoading={save.isRunning}
          onPress={save.run}
        />
      )}
    />
  );
}
