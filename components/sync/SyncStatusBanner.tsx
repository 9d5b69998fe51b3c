import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/constants/icons';
import { useSyncStatus } from '@/hooks/useAccount';
import type { SyncProblem, SyncStatus } from '@/stores/syncStatus';

import { Banner, type BannerContent } from '../common/Banner';

/** Fewer changes sync so quickly that a banner would only flicker. */
const MIN_PROGRESS_ITEM_COUNT = 3;

export const PROBLEM_ICONS: Record<SyncProblem, IconName> = {
  offline: 'cloud-offline-outline',
  unreachable: 'cloud-offline-outline',
  'session-expired': 'key-outline',
  'storage-full': 'server-outline',
};

function getBannerContent(
  status: SyncStatus,
  downloadProgress: number | null,
  t: TFunction
): BannerContent | null {
  const { pendingCount, peakPendingCount, unsavedCount, noticeCount, problem } = status;
  if (unsavedCount > 0) {
    return {
      color: 'red',
      icon: 'alert-circle',
      title: t('banner.unsaved', { count: unsavedCount }),
      detail: t('banner.review'),
    };
  }
  if (problem) {
    const idleDetail = problem === 'storage-full' ? undefined : t('banner.keepWorking');
    const detail = pendingCount > 0 ? t('banner.pending', { count: pendingCount }) : idleDetail;
    return { color: 'amber', icon: PROBLEM_ICONS[problem], title: t(`banner.${problem}`), detail };
  }
  if (peakPendingCount >= MIN_PROGRESS_ITEM_COUNT) {
    const progress = 1 - pendingCount / peakPendingCount;
    return {
      color: 'blue',
      icon: 'sync',
      title: t('sync.syncing'),
      detail: t('sync.toSync', { count: pendingCount }),
      progress,
    };
  }
  if (downloadProgress !== null) {
    return {
      color: 'blue',
      icon: 'cloud-download-outline',
      title: t('sync.downloading'),
      detail: t('banner.keepWorking'),
      progress: downloadProgress,
    };
  }
  if (noticeCount === 0) return null;
  return {
    color: 'amber',
    icon: 'git-merge-outline',
    title: t('banner.conflicts', { count: noticeCount }),
    detail: t('banner.review'),
  };
}

interface SyncStatusBannerProps {
  /** Omitted for the status of the whole account. */
  projectId?: string;
  downloadProgress?: number | null;
  isRounded?: boolean;
  onPress: () => void;
}

/** Shows the most important thing about sync, and nothing when all is well. */
export function SyncStatusBanner({
  projectId,
  downloadProgress = null,
  ...bannerProps
}: SyncStatusBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const content = getBannerContent(useSyncStatus(projectId), downloadProgress, t);
  return content && <Banner {...content} {...bannerProps} />;
}
