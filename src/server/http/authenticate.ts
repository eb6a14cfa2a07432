import type { Endpoint } from '../../contract/endpoint.ts';
import { forbidden, unauthorised } from '../../contract/problem.ts';
import type { Context } from '../context.ts';
import { batched } from '../db/batched.ts';
import type { Db } from '../db/db.ts';
import type { UserRow } from '../db/tables/account.ts';

export interface Caller {
  user: UserRow;
  expiresAt: number;
}

const findUser = batched(async ({ sql }: Db, ids: readonly string[]) => {
  const users = await sql.selectFrom('users').selectAll().where('id', 'in', ids).execute();
  return ids.map((id) => users.find((user) => user.id === id));
});

/** Reads the user's row on every call, since a token's role can be out of date. */
export async function authenticate({ identity, db }: Pick<Context, 'identity' | 'db'>, token: string): Promise<Caller> {
  const { userId, issuedAt, expiresAt } = await identity.verify(token);
  const user = await findUser(db, userId);
  if (!user || issuedAt < user.tokensValidFrom) throw unauthorised();
  return { user, expiresAt };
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
  if (access === 'admin' && !user.admin) throw forbidden('Only an administrator can do that.');
  if (typeof access !== 'string' && !access.includes(user.role)) throw forbidden();
  return user;
}
