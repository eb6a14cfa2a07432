import { IonSpinner } from '@ionic/react';
import { arrowUp, cameraOutline, imagesOutline, refreshOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { useAction } from '../../runtime/action.ts';
import { useEngine, useIsOnline, useSession, useStore } from '../../runtime/context.ts';
import { useIsShown } from '../../runtime/shown.ts';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { Failure } from '../../ui/feedback/Notice.tsx';
import { Empty, Loaded } from '../../ui/feedback/States.tsx';
import { LongList } from '../../ui/layout/LongList.tsx';
import { useNearness } from '../../ui/layout/near.ts';
import { Screen } from '../../ui/layout/Screen.tsx';
import { useRegion, useRegionId, useTimes } from '../regions/index.ts';
import { SuspensionNotice } from '../safety/index.ts';
import type { Feed } from './feed.ts';
import { createFeeds } from './feeds.ts';
import { PostCard, type PostCardProps } from './PostCard.tsx';
import { usePostSheets } from './PostSheets.tsx';
import { createPosting } from './posting.ts';
import { PULL_PX, usePull } from './pull.ts';
import { useUnconfirmed } from './Unconfirmed.tsx';

const CHECK_INTERVAL_MS = 30_000;
const BLOCK_POSTS = 5;
const USUAL_POST_PX = 440;

function End({ feed, scroller }: { feed: Feed; scroller: HTMLElement | undefined }): ReactNode {
  const { next, isCopy, error } = useStore(feed.state);
  const end = useRef<HTMLDivElement>(null);
  useNearness(end, scroller, (isNear) => isNear && next && !error && void feed.loadMore(), error ?? next);

  const again = (
    <Button small look="quiet" onClick={() => void feed.loadMore()}>
      {t('Try again')}
    </Button>
  );
  return (
    <div ref={end} className="feed-end soft">
      {!next && (isCopy ? t('That is all that is saved on this device.') : t('You’re all caught up.'))}
      {next &&
        (error ? <Failure error={error} action={again} /> : <IonSpinner name="crescent" aria-label={t('Loading')} />)}
    </div>
  );
}

function WatchedCard({ feed, ...card }: PostCardProps & { feed: Feed }): ReactNode {
  useEffect(() => feed.watch(card.post.id), [feed, card.post.id]);
  return <PostCard {...card} />;
}

export default function FeedScreen(): ReactNode {
  const { live } = useSession();
  const regionId = useRegionId();
  const feed = useEngine(createFeeds).of(regionId);
  const { posts, hasNewer, starts, error } = useStore(feed.state);
  const region = useRegion();
  const times = useTimes();
  const isShown = useIsShown();
  const isOnline = useIsOnline();
  const content = useRef<HTMLIonContentElement>(null);
  const [scroller, setScroller] = useState<HTMLElement>();
  const refresh = useAction(feed.refresh);
  const pulledPx = usePull(scroller, refresh.run);
  const [sheets, openSheet] = usePostSheets();
  const unconfirmed = useUnconfirmed();
  const { onOutcome } = useEngine(createPosting);

  // One's own new post shows at once, unless that would lose the reader's place.
  useEffect(
    () =>
      onOutcome(({ draft, isStored }) => {
        if (isStored && draft.isNew) void (isShown && scroller?.scrollTop ? feed.check() : feed.refresh());
      }),
    [onOutcome, feed, isShown, scroller],
  );
  useEffect(() => void content.current?.getScrollElement().then(setScroller), []);
  // A hidden screen cannot scroll, so this waits until it is shown.
  const scrolledFor = useRef('');
  useEffect(() => {
    const start = `${regionId} ${starts}`;
    if (!isShown || scrolledFor.current === start) return;
    scrolledFor.current = start;
    requestAnimationFrame(() => scroller?.scrollTo({ top: 0 }));
  }, [regionId, starts, isShown, scroller]);
  useEffect(() => {
    if (!isShown) return;
    const check = (): void => void feed.check();
    check();
    const timer = setInterval(check, CHECK_INTERVAL_MS);
    const stopListening = live.onCatchUp(() => feed.state.get().error && check());
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [feed, isShown, live]);

  return (
    <Screen
      title={t('Feed')}
      column="narrow"
      subtitle={region?.name}
      contentRef={content}
      actions={<IconButton icon={refreshOutline} label={t('Refresh')} busy={refresh.isBusy} onClick={refresh.run} />}
      footer={
        <>
          {unconfirmed}
          <Button icon={cameraOutline} to="/compose">
            {t('New post')}
          </Button>
        </>
      }
    >
      <div className="feed">
        <div className="feed-hint" role="status">
          {hasNewer && (
            <Button small icon={arrowUp} onClick={refresh.run}>
              {t('New posts')}
            </Button>
          )}
        </div>
        {pulledPx > 0 && (
          <p className="feed-pull soft" style={{ height: pulledPx }}>
            {pulledPx < PULL_PX ? t('Pull to refresh') : t('Let go to refresh')}
          </p>
        )}
        <SuspensionNotice />
        {posts && isOnline && <Failure error={error} />}
        <Loaded from={{ data: posts, error, retry: refresh.run }}>
          {(items) =>
            items.length === 0 ? (
              <Empty icon={imagesOutline} title={t('No posts yet')}>
                {region
                  ? t('Be the first to share something from {city}.', { city: region.name })
                  : t('Be the first to share something from here.')}
              </Empty>
            ) : (
              <>
                <LongList
                  items={items}
                  blockOf={(_post, index) => Math.floor(index / BLOCK_POSTS)}
                  usualItemPx={USUAL_POST_PX}
                  scroller={scroller}
                >
                  {(post) => <WatchedCard key={post.id} feed={feed} post={post} times={times} onOpen={openSheet} />}
                </LongList>
                <End feed={feed} scroller={scroller} />
              </>
            )
          }
        </Loaded>
      </div>
      {sheets}
    </Screen>
  );
}
