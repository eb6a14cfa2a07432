import { once } from 'node:events';
import { access, constants, mkdir } from 'node:fs/promises';
import { type AddressInfo, Server as Listener } from 'node:net';
import { join } from 'node:path';
import { compact } from 'es-toolkit';
import type { Clock } from './clock.ts';
import type { Context } from './context.ts';
import { openDatabase } from './db/open.ts';
import type { IfOlder } from './db/versions.ts';
import { drainable } from './http/drain.ts';
import { createJobs } from './jobs/jobs.ts';
import { relayEvent } from './jobs/relay.ts';
import './language.ts';
import { createLog } from './log.ts';
import { gazetteer } from './ports/geocoder/gazetteer.ts';
import { createBuiltInIdentity } from './ports/identity/built-in.ts';
import { createSmtpMail } from './ports/mail/smtp.ts';
import { createFileStore } from './ports/media/files.ts';
import type { MediaStore } from './ports/media/port.ts';
import { createWebPush } from './ports/push/web-push.ts';
import { createWebSocketRealtime } from './ports/realtime/websocket.ts';
import { openEsri, openFcm, openFirebase, openNominatim, openTranslator, openTwilio } from './providers.ts';
import type { Settings } from './settings.ts';
import { reasonOf, SetupError } from './setup-error.ts';
import { createSteadyClock } from './steady-clock.ts';

export type Overrides = Partial<Pick<Context, 'demo' | 'log'>> & {
  /** Stands in for the machine's clock. Its jumps are doubted too, unless `isSteady` says that they are time passing. */
  clock?: Clock & { isSteady?: boolean };
  /** A server migrates an older version's database. Anything else refuses it, unless told otherwise here. */
  ifOlder?: IfOlder;
  /** Runs before the server listens. */
  prepare?(ctx: Context): Promise<void>;
};

export interface Server {
  url: string;
  ctx: Context;
  /** Requests that are under way get `graceMs` to finish. */
  close(graceMs?: number): Promise<void>;
}

async function prepareDataFolder(path: string): Promise<void> {
  try {
    await mkdir(path, { recursive: true, mode: 0o700 });
    await access(path, constants.W_OK);
  } catch (error) {
    throw new SetupError(`Cannot write to the data folder ${path} (${reasonOf(error)}). Choose another with --data.`);
  }
}

async function openMediaStore(settings: Settings): Promise<MediaStore> {
  const { S3_URL: url, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = settings;
  if (!url || !accessKeyId || !secretAccessKey) return createFileStore(join(settings.DATA_DIR, 'media'));
  const { createS3Store } = await import('./ports/media/s3.ts');
  return createS3Store({ url, region: settings.S3_REGION, accessKeyId, secretAccessKey });
}

/** The only place that chooses adapters. Commands stop here; a server goes on to listen. */
export async function openContext(settings: Settings, overrides: Overrides = {}): Promise<Context> {
  const { log = createLog(settings.LOG_LEVEL), clock: given, demo } = overrides;
  const clock = given?.isSteady ? given : createSteadyClock(log, given && { wallMs: () => given.now() });
  const { DATA_DIR, SMTP_URL, MAIL_FROM } = settings;
  await prepareDataFolder(DATA_DIR);
  const [db, { features }] = await Promise.all([
    openDatabase(settings, log, overrides.ifOlder),
    import('./features/all.ts'),
  ]);
  const parts = { clock, log, db, jobs: createJobs(db, clock) };
  const [firebase, twilio, nominatim] = await Promise.all([
    openFirebase(settings, parts),
    openTwilio(settings, parts),
    openNominatim(settings, parts),
  ]);
  const fcm = openFcm(settings, parts);
  const translator = openTranslator(settings, parts);
  const mail = SMTP_URL && MAIL_FROM ? createSmtpMail(SMTP_URL, MAIL_FROM) : undefined;
  return {
    ...parts,
    settings,
    demo,
    features,
    push: { web: createWebPush(db, settings), fcm },
    providers: compact([firebase, twilio, nominatim, openEsri(settings), fcm, mail, translator]),
    identity: firebase ?? (await createBuiltInIdentity(db, clock)),
    realtime: twilio ?? createWebSocketRealtime(db.bus, clock),
    geocoder: nominatim ?? gazetteer,
    media: await openMediaStore(settings),
    mail,
    translator,
  };
}

export async function closeContext({ realtime, jobs, db }: Context): Promise<void> {
  realtime.close();
  await jobs.stop();
  await db.close();
}

function cannotListen({ HOST, PORT }: Settings, error: NodeJS.ErrnoException): SetupError {
  if (error.code === 'EADDRINUSE') return new SetupError(`Port ${PORT} is in use. Choose another with --port.`);
  return new SetupError(`Cannot listen on ${HOST}, port ${PORT} (${error.code ?? error.message}).`);
}

async function expectFreePort(settings: Settings): Promise<void> {
  const trial = new Listener((caller) => caller.destroy()).listen(settings.PORT, settings.HOST);
  await once(trial, 'listening').catch((error) => Promise.reject(cannotListen(settings, error)));
  await once(trial.close(), 'close');
}

export async function createServer(settings: Settings, overrides: Overrides = {}): Promise<Server> {
  // Before migrating, which cannot be undone: an older server that has the port may have the database too.
  await expectFreePort(settings);
  const [ctx, { createHttpApp }] = await Promise.all([
    openContext(settings, { ...overrides, ifOlder: 'migrate' }),
    import('./http/app.ts'),
  ]);
  const app = await createHttpApp(
    ctx,
    ctx.features.flatMap((feature) => feature.routes),
  );
  await overrides.prepare?.(ctx).catch(async (error: unknown) => {
    await closeContext(ctx);
    throw error;
  });
  const drain = drainable(app.server);
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch(async (error: NodeJS.ErrnoException) => {
    await closeContext(ctx);
    throw cannotListen(settings, error);
  });
  await ctx.jobs.start(ctx, [relayEvent, ...[...ctx.features, ...ctx.providers].flatMap(({ jobs = [] }) => jobs)]);

  const { address, port } = app.server.address() as AddressInfo;
  return {
    url: `http://${address.includes(':') ? `[${address}]` : address}:${port}`,
    ctx,
    async close(graceMs = 0) {
      const draining = drain(graceMs);
      // At once, so that devices connect to another server.
      ctx.realtime.close();
      await draining;
      await app.close();
      await closeContext(ctx);
    },
  };
}
