import type { Endpoint } from '../../contract/endpoint.ts';
import { msg } from '../../contract/language/words.ts';
import { forbidden, unauthorised } from '../../contract/problem.ts';
import type { Context } from '../context.ts';
import { prepare } from '../db/prepared.ts';
import type { UserRow } from '../db/tables/account.ts';
import type { SessionRef } from '../ports/identity/port.ts';
import type { Call } from './route.ts';

export interface Caller {
  user: UserRow;
  sessionId: string;
  expiresAt: number;
}

const findCaller = prepare((sql, { userId, sessionId }: Record<keyof SessionRef, string>) =>
  sql
    .selectFrom('users')
    .leftJoin('sessions', (join) => join.on('sessions.id', '=', sessionId))
    .selectAll('users')
    .select('sessions.expiresAt as sessionExpiresAt')
    .where('users.id', '=', userId),
);

/** Reads the user's row and the session's on every call, since a token outlasts a change of role and a sign-out. */
export async function authenticate({ identity, db }: Pick<Context, 'identity' | 'db'>, token: string): Promise<Caller> {
  const claims = await identity.verify(token);
  const { userId, sessionId, issuedAt, expiresAt } = claims;
  const [found] = await findCaller(db.sql, { userId, sessionId });
  if (!found || issuedAt < found.tokensValidFrom) throw unauthorised();
  const { sessionExpiresAt, ...user } = found;
  if (!(await identity.admits(claims, sessionExpiresAt))) throw unauthorised();
  return { user, sessionId, expiresAt };
}

/** The session of a caller who has been admitted. */
export async function sessionIdOf({ identity }: Context, headers: Call<Endpoint>['headers']): Promise<string> {
  return (await identity.verify(bearerOf(String(headers.authorization)))).sessionId;
}

export function bearerOf(authorization: string | undefined): string {
  const token = authorization?.match(/^bearer (.+)$/i)?.[1];
  if (!token) throw unauthorised();
  return token;
}

export async function admit(
  ctx: Context,
  access: Endpoint['access'],
  authorization: string | undefined,
): Promise<UserRow | undefined> {
  if (access === 'public' || (access === 'optional' && !authorization)) return undefined;
  const { user } = await authenticate(ctx, bearerOf(authorization));
  if (access === 'admin' && !user.admin) throw forbidden(msg('Only an administrator can do that.'));
  if (typeof access !== 'string' && !access.includes(user.role) && !(user.admin && access.includes('admin')))
    throw forbidden();
  return user;
}
