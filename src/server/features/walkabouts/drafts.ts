import { difference } from 'es-toolkit';
import { msg } from '../../../contract/language/words.ts';
import { conflict, type Problem } from '../../../contract/problem.ts';
import { type Draft, type SavedDraft, whatIsMissing } from '../../../contract/walkabouts/drafts.ts';
import type { Context } from '../../context.ts';
import type { Sql } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { WalkaboutRow } from '../../db/tables/walkabouts.ts';
import { notFound } from '../../not-found.ts';
import { attachMedia } from '../media/index.ts';
import { publishedColumns } from './assemble.ts';
import { attachFiles, DRAFT_FILES, publishedOf, removeFiles, retireTrack, sortFiles, tracksOf } from './files.ts';
import { dutyRegionOf, refuseIf, refuseOutside } from './routes.ts';
import { assembleForPublishing } from './tellings.ts';

export function findEditable(sql: Sql, user: UserRow, id: string): Promise<WalkaboutRow | undefined> {
  return sql
    .selectFrom('walkabouts')
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', 'is', null)
    .where('regionId', '=', (user.role === 'editor' && user.dutyRegionId) || '')
    .executeTakeFirst();
}

export async function loadEditable(sql: Sql, user: UserRow, id: string): Promise<WalkaboutRow> {
  const row = await findEditable(sql, user, id);
  if (!row) throw notFound('walkabout');
  return row;
}

export function toSavedDraft(row: Pick<WalkaboutRow, 'id' | 'revision' | 'publishedRevision' | 'draft'>): SavedDraft {
  const { id, revision, publishedRevision } = row;
  const status = publishedRevision === null ? 'draft' : publishedRevision === revision ? 'published' : 'changed';
  return { id, revision, status, draft: JSON.parse(row.draft) };
}

function editedElsewhere(): Problem {
  return conflict('edited_elsewhere', msg('Someone else has saved this walkabout since you opened it.'));
}

export async function saveDraft(
  ctx: Context,
  user: UserRow,
  id: string,
  { revision, ...draft }: Draft & { revision: number },
): Promise<SavedDraft> {
  const region = await dutyRegionOf(ctx.db.sql, user);
  if (revision > 0) await loadEditable(ctx.db.sql, user, id);
  refuseOutside(region, draft);
  const text = JSON.stringify(draft);
  return ctx.db.write(async (tx) => {
    const changes = { draft: text, revision: revision + 1 };
    const write =
      revision === 0
        ? tx.sql
            .insertInto('walkabouts')
            .values({ id, regionId: region.id, createdAt: ctx.clock.now(), ...changes })
            .onConflict((clash) => clash.doNothing())
            .returningAll()
        : tx.sql
            .updateTable('walkabouts')
            .set(changes)
            .where('id', '=', id)
            .where('revision', '=', revision)
            .where('draft', '<>', text)
            .returningAll();
    const row = await write.executeTakeFirst();
    if (!row) {
      // Saving what is there already, as after a lost reply, changes nothing.
      const current = await loadEditable(tx.sql, user, id);
      if (current.draft !== text) throw editedElsewhere();
      return toSavedDraft(current);
    }
    await attachFiles(tx, user.id, id, draft);
    await sortFiles(ctx, tx, row);
    return toSavedDraft(row);
  });
}

export async function publish(ctx: Context, user: UserRow, id: string, revision: number): Promise<SavedDraft> {
  const before = await loadEditable(ctx.db.sql, user, id);
  if (before.revision !== revision) throw editedElsewhere();
  refuseIf('stops', () => whatIsMissing(JSON.parse(before.draft)));
  if (before.publishedRevision === revision) return toSavedDraft(before);

  const walkabout = await assembleForPublishing(ctx, user.id, before);
  const [formerTracks, tracks] = [tracksOf(publishedOf(before)), tracksOf(walkabout)];
  return ctx.db.write(async (tx) => {
    const row = await tx.sql
      .updateTable('walkabouts')
      .set({ publishedRevision: revision, ...publishedColumns(walkabout) })
      .where('id', '=', id)
      .where('revision', '=', revision)
      .returningAll()
      .executeTakeFirst();
    if (!row) throw editedElsewhere();
    for (const url of difference(tracks, formerTracks))
      await attachMedia(tx, { url, field: 'stops', type: 'audio' }, user.id, { kind: DRAFT_FILES, id });
    for (const url of difference(formerTracks, tracks)) await retireTrack(ctx, tx, id, url);
    await sortFiles(ctx, tx, row);
    return toSavedDraft(row);
  });
}

export async function unpublish(ctx: Context, user: UserRow, id: string): Promise<SavedDraft> {
  await loadEditable(ctx.db.sql, user, id);
  return ctx.db.write(async (tx) => {
    const row = await tx.sql
      .updateTable('walkabouts')
      .set({ publishedRevision: null, published: null, summary: null })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('walkabout'));
    await sortFiles(ctx, tx, row);
    return toSavedDraft(row);
  });
}

export async function removeWalkabout(ctx: Context, user: UserRow, id: string): Promise<void> {
  const isEditable = (await findEditable(ctx.db.sql, user, id)) !== undefined;
  await ctx.db.write(async (tx) => {
    await tx.sql
      .deleteFrom('walkabouts')
      .where('id', '=', id)
      .$if(!isEditable, (query) => query.where('ownerId', '=', user.id))
      .returning('id')
      .executeTakeFirstOrThrow(() => notFound('walkabout'));
    await removeFiles(ctx, tx, id);
  });
}
