import type { Position } from '../../../contract/geo.ts';
import { parseInput } from '../../../contract/problem.ts';
import { Draft } from '../../../contract/walkabouts/drafts.ts';
import type { Walkabout, WalkaboutSummary } from '../../../contract/walkabouts.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/db.ts';
import type { PersonalData } from '../../feature.ts';
import { notFound } from '../../not-found.ts';
import { loadRegion } from '../regions/index.ts';
import { assemble, publishedColumns } from './assemble.ts';
import { refuseOutside } from './routes.ts';

export interface PrivateWalk {
  id: string;
  ownerId: string;
  regionId: string;
  title: string;
  description?: string;
  stops: (Position & { title: string; note?: string; hours?: string })[];
}

/** Makes a walk with notes and no audio, which its owner alone may read. The same id replaces it. */
export async function savePrivateWalk(
  ctx: Context,
  { id, ownerId, regionId, ...walk }: PrivateWalk,
): Promise<Walkabout> {
  const stops = walk.stops.map(({ lat, lon, title, note }) => ({ lat, lon, title, transcript: note }));
  const draft = parseInput(Draft, { ...walk, stops });
  refuseOutside(await loadRegion(ctx.db.sql, regionId), draft);
  const { walkabout } = await assemble(ctx, { id, regionId, version: 0, isPrivate: true }, draft);
  const withHours = walkabout.stops.map((stop, index) => ({ ...stop, hours: walk.stops[index]?.hours }));
  return ctx.db.write(async ({ sql }) => {
    const content = { regionId, draft: JSON.stringify(draft) };
    const { revision } = await sql
      .insertInto('walkabouts')
      .values({ id, ownerId, revision: 1, createdAt: ctx.clock.now(), ...content })
      .onConflict((clash) =>
        clash
          .column('id')
          .doUpdateSet((row) => ({ ...content, revision: row('walkabouts.revision', '+', 1) }))
          .where('walkabouts.ownerId', '=', ownerId),
      )
      .returning('revision')
      .executeTakeFirstOrThrow(() => notFound('walkabout'));
    const saved = { ...walkabout, stops: withHours, version: revision };
    await sql.updateTable('walkabouts').set(publishedColumns(saved)).where('id', '=', id).execute();
    return saved;
  });
}

export async function listPrivateWalks(sql: Sql, ownerId: string): Promise<WalkaboutSummary[]> {
  const rows = await sql
    .selectFrom('walkabouts')
    .select('summary')
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.flatMap(({ summary }) => (summary ? [JSON.parse(summary)] : []));
}

export const privateWalks: PersonalData = {
  async export({ db }, userId) {
    const rows = await db.sql.selectFrom('walkabouts').select('draft').where('ownerId', '=', userId).execute();
    return { walks: rows.map(({ draft }) => JSON.parse(draft)) };
  },
  async erase(_ctx, { sql }, userId) {
    await sql.deleteFrom('walkabouts').where('ownerId', '=', userId).execute();
  },
};
