import { type Kysely, type Migration, Migrator } from 'kysely';
import * as core from './migrations/001-core.ts';
import * as chat from './migrations/002-chat.ts';
import * as explore from './migrations/003-explore.ts';
import * as map from './migrations/004-map.ts';
import * as assist from './migrations/005-assist.ts';
import * as staffing from './migrations/006-staffing.ts';
import * as walkabouts from './migrations/007-walkabouts.ts';
import * as feed from './migrations/008-feed.ts';
import * as services from './migrations/009-services.ts';
import * as answers from './migrations/010-answers.ts';
import * as operations from './migrations/011-operations.ts';
import * as reliability from './migrations/012-reliability.ts';
import * as indexes from './migrations/013-indexes.ts';
import * as accounts from './migrations/014-accounts.ts';
import * as attention from './migrations/015-attention.ts';
import * as erasure from './migrations/016-erasure.ts';
import * as facilities from './migrations/017-facilities.ts';
import * as imports from './migrations/018-imports.ts';
import * as moderation from './migrations/019-moderation.ts';
import * as jobs from './migrations/020-jobs.ts';
import * as language from './migrations/021-language.ts';
import * as wording from './migrations/022-wording.ts';
import * as translations from './migrations/023-translations.ts';
import * as machineTranslation from './migrations/024-machine-translation.ts';
import * as phrases from './migrations/025-phrases.ts';
import type { Tables } from './tables.ts';

/** Run in the order of their names. A released one is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '001-core': core,
  '002-chat': chat,
  '003-explore': explore,
  '004-map': map,
  '005-assist': assist,
  '006-staffing': staffing,
  '007-walkabouts': walkabouts,
  '008-feed': feed,
  '009-services': services,
  '010-answers': answers,
  '011-operations': operations,
  '012-reliability': reliability,
  '013-indexes': indexes,
  '014-accounts': accounts,
  '015-attention': attention,
  '016-erasure': erasure,
  '017-facilities': facilities,
  '018-imports': imports,
  '019-moderation': moderation,
  '020-jobs': jobs,
  '021-language': language,
  '022-wording': wording,
  '023-translations': translations,
  '024-machine-translation': machineTranslation,
  '025-phrases': phrases,
};

export const MIGRATION_NAMES: string[] = Object.keys(MIGRATIONS);

/** Runs these and keeps no record of it. */
export async function runMigrations<Schema>(db: Kysely<Schema>, names: string[]): Promise<void> {
  for (const name of names) await MIGRATIONS[name]?.up(db);
}

export async function migrate(db: Kysely<Tables>): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) throw error;
}
