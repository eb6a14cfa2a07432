import type { IncomingHttpHeaders } from 'node:http';
import type { Context } from '../context.ts';

const CAPACITOR_ORIGINS = ['capacitor://localhost', 'https://localhost'];
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;

/** Other origins whose pages may call the API. */
export function appOrigins({ settings, demo }: Context): string[] {
  if (demo) return [];
  return settings.PUBLIC_URL ? [...CAPACITOR_ORIGINS, settings.PUBLIC_URL] : CAPACITOR_ORIGINS;
}

export function isOwnOrigin(ctx: Context, { origin, host }: IncomingHttpHeaders): boolean {
  return origin === undefined || origin.replace(/^https?:\/\//, '') === host || appOrigins(ctx).includes(origin);
}

/** The demo's passwords are public, so no other site may reach it, even by pointing its own name at loopback. */
export function isForeignToDemo(ctx: Context, headers: IncomingHttpHeaders): boolean {
  return ctx.demo !== undefined && !(LOOPBACK_HOST.test(headers.host ?? '') && isOwnOrigin(ctx, headers));
}
