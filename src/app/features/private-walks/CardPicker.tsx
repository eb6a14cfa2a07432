import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import type { ChatCard } from '../../../contract/chat.ts';
import { createTextIndex, searchAmong } from '../../../contract/explore/text-index.ts';
import { t } from '../../../contract/language/words.ts';
import { SearchBox } from '../../ui/controls/SearchBox.tsx';
import { Loaded } from '../../ui/feedback/States.tsx';
import { List, Row } from '../../ui/layout/List.tsx';
import { ListingRow, useCatalogue, useHours, useListingSearch, useWalkabouts } from '../explore/index.ts';
import { CARD_KINDS, cardOf } from './cards.ts';
import './private-walks.css';

const MAX_PLACES = 20;

interface CardPickerProps {
  regionId: string;
  placesOnly: boolean;
  onPick(card: ChatCard): void;
}

function ReadingRows({ regionId, q, onPick }: Omit<CardPickerProps, 'placesOnly'> & { q: string }): ReactNode {
  const guides = useCatalogue(regionId).data?.guides;
  const walkabouts = useWalkabouts(regionId).data?.items;
  const { cards, index } = useMemo(() => {
    const cards: ChatCard[] = [
      ...(walkabouts ?? []).map(({ id, title }) => ({ kind: 'walkabout' as const, id, title })),
      ...(guides ?? []).map(({ id, title }) => ({ kind: 'guide' as const, id, title })),
    ];
    return {
      cards,
      index: createTextIndex(cards, ({ title, kind }) => ({ names: [title], kinds: kind, tags: [kind], rest: '' })),
    };
  }, [guides, walkabouts]);
  return searchAmong(cards, index, q, false).map((card) => {
    const { icon, label } = CARD_KINDS[card.kind];
    return (
      <Row key={card.id} icon={icon} tone="caution" title={card.title} detail={label()} onClick={() => onPick(card)} />
    );
  });
}

export default function CardPicker({ regionId, placesOnly, onPick }: CardPickerProps): ReactNode {
  const [typed, setTyped] = useState('');
  const q = useDeferredValue(typed);
  const catalogue = useCatalogue(regionId);
  const search = useListingSearch(regionId);
  const hours = useHours(regionId);
  const found = useMemo(() => search?.find({ q }).slice(0, MAX_PLACES), [search, q]);
  return (
    <div className="stack card-picker">
      <SearchBox
        label={placesOnly ? t('Search places') : t('Search places, guides and walks')}
        value={typed}
        onChange={setTyped}
      />
      <Loaded from={{ ...catalogue, data: found }}>
        {(listings) => (
          <>
            <List>
              {!placesOnly && <ReadingRows regionId={regionId} q={q} onPick={onPick} />}
              {listings.map((listing) => (
                <ListingRow key={listing.id} listing={listing} hours={hours} onClick={() => onPick(cardOf(listing))} />
              ))}
            </List>
            {listings.length === 0 && <p className="soft">{t('No place matches. Try fewer words.')}</p>}
          </>
        )}
      </Loaded>
    </div>
  );
}
