import { randomUUID } from 'node:crypto';
import { feedApi } from '../../src/contract/feed.ts';
import { mediaApi } from '../../src/contract/media.ts';
import { safetyApi } from '../../src/contract/safety.ts';
import { photoBlob } from './files.ts';

export const post = (author, content = {}, id = randomUUID()) =>
  author.api(feedApi.save, { params: { id }, body: { text: 'Sunset over the river', ...content } });

export async function postPhoto(author, content = {}, id = undefined) {
  const { url } = await author.api(mediaApi.upload, { file: await photoBlob() });
  return post(author, { photoUrl: url, ...content }, id);
}

export const readFeed = async (reader, id = 'porto') => (await reader.api(feedApi.list, { params: { id } })).items;
export const smile = (person, { id }) => person.api(feedApi.smile, { params: { id } });
export const unsmile = (person, { id }) => person.api(feedApi.unsmile, { params: { id } });
export const report = (person, { id }, reason = 'Spam') =>
  person.api(safetyApi.reportPost, { params: { id }, body: { reason } });
export const review = (editor, { id }, decision) =>
  editor.api(safetyApi.review, { params: { id }, body: { decision } });
export const crowd = (world, size) => Promise.all(Array.from({ length: size }, () => world.person()));
export const queueOf = async (editor) => (await editor.api(safetyApi.reportedPosts)).items;
export const about = ({ id }, reason = 'Rude') => ({ params: { id }, body: { reason } });
