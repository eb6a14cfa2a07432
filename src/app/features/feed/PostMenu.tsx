import {
  banOutline,
  ellipsisHorizontal,
  flagOutline,
  pencilOutline,
  personOutline,
  trashOutline,
} from 'ionicons/icons';
import { type ReactNode, Suspense, useState } from 'react';
import type { Post } from '../../../contract/feed.ts';
import { useEngine, useUser } from '../../runtime/context.ts';
import { IconButton } from '../../ui/Button.tsx';
import { List, Row } from '../../ui/List.tsx';
import { Confirm, Sheet } from '../../ui/Sheet.tsx';
import { BlockSheet, ReportSheet } from '../safety/index.ts';
import { createFeeds } from './feeds.ts';

export function PostMenu({ post }: { post: Post }): ReactNode {
  const feeds = useEngine(createFeeds);
  const isOwn = useUser().id === post.authorId;
  const [sheet, setSheet] = useState<'menu' | 'delete' | 'post' | 'user' | 'block'>();
  const onClose = (): void => setSheet(undefined);
  const author = { id: post.authorId, displayName: post.authorName };
  return (
    <>
      <IconButton icon={ellipsisHorizontal} label="Post options" onClick={() => setSheet('menu')} />
      <Sheet title={isOwn ? 'Your post' : `Post by ${post.authorName}`} isOpen={sheet === 'menu'} onClose={onClose}>
        {isOwn ? (
          <List>
            {!post.removed && <Row icon={pencilOutline} title="Edit" to={`/compose/${post.id}`} onClick={onClose} />}
            <Row icon={trashOutline} tone="caution" title="Delete" onClick={() => setSheet('delete')} />
          </List>
        ) : (
          <List>
            <Row icon={flagOutline} tone="caution" title="Report post" onClick={() => setSheet('post')} />
            <Row icon={personOutline} tone="plain" title="Report this user" onClick={() => setSheet('user')} />
            <Row icon={banOutline} tone="plain" title="Block this user" onClick={() => setSheet('block')} />
          </List>
        )}
      </Sheet>
      <Confirm
        title="Delete this post?"
        action="Delete post"
        isOpen={sheet === 'delete'}
        onClose={onClose}
        onConfirm={() => feeds.remove(post.id)}
      >
        Its photo, its smiles and its public page go too. This cannot be undone.
      </Confirm>
      <Suspense>
        {sheet === 'post' && (
          <ReportSheet about="post" id={post.id} onClose={onClose} onSent={() => feeds.recheck(post.id)} />
        )}
        {sheet === 'user' && <ReportSheet about="user" id={author.id} onClose={onClose} />}
        {sheet === 'block' && (
          <BlockSheet
            person={author}
            onClose={onClose}
            onBlocked={() => feeds.drop((each) => each.authorId === author.id)}
          />
        )}
      </Suspense>
    </>
  );
}
