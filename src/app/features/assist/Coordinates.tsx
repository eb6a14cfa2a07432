import type { ReactNode } from 'react';
import { formatPosition, type Position } from '../../../contract/geo.ts';
import { t } from '../../../contract/language/words.ts';
import './assist.css';

/** Large enough to read out on a call. */
export function Coordinates({ of, note }: { of: Position; note: string }): ReactNode {
  return (
    <div>
      <p className="assist-coordinates">
        <bdi dir="ltr">{formatPosition(of)}</bdi>
      </p>
      <p className="soft">{note}</p>
    </div>
  );
}

export function describeSource(accuracyM: number | null): string {
  return accuracyM === null
    ? t('Placed by hand')
    : t('Accurate to {metres, number} m', { metres: Math.max(1, Math.round(accuracyM)) });
}
