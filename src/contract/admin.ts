import * as z from 'zod';
import { User } from './account.ts';
import { ChatCategory } from './chat.ts';
import { ById, Cursor, endpoint, Id, Paged, pageOf, queryNumber, Role, Timestamp } from './endpoint.ts';
import { msg } from './language/words.ts';
import { City, CountryCode, Region } from './regions.ts';
import { requiredText, textUpTo } from './values/text.ts';

const MAX_REPORT_DAYS = 90;

export const QueueDuty = z.object({
  regionId: Id,
  category: ChatCategory,
  waiting: z.number(),
  staff: z.array(z.object({ id: Id, displayName: z.string(), endsAt: Timestamp })),
});
export type QueueDuty = z.infer<typeof QueueDuty>;

export const StaffChanges = z
  .object({
    role: Role,
    dutyRegionId: Id.nullable(),
    admin: z.boolean(),
    /** An administrator can end a shift. Only its holder can start one. */
    available: z.literal(false),
  })
  .partial();
export type StaffChanges = z.infer<typeof StaffChanges>;

const Waits = z.object({ chats: z.number(), medianWaitMs: z.number().nullable(), uncoveredMs: z.number() });

/** Days and hours are those of the region's time zone. */
export const ServiceReport = Waits.extend({
  /** Closed or still waiting without ever being accepted. */
  unanswered: z.number(),
  /** How many chats were rated 1, 2, 3, 4 and 5. */
  ratings: z.array(z.number()),
  days: z.array(Waits.extend({ day: z.iso.date() })),
  /** For each of the 24 hours of the day, the share of it with nobody on duty, from 0 to 1. */
  uncoveredByHour: z.array(z.number()),
});
export type ServiceReport = z.infer<typeof ServiceReport>;

export const AuditEntry = z.object({
  id: Id,
  at: Timestamp,
  action: z.string(),
  summary: z.string(),
  /** Null for the server itself and for the command line. */
  actorName: z.string().nullable(),
  userName: z.string().nullable(),
  regionId: Id.nullable(),
});
export type AuditEntry = z.infer<typeof AuditEntry>;

export const adminApi = {
  duty: endpoint({
    method: 'GET',
    path: '/admin/duty',
    summary: 'List who is on duty and how many wait, for every queue',
    access: 'admin',
    reply: pageOf(QueueDuty),
  }),
  staff: endpoint({
    method: 'GET',
    path: '/admin/staff',
    summary: 'List staff and administrators, or find any account by its whole e-mail address',
    access: 'admin',
    query: z.object({ email: textUpTo(254).toLowerCase().optional(), cursor: Cursor }),
    reply: pageOf(User),
  }),
  changeStaff: endpoint({
    method: 'PATCH',
    path: '/admin/staff/:id',
    summary: 'Change an account’s role, duty region or administration, or end its shift',
    access: 'admin',
    params: ById,
    body: StaffChanges,
    reply: User,
  }),
  addRegion: endpoint({
    method: 'POST',
    path: '/admin/regions',
    summary: 'Serve a city, as found by the city search',
    access: 'admin',
    body: City.extend({ name: requiredText(100, msg('Give the name of a city.')), countryCode: CountryCode }),
    reply: Region,
  }),
  report: endpoint({
    method: 'GET',
    path: '/admin/regions/:id/report',
    summary: 'Report one queue’s waiting times, ratings and uncovered hours',
    access: 'admin',
    params: ById,
    query: z.object({ category: ChatCategory, days: queryNumber(z.number().int().min(1).max(MAX_REPORT_DAYS)) }),
    reply: ServiceReport,
  }),
  auditLog: endpoint({
    method: 'GET',
    path: '/admin/audit-log',
    summary: 'List what staff and administrators did, newest first',
    access: 'admin',
    query: Paged,
    reply: pageOf(AuditEntry),
  }),
};
