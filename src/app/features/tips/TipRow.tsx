import { bulbOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';
import { shownName } from '../../../contract/account.ts';
import { t } from '../../../contract/language/words.ts';
import type { Tip } from '../../../contract/tips.ts';
import { PART, withPart } from '../../runtime/language/with-part.tsx';
import { Tile } from '../../ui/layout/List.tsx';
import { useTimes } from '../regions/index.ts';
import './tips.css';

/** A row of a `List`. */
export function TipRow({ tip, children }: { tip: Omit<Tip, 'status'>; children?: ReactNode }): ReactNode {
  const times = useTimes(tip.regionId);
  return (
    <li className="row tip">
      <Tile icon={bulbOutline} tone="caution" />
      <div>
        <strong dir="auto">{tip.title}</strong>
        <p dir="auto">{tip.body}</p>
        <p className="soft">
          {withPart(t('Tip from {name}', { name: PART }), <bdi>{shownName(tip.authorName)}</bdi>)} ·{' '}
          <time dateTime={tip.writtenAt}>{times.day(tip.writtenAt)}</time>
        </p>
        {children}
      </div>
    </li>
  );
}
