import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { MAGIC_LINK_LIFETIME_MINUTES } from '@/domain/limits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSendAuthMail } from '@/hooks/useSendAuthMail';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/services/device/toast';

export function CheckEmailScreen({ route }: ScreenProps<'CheckEmail'>): ReactElement {
  const { t } = useTranslation();
  const { email, purpose } = route.params;
  const sendAuthMail = useSendAuthMail();
  const resend = useAsyncAction(async () => {
    await sendAuthMail(purpose, email);
    showToast('success', t('magicLink.resent'));
  });

  return (
    <AuthLayout
      icon={<IconTile icon="mail-unread" color="blue" size={64} />}
      title={t('magicLink.checkTitle')}
      message={t(`magicLink.${purpose}Sent`, { email, minutes: MAGIC_LINK_LIFETIME_MINUTES })}
    >
      <Button
        variant="secondary"
        label={t('magicLink.resend')}
        isLoading={resend.isRunning}
        onPress={resend.run}
      />
      <AppText variant="caption" color="secondary" align="center">
        {t('magicLink.spamHint')}
      </AppText>
    </AuthLayout>
  );
}
