import { msg } from '../../../contract/language/words.ts';
import { HOUR_MS, MINUTE_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { type Quota, resetQuota, spendQuota } from '../../db/quotas.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { BuiltInIdentity } from '../../ports/identity/port.ts';

const refusal = msg('Too many wrong passwords.');
const GUESSES_FROM_ONE_PLACE: Quota = { name: 'guess-here', max: 5, windowMs: 5 * MINUTE_MS, refusal };
const GUESSES_FROM_ANYWHERE: Quota = { name: 'guess', max: 100, windowMs: HOUR_MS, refusal };
/** Slows the trying of leaked passwords, one for each account, which the counts by account never see. */
const SIGN_INS: Quota = {
  name: 'sign-in',
  max: 600,
  windowMs: 5 * MINUTE_MS,
  refusal: msg('Too many sign-ins from here.'),
};

/** A device or session that the account has used before has a count of its own, which no stranger can spend. */
export type Guesser = { knownAs: string } | { email: string; ip: string };

function countsOf(guesser: Guesser, user: UserRow | undefined): [Quota, subject: string][] {
  // A new password moves `tokensValidFrom`, and so starts every count again.
  const ofPassword = (quota: Quota): Quota => ({ ...quota, name: `${quota.name}-${user?.tokensValidFrom ?? 0}` });
  if ('knownAs' in guesser) return [[ofPassword(GUESSES_FROM_ONE_PLACE), guesser.knownAs]];
  return [
    [ofPassword(GUESSES_FROM_ONE_PLACE), `${guesser.ip} ${guesser.email}`],
    [ofPassword(GUESSES_FROM_ANYWHERE), guesser.email],
  ];
}

/** Whether the password is the user's. A guess is counted first, so a burst gains nothing. */
export async function guessPassword(
  { db, clock }: Context,
  identity: BuiltInIdentity,
  guesser: Guesser,
  user: UserRow | undefined,
  password: string,
): Promise<boolean> {
  const counts = countsOf(guesser, user);
  if ('ip' in guesser) await db.write((tx) => spendQuota(tx, SIGN_INS, guesser.ip, clock.now()));
  await db.write(async (tx) => {
    for (const [quota, subject] of counts) await spendQuota(tx, quota, subject, clock.now());
  });
  if (!(await identity.isPassword(user?.id, password))) return false;
  await db.write(async (tx) => {
    for (const [quota, subject] of counts) await resetQuota(tx, quota, subject);
  });
  return true;
}
