import type { ReactNode } from 'react';
import { t } from '../../../contract/language/words.ts';
import { toPlainText } from '../../../contract/phrases/messages.ts';
import { useOwnBook } from './books.ts';
import { CardText } from './health-card/CardText.tsx';
import type { PhrasedProps } from './Phrased.tsx';
import './phrases.css';

export default function Worded({ phrasing, plain, children }: PhrasedProps): ReactNode {
  const own = useOwnBook();
  const text = toPlainText(phrasing, own.book);
  if (!text) return children;
  if (plain) return phrasing.kind === 'health' ? t('Health card') : text;
  return (
    <>
      <p className="phrase-mark">{phrasing.kind === 'health' ? t('Health card') : t('From the phrasebook')}</p>
      {phrasing.kind === 'health' ? <CardText card={phrasing.card} shown={own} /> : <p {...own.marks}>{text}</p>}
    </>
  );
}
