import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePhotoPicking } from '@/hooks/usePhotoPicking';
import type { FormContent } from '@/sync/formDraft';

import { ButtonGroup } from '../common/ButtonGroup';
import { TextButton } from '../common/TextButton';
import { FieldFrame, type FieldFrameProps } from '../form/FieldFrame';
import { RecordPhoto } from './RecordPhoto';

interface PhotoFieldProps extends FieldFrameProps {
  label: string;
  projectId: string;
  /** `''` if there is no photo. */
  photoId: string;
  form: UseFormReturn<FormContent>;
  fieldKey: string;
  onRemove: () => void;
}

export function PhotoField({
  projectId,
  photoId,
  form,
  fieldKey,
  onRemove,
  ...frameProps
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const pickPhoto = usePhotoPicking(form, fieldKey);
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
            onPress: () => pickPhoto('camera'),
          },
          {
            label: t('photo.choose'),
            icon: 'images-outline',
            variant: 'secondary',
            onPress: () => pickPhoto('library'),
          },
        ]}
      />
    </FieldFrame>
  );
}
