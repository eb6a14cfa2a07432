import type { PersonalData } from '../../feature.ts';
import { removeMedia } from '../media/index.ts';
import { POST_MEDIA } from './photos.ts';
import { selectPosts, toPost } from './posts.ts';
import { removeSmilesOf } from './smiles.ts';

export const personalData: PersonalData = {
  async export({ db }, userId) {
    const posts = await selectPosts(db.sql, userId).where('authorId', '=', userId).orderBy('posts.createdAt').execute();
    const smiles = await db.sql.selectFrom('smiles').select('postId').where('userId', '=', userId).execute();
    return { posts: posts.map(toPost), smiles };
  },
  async erase(ctx, tx, userId) {
    await removeSmilesOf(tx, userId);
    await tx.sql.deleteFrom('posts').where('authorId', '=', userId).execute();
    await removeMedia(ctx, tx, { ownerId: userId, subjectKind: POST_MEDIA });
  },
};
