import type { ReactNode } from 'react';
import { formatPosition, type Position } from '../../../contract/geo.ts';
import './assist.css';

/** Large enough to read out on a call. */
export function Coordinates({ of, note }: { of: Position; note: string }): ReactNode {
  return (
    <div>
      <p className="assist-coordinates">{formatPosition(of)}</p>
      <p className="soft">{note}</p>
    </div>
  );
}

export function describeSource(accuracyM: number | null): string {
  return accuracyM === null ? 'Placed by hand' : `Accurate to ${Math.max(1, Math.round(accuracyM))} m`;
}
