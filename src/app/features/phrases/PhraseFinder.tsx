import { type ReactNode, useState } from 'react';
import { t } from '../../../contract/language/words.ts';
import { idsUnder, phraseIds, TOPIC_NAMES, TOPICS, type Topic } from '../../../contract/phrases/phrasebook.ts';
import { fold } from '../../../contract/values/text.ts';
import { Chip, Chips } from '../../ui/controls/Chips.tsx';
import { SearchBox } from '../../ui/controls/SearchBox.tsx';
import { List } from '../../ui/layout/List.tsx';
import { ENGLISH, useOwnBook } from './books.ts';
import './phrases.css';

/** Arabic is typed without its vowel marks, and often with a bare alef. */
const forSearch = (text: string): string =>
  fold(text)
    .replace(/[\u064b-\u0652]/g, '')
    .replace(/[أإآ]/g, 'ا');

interface PhraseFinderProps {
  /** It is offered first, and is the one that is open. */
  firstTopic: Topic;
  /** Draws a row. */
  children(id: string, wording: ReactNode): ReactNode;
}

/** The phrases of one topic, or those that match a search, in the reader's own language. */
export function PhraseFinder({ firstTopic, children }: PhraseFinderProps): ReactNode {
  const { book, marks } = useOwnBook();
  const [topic, setTopic] = useState(firstTopic);
  const [typed, setTyped] = useState('');
  const words = forSearch(typed).split(' ').filter(Boolean);
  const matches = (id: string): boolean => words.every((word) => forSearch(book[id] ?? '').includes(word));
  const ids = words.length > 0 ? phraseIds(ENGLISH).filter(matches) : idsUnder(ENGLISH, topic);

  function open(chosen: Topic): void {
    setTopic(chosen);
    setTyped('');
  }

  return (
    <div className="stack phrase-finder">
      <SearchBox label={t('Search phrases')} value={typed} onChange={setTyped} />
      <Chips label={t('Topics')}>
        {[...new Set([firstTopic, ...TOPIC_NAMES])].map((each) => (
          <Chip key={each} isOn={words.length === 0 && each === topic} onChange={() => open(each)}>
            {TOPICS[each]()}
          </Chip>
        ))}
      </Chips>
      <List>{ids.map((id) => children(id, <span lang={marks.lang}>{book[id]}</span>))}</List>
      {ids.length === 0 && <p className="soft">{t('No phrase matches. Try one word, or choose a topic.')}</p>}
    </div>
  );
}
