import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EntityType, Status } from '@/domain/definition/schema';
import { getStatus, isLinearFlow, isOwnerOnly } from '@/domain/definition/selectors';

import { AppText } from '../common/AppText';
import { StatusChip } from '../common/Badge';
import { Icon } from '../common/Icon';
import { layout } from '../common/layout';

/** A row of chips for a straight flow, and a "can move to" row per status for a branching one. */
export function StatusFlow({ entityType }: { entityType: EntityType }): ReactElement {
  const { statuses } = entityType;
  if (!isLinearFlow(entityType)) {
    return (
      <View style={styles.rows}>
        {statuses.map((status) => (
          <StatusMoves key={status.key} entityType={entityType} status={status} />
        ))}
      </View>
    );
  }
  return (
    <View style={layout.wrappingRow}>
      {statuses.map((status, index) => (
        <View key={status.key} style={layout.row}>
          {index > 0 && <Icon name="arrow-forward" size={14} />}
          <StatusChip status={status} />
        </View>
      ))}
    </View>
  );
}

export function StatusMoves({
  entityType,
  status,
}: {
  entityType: EntityType;
  status: Status;
}): ReactElement {
  const { t } = useTranslation();
  const targets = entityType.transitions
    .filter(({ from }) => from === status.key)
    .map((transition) => {
      const { label } = getStatus(entityType, transition.to);
      return isOwnerOnly(transition) ? t('design.ownerOnlyTarget', { status: label }) : label;
    });
  return (
    <View accessible style={layout.wrappingRow}>
      <StatusChip status={status} />
      <AppText variant="footnote" color="secondary" style={styles.targets}>
        {targets.length > 0
          ? t('design.canMoveToList', { statuses: targets.join(', ') })
          : t('design.endsFlow')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  targets: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
