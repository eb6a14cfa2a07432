import { banOutline, flagOutline, pencilOutline, personOutline, trashOutline } from 'ionicons/icons';
import { type ReactNode, Suspense, useCallback, useState } from 'react';
import type { Post } from '../../../contract/feed.ts';
import { t } from '../../../contract/language/words.ts';
import { useEngine, useUser } from '../../runtime/context.ts';
import { List, Row } from '../../ui/layout/List.tsx';
import { Confirm, Sheet } from '../../ui/layout/Sheet.tsx';
import { BlockSheet, ReportSheet } from '../safety/index.ts';
import { createCompositions } from './compositions.ts';
import { screenOf } from './drafts.ts';
import { createFeeds } from './feeds.ts';
import { PostPhoto } from './PostPhoto.tsx';

type SheetName = 'menu' | 'photo' | 'delete' | 'post' | 'user' | 'block';
export type OpenSheet = (post: Post, sheet: SheetName | undefined) => void;

function PostSheets({
  post,
  sheet,
  onOpen,
}: {
  post: Post;
  sheet: SheetName | undefined;
  onOpen: OpenSheet;
}): ReactNode {
  const compositions = useEngine(createCompositions);
  const feeds = useEngine(createFeeds);
  const isOwn = useUser().id === post.authorId;
  const setSheet = (name: SheetName | undefined): void => onOpen(post, name);
  const onClose = (): void => setSheet(undefined);
  const author = { id: post.authorId, displayName: post.authorName };
  return (
    <>
      <Sheet title={t('Photo')} isOpen={sheet === 'photo'} onClose={onClose}>
        <PostPhoto post={post} fit="whole" />
      </Sheet>
      <Sheet
        title={isOwn ? t('Your post') : t('Post by {authorName}', { authorName: post.authorName })}
        isOpen={sheet === 'menu'}
        onClose={onClose}
      >
        {isOwn ? (
          <List>
            {!post.removed && <Row icon={pencilOutline} title={t('Edit')} to={screenOf(post.id)} onClick={onClose} />}
            <Row icon={trashOutline} tone="caution" title={t('Delete')} onClick={() => setSheet('delete')} />
          </List>
        ) : (
          <List>
            <Row icon={flagOutline} tone="caution" title={t('Report post')} onClick={() => setSheet('post')} />
            <Row icon={personOutline} tone="plain" title={t('Report this user')} onClick={() => setSheet('user')} />
            <Row icon={banOutline} tone="plain" title={t('Block this user')} onClick={() => setSheet('block')} />
          </List>
        )}
      </Sheet>
      <Confirm
        title={t('Delete this post?')}
        action={t('Delete post')}
        isOpen={sheet === 'delete'}
        onClose={onClose}
        onConfirm={() => feeds.remove(post.id).then(() => compositions.clear(screenOf(post.id)))}
      >
        {t('Its photo, its smiles and its public page go too. This cannot be undone.')}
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

/** The screen holds the sheets, since a card is drawn anew or dropped whenever the list around it changes. */
export function usePostSheets(): [sheets: ReactNode, open: OpenSheet] {
  const [opened, setOpened] = useState<{ post: Post; sheet: SheetName | undefined }>();
  const open = useCallback<OpenSheet>(
    // Slow work that ends on one post must not close another's sheet.
    (post, sheet) => setOpened((now) => (sheet || now?.post.id === post.id ? { post, sheet } : now)),
    [],
  );
  return [opened && <PostSheets key={opened.post.id} {...opened} onOpen={open} />, open];
}
