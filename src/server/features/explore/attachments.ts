import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/db.ts';
import type { Feature } from '../../feature.ts';
import { attachMedia, moveMedia, removeMedia } from '../media/index.ts';

export const mediaReaders = {
  listing: 'public',
  guide: 'public',
  'guide-draft': async (_ctx, user) => user.role === 'editor',
} satisfies Feature['mediaReaders'];

export interface Subject {
  kind: keyof typeof mediaReaders;
  id: string;
}

interface Files {
  imageUrls?: string[];
  audioUrl: string | null;
}

/** Makes these the subject's only files. They belong to the organisation from now on, and outlive the editor's account. */
export async function setAttachments(
  ctx: Context,
  tx: Transaction,
  subject: Subject,
  editorId: string,
  { imageUrls = [], audioUrl }: Files,
): Promise<void> {
  for (const url of imageUrls) await attachMedia(tx, { url, field: 'imageUrls' }, editorId, subject);
  if (audioUrl) await attachMedia(tx, { url: audioUrl, field: 'audioUrl', type: 'audio' }, editorId, subject);
  const attached = { subjectKind: subject.kind, subjectId: subject.id };
  await removeMedia(ctx, tx, attached, audioUrl ? [...imageUrls, audioUrl] : imageUrls);
  await moveMedia(tx, subject, subject.kind);
}
