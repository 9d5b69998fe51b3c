import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NameForm } from '@/components/form/NameForm';
import { useSession } from '@/hooks/useRuntime';

export function EditNameScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, setDisplayName } = useSession();
  return (
    <NameForm
      title={t('settings.profile')}
      label={t('auth.name')}
      hint={t('auth.nameMessage')}
      currentName={user?.displayName ?? ''}
      onSave={setDisplayName}
    />
  );
}
