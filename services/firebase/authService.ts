import {
  type Auth,
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { getErrorReason } from '@/domain/errors';
import type { Locale } from '@/domain/identity';

import { runRequest } from './request';

/** Firebase Authentication, with timeouts and `AppError` reasons. */
export class AuthService {
  constructor(private readonly auth: Auth) {}

  async signInWithPassword(email: string, password: string): Promise<void> {
    await runRequest(() => signInWithEmailAndPassword(this.auth, email, password));
  }

  async signInWithToken(customToken: string): Promise<void> {
    await runRequest(() => signInWithCustomToken(this.auth, customToken));
  }

  async createAccount(email: string, password: string): Promise<void> {
    // A retry after a later step of sign-up failed finds the account already created.
    if (this.auth.currentUser?.email === email) return this.signInWithPassword(email, password);
    await runRequest(() => createUserWithEmailAndPassword(this.auth, email, password));
  }

  /** Succeeds for an unknown address too, so that the screen cannot reveal who has an account. */
  async sendPasswordReset(email: string, locale: Locale): Promise<void> {
    this.auth.languageCode = locale;
    try {
      await runRequest(() => sendPasswordResetEmail(this.auth, email));
    } catch (error) {
      if (getErrorReason(error) !== 'wrong-credentials') throw error;
    }
  }

  signOut(): Promise<void> {
    return signOut(this.auth);
  }
}
