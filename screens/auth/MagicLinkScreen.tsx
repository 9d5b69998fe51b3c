import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { z } from 'zod';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/Notice';
import { EmailField } from '@/components/form/IdentityFields';
import { emailSchema } from '@/domain/identity';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRuntime, useSession } from '@/hooks/useRuntime';
import { useSendAuthMail } from '@/hooks/useSendAuthMail';
import type { ScreenProps } from '@/navigation/routes';

const formSchema = z.object({ email: emailSchema });

/** Redeems a sign-in link. It asks for the address if this device did not request the link. */
export function MagicLinkScreen({ navigation, route }: ScreenProps<'MagicLink'>): ReactElement {
  const { t } = useTranslation();
  const { code } = route.params;
  const { magicLinks, device } = useRuntime();
  const { user, completeSignIn } = useSession();
  const sendAuthMail = useSendAuthMail();
  const [needsAddress, setNeedsAddress] = useState(false);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: user?.email ?? '' },
  });

  const redeem = useAsyncAction(
    handleSubmit(async ({ email }) => {
      const { isPasswordReplaced } = await magicLinks.redeemLink(email, code);
      if (isPasswordReplaced) {
        void device.showConfirmation({
          title: t('magicLink.passwordReplacedTitle'),
          message: t('magicLink.passwordReplacedMessage'),
          cancelLabel: t('common.ok'),
          actions: [],
        });
      }
      await completeSignIn();
      if (user?.email === email) navigation.popToTop();
    }),
    { hasInlineError: true }
  );

  const sendNewLink = useAsyncAction(
    handleSubmit(async ({ email }) => {
      await sendAuthMail('signIn', email);
      navigation.replace('CheckEmail', { email, purpose: 'signIn' });
    })
  );

  const handleRequestedEmail = useEffectEvent((email: string | undefined) => {
    if (email === undefined) return setNeedsAddress(true);
    setValue('email', email);
    redeem.run();
  });
  useEffect(
    () =>
      void magicLinks
        .readState()
        .then(({ requestedEmail }) => handleRequestedEmail(requestedEmail)),
    [magicLinks, code]
  );

  const { errorMessage } = redeem;
  if (!needsAddress && errorMessage === undefined) {
    return (
      <AuthLayout title={t('magicLink.signingIn')} message={t('magicLink.oneMoment')}>
        <ActivityIndicator size="large" />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title={t(errorMessage ? 'magicLink.failedTitle' : 'magicLink.confirmTitle')}
      message={t(errorMessage ? 'magicLink.failedMessage' : 'magicLink.confirmMessage')}
    >
      <ErrorNotice message={errorMessage} />
      <EmailField
        control={control}
        name="email"
        label={t('auth.email')}
        returnKeyType="go"
        onSubmitEditing={() => redeem.run()}
      />
      {errorMessage !== undefined && (
        <Button
          label={t('magicLink.resend')}
          isLoading={sendNewLink.isRunning}
          onPress={sendNewLink.run}
        />
      )}
      <Button
        variant={errorMessage ? 'secondary' : 'primary'}
        label={t(errorMessage ? 'common.tryAgain' : 'auth.signIn')}
        isLoading={redeem.isRunning}
        onPress={redeem.run}
      />
    </AuthLayout>
  );
}
