import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';
import { IconIllustration } from '../common/Illustrations';
import { ScrollScreen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

/** Replaces a screen whose project was deleted, or from which the user was removed. */
export function UnavailableProject(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      <ScreenHeader title="" />
      <EmptyState
        illustration={<IconIllustration icon="lock-closed" color="gray" />}
        title={t('project.unavailableTitle')}
        message={t('project.unavailableMessage')}
        action={{
          label: t('project.backToProjects'),
          onPress: () => navigation.dispatch(StackActions.popToTop()),
        }}
      />
    </ScrollScreen>
  );
}
