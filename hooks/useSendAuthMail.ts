import { useLanguage, useRuntime } from './useRuntime';

export type MailPurpose = 'signIn' | 'passwordReset';

/** Returns a function that mails a magic link or a password reset link in the user's language. */
export function useSendAuthMail(): (purpose: MailPurpose, email: string) => Promise<void> {
  const { authService, magicLinks } = useRuntime();
  const { language } = useLanguage();
  return (purpose, email) =>
    purpose === 'signIn'
      ? magicLinks.sendLink(email, language)
      : authService.sendPasswordReset(email, language);
}
