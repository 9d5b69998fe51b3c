import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { layout } from '@/components/common/layout';
import { ErrorNotice } from '@/components/common/Notice';
import { TextButton } from '@/components/common/TextButton';
import { EmailField, PasswordField } from '@/components/form/IdentityFields';
import { emailSchema } from '@/domain/identity';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRuntime, useSession } from '@/hooks/useRuntime';
import { type MailPurpose, useSendAuthMail } from '@/hooks/useSendAuthMail';
import type { ScreenProps } from '@/navigation/routes';
import { describeError, describeSignInError } from '@/services/i18n/messages';

const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(1) });

/** Signs in, or renews the expired session of the user whose data is open. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { authService } = useRuntime();
  const { user, completeSignIn } = useSession();
  const sendAuthMail = useSendAuthMail();
  const { control, handleSubmit, trigger, getValues, setFocus } = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: user?.email ?? '', password: '' },
  });
  const describeFailure = user ? describeError : describeSignInError;

  const signIn = useAsyncAction(
    handleSubmit(async ({ email, password }) => {
      await authService.signInWithPassword(email, password);
      await completeSignIn();
      if (user?.email === email) navigation.goBack();
    }),
    { hasInlineError: true, describeFailure }
  );

  async function requestMail(purpose: MailPurpose): Promise<void> {
    if (!(await trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.parse(getValues('email'));
    await sendAuthMail(purpose, email);
    navigation.navigate('CheckEmail', { email, purpose });
  }
  const sendLink = useAsyncAction(() => requestMail('signIn'), { describeFailure });
  const resetPassword = useAsyncAction(() => requestMail('passwordReset'));

  return (
    <AuthLayout
      title={t(user ? 'auth.againTitle' : 'auth.welcomeTitle')}
      message={t(user ? 'auth.againMessage' : 'auth.welcomeMessage')}
      hasHeader={user !== null}
    >
      <EmailField
        control={control}
        name="email"
        label={t('auth.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        labelAction={<TextButton label={t('auth.forgot')} onPress={resetPassword.run} />}
        invalidMessage={t('auth.missingPassword')}
        autoComplete="current-password"
        onSubmitEditing={() => signIn.run()}
      />
      <ErrorNotice message={signIn.errorMessage} />
      <Button label={t('auth.signIn')} isLoading={signIn.isRunning} onPress={signIn.run} />
      <Button
        variant="secondary"
        icon="mail-outline"
        label={t('auth.sendLink')}
        isLoading={sendLink.isRunning}
        onPress={sendLink.run}
      />
      {!user && (
        <View style={[layout.wrappingRow, styles.footer]}>
          <AppText variant="callout" color="secondary">
            {t('auth.newHere')}
          </AppText>
          <TextButton
            variant="callout"
            label={t('auth.createAnAccount')}
            onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
          />
        </View>
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 'auto', justifyContent: 'center', columnGap: 5, paddingVertical: 12 },
});
