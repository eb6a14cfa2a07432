import { isEqual, pick, uniqWith } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { PHOTO_SIZES_PX } from '../../../contract/media.ts';
import { type Decision, type ReportedPost, safetyApi, type UserReport } from '../../../contract/safety.ts';
import { useSession, useUser } from '../../runtime/context.ts';
import { PART, withPart } from '../../runtime/language/with-part.tsx';
import { usePrivatePhoto } from '../../runtime/private-photo.ts';
import { Button } from '../../ui/controls/Button.tsx';
import { Badge } from '../../ui/feedback/Notice.tsx';
import { FoldedText } from '../../ui/layout/FoldedText.tsx';
import { Confirm } from '../../ui/layout/Sheet.tsx';
import { useRegion, useTimes } from '../regions/index.ts';
import { ActionButton } from './ActionButton.tsx';
import { refetchReports } from './queue.ts';
import { splitReason } from './reasons.ts';
import { Suspend } from './Suspend.tsx';
import './safety.css';

type Content = Pick<ReportedPost, 'text' | 'photoUrl' | 'photoAlt' | 'placeName'>;

const contentOf = (source: Content): Content => pick(source, ['text', 'photoUrl', 'photoAlt', 'placeName']);

function Photo({ url }: { url: string }): ReactNode {
  const source = usePrivatePhoto(url, PHOTO_SIZES_PX[1]);
  return <span className="evidence-photo">{source && <img src={source} alt={t('Attached to the post')} />}</span>;
}

function Evidence({ caption, content }: { caption: string; content: Content }): ReactNode {
  return (
    <figure className="evidence">
      <figcaption>{caption}</figcaption>
      {content.photoUrl && <Photo url={content.photoUrl} />}
      <FoldedText text={content.text} />
      {content.photoAlt && <p className="soft">{t('Photo description: {photoAlt}', { photoAlt: content.photoAlt })}</p>}
      {content.placeName && <p className="soft">{t('Place: {placeName}', { placeName: content.placeName })}</p>}
    </figure>
  );
}

function ReasonLine({ reason, createdAt, regionId }: Pick<UserReport, 'reason' | 'createdAt' | 'regionId'>): ReactNode {
  const times = useTimes(regionId);
  const { choice, details } = splitReason(reason || t('From an account that was deleted'));
  const written = <bdi>{details}</bdi>;
  return (
    <p>
      {choice && details
        ? withPart(t('{reason}: {details} [of a report]', { reason: choice, details: PART }), written)
        : (choice ?? written)}{' '}
      <span className="soft">· {times.moment(createdAt)}</span>
    </p>
  );
}

/** An administrator's queue holds several regions. */
function Heading({ name, regionId }: { name: string; regionId: string }): ReactNode {
  const region = useRegion(regionId);
  return (
    <div>
      <h3 dir="auto">{name}</h3>
      {useUser().admin && <p className="soft">{region?.name}</p>}
    </div>
  );
}

export function ReportedPostCard({ post }: { post: ReportedPost }): ReactNode {
  const session = useSession();
  const [isRemoving, setIsRemoving] = useState(false);
  const reported = uniqWith(post.reports.map(contentOf), isEqual);
  const isChanged = !post.deleted && !isEqual(reported.at(-1), contentOf(post));
  async function decide(decision: Decision): Promise<void> {
    await session.api(safetyApi.review, { params: { id: post.id }, body: { decision } });
    await refetchReports(session);
  }
  return (
    <article className="card stack">
      <div className="section-head">
        <Heading name={post.authorName} regionId={post.regionId} />
        <Badge tone={post.hidden ? 'caution' : 'plain'}>
          {post.deleted ? t('Deleted by its author') : post.hidden ? t('Hidden [a post]') : t('Still in the feed')}
        </Badge>
      </div>
      {reported.map((content) => (
        <Evidence
          key={JSON.stringify(content)}
          caption={t('As reported [a post, when someone complained of it]')}
          content={content}
        />
      ))}
      {isChanged && <Evidence caption={t('Since edited to [heading of a post’s newer text]')} content={post} />}
      <div>
        {post.reports.map((report) => (
          <ReasonLine key={report.id} {...report} regionId={post.regionId} />
        ))}
      </div>
      <div className="cluster">
        <ActionButton work={() => decide('kept')}>
          {post.deleted ? t('Close report [finish with a complaint]') : t('Keep [a reported post]')}
        </ActionButton>
        {!post.deleted && (
          <Button small onClick={() => setIsRemoving(true)}>
            {t('Remove')}
          </Button>
        )}
        <Suspend id={post.authorId} name={post.authorName} isSuspended={post.authorSuspended} />
      </div>
      <Confirm
        title={t('Remove this post?')}
        action={t('Remove post')}
        isOpen={isRemoving}
        onClose={() => setIsRemoving(false)}
        onConfirm={() => decide('removed')}
      >
        {t('It leaves the feed for good, its photo is deleted, and its author is told.')}
      </Confirm>
    </article>
  );
}

export function UserReportCard({ report }: { report: UserReport }): ReactNode {
  const session = useSession();
  async function dismiss(): Promise<void> {
    await session.api(safetyApi.dismissUserReport, { params: { id: report.id } });
    await refetchReports(session);
  }
  return (
    <article className="card stack">
      <div className="section-head">
        <Heading name={report.userName} regionId={report.regionId} />
        <Badge>{report.about === 'chat' ? t('Chat [noun]') : t('User')}</Badge>
      </div>
      {report.quotes.length > 0 && (
        <figure className="evidence">
          <figcaption>{t('Their last messages')}</figcaption>
          {report.quotes.map((quote, index) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: a quote is known by its place
            <FoldedText key={index} text={quote} />
          ))}
        </figure>
      )}
      <ReasonLine {...report} />
      <div className="cluster">
        <ActionButton work={dismiss}>{t('Close report [finish with a complaint]')}</ActionButton>
        <Suspend id={report.userId} name={report.userName} isSuspended={report.userSuspended} />
      </div>
    </article>
  );
}
