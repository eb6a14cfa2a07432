import { randomUUID } from 'node:crypto';
import { accountChanged, emailTaken, isStaff, type User } from '../../../contract/account.ts';
import { type Role, toTimestamp } from '../../../contract/endpoint.ts';
import type { Language } from '../../../contract/language/languages.ts';
import { msg } from '../../../contract/language/words.ts';
import { invalid } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { toFlag } from '../../db/tables/core.ts';
import { notFound } from '../../not-found.ts';
import { refuseSuspended } from './standing.ts';

export interface NewUser {
  email: string;
  displayName: string;
  password: string;
  role?: Role;
  admin?: boolean;
  dutyRegionId?: string;
  language?: Language;
}

export type UserChanges = Partial<
  Pick<
    User,
    'displayName' | 'role' | 'admin' | 'regionId' | 'dutyRegionId' | 'available' | 'language' | 'languageChosen'
  >
>;

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    displayName: row.displayName,
    role: row.role,
    admin: row.admin === 1,
    regionId: row.regionId,
    dutyRegionId: row.dutyRegionId,
    available: row.available === 1,
    suspensionReason: row.suspensionReason,
    language: row.language,
    languageChosen: row.languageChosen === 1,
    createdAt: toTimestamp(row.createdAt),
  };
}

export async function loadUser(sql: Sql, id: string): Promise<UserRow> {
  const user = await sql.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  if (!user) throw notFound('account');
  return user;
}

export function findUserByEmail(sql: Sql, email: string): Promise<UserRow | undefined> {
  return sql.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** The ids of a region's staff in one role, on duty or not. */
export async function staffOf(sql: Sql, regionId: string, role: Role): Promise<string[]> {
  const rows = await sql
    .selectFrom('users')
    .select('id')
    .where('dutyRegionId', '=', regionId)
    .where('role', '=', role)
    .execute();
  return rows.map(({ id }) => id);
}

/** The ids of those among them who are on duty now. */
export async function onDuty(sql: Sql, regionId: string, role: Role): Promise<string[]> {
  const rows = await sql
    .selectFrom('users')
    .select('id')
    .where((row) => row.and({ dutyRegionId: regionId, role, available: 1 }))
    .execute();
  return rows.map(({ id }) => id);
}

export async function administrators(sql: Sql): Promise<string[]> {
  return (await sql.selectFrom('users').select('id').where('admin', '=', 1).execute()).map(({ id }) => id);
}

export async function checkRegion(sql: Sql, field: string, id: string | null | undefined): Promise<void> {
  if (!id || (await sql.selectFrom('regions').select('id').where('id', '=', id).executeTakeFirst())) return;
  throw invalid(field, msg('There is no region “{id}”.', { id }));
}

/** Undefined if the id or the address is taken. */
export async function insertUser(
  ctx: Context,
  tx: Transaction,
  id: string,
  { email, displayName, role = 'traveller', admin = false, dutyRegionId, language }: Omit<NewUser, 'password'>,
): Promise<UserRow | undefined> {
  const added = await tx.sql
    .insertInto('users')
    .values({
      id,
      email,
      displayName,
      role,
      admin: toFlag(admin),
      regionId: dutyRegionId ?? null,
      dutyRegionId: isStaff({ role }) ? (dutyRegionId ?? null) : null,
      available: 0,
      language,
      tokensValidFrom: 0,
      createdAt: ctx.clock.now(),
    })
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!added) return undefined;
  for (const feature of ctx.features) await feature.userAdded?.(ctx, tx, added);
  return loadUser(tx.sql, id);
}

export async function createUser(ctx: Context, details: NewUser): Promise<UserRow> {
  const account = { id: randomUUID(), email: details.email };
  await checkRegion(ctx.db.sql, 'dutyRegionId', details.dutyRegionId);
  // Asked first too, so that a provider is not left with an account that has no row.
  if (await findUserByEmail(ctx.db.sql, account.email)) throw emailTaken();
  const savePassword = await ctx.identity.preparePassword(details.password, account);
  return ctx.db.write(async (tx) => {
    const user = await insertUser(ctx, tx, account.id, details);
    if (!user) throw emailTaken();
    await savePassword(tx, user.id);
    return user;
  });
}

export function findLockedUser({ sql }: Transaction, id: string): Promise<UserRow | undefined> {
  return sql
    .updateTable('users')
    .set((row) => ({ role: row.ref('role') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
}

/** Holds the row until the transaction ends. Take it before the row of any work that the user accepts. */
export async function lockUser(tx: Transaction, id: string): Promise<UserRow> {
  const user = await findLockedUser(tx, id);
  if (!user) throw notFound('account');
  return user;
}

async function releaseWork(ctx: Context, tx: Transaction, staffId: string): Promise<void> {
  for (const feature of ctx.features) await feature.releaseWork?.(ctx, tx, staffId);
}

export async function changeUser(ctx: Context, tx: Transaction, id: string, changes: UserChanges): Promise<UserRow> {
  await checkRegion(tx.sql, 'regionId', changes.regionId);
  await checkRegion(tx.sql, 'dutyRegionId', changes.dutyRegionId);
  const before = await lockUser(tx, id);
  const {
    role = before.role,
    dutyRegionId: region = before.dutyRegionId,
    admin,
    available,
    languageChosen,
    ...plain
  } = changes;
  if (available && !isStaff({ role })) throw invalid('available', msg('Only staff can go on duty.'));
  // They could accept nothing, so travellers must not be told that someone is there.
  if (available && role === 'local_expert') refuseSuspended(before);
  const dutyRegionId = isStaff({ role }) ? region : null;
  const hasMoved = role !== before.role || dutyRegionId !== before.dutyRegionId;
  const { language = before.language } = changes;
  const isChosen =
    language !== null && (languageChosen ?? (changes.language !== undefined || before.languageChosen === 1));
  const user = await tx.sql
    .updateTable('users')
    .set({
      ...plain,
      role,
      dutyRegionId,
      admin: toFlag(admin ?? before.admin === 1),
      languageChosen: toFlag(isChosen),
      // A shift is for one role and region.
      available: toFlag(available ?? (before.available === 1 && !hasMoved)),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (role !== before.role && ctx.identity.kind === 'hosted') await ctx.identity.shareRole(tx, id);
  if (hasMoved) await releaseWork(ctx, tx, id);
  for (const feature of ctx.features) await feature.userChanged?.(ctx, tx, before, user);
  await ctx.realtime.publish(tx, [id], accountChanged, toUser(user));
  return user;
}
