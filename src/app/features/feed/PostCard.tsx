import {
  ellipsisHorizontal,
  eyeOffOutline,
  happy,
  happyOutline,
  locationOutline,
  shareSocialOutline,
} from 'ionicons/icons';
import { memo, type ReactNode, useSyncExternalStore } from 'react';
import { canSmile, describeSmiles, MODERATION_NOTES, type Post, publicPageOf } from '../../../contract/feed.ts';
import { formatNumber } from '../../../contract/language/formats.ts';
import { t } from '../../../contract/language/words.ts';
import { useEngine, useServices, useUser } from '../../runtime/context.ts';
import { messageOf } from '../../runtime/errors.ts';
import { Button, IconButton } from '../../ui/controls/Button.tsx';
import { Icon } from '../../ui/controls/Icon.tsx';
import { Pressable } from '../../ui/controls/Pressable.tsx';
import { Badge, Notice } from '../../ui/feedback/Notice.tsx';
import { showToast } from '../../ui/feedback/toast.ts';
import { FoldedText } from '../../ui/layout/FoldedText.tsx';
import type { Times } from '../regions/index.ts';
import { Translatable } from '../translation/index.ts';
import { createFeeds } from './feeds.ts';
import { PostPhoto } from './PostPhoto.tsx';
import type { OpenSheet } from './PostSheets.tsx';
import { withWanted } from './smiles.ts';
import './feed.css';

const showFailure = (error: unknown): void => showToast(messageOf(error));
const showText = (text: string): ReactNode => <FoldedText className="post-text" text={text} />;

function Smile({ post }: { post: Post }): ReactNode {
  const { smiles, recheck } = useEngine(createFeeds);
  const { wanted, want } = smiles;
  const tapped = useSyncExternalStore(wanted.subscribe, () => wanted.get()[post.id]);
  const { smiled, smileCount } = withWanted(post, tapped);
  function onRefused(error: unknown): void {
    showFailure(error);
    recheck(post.id);
  }
  if (!canSmile(post, useUser().id)) {
    return (
      <p className="post-smiles soft">
        <Icon icon={happyOutline} />
        {describeSmiles(smileCount)}
      </p>
    );
  }
  return (
    <Pressable
      className="post-smiles"
      aria-pressed={smiled}
      onClick={() => void want(post.id, !smiled).catch(onRefused)}
    >
      <Icon icon={smiled ? happy : happyOutline} />
      {t('Smile [verb: like a post]')} <span className="post-count">{formatNumber(smileCount)}</span>
    </Pressable>
  );
}

function Share({ post }: { post: Post }): ReactNode {
  const { device, serverUrl } = useServices();
  async function share(): Promise<void> {
    const link = {
      title: t('{name} on Travel Assistant', { name: post.authorName }),
      url: serverUrl + publicPageOf(post.id),
    };
    if ((await device.share(link)) === 'copied') showToast(t('Link copied'));
  }
  return (
    <Button small look="quiet" icon={shareSocialOutline} onClick={() => void share().catch(showFailure)}>
      {t('Share')}
    </Button>
  );
}

export interface PostCardProps {
  post: Post;
  times: Times;
  onOpen: OpenSheet;
}

export const PostCard = memo(function PostCard({ post, times, onOpen }: PostCardProps): ReactNode {
  const { id, suspensionReason } = useUser();
  const hasPublicPage = !post.hidden && (post.authorId !== id || suspensionReason === null);
  return (
    <article className="post" aria-label={t('Post by {authorName}', { authorName: post.authorName })}>
      <header className="post-head">
        <span className="post-initial tiled" aria-hidden="true">
          {post.authorName.match(/[\p{L}\p{N}]/u)?.[0]}
        </span>
        <div>
          <h2 dir="auto">{post.authorName}</h2>
          <p className="soft">
            <time dateTime={post.createdAt}>{times.moment(post.createdAt)}</time>
            {post.edited && ` · ${t('edited [a post]')}`}
          </p>
        </div>
        {post.sample && <Badge>{t('Sample [made-up content]')}</Badge>}
        <IconButton icon={ellipsisHorizontal} label={t('Post options')} onClick={() => onOpen(post, 'menu')} />
      </header>
      {post.photo && (
        <Pressable
          className="post-enlarge"
          aria-haspopup="dialog"
          aria-label={post.photoAlt ? t('Enlarge: {description}', { description: post.photoAlt }) : t('Enlarge: photo')}
          onClick={() => onOpen(post, 'photo')}
        >
          <PostPhoto post={post} fit="card" />
        </Pressable>
      )}
      <div className="post-body">
        {post.hidden && (
          <Notice tone="caution" icon={eyeOffOutline}>
            {MODERATION_NOTES[post.removed ? 'removed' : 'hidden']()}
          </Notice>
        )}
        {post.authorId === id ? (
          showText(post.text)
        ) : (
          <Translatable id={post.id} text={post.text} isSensitive={false} show={showText}>
            {showText(post.text)}
          </Translatable>
        )}
        {post.placeName && (
          <p className="post-place soft">
            <Icon icon={locationOutline} />
            <bdi>{post.placeName}</bdi>
          </p>
        )}
      </div>
      <footer className="post-foot">
        <Smile post={post} />
        {hasPublicPage && <Share post={post} />}
      </footer>
    </article>
  );
});
