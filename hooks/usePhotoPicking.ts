import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { getErrorReason } from '@/domain/errors';
import { type PhotoSource, pickPhoto, recoverPendingPhoto } from '@/services/device/photoPicker';
import type { FormContent } from '@/sync/formDraft';

import { useAccount } from './useAccount';
import { useAsyncAction } from './useAsyncAction';
import { useConfirmation } from './useConfirmation';

/**
 * Returns a function that picks a photo into a field of `form`. The form records which field is
 * waiting, so that a restored form receives the photo that was taken after Android killed the app.
 */
export function usePhotoPicking(
  form: UseFormReturn<FormContent>,
  fieldKey: string
): (source: PhotoSource) => void {
  const { t } = useTranslation();
  const { photoFiles } = useAccount().engine;
  const confirmAction = useConfirmation();

  async function offerSettings(): Promise<void> {
    const request = {
      title: t('photo.deniedTitle'),
      message: t('errors.camera-denied'),
      actionLabel: t('photo.openSettings'),
    };
    if (await confirmAction(request)) await Linking.openSettings();
  }

  const { run: receivePhoto } = useAsyncAction(async (getPhoto: () => Promise<string | null>) => {
    form.setValue('pickingPhotoKey', fieldKey);
    try {
      const jpegBase64 = await getPhoto();
      if (jpegBase64 === null) return;
      form.setValue(`texts.${fieldKey}`, await photoFiles.addPhoto(jpegBase64), {
        shouldDirty: true,
        shouldValidate: true,
      });
    } catch (error) {
      if (getErrorReason(error) !== 'camera-denied') throw error;
      await offerSettings();
    } finally {
      form.setValue('pickingPhotoKey', null);
    }
  });

  const recoverPhoto = useEffectEvent(() => {
    if (form.getValues('pickingPhotoKey') === fieldKey) receivePhoto(recoverPendingPhoto);
  });
  useEffect(() => recoverPhoto(), []);

  return (source) => receivePhoto(() => pickPhoto(source));
}
