import * as z from 'zod';
import { SetupError } from './setup-error.ts';

export const Port = z.coerce.number('must be a port number').int().min(0).max(65_535, 'must be at most 65535');
const count = z.coerce.number('must be a number').int('must be a whole number');
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an address such as https://travel.example.org' });
const origin = webAddress.transform((address) => new URL(address).origin);

const Environment = z
  .object({
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: Port.default(8080),
    PUBLIC_URL: origin.optional(),
    TRUSTED_PROXIES: count.min(0, 'must not be negative').default(0),
    RATE_LIMIT_PER_MINUTE: count.min(1, 'must be at least 1').default(1200),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    SHIFT_HOURS: count.min(1, 'must be at least 1').max(168, 'must be at most 168').default(8),
    PUSH_SERVICE_URL: origin.optional(),
    TERMS_URL: webAddress.optional(),
    SUPPORT_CONTACT: z.union([z.email(), webAddress], 'must be an e-mail address or a web address').optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
    MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  })
  .superRefine((settings, check) => {
    const needs = (given: keyof typeof settings, needed: (keyof typeof settings)[]): void => {
      const missing = settings[given] === undefined ? undefined : needed.find((name) => settings[name] === undefined);
      if (missing) check.addIssue({ code: 'custom', path: [missing], message: `is needed when ${given} is set` });
    };
    needs('SMTP_URL', ['MAIL_FROM', 'PUBLIC_URL']);
  });

export type Settings = z.infer<typeof Environment>;

/** An empty variable counts as unset. No error quotes a value, since it may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const result = Environment.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new SetupError(`Bad setting: ${faults.join('; ')}.`);
}
