import { isEqual, pick, uniq } from 'es-toolkit';
import type { Guide, GuideFields } from '../../../contract/explore.ts';
import { languagesOf, USUAL_LANGUAGE } from '../../../contract/language/translations.ts';
import { msg } from '../../../contract/language/words.ts';
import { invalid } from '../../../contract/problem.ts';
import type { Context } from '../../context.ts';
import type { Sql, Transaction } from '../../db/db.ts';
import type { GuideRow } from '../../db/tables/explore.ts';
import { notFound } from '../../not-found.ts';
import { moveMedia, removeMedia } from '../media/index.ts';
import { type Subject, setAttachments } from './attachments.ts';
import { beginChange, changedElsewhere, deletedElsewhere, type Save } from './changes.ts';

export function toGuide(row: GuideRow): Guide {
  return {
    ...row,
    translations: JSON.parse(row.translations),
    imageUrls: JSON.parse(row.imageUrls),
    businessIds: JSON.parse(row.businessIds),
    status: row.status === 'published' ? 'published' : 'draft',
  };
}

function findRow(sql: Sql, id: string): Promise<GuideRow | undefined> {
  return sql.selectFrom('guides').selectAll().where('id', '=', id).executeTakeFirst();
}

function mediaKindOf({ status }: GuideRow): Subject['kind'] {
  return status === 'published' ? 'guide' : 'guide-draft';
}

/** Drafts included. */
export async function loadGuide(sql: Sql, id: string): Promise<Guide> {
  const row = await findRow(sql, id);
  if (!row || row.status === 'deleted') throw notFound('guide');
  return toGuide(row);
}

/** Drafts included, the last changed first. */
export async function listGuides(sql: Sql, regionId: string): Promise<Guide[]> {
  const rows = await sql
    .selectFrom('guides')
    .selectAll()
    .where('regionId', '=', regionId)
    .where('status', '<>', 'deleted')
    .orderBy('version', 'desc')
    .execute();
  return rows.map(toGuide);
}

/** A link to a listing that has since been removed is allowed, and is not shown. */
async function checkLinks(sql: Sql, regionId: string, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  const known = await sql
    .selectFrom('listings')
    .select('id')
    .where('regionId', '=', regionId)
    .where('id', 'in', ids)
    .execute();
  if (known.length < ids.length) throw invalid('businessIds', msg('Link only to listings of the guide’s own region.'));
}

/** Whichever of the two a save leaves out stays as it is. */
function languageColumns(fields: GuideFields, before: Guide | undefined): Pick<GuideRow, 'language' | 'translations'> {
  const { language = before?.language ?? USUAL_LANGUAGE, translations = before?.translations ?? {} } = fields;
  const begun = languagesOf(translations).filter((each) => Object.values(translations[each] ?? {}).some(Boolean));
  if (begun.includes(language))
    throw invalid(`translations.${language}`, msg('A translation cannot be in the language of the original.'));
  return { language, translations: JSON.stringify(pick(translations, begun)) };
}

/** Refuses with 409 if the guide has changed since `save.version`. Repeating a save is harmless. */
export async function saveGuide(ctx: Context, tx: Transaction, save: Save<GuideFields>): Promise<Guide> {
  const { id, regionId } = save;
  const { title, summary, body, audioUrl, status } = save.fields;
  const version = await beginChange(tx, regionId);
  const before = await findRow(tx.sql, id);
  if (before && before.regionId !== regionId) throw notFound('guide');
  if (before?.status === 'deleted') throw deletedElsewhere('guide');
  const links = uniq(save.fields.businessIds);
  const lists = { imageUrls: JSON.stringify(uniq(save.fields.imageUrls)), businessIds: JSON.stringify(links) };
  const languages = languageColumns(save.fields, before && toGuide(before));
  const row: GuideRow = { id, regionId, title, summary, body, audioUrl, status, ...lists, ...languages, version };
  if (before && isEqual({ ...before, version }, row)) return toGuide(before);
  if ((before?.version ?? null) !== save.version) throw changedElsewhere('guide');

  await checkLinks(tx.sql, regionId, links);
  const kind = mediaKindOf(row);
  if (before) await moveMedia(tx, { kind: mediaKindOf(before), id }, kind);
  await setAttachments(ctx, tx, { kind, id }, save.editorId, save.fields);
  await tx.sql
    .insertInto('guides')
    .values(row)
    .onConflict((clash) => clash.column('id').doUpdateSet(row))
    .execute();
  return toGuide(row);
}

/** With a `version`, refuses with 409 if the guide has changed since. Repeating it is harmless. */
export async function deleteGuide(ctx: Context, tx: Transaction, id: string, version?: number): Promise<void> {
  const found = await findRow(tx.sql, id);
  if (!found) throw notFound('guide');
  const change = await beginChange(tx, found.regionId);
  const before = (await findRow(tx.sql, id)) ?? found;
  if (before.status === 'deleted') return;
  if (version !== undefined && version !== before.version) throw changedElsewhere('guide');
  await removeMedia(ctx, tx, { subjectKind: mediaKindOf(before), subjectId: id });
  await tx.sql
    .updateTable('guides')
    .set({
      status: 'deleted',
      summary: '',
      body: '',
      translations: '{}',
      imageUrls: '[]',
      audioUrl: null,
      version: change,
    })
    .where('id', '=', id)
    .execute();
}
