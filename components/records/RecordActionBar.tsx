import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EntityType, Status } from '@/domain/definition/schema';
import type { Role } from '@/domain/identity';
import { canEditRecord, canWriteRecords, getNextStatuses } from '@/domain/records/permissions';
import type { RecordDocument } from '@/domain/records/schema';

import { type BarHint, BottomBar } from '../common/BottomBar';
import { Button } from '../common/Button';
import { TransitionButtons } from './TransitionButtons';

interface RecordActionBarProps {
  record: RecordDocument;
  entityType: EntityType;
  role: Role;
  onMove: (status: Status) => void;
  onSaveAsNew?: () => void;
}

/** Offers what the user can do with a record next, or says why they can do nothing. */
export function RecordActionBar({
  record,
  entityType,
  role,
  onMove,
  onSaveAsNew,
}: RecordActionBarProps): ReactElement {
  const { t } = useTranslation();
  if (entityType.archived) {
    return <BottomBar hint={{ icon: 'archive-outline', text: t('records.archivedHint') }} />;
  }
  if (!canWriteRecords(role)) {
    return <BottomBar hint={{ icon: 'eye-outline', text: t('records.viewerHint') }} />;
  }
  if (record.deleted) {
    return (
      <BottomBar hint={{ icon: 'trash-outline', text: t('records.deletedHint') }}>
        {onSaveAsNew && <Button label={t('records.saveAsNew')} onPress={onSaveAsNew} />}
      </BottomBar>
    );
  }

  const nextStatuses = getNextStatuses(entityType, record.status, role);
  function getHint(): BarHint | undefined {
    if (!canEditRecord(entityType, record.status, role)) {
      return { icon: 'lock-closed-outline', text: t('records.lockedHint') };
    }
    if (nextStatuses.length > 0) return undefined;
    return role === 'owner'
      ? { icon: 'flag-outline', text: t('records.finalHint') }
      : { icon: 'hourglass-outline', text: t('records.awaitingOwnerHint') };
  }
  return (
    <BottomBar hint={getHint()}>
      {nextStatuses.length > 0 && <TransitionButtons statuses={nextStatuses} onMove={onMove} />}
    </BottomBar>
  );
}
