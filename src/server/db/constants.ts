import type { Db } from './db.ts';

/** The deployment's value for `name`. The first server to ask makes it, and all others get the same. */
export async function constant(db: Db, name: string, make: () => string): Promise<string> {
  const stored = await db.sql.selectFrom('constants').select('value').where('name', '=', name).executeTakeFirst();
  if (stored) return stored.value;
  const { value } = await db.write(({ sql }) =>
    sql
      .insertInto('constants')
      .values({ name, value: make() })
      .onConflict((clash) => clash.column('name').doUpdateSet({ name }))
      .returning('value')
      .executeTakeFirstOrThrow(),
  );
  return value;
}
