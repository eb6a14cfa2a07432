import type { Walkabout } from '../../../../contract/walkabouts.ts';
import type { Session } from '../../../runtime/session.ts';

interface MapPlan {
  sizeBytes: number;
  save(signal: AbortSignal, onBytes: (doneBytes: number) => void): Promise<void>;
}

export async function planMap(_session: Session, _walk: Walkabout): Promise<MapPlan> {
  return { sizeBytes: 0, save: async () => undefined };
}

export function removeMap(_session: Session, _id: string): Promise<void> {
  return Promise.resolve();
}
