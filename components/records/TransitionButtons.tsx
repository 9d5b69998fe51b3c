import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Status } from '@/domain/definition/schema';
import { getStatusColor } from '@/domain/definition/selectors';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { ActionMenu } from '../common/ActionMenu';
import type { ButtonProps } from '../common/Button';
import { ButtonGroup } from '../common/ButtonGroup';

const MAX_BUTTON_COUNT = 3;
/** The next transition's button replaces the pressed one, where a double tap would hit it. */
const DOUBLE_TAP_INTERVAL_MS = 500;

interface TransitionButtonsProps {
  statuses: Status[];
  onMove: (status: Status) => void;
}

/** A button for each allowed move. The furthest status that is not red is the primary one. */
export function TransitionButtons({ statuses, onMove }: TransitionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { run: handleMove } = useAsyncAction(async (status: Status) => {
    onMove(status);
    await new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS));
  });

  const primaryStatus = statuses.filter((status) => getStatusColor(status) !== 'red').at(-1);
  const otherStatuses = statuses.filter((status) => status !== primaryStatus);
  const describeMove = (status: Status): ButtonProps => ({
    label: t('records.moveTo', { status: status.label }),
    onPress: () => handleMove(status),
  });
  const otherButtons =
    statuses.length > MAX_BUTTON_COUNT
      ? [{ label: t('common.more'), onPress: () => setIsMenuOpen(true) }]
      : otherStatuses.map(describeMove);

  return (
    <View>
      <ButtonGroup
        buttons={[
          ...otherButtons.map((button): ButtonProps => ({ ...button, variant: 'secondary' })),
          primaryStatus !== undefined && describeMove(primaryStatus),
        ]}
      />
      <ActionMenu
        isVisible={isMenuOpen}
        title={t('records.status')}
        actions={otherStatuses.map((status) => ({
          ...describeMove(status),
          icon: 'arrow-forward',
        }))}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}
