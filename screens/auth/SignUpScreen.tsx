import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button } from '@/components/common/Button';
import { ErrorNotice } from '@/components/common/Notice';
import { EmailField, NameField, PasswordField } from '@/components/form/IdentityFields';
import { emailSchema, nameSchema } from '@/domain/identity';
import { MIN_PASSWORD_LENGTH } from '@/domain/limits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useRuntime, useSession } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { describeSignInError } from '@/services/i18n/messages';

const registrationSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH),
});

export function SignUpScreen({ route }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const { authService } = useRuntime();
  const { completeSignIn } = useSession();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: { name: '', email: route.params.email, password: '' },
  });

  const signUp = useAsyncAction(
    handleSubmit(async ({ name, email, password }) => {
      await authService.createAccount(email, password);
      await completeSignIn(name);
    }),
    { hasInlineError: true, describeFailure: describeSignInError }
  );

  const passwordRule = t('auth.passwordRule', { limit: MIN_PASSWORD_LENGTH });
  const nextKeyProps = { returnKeyType: 'next', submitBehavior: 'submit' } as const;
  return (
    <AuthLayout title={t('auth.signUpTitle')} message={t('auth.nameMessage')}>
      <NameField
        {...nextKeyProps}
        control={control}
        name="name"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => setFocus('email')}
      />
      <EmailField
        {...nextKeyProps}
        control={control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('auth.password')}
        hint={passwordRule}
        invalidMessage={passwordRule}
        autoComplete="new-password"
        onSubmitEditing={() => signUp.run()}
      />
      <ErrorNotice message={signUp.errorMessage} />
      <Button label={t('auth.createAccount')} isLoading={signUp.isRunning} onPress={signUp.run} />
    </AuthLayout>
  );
}
