import * as z from 'zod';
import type { ChatCategory } from './chat.ts';
import { ById, endpoint, Id, NoReply, Paged, pageOf, Timestamp } from './endpoint.ts';
import { Post } from './feed.ts';
import { msg } from './language/words.ts';
import { eventKind } from './realtime.ts';
import { requiredText } from './values/text.ts';

export const REPORTS_TO_HIDE = 3;
/** How many of the other side's latest messages go with the report of a local chat. */
export const QUOTED_MESSAGES = 10;

/** A roadside chat can be about an injury too. Quotes would show that to editors, and outlive the writer's account. */
export function isQuotedInReports(category: ChatCategory): boolean {
  return category === 'local';
}

const Reason = requiredText(400, msg('Say what is wrong.'));
export const WithReason = z.object({ reason: Reason });
export const Decision = z.enum(['kept', 'removed']);
export type Decision = z.infer<typeof Decision>;

export const Report = z.object({
  id: Id,
  postId: Id,
  reporterId: Id,
  reason: z.string(),
  status: z.enum(['open', 'kept', 'removed']),
});
export type Report = z.infer<typeof Report>;

/** A report as an editor sees it: what the post held at the time, and not who sent it. */
const OpenReport = Post.pick({ text: true, photoUrl: true, photoAlt: true, placeName: true }).extend({
  id: Id,
  reason: z.string(),
  createdAt: Timestamp,
});
export const ReportedPost = Post.extend({
  reports: z.array(OpenReport),
  authorSuspended: z.boolean(),
  /** By its author, so only the reports still hold what it said. */
  deleted: z.boolean(),
});
export type ReportedPost = z.infer<typeof ReportedPost>;

export const UserReport = z.object({
  id: Id,
  userId: Id,
  regionId: Id,
  userName: z.string(),
  userSuspended: z.boolean(),
  about: z.enum(['user', 'chat']),
  reason: z.string(),
  quotes: z.array(z.string()),
  createdAt: Timestamp,
});
export type UserReport = z.infer<typeof UserReport>;

const Person = z.object({ id: Id, displayName: z.string() });

/** Sent to a region's moderators. */
export const reportsChanged = eventKind('reports', z.null());

/** Editors moderate their duty region, and administrators each region that has no editor. */
const MODERATORS = ['editor', 'admin'] as const;

export const safetyApi = {
  reportPost: endpoint({
    method: 'POST',
    path: '/posts/:id/reports',
    summary: 'Report a post; each user counts once',
    access: 'user',
    params: ById,
    body: WithReason,
    reply: Report,
  }),
  reportedPosts: endpoint({
    method: 'GET',
    path: '/reported-posts',
    summary: 'List the posts with open reports: hidden ones first, then the oldest',
    access: MODERATORS,
    query: Paged,
    reply: pageOf(ReportedPost),
  }),
  review: endpoint({
    method: 'PUT',
    path: '/posts/:id/review',
    summary: 'Keep or remove a reported post. For a deleted one, either closes its reports',
    access: MODERATORS,
    params: ById,
    body: z.object({ decision: Decision }),
    reply: Post,
  }),
  reportUser: endpoint({
    method: 'POST',
    path: '/users/:id/reports',
    summary: 'Report a user to the editors of one’s current region',
    access: 'user',
    params: ById,
    body: WithReason,
    reply: NoReply,
  }),
  reportChat: endpoint({
    method: 'POST',
    path: '/conversations/:id/reports',
    summary: 'Report the other side of a chat, quoting their latest messages if it is for local advice',
    access: 'user',
    params: ById,
    body: WithReason,
    reply: NoReply,
  }),
  userReports: endpoint({
    method: 'GET',
    path: '/user-reports',
    summary: 'List the reports of users and chats, oldest first',
    access: MODERATORS,
    query: Paged,
    reply: pageOf(UserReport),
  }),
  dismissUserReport: endpoint({
    method: 'DELETE',
    path: '/user-reports/:id',
    summary: 'Finish with a report of a user or a chat, which erases it',
    access: MODERATORS,
    params: ById,
    reply: NoReply,
  }),
  suspend: endpoint({
    method: 'PUT',
    path: '/users/:id/suspension',
    summary: 'Suspend a user who was reported in the moderator’s regions from the feed and local advice',
    access: MODERATORS,
    params: ById,
    body: WithReason,
    reply: NoReply,
  }),
  reinstate: endpoint({
    method: 'DELETE',
    path: '/users/:id/suspension',
    summary: 'End a suspension that was made in the moderator’s regions',
    access: MODERATORS,
    params: ById,
    reply: NoReply,
  }),
  suspended: endpoint({
    method: 'GET',
    path: '/suspensions',
    summary: 'List the users who were suspended in the moderator’s regions',
    access: MODERATORS,
    query: Paged,
    reply: pageOf(Person.extend({ reason: z.string() })),
  }),
  block: endpoint({
    method: 'PUT',
    path: '/me/blocks/:id',
    summary: 'Block a user in the feed and in local advice',
    access: 'user',
    params: ById,
    reply: NoReply,
  }),
  unblock: endpoint({
    method: 'DELETE',
    path: '/me/blocks/:id',
    summary: 'Unblock a user',
    access: 'user',
    params: ById,
    reply: NoReply,
  }),
  blocked: endpoint({
    method: 'GET',
    path: '/me/blocks',
    summary: 'List the users whom one has blocked',
    access: 'user',
    query: Paged,
    reply: pageOf(Person),
  }),
};
