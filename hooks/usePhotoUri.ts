import { useEffect, useState } from 'react';

import { useAccount } from './useAccount';

const RETRY_DELAY_MS = 10_000;

/** Returns the local URI of a photo, or `null` until it has reached this device. */
export function usePhotoUri(projectId: string, photoId: string): string | null {
  const { photoFiles } = useAccount().engine;
  const [resolved, setResolved] = useState<{ photoId: string; uri: string }>();

  useEffect(() => {
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    async function resolveUri(): Promise<void> {
      const uri = await photoFiles.resolvePhotoUri(projectId, photoId).catch(() => null);
      if (isCancelled) return;
      if (uri) setResolved({ photoId, uri });
      else retryTimer = setTimeout(() => void resolveUri(), RETRY_DELAY_MS);
    }
    void resolveUri();
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [photoFiles, projectId, photoId]);

  return resolved?.photoId === photoId ? resolved.uri : null;
}
