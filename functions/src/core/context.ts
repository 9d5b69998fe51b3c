import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { DesignModel } from '../design/designModel';
import type { Mailer } from '../mail/mailer';

/** What a handler needs from its environment. The getters may read secrets. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  getNow: () => Date;
  getDesignModel: () => DesignModel;
  getMailer: () => Mailer;
}

/** The context of a request whose session has been verified. */
export interface CallerContext extends ServerContext {
  userId: string;
}

/** The context of a request that needs no session. */
export interface PublicContext extends ServerContext {
  userId: string | null;
  ipAddress: string;
}
