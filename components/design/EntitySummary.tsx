import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findByKey } from '@/domain/collections';
import type { DefinitionChange } from '@/domain/definition/diff';
import type { EntityType } from '@/domain/definition/schema';
import { getActiveFields, getEntityLabel } from '@/domain/definition/selectors';

import { AppText } from '../common/AppText';
import { EntityIconTile } from '../common/IconTile';
import { layout } from '../common/layout';
import { TextButton } from '../common/TextButton';
import { FieldSummary } from './FieldSummary';
import { StatusFlow } from './StatusFlow';

interface EntitySummaryProps {
  entityType: EntityType;
  fieldChanges?: readonly DefinitionChange[];
  onEdit?: () => void;
}

/** The name, status flow and fields of an entity type. */
export function EntitySummary({
  entityType,
  fieldChanges,
  onEdit,
}: EntitySummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={layout.wideRow}>
        <EntityIconTile icon={entityType.icon} />
        <AppText role="heading" variant="headline" style={layout.fill}>
          {getEntityLabel(entityType)}
        </AppText>
        {onEdit && <TextButton variant="callout" label={t('common.edit')} onPress={onEdit} />}
      </View>
      <StatusFlow entityType={entityType} />
      <View>
        {getActiveFields(entityType).map((field) => (
          <FieldSummary key={field.key} field={field} change={findByKey(fieldChanges, field.key)} />
        ))}
      </View>
    </>
  );
}
