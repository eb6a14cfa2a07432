import { msg } from '../../../contract/language/words.ts';
import { Problem } from '../../../contract/problem.ts';
import { hasRoom, type Need } from '../../disk.ts';
import type { Settings } from '../../settings.ts';

export function noRoom(): Problem {
  return new Problem(
    507,
    'storage_full',
    msg('The server’s disk has no room for this import. Free some space, or use an extract of a smaller area.'),
  );
}

export async function expectRoom(...needs: Need[]): Promise<void> {
  if (!(await hasRoom(...needs))) throw noRoom();
}

/** PostgreSQL's disk cannot be seen from here. SQLite writes everything twice, first to its log. */
export async function expectRoomInDatabase({ DATABASE_URL, DATA_DIR }: Settings, bytes: number): Promise<void> {
  if (!DATABASE_URL) await expectRoom({ path: DATA_DIR, bytes: 2 * bytes });
}
