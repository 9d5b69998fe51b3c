import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRemainingDays } from '@/domain/projects/retention';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useNow } from '@/hooks/useNow';
import { showToast } from '@/services/device/toast';

import { Button } from '../common/Button';
import { ListRow } from '../common/ListRow';

interface DeletedProjectRowProps {
  id: string;
  name: string;
  deletedAt: string;
}

export function DeletedProjectRow({ id, name, deletedAt }: DeletedProjectRowProps): ReactElement {
  const { t } = useTranslation();
  const { changeProject } = useAccount();
  const count = getRemainingDays(deletedAt, useNow());
  const restore = useAsyncAction(async () => {
    await changeProject('restoreProject', { projectId: id });
    showToast('success', t('deleted.restored', { name }));
  });
  return (
    <ListRow
      title={name}
      subtitle={t('deleted.daysLeft', { count })}
      trailing={
        <Button
          isCompact
          variant="secondary"
          label={t('common.restore')}
          isLoading={restore.isRunning}
          onPress={restore.run}
        />
      }
    />
  );
}
