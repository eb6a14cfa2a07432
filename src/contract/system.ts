import * as z from 'zod';
import { endpoint, Role } from './endpoint.ts';
import { Position } from './geo.ts';
import { DEFAULT_RETENTION_DAYS } from './privacy/retention.ts';
import { EsriSettings, FirebaseSettings, TwilioSettings } from './system/providers.ts';

export const Demo = z.object({
  accounts: z.array(z.object({ role: Role, displayName: z.string(), email: z.string(), password: z.string() })),
  pretendPosition: Position,
});
export type Demo = z.infer<typeof Demo>;

/** What the app needs to know about a deployment. It holds no secret. */
export const PublicSettings = z.object({
  canSendMail: z.boolean().default(true),
  termsUrl: z.string().optional(),
  /** An e-mail address or a web address. */
  supportContact: z.string().optional(),
  retentionDays: z.number().default(DEFAULT_RETENTION_DAYS),
  demo: Demo.optional(),
  firebase: FirebaseSettings.optional(),
  twilio: TwilioSettings.optional(),
  esri: EsriSettings.optional(),
  translator: z.object({ isOwn: z.boolean() }).optional(),
});
export type PublicSettings = z.infer<typeof PublicSettings>;

export const systemApi = {
  health: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Whether the server is running',
    access: 'public',
    reply: z.object({ status: z.literal('ok') }),
  }),
  ready: endpoint({
    method: 'GET',
    path: '/ready',
    summary: 'Whether the server can reach its database. It answers 503 if not, and with `strict` also when degraded',
    access: 'public',
    query: z.object({ strict: z.union([z.boolean(), z.stringbool()]).optional() }),
    reply: z.object({ status: z.enum(['ready', 'degraded']), overdueUrgentJobs: z.number().optional() }),
  }),
  settings: endpoint({
    method: 'GET',
    path: '/settings',
    summary: 'The public settings that the app starts from',
    access: 'public',
    reply: PublicSettings,
  }),
  openApi: endpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API as an OpenAPI 3.1 document',
    access: 'public',
    reply: z.record(z.string(), z.unknown()),
  }),
};
