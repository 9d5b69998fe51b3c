import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/theme';
import type { DefinitionChange } from '@/domain/definition/diff';
import type { EntityType } from '@/domain/definition/schema';
import { getActiveEntityTypes } from '@/domain/definition/selectors';
import type { SchemaVersion } from '@/domain/projects/project';
import { useProject } from '@/hooks/useProject';
import { createThemedStyles } from '@/hooks/useTheme';

import { CalculatorRow } from '../calculator/CalculatorRow';
import { ListCard } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { SkeletonRows } from '../common/Skeleton';
import { Touchable } from '../common/Touchable';
import { EntitySummary } from './EntitySummary';

export const SHEET_INDEXES = { collapsed: 0, resting: 1, expanded: 2 };

interface DraftSheetProps {
  ref: Ref<BottomSheet>;
  projectId: string;
  /** `null` while the first design is being made. */
  version: SchemaVersion | null;
  latestChanges: readonly DefinitionChange[];
  snapPoints: (number | string)[];
  onChangeIndex: (index: number) => void;
  onUndo?: () => void;
}

/** A summary of the draft, from which each part can be edited directly. */
export function DraftSheet({
  ref,
  projectId,
  version,
  latestChanges,
  snapPoints,
  onChangeIndex,
  onUndo,
}: DraftSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const projectName = useProject(projectId).name;

  function renderEntityType(entityType: EntityType): ReactElement {
    const entityKey = entityType.key;
    const fieldChanges = latestChanges.filter(
      (change) => change.subject === 'field' && change.entityKey === entityKey
    );
    return (
      <View key={entityKey} style={styles.entityType}>
        <EntitySummary
          entityType={entityType}
          fieldChanges={fieldChanges}
          onEdit={() => navigation.navigate('EntityEditor', { projectId, entityKey })}
        />
      </View>
    );
  }

  return (
    <BottomSheet
      ref={ref}
      // By default the sheet is one accessibility element, which hides its content from VoiceOver.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      index={SHEET_INDEXES.resting}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      onChange={onChangeIndex}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView>
        {version ? (
          <ListCard>
            {getActiveEntityTypes(version.definition).map(renderEntityType)}
            {version.definition.calculators.map((calculator) => (
              <CalculatorRow
                key={calculator.key}
                calculator={calculator}
                onPress={() =>
                  navigation.navigate('CalculatorEditor', {
                    projectId,
                    calculatorKey: calculator.key,
                  })
                }
              />
            ))}
            <ListRow
              title={t('design.addSpreadsheet')}
              leading={<IconTile icon="grid" color="green" />}
              onPress={() => navigation.navigate('Import', { projectId })}
            />
            <ListRow
              title={t('project.rename')}
              subtitle={projectName}
              leading={<IconTile icon="pencil" color="blue" />}
              onPress={() => navigation.navigate('RenameProject', { projectId, isDraftEdit: true })}
            />
            {onUndo && (
              <ListRow
                title={t('design.undoLastChange')}
                leading={<IconTile icon="arrow-undo" color="gray" />}
                trailing={null}
                onPress={onUndo}
              />
            )}
          </ListCard>
        ) : (
          <SkeletonRows rowCount={3} />
        )}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

/** A handle that can also be tapped, for users who cannot drag. */
function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  const toggleSheet = (): void =>
    snapToIndex(
      Math.round(animatedIndex.get()) === SHEET_INDEXES.resting
        ? SHEET_INDEXES.expanded
        : SHEET_INDEXES.resting
    );
  return (
    <Touchable
      aria-label={t('design.toggleSummary')}
      hitSlop={12}
      onPress={toggleSheet}
      style={styles.handle}
    >
      <View style={styles.handleBar} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((theme) => ({
  background: {
    borderTopLeftRadius: 22,
    borderTopRightRadius: 22,
    borderTopWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.surface,
    boxShadow: theme.shadow,
  },
  handle: { alignItems: 'center', paddingTop: 8, paddingBottom: 7 },
  handleBar: { width: 36, height: 5, borderRadius: 3, backgroundColor: theme.inputBorder },
  entityType: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
}));
