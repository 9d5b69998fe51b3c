import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { EntityType, Field } from '@/domain/definition/schema';
import { getActiveFields } from '@/domain/definition/selectors';
import type { FieldValues } from '@/domain/records/schema';
import type { People } from '@/hooks/useProject';
import { useFormatter } from '@/hooks/useRuntime';

import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Card, ListCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';
import { ValueRow } from '../common/ValueRow';
import { RecordPhoto } from './RecordPhoto';

/** A longer title may be cut off in the header, so it is repeated among the fields. */
const MAX_HEADER_TITLE_LENGTH = 60;

interface RecordFieldsProps {
  projectId: string;
  entityType: EntityType;
  values: FieldValues;
  people: People;
}

/** Short values in one card, followed by a card for each long text and photo. */
export function RecordFields({
  projectId,
  entityType,
  values,
  people,
}: RecordFieldsProps): ReactElement {
  const formatter = useFormatter();
  const formatField = (field: Field): string =>
    formatter.formatValue(field, values[field.key], people.getUserName);
  const fields = getActiveFields(entityType).filter(
    (field) =>
      field.key !== entityType.titleField || formatField(field).length > MAX_HEADER_TITLE_LENGTH
  );
  const cardFields = fields.filter(
    ({ key, type }) => (type === 'longText' || type === 'photo') && values[key]
  );
  const rowFields = fields.filter((field) => !cardFields.includes(field));

  function renderAdornment(field: Field): ReactNode {
    if (!values[field.key]) return null;
    if (field.type === 'person') return <Avatar name={formatField(field)} />;
    return field.type === 'checkbox' && <Icon name="checkmark-circle" color="green" />;
  }

  return (
    <>
      {rowFields.length > 0 && (
        <ListCard>
          {rowFields.map((field) => (
            <ValueRow
              key={field.key}
              label={field.label}
              value={formatField(field)}
              adornment={renderAdornment(field)}
            />
          ))}
        </ListCard>
      )}
      {cardFields.map((field) => (
        <Card key={field.key}>
          <View style={layout.stack}>
            <AppText variant="callout" color="secondary">
              {field.label}
            </AppText>
            {field.type === 'photo' ? (
              <RecordPhoto
                projectId={projectId}
                photoId={String(values[field.key])}
                label={field.label}
              />
            ) : (
              <AppText selectable variant="callout">
                {formatField(field)}
              </AppText>
            )}
          </View>
        </Card>
      ))}
    </>
  );
}
