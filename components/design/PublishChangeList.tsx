import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';
import { findByKey, groupByKey } from '@/domain/collections';
import type { DefinitionChange } from '@/domain/definition/diff';
import { hasEntityEverHeldData, hasFieldEverHeldData } from '@/domain/definition/publish';
import type { ColorName, Definition } from '@/domain/definition/schema';
import { getEntityLabel } from '@/domain/definition/selectors';
import type { Project } from '@/domain/projects/project';

import { ListCard } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { CHANGE_STYLES, getChangeTitle } from './changeStyles';

interface ChangeDescription {
  icon: IconName;
  color: ColorName;
  text: string;
}

/** Says what a change means for the data that the project already holds. */
function describeChange(
  { subject, action, entityKey, key }: DefinitionChange,
  project: Project,
  t: TFunction
): ChangeDescription {
  const description = { ...CHANGE_STYLES[action], text: t(`changes.${action}`) };
  if (action === 'renamed' && subject === 'field') {
    return { ...description, text: t('publish.renamedField') };
  }
  if (action !== 'removed' || entityKey === null) return description;

  if (subject === 'status') {
    const count = project.statusCounts[entityKey]?.[key] ?? 0;
    return count > 0
      ? { icon: 'close', color: 'red', text: t('publish.statusInUse', { count }) }
      : description;
  }
  if (subject === 'transition') return description;
  const hasData =
    subject === 'field'
      ? hasFieldEverHeldData(project, entityKey, key)
      : hasEntityEverHeldData(project, entityKey);
  return hasData
    ? { icon: 'archive', color: 'amber', text: t('publish.archived') }
    : { ...description, text: t('publish.removedUnused') };
}

interface PublishChangeListProps {
  changes: readonly DefinitionChange[];
  published: Definition;
  project: Project;
}

export function PublishChangeList({
  changes,
  published,
  project,
}: PublishChangeListProps): ReactElement {
  const { t } = useTranslation();

  function getSectionTitle({ subject, entityKey }: DefinitionChange): string {
    const entityType = findByKey(published.entityTypes, entityKey);
    return t(`publish.sections.${subject}`, { label: entityType && getEntityLabel(entityType) });
  }

  return (
    <>
      {Array.from(groupByKey(changes, getSectionTitle), ([title, sectionChanges]) => (
        <Section key={title} title={title}>
          <ListCard>
            {sectionChanges.map((change, index) => {
              const { text, ...tileProps } = describeChange(change, project, t);
              return (
                <ListRow
                  key={index}
                  title={getChangeTitle(change)}
                  subtitle={text}
                  leading={<IconTile {...tileProps} />}
                />
              );
            })}
          </ListCard>
        </Section>
      ))}
    </>
  );
}
