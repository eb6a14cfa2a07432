import type { ReactNode } from 'react';
import './Progress.css';

export function Progress({ label, value, max }: { label: string; value?: number; max: number }): ReactNode {
  return (
    <label className="progress">
      {label}
      <progress value={value} max={max || 1} />
    </label>
  );
}
