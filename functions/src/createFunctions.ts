import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '@/domain/api/deployment';

import { requestAccountDeletion } from './auth/accountDeletion';
import { redeemMagicLink, sendMagicLink } from './auth/magicLink';
import { sendMagicLinkPage } from './auth/magicLinkPage';
import { ensureUserDocument, propagateDisplayName } from './auth/profile';
import { CallableFactory } from './core/callable';
import type { ServerContext } from './core/context';
import { designProject } from './design/designProject';
import { exportData } from './export/exportData';
import { parseWorkbook } from './import/parseWorkbook';
import { acceptInvitation, declineInvitation, listInvitations } from './members/invitations';
import { inviteMember } from './members/inviteMember';
import { revokeMembership, setMemberRole } from './members/memberships';
import { createProject } from './projects/createProject';
import { deleteProject, restoreProject } from './projects/deletion';
import { saveDraft, undoDraft } from './projects/drafts';
import { publishProject } from './projects/publishProject';
import { purgeExpiredData } from './purge/purgeExpiredData';
import { pullChanges } from './sync/pullChanges';
import { pushOutbox } from './sync/pushOutbox';
import { uploadPhoto } from './sync/uploadPhoto';

interface FunctionDependencies extends Pick<ServerContext, 'getDesignModel' | 'getMailer'> {
  /** The names of the secrets that each getter reads. */
  secrets: { designModel: string[]; mailer: string[] };
  /** The URL that the magic link page opens, without its `code` parameter. */
  signInUrl: string;
}

/** Defines every Cloud Function of Stepwell, keyed by its deployed name. */
export function createFunctions({
  getDesignModel,
  getMailer,
  secrets,
  signInUrl,
}: FunctionDependencies): Record<string, unknown> {
  const app = initializeApp();
  const firestore = getFirestore(app);
  firestore.settings({ ignoreUndefinedProperties: true });
  const context: ServerContext = {
    firestore,
    auth: getAuth(app),
    getNow: () => new Date(),
    getDesignModel,
    getMailer,
  };

  const defaults = { region: FUNCTIONS_REGION, memory: '512MiB' } as const;
  const syncOptions = { memory: '1GiB', concurrency: 16 } as const;
  const fileOptions = { memory: '2GiB', concurrency: 1 } as const;
  const factory = new CallableFactory(context, defaults);

  return {
    pushOutbox: factory.createAuthenticated('pushOutbox', pushOutbox, syncOptions),
    pullChanges: factory.createAuthenticated('pullChanges', pullChanges, syncOptions),
    uploadPhoto: factory.createAuthenticated('uploadPhoto', uploadPhoto, syncOptions),

    designProject: factory.createAuthenticated('designProject', designProject, {
      secrets: secrets.designModel,
    }),
    createProject: factory.createAuthenticated('createProject', createProject),
    saveDraft: factory.createAuthenticated('saveDraft', saveDraft),
    undoDraft: factory.createAuthenticated('undoDraft', undoDraft),
    publishProject: factory.createAuthenticated('publishProject', publishProject),
    deleteProject: factory.createAuthenticated('deleteProject', deleteProject),
    restoreProject: factory.createAuthenticated('restoreProject', restoreProject),
    parseWorkbook: factory.createAuthenticated(
      'parseWorkbook',
      (_context, request) => parseWorkbook(request),
      fileOptions
    ),

    inviteMember: factory.createAuthenticated('inviteMember', inviteMember, {
      secrets: secrets.mailer,
    }),
    listInvitations: factory.createAuthenticated('listInvitations', listInvitations),
    acceptInvitation: factory.createAuthenticated('acceptInvitation', acceptInvitation),
    declineInvitation: factory.createAuthenticated('declineInvitation', declineInvitation),
    setMemberRole: factory.createAuthenticated('setMemberRole', setMemberRole),
    revokeMembership: factory.createAuthenticated('revokeMembership', revokeMembership),

    ensureUserDocument: factory.createAuthenticated('ensureUserDocument', ensureUserDocument),
    exportData: factory.createAuthenticated('exportData', exportData, fileOptions),
    requestAccountDeletion: factory.createAuthenticated(
      'requestAccountDeletion',
      requestAccountDeletion
    ),
    sendMagicLink: factory.createPublic('sendMagicLink', sendMagicLink, {
      secrets: secrets.mailer,
    }),
    redeemMagicLink: factory.createPublic('redeemMagicLink', redeemMagicLink),

    renderMagicLinkPage: onRequest(defaults, (request, response) =>
      sendMagicLinkPage(request, response, signInUrl)
    ),
    propagateDisplayName: onDocumentUpdated(
      { ...defaults, document: 'users/{userId}' },
      ({ params }) => propagateDisplayName(context, params.userId)
    ),
    purgeExpiredData: onSchedule(
      { ...defaults, schedule: 'every day 03:00', timeoutSeconds: 1800 },
      () => purgeExpiredData(context)
    ),
  };
}
