import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FIELD_TYPE_ICONS } from '@/constants/icons';
import type { Field } from '@/domain/definition/schema';
import { describeField } from '@/services/i18n/messages';

import { ListCard } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { AddRow } from './AddRow';

interface FieldListProps {
  fields: Field[];
  /** If present, rows have move buttons and do not open. */
  onReorder?: (fieldKeys: string[]) => void;
  /** Called without a key to add a field. */
  onOpenField: (fieldKey?: string) => void;
}

export function FieldList({ fields, onReorder, onOpenField }: FieldListProps): ReactElement {
  const { t } = useTranslation();

  function moveField(fieldKey: string, newIndex: number): void {
    const fieldKeys = fields.map(({ key }) => key).filter((key) => key !== fieldKey);
    fieldKeys.splice(newIndex, 0, fieldKey);
    onReorder?.(fieldKeys);
  }

  function renderMoveButtons({ key, label }: Field, index: number): ReactElement {
    return (
      <View style={styles.moveButtons}>
        <IconButton
          icon="arrow-up"
          size={20}
          label={t('design.moveUp', { label })}
          isDisabled={index === 0}
          onPress={() => moveField(key, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          size={20}
          label={t('design.moveDown', { label })}
          isDisabled={index === fields.length - 1}
          onPress={() => moveField(key, index + 1)}
        />
      </View>
    );
  }

  return (
    <ListCard>
      {fields.map((field, index) => (
        <ListRow
          key={field.key}
          title={field.label}
          subtitle={describeField(field, t)}
          leading={<IconTile icon={FIELD_TYPE_ICONS[field.type]} color="gray" />}
          trailing={onReorder && renderMoveButtons(field, index)}
          onPress={onReorder ? undefined : () => onOpenField(field.key)}
        />
      ))}
      {!onReorder && <AddRow label={t('design.addField')} onPress={() => onOpenField()} />}
    </ListCard>
  );
}

const styles = StyleSheet.create({ moveButtons: { flexDirection: 'row', marginRight: -8 } });
