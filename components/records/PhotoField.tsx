import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/services/device/photoPicker';

import { ButtonGroup } from '../common/ButtonGroup';
import { TextButton } from '../common/TextButton';
import { FieldFrame, type FieldFrameProps } from '../form/FieldFrame';
import { RecordPhoto } from './RecordPhoto';

interface PhotoFieldProps extends FieldFrameProps {
  label: string;
  projectId: string;
  /** `''` if there is no photo. */
  photoId: string;
  onPick: (source: PhotoSource) => void;
  onRemove: () => void;
}

export function PhotoField({
  projectId,
  photoId,
  onPick,
  onRemove,
  ...frameProps
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasPhoto = photoId !== '';
  return (
    <FieldFrame
      {...frameProps}
      labelAction={
        hasPhoto && <TextButton label={t('common.remove')} color="red" onPress={onRemove} />
      }
    >
      {hasPhoto && <RecordPhoto projectId={projectId} photoId={photoId} label={frameProps.label} />}
      <ButtonGroup
        buttons={[
          {
            label: t('photo.take'),
            icon: 'camera-outline',
            variant: 'secondary',
            onPress: () => onPick('camera'),
          },
          {
            label: t('photo.choose'),
            icon: 'images-outline',
            variant: 'secondary',
            onPress: () => onPick('library'),
          },
        ]}
      />
    </FieldFrame>
  );
}
