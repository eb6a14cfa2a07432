import { expect } from 'vitest';
import { HOUR_MS } from '../../../src/server/clock.ts';
import { closeContext, openContext } from '../../../src/server/create.ts';
import { packagePath } from '../../../src/server/paths.ts';
import { openWorld, test } from '../../support/api.ts';
import { contentsOf, layDown, readSet } from '../../support/backups.ts';

test('an upgrade takes back what a former operator kept, and clears the false wait of a reopened chat', async () => {
  const set = await readSet(packagePath('test/stored/0.2.0.tar'));
  const { users, conversations, assistRequests, escalations } = set.rows;
  const [request] = assistRequests;
  const first = conversations.find(({ category }) => category === 'roadside');
  const after = (hours) => request.acceptedAt + hours * HOUR_MS;
  Object.assign(first, { status: 'closed', closedAt: after(0.5) });
  conversations.push(
    { ...first, id: 'reopened', createdAt: after(1), closedAt: after(2), waitedMs: HOUR_MS },
    { ...first, id: 'unrelated', createdAt: after(3), closedAt: after(4), waitedMs: 7 },
  );
  Object.assign(request, { status: 'resolved', endedAt: after(2) });
  escalations[0].operatorId = request.operatorId;
  users.find(({ id }) => id === request.operatorId).role = 'editor';

  const world = await openWorld({ regions: [] });
  const { settings } = world.ctx;
  const open = () => openContext(settings, { clock: world.clock, ifOlder: 'migrate' });
  await world.stop();
  const old = await open();
  await layDown(old, set).finally(() => closeContext(old));
  const upgraded = await open();
  const rows = await contentsOf(upgraded).finally(() => closeContext(upgraded));

  expect([...rows.assistRequests, ...rows.escalations].map(({ operatorId }) => operatorId)).toEqual([null, null]);
  const waitOf = (chatId) => rows.conversations.find(({ id }) => id === chatId).waitedMs;
  expect([first.id, 'reopened', 'unrelated'].map(waitOf)).toEqual([first.waitedMs, null, 7]);
  const { addedAt } = rows.regions.find(({ id }) => id === 'porto');
  expect(addedAt).toBeLessThanOrEqual(request.createdAt);
  expect(addedAt).toBeGreaterThan(request.createdAt - HOUR_MS);
});
