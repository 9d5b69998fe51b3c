import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button } from '@/components/common/Button';
import { NameField } from '@/components/form/IdentityFields';
import { nameSchema } from '@/domain/identity';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useRuntime';

/** Asks an account that a magic link created for its name. */
export function EnterNameScreen(): ReactElement {
  const { t } = useTranslation();
  const { setDisplayName, signOut } = useSession();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: '' },
  });
  const save = useAsyncAction(handleSubmit(({ name }) => setDisplayName(name)));
  const leave = useAsyncAction(() => signOut({ keepUnsyncedWork: true }));

  return (
    <AuthLayout title={t('auth.nameTitle')} message={t('auth.nameMessage')} hasHeader={false}>
      <NameField
        control={control}
        name="name"
        label={t('auth.name')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => save.run()}
      />
      <Button label={t('common.continue')} isLoading={save.isRunning} onPress={save.run} />
      <Button variant="plain" label={t('settings.signOut')} onPress={leave.run} />
    </AuthLayout>
  );
}
