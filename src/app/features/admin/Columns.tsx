import type { ReactNode } from 'react';
import type { Tone } from '../../ui/feedback/tone.ts';

const MAX_LABELS = 8;

export interface Column {
  /** Under the column, where there is room. */
  label: string;
  /** In full, for a screen reader and the pointer. */
  description: string;
  value: number;
}

interface ColumnsProps {
  title: string;
  columns: Column[];
  /** The value at the top of the chart, and how to write a value beside the axis. */
  top: number;
  format(value: number): string;
  tone?: Tone;
}

/** A list, so that a screen reader reads each column's value. */
export function Columns({ title, columns, top, format, tone = 'info' }: ColumnsProps): ReactNode {
  const every = Math.ceil(columns.length / MAX_LABELS);
  return (
    <figure className={`columns tone-${tone}`}>
      <figcaption>{title}</figcaption>
      <div className="columns-axis" aria-hidden="true">
        <span>{format(top)}</span>
        <span>{format(top / 2)}</span>
        <span>0</span>
      </div>
      <ul>
        {columns.map(({ label, description, value }, index) => (
          <li key={description} title={description}>
            <span className="unseen">{description}</span>
            {value > 0 && <span className="columns-bar" style={{ height: `${(100 * value) / top}%` }} />}
            {index % every === 0 && (
              <span className="columns-label" aria-hidden="true">
                {label}
              </span>
            )}
          </li>
        ))}
      </ul>
    </figure>
  );
}

/** An even number at or above every value, so that the middle line is whole too. */
export function evenTop(values: number[]): number {
  return Math.max(2, 2 * Math.ceil(Math.max(...values) / 2));
}
