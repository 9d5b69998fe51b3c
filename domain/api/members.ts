import { z } from 'zod';

import { assignableRoleSchema, emailSchema, idSchema, localeSchema, roleSchema } from '../identity';

const projectRequestSchema = z.object({ projectId: idSchema });
const membershipRequestSchema = projectRequestSchema.extend({ membershipId: idSchema });
const emptySchema = z.object({});

const invitationSchema = z.object({
  projectId: idSchema,
  projectName: z.string(),
  ownerName: z.string(),
  role: roleSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const MEMBERS_API = {
  inviteMember: {
    request: projectRequestSchema.extend({
      email: emailSchema,
      role: assignableRoleSchema,
      /** The language of the mail; defaults to that of the caller's user document. */
      locale: localeSchema.optional(),
    }),
    response: emptySchema,
  },
  listInvitations: {
    request: emptySchema,
    response: z.object({ invitations: z.array(invitationSchema), isEmailVerified: z.boolean() }),
  },
  acceptInvitation: { request: projectRequestSchema, response: emptySchema },
  declineInvitation: { request: projectRequestSchema, response: emptySchema },
  setMemberRole: {
    request: membershipRequestSchema.extend({ role: assignableRoleSchema }),
    response: emptySchema,
  },
  revokeMembership: { request: membershipRequestSchema, response: emptySchema },
};
