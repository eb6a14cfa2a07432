import { chatboxOutline, imagesOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { describeSmiles, feedApi, type Post } from '../../../contract/feed.ts';
import { t } from '../../../contract/language/words.ts';
import { type FetchedPages, usePages } from '../../runtime/queries.ts';
import { useIsShown } from '../../runtime/shown.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Pressable } from '../../ui/controls/Pressable.tsx';
import { Badge } from '../../ui/feedback/Notice.tsx';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';
import { List, Section, ShowMore, Tile } from '../../ui/layout/List.tsx';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useTimes } from '../regions/index.ts';
import { SuspensionNotice } from '../safety/index.ts';
import { PostCard, type PostCardProps } from './PostCard.tsx';
import { PostPhoto } from './PostPhoto.tsx';
import { usePostSheets } from './PostSheets.tsx';
import { useUnconfirmed } from './Unconfirmed.tsx';

const SHOWN_ON_PROFILE = 3;

function useOwnPosts(): FetchedPages<Post> {
  return usePages(feedApi.own, {}, { save: 'private', live: true, enabled: useIsShown() });
}

function PostRow({ post }: { post: Post }): ReactNode {
  const times = useTimes(post.regionId);
  return (
    <li className="row">
      <Pressable className="row-body" to="/my-posts">
        {post.photo ? <PostPhoto post={post} fit="thumbnail" /> : <Tile icon={chatboxOutline} />}
        <span className="row-text">
          <span className="row-detail" dir="auto">
            {post.text}
          </span>
          <span className="soft">
            {times.day(post.createdAt)} · {describeSmiles(post.smileCount)}
          </span>
        </span>
        {post.hidden && <Badge tone="caution">{post.removed ? t('Removed [a post]') : t('Hidden [a post]')}</Badge>}
      </Pressable>
    </li>
  );
}

export function OwnPostsSection(): ReactNode {
  const own = useOwnPosts();
  const seeAll = (
    <Button small look="quiet" to="/my-posts" aria-label={t('See all your posts')}>
      {t('See all')}
    </Button>
  );
  return (
    <Section title={t('Your posts')} action={Boolean(own.data?.length) && seeAll}>
      <Loaded from={own}>
        {(posts) => (
          <>
            {posts.length === 0 && <p className="soft">{t('What you share in the feed is kept here.')}</p>}
            <List>
              {posts.slice(0, SHOWN_ON_PROFILE).map((post) => (
                <PostRow key={post.id} post={post} />
              ))}
            </List>
          </>
        )}
      </Loaded>
    </Section>
  );
}

function OwnCard({ post, onOpen }: Omit<PostCardProps, 'times'>): ReactNode {
  return <PostCard post={post} times={useTimes(post.regionId)} onOpen={onOpen} />;
}

export default function OwnPostsScreen(): ReactNode {
  const own = useOwnPosts();
  const [sheets, openSheet] = usePostSheets();
  const unconfirmed = useUnconfirmed();
  return (
    <Screen title={t('Your posts')} column="narrow" back="/profile" footer={unconfirmed}>
      <div className="feed">
        <SuspensionNotice />
        <Loaded from={own}>
          {(posts) => (
            <>
              {posts.length === 0 && (
                <Empty
                  icon={imagesOutline}
                  title={t('No posts yet')}
                  action={<Button to="/compose">{t('New post')}</Button>}
                />
              )}
              {posts.map((post) => (
                <OwnCard key={post.id} post={post} onOpen={openSheet} />
              ))}
              <ShowMore of={own} />
            </>
          )}
        </Loaded>
      </div>
      {sheets}
    </Screen>
  );
}
