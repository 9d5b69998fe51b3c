import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Status, Transition } from '@/domain/definition/schema';
import { findTransition, isOwnerOnly } from '@/domain/definition/selectors';
import { buildTransition } from '@/domain/definition/statusEdits';

import { StatusChip } from '../common/Badge';
import { ListCard } from '../common/Card';
import { layout } from '../common/layout';
import { SegmentedControl } from '../common/SegmentedControl';

const ACCESS_LEVELS = ['nobody', 'owner', 'editors'] as const;
type AccessLevel = (typeof ACCESS_LEVELS)[number];

function getAccessLevel(transition: Transition | undefined): AccessLevel {
  if (!transition) return 'nobody';
  return isOwnerOnly(transition) ? 'owner' : 'editors';
}

interface TransitionListProps {
  statusKey: string;
  direction: 'incoming' | 'outgoing';
  otherStatuses: Status[];
  transitions: Transition[];
  onChange: (transitions: Transition[]) => void;
}

/** Chooses who may move a record between one status and each of the others. */
export function TransitionList({
  statusKey,
  direction,
  otherStatuses,
  transitions,
  onChange,
}: TransitionListProps): ReactElement {
  const { t } = useTranslation();
  const options = ACCESS_LEVELS.map((value) => ({ value, label: t(`design.access.${value}`) }));

  function renderRow(other: Status): ReactElement {
    const [from, to] = direction === 'outgoing' ? [statusKey, other.key] : [other.key, statusKey];
    const transition = findTransition({ transitions }, from, to);
    function setAccessLevel(level: AccessLevel): void {
      const otherTransitions = transitions.filter((candidate) => candidate !== transition);
      onChange(
        level === 'nobody'
          ? otherTransitions
          : [...otherTransitions, buildTransition(from, to, { ownerOnly: level === 'owner' })]
      );
    }
    return (
      <View key={other.key} style={[layout.wrappingRow, styles.row]}>
        <StatusChip status={other} />
        <SegmentedControl
          label={`${t(`design.${direction}`)}: ${other.label}`}
          options={options}
          value={getAccessLevel(transition)}
          onChange={setAccessLevel}
        />
      </View>
    );
  }

  return <ListCard>{otherStatuses.map(renderRow)}</ListCard>;
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingHorizontal: 16, paddingVertical: 8 },
});
