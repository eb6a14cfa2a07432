import type { Auth, DecodedIdToken } from 'firebase-admin/auth';
import { decodeJwt } from 'jose/jwt/decode';
import { LRUCache } from 'lru-cache';
import { signInUnreachable } from '../../../contract/account.ts';
import { type Problem, unauthorised } from '../../../contract/problem.ts';
import { type Clock, MINUTE_MS, SECOND_MS } from '../../clock.ts';
import { withDeadline } from '../../deadline.ts';
import { sessionIn } from './firebase-sessions.ts';
import type { HostedSignIn, SessionRef, VerifiedToken } from './port.ts';

const TIMEOUT_MS = 8 * SECOND_MS;
const RECHECK_MS = 5 * MINUTE_MS;
const REFUSALS = ['auth/id-token-expired', 'auth/id-token-revoked', 'auth/user-disabled', 'auth/user-not-found'];

/** A failure to fetch Google's keys has the same code as a bad token. Only the message of a bad token names one. */
function toProblem({ code = '', message }: Error & { code?: string }): Problem {
  const isBadToken = code === 'auth/argument-error' && /Firebase ID token|verifyIdToken\(\)/.test(message);
  return isBadToken || REFUSALS.includes(code) ? unauthorised() : signInUnreachable();
}

/** The SDK takes no signal, and with its retries would wait for minutes. */
export function answerOf<Result>(call: Promise<Result>): Promise<Result> {
  return withDeadline(TIMEOUT_MS, () => call);
}

function inTime<Result>(ask: () => Promise<Result>): Promise<Result> {
  return withDeadline(TIMEOUT_MS, ask).catch((error: Error) => Promise.reject(toProblem(error)));
}

function decodeToken(auth: Auth, token: string, { checkRevoked }: { checkRevoked: boolean }): Promise<DecodedIdToken> {
  return inTime(() => auth.verifyIdToken(token, checkRevoked));
}

export async function readSignIn(auth: Auth, token: string): Promise<HostedSignIn> {
  const claims = await decodeToken(auth, token, { checkRevoked: true });
  const { uid, email, name, auth_time } = claims;
  if (!email) throw unauthorised();
  const { tokensValidAfterTime = 0 } = await inTime(() => auth.getUser(uid));
  return {
    id: uid,
    sessionId: sessionIn(claims).sessionId,
    email: email.toLowerCase(),
    name,
    signedInAt: auth_time * SECOND_MS,
    validFrom: new Date(tokensValidAfterTime).getTime(),
  };
}

/** The SDK finds that a token has expired only after it has checked the project and the signature. */
export function sessionOf(auth: Auth, token: string): Promise<SessionRef | undefined> {
  const readEvenIfExpired = (): Promise<DecodedIdToken> =>
    auth
      .verifyIdToken(token)
      .catch((error: { code?: string }) =>
        error.code === 'auth/id-token-expired' ? decodeJwt<DecodedIdToken>(token) : Promise.reject(error),
      );
  return inTime(readEvenIfExpired).then(sessionIn, (problem: Problem) =>
    problem.status === 401 ? undefined : Promise.reject(problem),
  );
}

/**
 * A token stays good for an hour after a password change or a ban, unless Firebase is asked about it.
 * That is done beside the request, so that an outage at Firebase holds nobody up.
 */
export function createVerifier(auth: Auth, clock: Clock): (token: string) => Promise<VerifiedToken> {
  const seen = new LRUCache<string, VerifiedToken & { recheckAt: number }>({ max: 20_000 });

  async function read(token: string): Promise<VerifiedToken & { recheckAt: number }> {
    const { iat, exp, ...signIn } = await decodeToken(auth, token, { checkRevoked: false });
    // Firebase counts whole seconds, and a token from just after a password change must pass.
    const issuedAt = (iat + 1) * SECOND_MS - 1;
    const claims = { ...sessionIn(signIn), issuedAt, expiresAt: exp * SECOND_MS, recheckAt: issuedAt + RECHECK_MS };
    seen.set(token, claims);
    return claims;
  }

  return async (token) => {
    const claims = seen.get(token) ?? (await read(token));
    if (claims.expiresAt <= clock.now()) throw unauthorised();
    if (claims.recheckAt <= clock.now()) {
      claims.recheckAt = clock.now() + RECHECK_MS;
      decodeToken(auth, token, { checkRevoked: true }).catch(({ status }: Problem) => {
        if (status === 401) claims.expiresAt = 0;
      });
    }
    return claims;
  };
}
