import type { ReactNode } from 'react';
import './Progress.css';

export function formatBytes(bytes: number): string {
  if (bytes < 999_500) return `${Math.ceil(bytes / 1000)} kB`;
  return `${(bytes / 1e6).toLocaleString('en', { maximumFractionDigits: bytes < 1e8 ? 1 : 0 })} MB`;
}

export function Progress({ label, value, max }: { label: string; value: number; max: number }): ReactNode {
  return (
    <label className="progress">
      {label}
      <progress value={value} max={max || 1} />
    </label>
  );
}
