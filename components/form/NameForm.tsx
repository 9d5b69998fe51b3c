import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { nameSchema } from '@/domain/identity';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { OnlineActionBar } from '../common/OnlineActionBar';
import { ScrollScreen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { NameField } from './IdentityFields';

interface NameFormProps {
  title: string;
  label: string;
  hint?: string;
  currentName: string;
  onSave: (name: string) => Promise<unknown>;
}

/** A screen that edits one name and goes back once it is saved. */
export function NameForm({ title, label, hint, currentName, onSave }: NameFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: currentName },
  });
  const markSaved = useDiscardGuard(formState.isDirty);
  const save = useAsyncAction(
    handleSubmit(async ({ name }) => {
      if (name !== currentName) await onSave(name);
      markSaved();
      navigation.goBack();
    })
  );

  return (
    <ScrollScreen
      background="surface"
      footer={
        <OnlineActionBar label={t('common.save')} isLoading={save.isRunning} onPress={save.run} />
      }
    >
      <ScreenHeader title={title} />
      <NameField
        control={control}
        name="name"
        label={label}
        hint={hint}
        autoFocus
        onSubmitEditing={() => save.run()}
      />
    </ScrollScreen>
  );
}
