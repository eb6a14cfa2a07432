import { AUDIO_TYPE } from '../../../contract/audio.ts';
import { conflict, invalid, notFound, type Problem } from '../../../contract/problem.ts';
import { type Draft, type SavedDraft, whatIsMissing } from '../../../contract/walkabout-drafts.ts';
import type { Walkabout } from '../../../contract/walkabouts.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { UserRow } from '../../db/tables/account.ts';
import type { WalkaboutRow } from '../../db/tables/walkabouts.ts';
import { attachMedia, moveMedia, removeMedia, storeFile } from '../media/index.ts';
import { assemble, joinRecordings, publishedColumns, urlsOf } from './assemble.ts';
import { dutyRegionOf, refuseOutside } from './routes.ts';

export const PUBLIC_FILES = 'walkabout';
export const DRAFT_FILES = 'walkabout-draft';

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
  return conflict('edited_elsewhere', 'Someone else has saved this walkabout since you opened it.');
}

function publishedUrlsOf({ published }: WalkaboutRow): string[] {
  if (!published) return [];
  const { files, trackUrl }: Walkabout = JSON.parse(published);
  return [...files.map(({ url }) => url), ...(trackUrl ? [trackUrl] : [])];
}

/** What is published is public, the rest of the draft is for its editors, and anything else goes. */
async function sortFiles(ctx: Context, tx: Transaction, row: WalkaboutRow): Promise<SavedDraft> {
  const saved = toSavedDraft(row);
  await moveMedia(tx, { kind: PUBLIC_FILES, id: row.id }, DRAFT_FILES);
  await moveMedia(tx, { kind: DRAFT_FILES, id: row.id }, PUBLIC_FILES, publishedUrlsOf(row));
  await removeMedia(ctx, tx, { subjectKind: DRAFT_FILES, subjectId: row.id }, urlsOf(saved.draft));
  return saved;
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
    const subject = { kind: DRAFT_FILES, id };
    await moveMedia(tx, { kind: PUBLIC_FILES, id }, DRAFT_FILES);
    for (const [index, { audio, imageUrl }] of draft.stops.entries()) {
      if (audio)
        await attachMedia(tx, { url: audio.url, field: `stops.${index}.audio`, type: 'audio' }, user.id, subject);
      if (imageUrl) await attachMedia(tx, { url: imageUrl, field: `stops.${index}.imageUrl` }, user.id, subject);
    }
    return sortFiles(ctx, tx, row);
  });
}

export function assembleDraft(ctx: Context, row: WalkaboutRow): ReturnType<typeof assemble> {
  const known = { id: row.id, regionId: row.regionId, version: row.revision, isPrivate: false };
  return assemble(ctx, known, JSON.parse(row.draft));
}

export async function publish(ctx: Context, user: UserRow, id: string, revision: number): Promise<SavedDraft> {
  const before = await loadEditable(ctx.db.sql, user, id);
  if (before.revision !== revision) throw editedElsewhere();
  const missing = whatIsMissing(JSON.parse(before.draft));
  if (missing) throw invalid('stops', missing);
  if (before.publishedRevision === revision) return toSavedDraft(before);

  const { walkabout, recordings } = await assembleDraft(ctx, before);
  const trackUrl = await storeFile(ctx, user.id, AUDIO_TYPE, await joinRecordings(recordings));
  return ctx.db.write(async (tx) => {
    const row = await tx.sql
      .updateTable('walkabouts')
      .set({ publishedRevision: revision, ...publishedColumns({ ...walkabout, trackUrl }) })
      .where('id', '=', id)
      .where('revision', '=', revision)
      .returningAll()
      .executeTakeFirst();
    if (!row) throw editedElsewhere();
    await attachMedia(tx, { url: trackUrl, field: 'stops', type: 'audio' }, user.id, { kind: DRAFT_FILES, id });
    return sortFiles(ctx, tx, row);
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
    return sortFiles(ctx, tx, row);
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
    for (const subjectKind of [PUBLIC_FILES, DRAFT_FILES]) await removeMedia(ctx, tx, { subjectKind, subjectId: id });
  });
}
