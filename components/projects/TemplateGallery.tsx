import type { ReactElement } from 'react';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { TEMPLATE_KEYS, type TemplateKey, TEMPLATES } from '@/domain/templates';
import type { TemplateText } from '@/domain/templates/builders';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from '../common/AppText';
import { EntityIconTile } from '../common/IconTile';
import { Touchable } from '../common/Touchable';

const MIN_TILE_WIDTH = 130;

interface TemplateGalleryProps {
  text: TemplateText;
  /** The template from which a project is being created. */
  loadingKey: TemplateKey | null;
  onSelect: (key: TemplateKey) => void;
}

export function TemplateGallery({
  text,
  loadingKey,
  onSelect,
}: TemplateGalleryProps): ReactElement {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      {TEMPLATE_KEYS.map((key) => (
        <Touchable
          key={key}
          aria-label={`${text[key].name}, ${text[key].description}`}
          onPress={() => onSelect(key)}
          style={[styles.tile, { flexBasis }]}
        >
          <View style={styles.iconRow}>
            <EntityIconTile icon={TEMPLATES[key].icon} size={36} />
            {loadingKey === key && <ActivityIndicator />}
          </View>
          <AppText variant="callout" weight="semibold">
            {text[key].name}
          </AppText>
          <AppText variant="footnote" color="secondary">
            {text[key].description}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: 12,
    borderRadius: RADII.card,
    backgroundColor: theme.surface,
  },
  iconRow: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 8 },
}));
