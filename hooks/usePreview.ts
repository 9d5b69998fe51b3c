import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Definition } from '@/domain/definition/schema';
import { buildSampleRecords } from '@/domain/records/sampleRecords';
import type { RecordDocument } from '@/domain/records/schema';
import type { RecordSource } from '@/sync/localRecords';

import { useAccount } from './useAccount';
import { useDraft } from './useDraft';
import type { People } from './useProject';
import { useSession } from './useRuntime';

const SAMPLE_USER_ID = 'sample-user';

interface Preview {
  definition: Definition;
  people: People;
  records: RecordDocument[];
  source: RecordSource;
}

/** Returns the draft with sample records, which exist only in memory. */
export function usePreview(projectId: string): Preview {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const userName = useSession().user?.displayName ?? '';
  const { definition } = useDraft(projectId);

  return useMemo(() => {
    const userIds = [userId, SAMPLE_USER_ID];
    const getUserName = (id: string): string =>
      id === userId ? userName : t('preview.samplePerson');
    const records = buildSampleRecords(definition, userIds, new Date());
    return {
      definition,
      records,
      people: {
        currentUserId: userId,
        members: userIds.map((id) => ({ id, name: getUserName(id) })),
        getUserName,
      },
      source: { getRecords: () => records, getRevision: () => 0, subscribe: () => () => undefined },
    };
  }, [definition, userId, userName, t]);
}
