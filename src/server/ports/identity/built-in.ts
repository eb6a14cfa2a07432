import { createHmac, createSecretKey, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';
import { hash, verify as verifyHash } from '@node-rs/argon2';
import { once } from 'es-toolkit';
import { SignJWT } from 'jose/jwt/sign';
import { jwtVerify } from 'jose/jwt/verify';
import { LRUCache } from 'lru-cache';
import type { Role } from '../../../contract/endpoint.ts';
import { unauthorised } from '../../../contract/problem.ts';
import { type Clock, DAY_MS, HOUR_MS, MINUTE_MS } from '../../clock.ts';
import { constant } from '../../db/constants.ts';
import type { Db } from '../../db/db.ts';
import type { BuiltInIdentity, Tokens, VerifiedToken } from './port.ts';

const TOKEN_LIFE_MS = 15 * MINUTE_MS;
const IDLE_SESSION_LIFE_MS = 180 * DAY_MS;
const RESET_LIFE_MS = HOUR_MS;

export async function createBuiltInIdentity(db: Db, clock: Clock): Promise<BuiltInIdentity> {
  const key = createSecretKey(await constant(db, 'identity-key', () => randomBytes(32).toString('hex')), 'hex');
  const verified = new LRUCache<string, VerifiedToken>({ max: 20_000 });
  const decoyHash = once(() => hash(randomUUID()));

  /** `id.number.signature`. The signature covers `purpose` too, which the token does not reveal. */
  function seal(purpose: string, id: string, number: number): string {
    return `${id}.${number}.${createHmac('sha256', key).update(`${purpose} ${id} ${number}`).digest('base64url')}`;
  }

  function unseal(purpose: string, token: string): { id: string; number: number } | undefined {
    const [id = '', digits] = token.split('.');
    const number = Number(digits);
    const [given, expected] = [Buffer.from(token), Buffer.from(seal(purpose, id, number))];
    return given.length === expected.length && timingSafeEqual(given, expected) ? { id, number } : undefined;
  }

  async function issueTokens(user: { id: string; role: Role }, sessionId: string, generation: number): Promise<Tokens> {
    const now = clock.now();
    // Fractions of a second are kept, so that a token from just before a password change is refused.
    const claims = { sub: user.id, role: user.role, iat: now / 1000, exp: (now + TOKEN_LIFE_MS) / 1000 };
    const token = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(key);
    return { token, refreshToken: seal('refresh', sessionId, generation) };
  }

  async function readToken(token: string): Promise<VerifiedToken> {
    const { payload } = await jwtVerify<{ sub: string; iat: number; exp: number }>(token, key, {
      algorithms: ['HS256'],
      currentDate: new Date(clock.now()),
    }).catch(() => Promise.reject(unauthorised()));
    const claims = { userId: payload.sub, issuedAt: Math.round(payload.iat * 1000), expiresAt: payload.exp * 1000 };
    verified.set(token, claims);
    return claims;
  }

  async function hashOf(userId: string): Promise<string | undefined> {
    return (await db.sql.selectFrom('passwords').select('hash').where('userId', '=', userId).executeTakeFirst())?.hash;
  }

  async function endSession(refreshToken: string): Promise<void> {
    const session = unseal('refresh', refreshToken);
    if (session) await db.write(({ sql }) => sql.deleteFrom('sessions').where('id', '=', session.id).execute());
  }

  return {
    kind: 'built-in',

    async verify(token) {
      const claims = verified.get(token) ?? (await readToken(token));
      if (claims.expiresAt <= clock.now()) throw unauthorised();
      return claims;
    },

    remove: (userId) =>
      db.write(async ({ sql }) => {
        await sql.deleteFrom('passwords').where('userId', '=', userId).execute();
        await sql.deleteFrom('sessions').where('userId', '=', userId).execute();
      }),

    async preparePassword(password) {
      const row = { hash: await hash(password.normalize('NFKC')) };
      return async ({ sql }, userId) => {
        await sql
          .insertInto('passwords')
          .values({ userId, ...row })
          .onConflict((clash) => clash.column('userId').doUpdateSet(row))
          .execute();
        await sql.deleteFrom('sessions').where('userId', '=', userId).execute();
      };
    },

    async isPassword(userId, password) {
      const stored = userId === undefined ? undefined : await hashOf(userId);
      return verifyHash(stored ?? (await decoyHash()), password.normalize('NFKC'));
    },

    async startSession(user) {
      const row = { id: randomUUID(), userId: user.id, generation: 0, expiresAt: clock.now() + IDLE_SESSION_LIFE_MS };
      await db.write(({ sql }) => sql.insertInto('sessions').values(row).execute());
      return issueTokens(user, row.id, row.generation);
    },

    // A refresh token works until its successor is used, so a lost reply signs nobody out.
    // One that is older still was copied, and ends the session for both holders.
    async refreshSession(refreshToken) {
      const given = unseal('refresh', refreshToken);
      if (!given) throw unauthorised();
      const generation = given.number + 1;
      const session = await db.write(({ sql }) =>
        sql
          .updateTable('sessions')
          .set({ generation, expiresAt: clock.now() + IDLE_SESSION_LIFE_MS })
          .where('id', '=', given.id)
          .where('generation', '<=', generation)
          .where('expiresAt', '>', clock.now())
          .returning('userId')
          .executeTakeFirst(),
      );
      if (!session) {
        await endSession(refreshToken);
        throw unauthorised();
      }
      const { userId } = session;
      const user = await db.sql.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
      return { userId, ...(await issueTokens(user, given.id, generation)) };
    },

    endSession,

    // Sealed with the password's hash, so that the link works once.
    issueResetToken: async (userId) => seal(`reset ${await hashOf(userId)}`, userId, clock.now() + RESET_LIFE_MS),

    async readResetToken(token) {
      const given = unseal(`reset ${await hashOf(token.split('.')[0] ?? '')}`, token);
      return given && given.number > clock.now() ? given.id : undefined;
    },
  };
}
