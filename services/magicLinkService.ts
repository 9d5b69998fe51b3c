import type { CallApi, PublicApiName } from '@/domain/api';
import type { Locale } from '@/domain/identity';
import type { KeyValueStorage } from '@/sync/ports';
import { readJson, writeJson } from '@/sync/storage/json';
import { getDeviceKey } from '@/sync/storage/keys';

import type { AuthService } from './firebase/authService';

interface MagicLinkState {
  /** The address for which this device requested a link. The link itself does not contain it. */
  requestedEmail?: string;
  /** Android delivers the launch URL again when the app is reopened from recent apps. */
  redeemedCode?: string;
}

/** Requests and redeems sign-in links, and remembers the request across a restart. */
export class MagicLinkService {
  private readonly storageKey = getDeviceKey('magicLink');

  constructor(
    private readonly callApi: CallApi<PublicApiName>,
    private readonly authService: AuthService,
    private readonly storage: KeyValueStorage
  ) {}

  async readState(): Promise<MagicLinkState> {
    return (await readJson<MagicLinkState>(this.storage, this.storageKey)) ?? {};
  }

  async sendLink(email: string, locale: Locale): Promise<void> {
    await writeJson(this.storage, this.storageKey, {
      ...(await this.readState()),
      requestedEmail: email,
    });
    await this.callApi('sendMagicLink', { email, locale });
  }

  /** Signs in to Firebase with the code of a link. It does nothing if that has already succeeded. */
  async redeemLink(email: string, code: string): Promise<{ isPasswordReplaced: boolean }> {
    if ((await this.readState()).redeemedCode === code) return { isPasswordReplaced: false };
    const { customToken, isPasswordReplaced } = await this.callApi('redeemMagicLink', {
      email,
      code,
    });
    await this.authService.signInWithToken(customToken);
    await writeJson(this.storage, this.storageKey, { redeemedCode: code });
    return { isPasswordReplaced };
  }
}
