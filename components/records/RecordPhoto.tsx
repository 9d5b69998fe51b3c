import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII } from '@/constants/theme';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { PhotoViewer } from './PhotoViewer';

interface RecordPhotoProps {
  projectId: string;
  photoId: string;
  label: string;
}

/** A photo that opens full screen, or a placeholder until it reaches this phone. */
export function RecordPhoto({ projectId, photoId, label }: RecordPhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const uri = usePhotoUri(projectId, photoId);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  if (uri === null) {
    return (
      <View style={[styles.photo, styles.placeholder]}>
        <Icon name="image-outline" size={32} />
        <AppText variant="footnote" color="secondary" align="center">
          {t('photo.waiting')}
        </AppText>
      </View>
    );
  }
  return (
    <View>
      <Touchable aria-label={t('photo.open', { label })} onPress={() => setIsViewerOpen(true)}>
        <Image source={{ uri }} cachePolicy="memory" style={styles.photo} />
      </Touchable>
      {isViewerOpen && (
        <PhotoViewer uri={uri} label={label} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  photo: { height: 190, borderRadius: RADII.input, backgroundColor: theme.fill },
  placeholder: { alignItems: 'center', justifyContent: 'center', gap: 6, padding: 16 },
}));
