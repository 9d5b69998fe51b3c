import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { API } from '@/domain/api';
import { assignableRoleSchema } from '@/domain/identity';
import { useAccount } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLanguage } from '@/hooks/useRuntime';
import { showToast } from '@/services/device/toast';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { layout } from '../common/layout';
import { EmailField } from '../form/IdentityFields';
import { SelectField } from '../form/SelectField';

export function InviteCard({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const { changeProject } = useAccount();
  const { language } = useLanguage();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(API.inviteMember.request),
    defaultValues: { projectId, email: '', role: 'editor' as const },
  });
  const { value: role, onChange: setRole } = useController({ control, name: 'role' }).field;

  const invite = useAsyncAction(
    handleSubmit(async (request) => {
      await changeProject('inviteMember', { ...request, locale: language });
      showToast('success', t('members.invited', { email: request.email }));
      reset({ ...request, email: '' });
    }),
    { hasInlineError: true }
  );

  return (
    <Card>
      <EmailField
        control={control}
        name="email"
        label={t('members.inviteByEmail')}
        autoComplete="off"
        returnKeyType="send"
        error={invite.errorMessage}
        onSubmitEditing={() => invite.run()}
      />
      <View style={layout.wrappingRow}>
        <View style={styles.column}>
          <SelectField
            isLabelHidden
            label={t('members.role')}
            options={assignableRoleSchema.options.map((value) => ({
              value,
              label: t(`roles.${value}`),
            }))}
            value={role}
            onChange={setRole}
          />
        </View>
        <Button
          label={t('members.sendInvite')}
          isLoading={invite.isRunning}
          onPress={invite.run}
          style={styles.column}
        />
      </View>
      <AppText variant="footnote" color="secondary">
        {t('members.visibility')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, minWidth: 140 } });
