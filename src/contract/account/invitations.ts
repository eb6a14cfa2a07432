import * as z from 'zod';
import { isStaff, LinkToken, ROLE_NAMES, User } from '../account.ts';
import { ById, endpoint, Id, NoReply, pageOf, Role, Timestamp } from '../endpoint.ts';
import { msg, t } from '../language/words.ts';
import { Problem } from '../problem.ts';
import { textUpTo } from '../values/text.ts';

export const INVITATION_DAYS = 7;

export const NewInvitation = z
  .object({
    role: Role,
    dutyRegionId: Id.nullable().default(null),
    admin: z.boolean().default(false),
    /** Reminds administrators whom it is for. */
    note: textUpTo(60).default(''),
  })
  .refine((appointment) => isStaff(appointment) || appointment.admin, {
    path: ['role'],
    error: msg('Choose a staff role, or make them an administrator.'),
  })
  .refine((appointment) => !isStaff(appointment) || appointment.dutyRegionId, {
    path: ['dutyRegionId'],
    error: msg('Choose a duty region.'),
  });
export type NewInvitation = z.infer<typeof NewInvitation>;

export const Invitation = User.pick({ id: true, role: true, dutyRegionId: true, admin: true }).extend({
  regionName: z.string().nullable(),
  note: z.string(),
  expiresAt: Timestamp,
});
export type Invitation = z.infer<typeof Invitation>;

/** The link is given once. The server keeps only a hash of it. */
export const IssuedInvitation = Invitation.extend({ url: z.string() });
export type IssuedInvitation = z.infer<typeof IssuedInvitation>;

/** What the holder of the link is shown. Once it is accepted, only the one who accepted it is. */
export const InvitationOffer = Invitation.omit({ id: true, note: true }).extend({ isAccepted: z.boolean() });
export type InvitationOffer = z.infer<typeof InvitationOffer>;

/** Such as "Medical expert in Porto". */
export function describePost({ role, regionName, admin }: Pick<Invitation, 'role' | 'regionName' | 'admin'>): string {
  if (!isStaff({ role })) return t('Administrator');
  const post = { role: ROLE_NAMES[role](), city: regionName ?? '' };
  return admin ? t('{role} in {city}, and administrator', post) : t('{role} in {city}', post);
}

export function invitationGone(): Problem {
  return new Problem(
    400,
    'link_expired',
    msg('This invitation has expired, or was used or withdrawn. Ask for a new one.'),
  );
}

const WithToken = z.object({ token: LinkToken });

export const invitationsApi = {
  issue: endpoint({
    method: 'POST',
    path: '/admin/invitations',
    summary: 'Make a link with which one person can join the staff',
    access: 'admin',
    body: NewInvitation,
    reply: IssuedInvitation,
  }),
  list: endpoint({
    method: 'GET',
    path: '/admin/invitations',
    summary: 'List the invitations that can still be accepted, newest first',
    access: 'admin',
    reply: pageOf(Invitation),
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/admin/invitations/:id',
    summary: 'Withdraw an invitation that has not been accepted',
    access: 'admin',
    params: ById,
    reply: NoReply,
  }),
  check: endpoint({
    method: 'POST',
    path: '/invitations/check',
    summary: 'Tell what an invitation offers, if it still works',
    access: 'optional',
    body: WithToken,
    reply: InvitationOffer,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/invitations/accept',
    summary: 'Take the role that an invitation offers',
    access: 'user',
    body: WithToken,
    reply: User,
  }),
};
