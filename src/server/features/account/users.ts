import { randomUUID } from 'node:crypto';
import { accountChanged, isStaff, type User } from '../../../contract/account.ts';
import { type Role, toTimestamp } from '../../../contract/endpoint.ts';
import { fieldProblem, invalid, notFound } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import { toFlag } from '../../db/tables/core.ts';

export interface NewUser {
  email: string;
  displayName: string;
  password: string;
  role?: Role;
  admin?: boolean;
  dutyRegionId?: string;
}

export type UserChanges = Partial<
  Pick<User, 'displayName' | 'role' | 'admin' | 'regionId' | 'dutyRegionId' | 'available'>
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

async function checkRegion(sql: Sql, field: string, id: string | null | undefined): Promise<void> {
  if (!id || (await sql.selectFrom('regions').select('id').where('id', '=', id).executeTakeFirst())) return;
  throw invalid(field, `There is no region “${id}”.`);
}

export async function createUser(ctx: Context, details: NewUser): Promise<UserRow> {
  const { email, displayName, role = 'traveller', admin = false, dutyRegionId = null } = details;
  await checkRegion(ctx.db.sql, 'dutyRegionId', dutyRegionId);
  const savePassword = await ctx.identity.preparePassword(details.password);
  return ctx.db.write(async (tx) => {
    const user = await tx.sql
      .insertInto('users')
      .values({
        id: randomUUID(),
        email,
        displayName,
        role,
        admin: toFlag(admin),
        regionId: dutyRegionId,
        dutyRegionId: isStaff({ role }) ? dutyRegionId : null,
        available: 0,
        tokensValidFrom: 0,
        createdAt: ctx.clock.now(),
      })
      .onConflict((clash) => clash.column('email').doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!user) throw fieldProblem(409, 'email_taken', 'email', 'There is already an account with this address.');
    await savePassword(tx, user.id);
    return user;
  });
}

export async function changeUser(ctx: Context, tx: Transaction, id: string, changes: UserChanges): Promise<UserRow> {
  const { admin, available, ...plain } = changes;
  await checkRegion(tx.sql, 'regionId', changes.regionId);
  await checkRegion(tx.sql, 'dutyRegionId', changes.dutyRegionId);
  const user = await tx.sql
    .updateTable('users')
    .set({
      id,
      ...plain,
      admin: admin === undefined ? undefined : toFlag(admin),
      available: available === undefined ? undefined : toFlag(available),
    })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await ctx.realtime.publish(tx, [id], accountChanged, toUser(user));
  return user;
}
