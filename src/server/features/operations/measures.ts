// untranslated file: metrics are for whoever runs the server
import { groupBy, keyBy, median, withTimeout } from 'es-toolkit';
import { ANSWERING_ROLE, CHAT_CATEGORIES } from '../../../contract/chat.ts';
import { HOUR_MS, SECOND_MS } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Measure, Sample } from '../../feature.ts';
import { countOverdue } from '../../jobs/overdue.ts';
import { listRegions } from '../regions/index.ts';

const PROBE_WAIT_MS = 2 * SECOND_MS;
const QUEUES = [...CHAT_CATEGORIES, 'assist'] as const;
const ROLE_OF = { ...ANSWERING_ROLE, assist: 'operator' } as const;

type Queue = { region: string; queue: (typeof QUEUES)[number] };

function answers(probe: () => Promise<unknown>): Promise<boolean> {
  return withTimeout(probe, PROBE_WAIT_MS).then(
    () => true,
    () => false,
  );
}

export function isDatabaseUp({ db }: Context): Promise<boolean> {
  return answers(() => db.sql.selectFrom('constants').select('name').limit(1).execute());
}

/** With a sample for every queue, so that an alert can tell an empty one from a missing one. */
function byQueue(name: string, help: string, read: (ctx: Context) => Promise<(queue: Queue) => number>): Measure {
  return {
    name,
    help,
    labelNames: ['region', 'queue'],
    async read(ctx): Promise<Sample[]> {
      const [regions, valueFor] = await Promise.all([listRegions(ctx.db.sql), read(ctx)]);
      const queues = regions.flatMap(({ id }) => QUEUES.map((queue) => ({ region: id, queue })));
      return queues.map((queue) => ({ ...queue, value: valueFor(queue) }));
    },
  };
}

const nameOf = ({ region, queue }: Queue): string => `${region} ${queue}`;

async function readWaiting({ db }: Context): Promise<(queue: Queue) => { count: number; since: number } | undefined> {
  const chats = await db.sql
    .selectFrom('conversations')
    .select(['regionId as region', 'category as queue'])
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.min('queuedAt').as('since')])
    .where('status', '=', 'queued')
    .groupBy(['regionId', 'category'])
    .execute();
  const requests = await db.sql
    .selectFrom('assistRequests')
    .select(({ fn }) => ['regionId as region', fn.countAll<number>().as('count'), fn.min('createdAt').as('since')])
    .where('endedAt', 'is', null)
    .where('status', '=', 'open')
    .groupBy('regionId')
    .execute();
  const found = keyBy([...chats, ...requests.map((row) => ({ ...row, queue: 'assist' as const }))], nameOf);
  return (queue) => found[nameOf(queue)];
}

async function readOnDuty({ db }: Context): Promise<(queue: Queue) => number> {
  const staff = await db.sql
    .selectFrom('users')
    .select(({ fn }) => ['dutyRegionId', 'role', fn.countAll<number>().as('count')])
    .where('dutyRegionId', 'in', db.sql.selectFrom('regions').select('id'))
    .where('role', 'in', Object.values(ANSWERING_ROLE))
    .where('available', '=', 1)
    .groupBy(['dutyRegionId', 'role'])
    .execute();
  const found = keyBy(staff, ({ dutyRegionId, role }) => `${dutyRegionId} ${role}`);
  return ({ region, queue }) => found[`${region} ${ROLE_OF[queue]}`]?.count ?? 0;
}

async function readRecentWaits({ db, clock }: Context): Promise<(queue: Queue) => number> {
  const regions = db.sql.selectFrom('regions').select('id');
  const chats = await db.sql
    .selectFrom('conversations')
    .select(['regionId as region', 'category as queue', 'waitedMs'])
    .where('regionId', 'in', regions)
    .where('category', 'in', CHAT_CATEGORIES)
    .where('createdAt', '>', clock.now() - HOUR_MS)
    .execute();
  const requests = await db.sql
    .selectFrom('assistRequests')
    .select((row) => ['regionId as region', row('acceptedAt', '-', row.ref('createdAt')).as('waitedMs')])
    .where('createdAt', '>', clock.now() - HOUR_MS)
    .execute();
  const found = groupBy([...chats, ...requests.map((row) => ({ ...row, queue: 'assist' as const }))], nameOf);
  return (queue) => median((found[nameOf(queue)] ?? []).flatMap(({ waitedMs }) => waitedMs ?? [])) / SECOND_MS;
}

export const measures: Measure[] = [
  byQueue('waiting', 'Chats or assist requests that nobody has accepted', async (ctx) => {
    const waiting = await readWaiting(ctx);
    return (queue) => waiting(queue)?.count ?? 0;
  }),
  byQueue('longest_wait_seconds', 'How long the oldest of them has waited', async (ctx) => {
    const waiting = await readWaiting(ctx);
    const now = ctx.clock.now();
    return (queue) => (now - (waiting(queue)?.since ?? now)) / SECOND_MS;
  }),
  byQueue('median_wait_seconds', 'The wait of those that began in the last hour and were accepted', readRecentWaits),
  byQueue('staff_on_duty', 'Available staff who answer the queue', readOnDuty),
  byQueue('uncovered', '1 when nobody is on duty for the queue', async (ctx) => {
    const onDuty = await readOnDuty(ctx);
    return (queue) => Number(onDuty(queue) === 0);
  }),
  {
    name: 'failing_jobs',
    help: 'Jobs that have failed and will be tried again',
    labelNames: ['kind'],
    read: ({ db }) =>
      db.sql
        .selectFrom('jobs')
        .select(({ fn }) => ['kind', fn.countAll<number>().as('value')])
        .where('attempts', '>', 0)
        .where('lease', 'is', null)
        .groupBy('kind')
        .execute(),
  },
  {
    name: 'overdue_jobs',
    help: 'Jobs that should have been done by now',
    labelNames: ['kind', 'priority'],
    read: async (ctx) => (await countOverdue(ctx)).map(({ count, ...labels }) => ({ ...labels, value: count })),
  },
  {
    name: 'dependency_up',
    help: '1 when it answers this server',
    labelNames: ['dependency'],
    async read(ctx) {
      const [database, media] = await Promise.all([isDatabaseUp(ctx), answers(() => ctx.media.sizeOf('probe'))]);
      return Object.entries({ database, media }).map(([dependency, isUp]) => ({ dependency, value: Number(isUp) }));
    },
  },
];
