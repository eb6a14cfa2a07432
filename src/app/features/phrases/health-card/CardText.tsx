import type { ReactNode } from 'react';
import { wordCard } from '../../../../contract/phrases/health-card.ts';
import type { HealthCard } from '../../../../contract/phrases.ts';
import type { OpenBook } from '../books.ts';
import './health-card.css';

interface CardTextProps {
  card: HealthCard;
  shown: OpenBook;
  /** The owner's language, in small print, so that they know what they are pointing at. */
  beside?: OpenBook;
}

export function CardText({ card, shown, beside }: CardTextProps): ReactNode {
  const second = beside && beside.language !== shown.language ? wordCard(card, beside.book) : undefined;
  const gloss = (text: string | undefined): ReactNode =>
    text && (
      <span className="health-gloss">
        <bdi {...beside?.marks}>{text}</bdi>
      </span>
    );
  return (
    <dl className="health-text" {...shown.marks}>
      {wordCard(card, shown.book)?.map(({ part, heading, terms, typed }, section) => (
        <div key={part}>
          <dt>
            {heading}
            {gloss(second?.[section]?.heading)}
          </dt>
          {terms.map((term, index) => (
            <dd key={term}>
              {term}
              {gloss(second?.[section]?.terms[index])}
            </dd>
          ))}
          {[...new Set(typed)].map((text) => (
            <dd key={text}>
              <bdi>{text}</bdi>
            </dd>
          ))}
        </div>
      ))}
    </dl>
  );
}
