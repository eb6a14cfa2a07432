import { bookOutline, footstepsOutline } from 'ionicons/icons';
import { type ReactNode, useMemo } from 'react';
import type { Page } from '../../../../contract/endpoint.ts';
import { createTextIndex, searchAmong, type Texts } from '../../../../contract/explore/text-index.ts';
import { UNSPACED } from '../../../../contract/explore/vocabulary.ts';
import { type Guide, guidePath } from '../../../../contract/explore.ts';
import { formatDistance } from '../../../../contract/geo.ts';
import { msg, t } from '../../../../contract/language/words.ts';
import { formatMinutes } from '../../../../contract/values/duration.ts';
import type { WalkaboutSummary } from '../../../../contract/walkabouts.ts';
import { walkaboutPath } from '../../../../contract/walkabouts.ts';
import type { Fetched } from '../../../runtime/queries.ts';
import { Button } from '../../../ui/controls/Button.tsx';
import { Pressable } from '../../../ui/controls/Pressable.tsx';
import { Badge } from '../../../ui/feedback/Notice.tsx';
import { foreignLanguage } from '../../../ui/feedback/OtherLanguage.tsx';
import { Empty, Loaded } from '../../../ui/feedback/States.tsx';
import { List, Row, Section } from '../../../ui/layout/List.tsx';
import { GuidePicture } from '../guide/GuidePicture.tsx';

/** Above the places, these are a taste. Their own chips show them all. */
const ROWS_ABOVE_PLACES = 3;
const CARDS_ABOVE_PLACES = 8;
/** Fewer letters start a word in nearly every text. */
const MIN_LETTERS_ABOVE_PLACES = 3;

interface ReadingsProps {
  q: string;
  /** Its chip is on, so nothing else is on the screen. */
  isAlone?: boolean;
  onSeeAll?(): void;
}

function SeeAll({ label, onSeeAll }: Pick<ReadingsProps, 'onSeeAll'> & { label: string }): ReactNode {
  return (
    <Button small look="quiet" aria-label={label} onClick={onSeeAll}>
      {t('See all')}
    </Button>
  );
}

function useMatching<Item>(
  items: readonly Item[] | undefined,
  textsOf: (item: Item) => Texts,
  { q, isAlone }: ReadingsProps,
): readonly Item[] {
  const index = useMemo(() => items && createTextIndex(items, textsOf), [items, textsOf]);
  if (!items || !index || (!isAlone && q !== '' && q.length < MIN_LETTERS_ABOVE_PLACES && !UNSPACED.test(q))) return [];
  return searchAmong(items, index, q, isAlone === true);
}

const guideTexts = ({ title, summary }: Guide): Texts => ({
  names: [title],
  kinds: `guide ${t('Guides')}`,
  tags: ['guide'],
  rest: summary,
});
const wholeGuideTexts = (guide: Guide): Texts => ({ ...guideTexts(guide), rest: `${guide.summary} ${guide.body}` });

function walkaboutTexts({ title, description }: WalkaboutSummary): Texts {
  const kinds = `walkabout walk walking tour audio ${t('Walkabout')} ${t('Walkabouts')}`;
  return { names: [title], kinds, tags: ['walkabout'], rest: description };
}

function LanguageBadge({ language }: Pick<Guide, 'language'>): ReactNode {
  const foreign = foreignLanguage(language);
  return foreign && <Badge>{foreign}</Badge>;
}

function summaryOf({ language, summary }: Guide): ReactNode {
  return (
    <>
      <LanguageBadge language={language} /> <bdi lang={language}>{summary}</bdi>
    </>
  );
}

export function GuideRows({ guides }: { guides: readonly Guide[] }): ReactNode {
  return (
    <List>
      {guides.map((guide) => (
        <Row key={guide.id} icon={bookOutline} title={guide.title} detail={summaryOf(guide)} to={guidePath(guide.id)} />
      ))}
    </List>
  );
}

function GuideCards({ guides, className }: { guides: readonly Guide[]; className: string }): ReactNode {
  return (
    <ul className={className}>
      {guides.map((guide) => (
        <li key={guide.id}>
          <Pressable className="guide-card" to={guidePath(guide.id)}>
            <GuidePicture url={guide.imageUrls[0]} />
            <strong dir="auto" lang={guide.language}>
              {guide.title}
            </strong>
            <LanguageBadge language={guide.language} />
            <span className="soft" dir="auto" lang={guide.language}>
              {guide.summary}
            </span>
          </Pressable>
        </li>
      ))}
    </ul>
  );
}

const NONE = {
  guides: { icon: bookOutline, yet: msg('No guides here yet'), found: msg('No guides found') },
  walkabouts: { icon: footstepsOutline, yet: msg('No walkabouts here yet'), found: msg('No walkabouts found') },
};

function NoneFound({ what, q }: { what: keyof typeof NONE; q: string }): ReactNode {
  const { icon, yet, found } = NONE[what];
  return (
    <Empty icon={icon} title={q === '' ? yet() : found()}>
      {q === '' ? t('They appear as soon as the editors publish them.') : t('Try other words.')}
    </Empty>
  );
}

export function Guides({ guides, ...search }: ReadingsProps & { guides: readonly Guide[] }): ReactNode {
  const { q, isAlone } = search;
  // A word in passing is no reason to push the places down.
  const found = useMatching(guides, isAlone ? wholeGuideTexts : guideTexts, search);
  if (found.length === 0) return isAlone && <NoneFound what="guides" q={q} />;
  if (isAlone) return <GuideCards className="guide-grid" guides={found} />;
  const shown = found.slice(0, q === '' ? CARDS_ABOVE_PLACES : ROWS_ABOVE_PLACES);
  return (
    <Section
      title={t('Guides')}
      action={shown.length < found.length && <SeeAll label={t('See all guides')} {...search} />}
    >
      {q === '' ? <GuideCards className="guide-shelf" guides={shown} /> : <GuideRows guides={shown} />}
    </Section>
  );
}

export function Walkabouts({
  walkabouts,
  ...search
}: ReadingsProps & { walkabouts: Fetched<Page<WalkaboutSummary>> }): ReactNode {
  const { q, isAlone } = search;
  const found = useMatching(walkabouts.data?.items, walkaboutTexts, search);
  const rows = (
    <List>
      {found
        .slice(0, isAlone ? undefined : ROWS_ABOVE_PLACES)
        .map(({ id, title, distanceM, durationMin, stopCount, language }) => (
          <Row
            key={id}
            icon={footstepsOutline}
            tone="caution"
            title={title}
            detail={[
              formatDistance(distanceM),
              formatMinutes(durationMin),
              t('{count, plural, one {# stop} other {# stops}}', { count: stopCount }),
              foreignLanguage(language),
            ]
              .filter(Boolean)
              .join(' · ')}
            to={walkaboutPath(id)}
          />
        ))}
    </List>
  );
  const seeAll = found.length > ROWS_ABOVE_PLACES && <SeeAll label={t('See all walkabouts')} {...search} />;
  if (!isAlone)
    return (
      found.length > 0 && (
        <Section title={t('Walkabouts')} action={seeAll}>
          {rows}
        </Section>
      )
    );
  return <Loaded from={walkabouts}>{() => (found.length > 0 ? rows : <NoneFound what="walkabouts" q={q} />)}</Loaded>;
}
