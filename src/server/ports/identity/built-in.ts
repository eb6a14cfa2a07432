import { createHmac, createSecretKey, randomBytes, randomUUID, timingSafeEqual } from 'node:crypto';
import { hash, verify as verifyHash } from '@node-rs/argon2';
import { once } from 'es-toolkit';
import { SignJWT } from 'jose/jwt/sign';
import { jwtVerify } from 'jose/jwt/verify';
import { LRUCache } from 'lru-cache';
import type { Role } from '../../../contract/endpoint.ts';
import { unauthorised } from '../../../contract/problem.ts';
import { type Clock, HOUR_MS, MINUTE_MS } from '../../clock.ts';
import { constant } from '../../db/constants.ts';
import type { Db } from '../../db/db.ts';
import type { BuiltInIdentity, Tokens, VerifiedToken } from './port.ts';
import { IDLE_SESSION_LIFE_MS, removeCredentials, removeSession } from './sessions.ts';

const TOKEN_LIFE_MS = 15 * MINUTE_MS;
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
    const claims = {
      sub: user.id,
      sid: sessionId,
      role: user.role,
      iat: now / 1000,
      exp: (now + TOKEN_LIFE_MS) / 1000,
    };
    const token = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(key);
    return { token, refreshToken: seal('refresh', sessionId, generation) };
  }

  /** Checks all but the expiry. */
  async function readToken(token: string): Promise<VerifiedToken> {
    const { payload } = await jwtVerify<{ sub: string; sid: string; iat: number; exp: number }>(token, key, {
      algorithms: ['HS256'],
      requiredClaims: ['sid'],
      clockTolerance: Number.MAX_SAFE_INTEGER,
    }).catch(() => Promise.reject(unauthorised()));
    const { sub: userId, sid: sessionId, iat, exp } = payload;
    const claims = { userId, sessionId, issuedAt: Math.round(iat * 1000), expiresAt: exp * 1000 };
    verified.set(token, claims);
    return claims;
  }

  async function hashOf(userId: string): Promise<string | undefined> {
    return (await db.sql.selectFrom('passwords').select('hash').where('userId', '=', userId).executeTakeFirst())?.hash;
  }

  return {
    kind: 'built-in',

    async verify(token) {
      const claims = verified.get(token) ?? (await readToken(token));
      if (claims.expiresAt <= clock.now()) throw unauthorised();
      return claims;
    },

    admits: async (_session, expiresAt) => expiresAt !== null,
    sessionOf: (token) => readToken(token).catch(() => undefined),
    endSession: removeSession,

    remove: (userId) => db.write((tx) => removeCredentials(tx, userId)),

    async preparePassword(password) {
      const row = { hash: await hash(password.normalize('NFKC')) };
      return async ({ sql }, userId) => {
        await sql
          .insertInto('passwords')
          .values({ userId, ...row })
          .onConflict((clash) => clash.column('userId').doUpdateSet(row))
          .execute();
      };
    },

    async isPassword(userId, password) {
      const stored = userId === undefined ? undefined : await hashOf(userId);
      return verifyHash(stored ?? (await decoyHash()), password.normalize('NFKC'));
    },

    async startSession({ sql }, user, deviceId) {
      const row = { id: randomUUID(), userId: user.id, generation: 0, expiresAt: clock.now() + IDLE_SESSION_LIFE_MS };
      await sql
        .insertInto('sessions')
        .values({ ...row, deviceId })
        .execute();
      return issueTokens(user, row.id, row.generation);
    },

    // A refresh token works until its successor is used, so a lost reply signs nobody out.
    async refreshSession(refreshToken) {
      const given = unseal('refresh', refreshToken);
      if (!given) return undefined;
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
      if (!session) return undefined;
      const { userId } = session;
      const user = await db.sql.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
      return { userId, ...(await issueTokens(user, given.id, generation)) };
    },

    async sessionOfRefreshToken(refreshToken) {
      const given = unseal('refresh', refreshToken);
      const sessions = db.sql.selectFrom('sessions').select(['id as sessionId', 'userId']);
      return given && sessions.where('id', '=', given.id).executeTakeFirst();
    },

    // Sealed with the password's hash, so that the link works once.
    issueResetToken: async (userId) => seal(`reset ${await hashOf(userId)}`, userId, clock.now() + RESET_LIFE_MS),

    async readResetToken(token) {
      const given = unseal(`reset ${await hashOf(token.split('.')[0] ?? '')}`, token);
      return given && given.number > clock.now() ? given.id : undefined;
    },
  };
}
