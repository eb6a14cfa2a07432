import type { ReactNode } from 'react';
import type { ChatCard as Card } from '../../../contract/chat.ts';
import { t } from '../../../contract/language/words.ts';
import { List, Row } from '../../ui/layout/List.tsx';
import { ListingRow, useCatalogue, useHours, useWalkabouts } from '../explore/index.ts';
import { CARD_KINDS } from './cards.ts';
import './private-walks.css';

/** It is drawn from the reader's own copy of the region, so its name and hours are today's. */
export default function ChatCard({ card: { kind, id, title }, regionId }: { card: Card; regionId: string }): ReactNode {
  const catalogue = useCatalogue(regionId).data;
  const walkabouts = useWalkabouts(regionId).data?.items;
  const hours = useHours(regionId);
  const { label, icon, pathOf } = CARD_KINDS[kind];
  const listing = kind === 'listing' ? catalogue?.listing(id) : undefined;
  const readings = { listing: catalogue && [], guide: catalogue?.guides, walkabout: walkabouts }[kind];
  const reading = readings?.find((each) => each.id === id);
  const detail = readings && !reading ? t('{kind} · not listed now', { kind: label() }) : label();
  return (
    <div className="chat-card">
      <List>
        {listing ? (
          <ListingRow listing={listing} hours={hours} />
        ) : (
          <Row icon={icon} tone="caution" title={reading?.title ?? title} detail={detail} to={reading && pathOf(id)} />
        )}
      </List>
    </div>
  );
}
