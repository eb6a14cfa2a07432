import * as z from 'zod';
import { DEFAULT_RETENTION_DAYS } from '../contract/privacy/retention.ts';
import { SetupError } from './setup-error.ts';

const Port = z.coerce.number('must be a port number').int().min(0).max(65_535, 'must be at most 65535');
const count = z.coerce.number('must be a number').int('must be a whole number');
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an address such as https://travel.example.org' });
const origin = webAddress.transform((address) => new URL(address).origin);
const twilioSid = (prefix: string): z.ZodOptional<z.ZodString> =>
  z
    .string()
    .regex(new RegExp(`^${prefix}[0-9a-f]{32}$`, 'i'), `must be ${prefix} and 32 letters and digits`)
    .optional();
const TWILIO_KEYS = ['TWILIO_ACCOUNT_SID', 'TWILIO_API_KEY', 'TWILIO_API_SECRET', 'TWILIO_SERVICE_SID'] as const;
const S3_KEYS = ['S3_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;
const TRANSLATOR_NEEDS = {
  libretranslate: ['TRANSLATOR_URL'],
  deepl: ['TRANSLATOR_KEY'],
  openai: ['TRANSLATOR_URL', 'TRANSLATOR_MODEL'],
} as const;

const Environment = z
  .object({
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// address' }).optional(),
    S3_URL: webAddress.refine((address) => !/[?#@]/.test(address), 'must be the address of a bucket alone').optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    METRICS_TOKEN: z
      .string()
      .regex(/^[!-~]{16,}$/, 'must be at least 16 letters, digits or signs')
      .optional(),
    RETENTION_DAYS: count
      .min(1, 'must be at least 1')
      .max(36_500, 'must be at most 36500')
      .default(DEFAULT_RETENTION_DAYS),
    HOST: z.string().default('127.0.0.1'),
    PORT: Port.default(8080),
    PUBLIC_URL: origin.optional(),
    TRUSTED_PROXIES: count.min(0, 'must not be negative').default(0),
    RATE_LIMIT_PER_MINUTE: count.min(1, 'must be at least 1').default(1200),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    SHIFT_HOURS: count.min(1, 'must be at least 1').max(168, 'must be at most 168').default(8),
    OVERPASS_URL: webAddress.default('https://overpass-api.de/api/interpreter'),
    PUSH_SERVICE_URL: origin.optional(),
    FCM_KEY_FILE: z.string().optional(),
    ANDROID_APP_ID: z
      .string()
      .regex(/^\w+(\.\w+)+$/, 'must be an application id, such as org.example.travel')
      .optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .transform((list) => list.toUpperCase().split(/[\s,]+/))
      .refine((all) => all.every((each) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(each)), 'must be SHA-256 fingerprints')
      .optional(),
    APPLE_APP_ID: z
      .string()
      .regex(/^[\dA-Z]{10}\.[\w.-]+$/, 'must be a team id, a dot and a bundle id')
      .optional(),
    TERMS_URL: webAddress.optional(),
    SUPPORT_CONTACT: z.union([z.email(), webAddress], 'must be an e-mail address or a web address').optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
    MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
    FIREBASE_PROJECT_ID: z
      .string()
      .regex(/^[\w.:-]+$/, 'must be a project id, such as my-travel-app')
      .optional(),
    FIREBASE_API_KEY: z
      .string()
      .regex(/^[\w-]+$/, 'must be the project’s web API key')
      .optional(),
    GOOGLE_APPLICATION_CREDENTIALS: z.string().optional(),
    FIREBASE_AUTH_EMULATOR_HOST: z
      .string()
      .regex(/^[^/\s]+:\d+$/, 'must be a host and port')
      .optional(),
    TWILIO_ACCOUNT_SID: twilioSid('AC'),
    TWILIO_API_KEY: twilioSid('SK'),
    TWILIO_API_SECRET: z.string().optional(),
    TWILIO_SERVICE_SID: twilioSid('IS'),
    TWILIO_REST_URL: origin.default('https://conversations.twilio.com'),
    TWILIO_SOCKET_URL: z
      .url({ protocol: /^wss?$/, error: 'must be a wss:// address' })
      .default('wss://tsock.us1.twilio.com/v3/wsconnect'),
    ESRI_API_KEY: z.string().optional(),
    ESRI_URL: origin.default('https://static-map-tiles-api.arcgis.com'),
    NOMINATIM_URL: webAddress.optional(),
    NOMINATIM_CONTACT: z
      .string()
      .regex(/^(?=.*(@|:\/\/))[ -~]+$/, 'must be an e-mail or web address, in ASCII')
      .optional(),
    TRANSLATOR: z.enum(['libretranslate', 'deepl', 'openai'], 'must be libretranslate, deepl or openai').optional(),
    TRANSLATOR_URL: webAddress.refine((address) => !/[?#@]/.test(address), 'must hold no password or query').optional(),
    TRANSLATOR_KEY: z
      .string()
      .regex(/^[!-~]+$/, 'must be letters, digits and signs')
      .optional(),
    TRANSLATOR_MODEL: z.string().optional(),
    TRANSLATOR_IS_OWN: z.stringbool('must be true or false').optional(),
    TRANSLATOR_DAILY_CHARACTERS: count
      .min(2000, 'must be at least 2000')
      .max(100_000_000, 'must be at most 100000000')
      .default(50_000),
  })
  .superRefine((settings, check) => {
    const needs = (given: keyof typeof settings, needed: (keyof typeof settings)[]): void => {
      const missing = settings[given] === undefined ? undefined : needed.find((name) => settings[name] === undefined);
      if (missing) check.addIssue({ code: 'custom', path: [missing], message: `is needed when ${given} is set` });
    };
    needs('FIREBASE_PROJECT_ID', ['FIREBASE_API_KEY']);
    needs('FIREBASE_API_KEY', ['FIREBASE_PROJECT_ID']);
    if (!settings.FIREBASE_AUTH_EMULATOR_HOST) needs('FIREBASE_API_KEY', ['GOOGLE_APPLICATION_CREDENTIALS']);
    const twilioKey = TWILIO_KEYS.find((name) => settings[name] !== undefined);
    if (twilioKey) needs(twilioKey, [...TWILIO_KEYS]);
    const s3Key = S3_KEYS.find((name) => settings[name] !== undefined);
    if (s3Key) needs(s3Key, [...S3_KEYS]);
    needs('ANDROID_APP_ID', ['ANDROID_CERT_SHA256']);
    needs('ANDROID_CERT_SHA256', ['ANDROID_APP_ID']);
    needs('NOMINATIM_URL', ['NOMINATIM_CONTACT']);
    if (settings.TRANSLATOR) needs('TRANSLATOR', [...TRANSLATOR_NEEDS[settings.TRANSLATOR]]);
    for (const name of ['TRANSLATOR_URL', 'TRANSLATOR_KEY'] as const) needs(name, ['TRANSLATOR']);
    if (settings.TRANSLATOR === 'deepl' && settings.TRANSLATOR_IS_OWN)
      check.addIssue({ code: 'custom', path: ['TRANSLATOR_IS_OWN'], message: 'cannot be true of DeepL' });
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
