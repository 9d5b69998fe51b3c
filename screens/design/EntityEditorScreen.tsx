import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { EntityIconTile } from '@/components/common/IconTile';
import { layout } from '@/components/common/layout';
import { ListRow } from '@/components/common/ListRow';
import { OnlineActionBar } from '@/components/common/OnlineActionBar';
import { ScrollScreen } from '@/components/common/Screen';
import { HeaderButton, ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { TextButton } from '@/components/common/TextButton';
import { Touchable } from '@/components/common/Touchable';
import { AddRow } from '@/components/design/AddRow';
import { FieldList } from '@/components/design/FieldList';
import { StatusMoves } from '@/components/design/StatusFlow';
import { removeEntityType, reorderFields, upsertEntityType } from '@/domain/definition/edits';
import {
  getActiveEntityTypes,
  getActiveFields,
  getEntityLabel,
  getEntityPluralLabel,
} from '@/domain/definition/selectors';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDraft } from '@/hooks/useDraft';
import { useDraftEditor, useDraftEntityType } from '@/hooks/useDraftEditor';
import type { ScreenProps } from '@/navigation/routes';

export function EntityEditorScreen({
  navigation,
  route: { params },
}: ScreenProps<'EntityEditor'>): ReactElement {
  const { t } = useTranslation();
  const { projectId, entityKey } = params;
  const { version, definition, saveDefinition, undoVersion } = useDraft(projectId);
  const savedEntityType = useDraftEntityType(projectId, entityKey);
  /** `null` unless the user is reordering; empty until they move a field. */
  const [fieldOrder, setFieldOrder] = useState<string[] | null>(null);
  const { commitDefinition, confirmRemoval } = useDraftEditor(
    projectId,
    Boolean(fieldOrder?.length)
  );
  const entityType = reorderFields(savedEntityType, fieldOrder ?? []);
  const label = getEntityLabel(entityType);

  const undo = useAsyncAction(undoVersion);
  const saveOrder = useAsyncAction(async () => {
    await saveDefinition(upsertEntityType(definition, entityType));
    setFieldOrder(null);
  });
  const remove = useAsyncAction(async () => {
    if (await confirmRemoval(label, t('design.removeListMessage'))) {
      await commitDefinition(removeEntityType(definition, entityKey));
    }
  });

  const openStatus = (statusKey?: string): void =>
    navigation.navigate('StatusEditor', { ...params, statusKey });
  const fieldsSection = (
    <Section
      title={t('design.fields')}
      action={
        <TextButton
          label={t(fieldOrder ? 'common.cancel' : 'design.reorder')}
          onPress={() => setFieldOrder(fieldOrder ? null : [])}
        />
      }
    >
      <FieldList
        fields={getActiveFields(entityType)}
        onReorder={fieldOrder ? setFieldOrder : undefined}
        onOpenField={(fieldKey) => navigation.navigate('FieldEditor', { ...params, fieldKey })}
      />
    </Section>
  );

  if (fieldOrder) {
    return (
      <ScrollScreen
        footer={
          <OnlineActionBar
            label={t('common.save')}
            isLoading={saveOrder.isRunning}
            onPress={saveOrder.run}
          />
        }
      >
        <ScreenHeader title={label} subtitle={t('design.reorder')} />
        {fieldsSection}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen>
      <ScreenHeader
        title={label}
        subtitle={t('projects.draft')}
        right={
          version?.source === 'manual' &&
          version.parentVersionId && (
            <HeaderButton icon="arrow-undo-outline" label={t('chat.undo')} onPress={undo.run} />
          )
        }
      />
      <ListCard>
        <ListRow
          title={label}
          subtitle={t('design.pluralSummary', { label: getEntityPluralLabel(entityType) })}
          leading={<EntityIconTile icon={entityType.icon} />}
          onPress={() => navigation.navigate('EntityNameEditor', params)}
        />
      </ListCard>
      {fieldsSection}
      <Section title={t('design.statuses')}>
        <ListCard>
          {entityType.statuses.map((status) => (
            <Touchable
              key={status.key}
              onPress={() => openStatus(status.key)}
              style={[layout.row, styles.statusRow]}
            >
              <View style={layout.fill}>
                <StatusMoves entityType={entityType} status={status} />
              </View>
              <Icon name="chevron-forward" size={18} />
            </Touchable>
          ))}
          <AddRow label={t('design.addStatus')} onPress={openStatus} />
        </ListCard>
      </Section>
      {getActiveEntityTypes(definition).length > 1 && (
        <Button
          variant="destructive"
          label={t('design.removeList')}
          isLoading={remove.isRunning}
          onPress={remove.run}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  statusRow: { minHeight: 52, paddingHorizontal: 16, paddingVertical: 10 },
});
