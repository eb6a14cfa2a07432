import { describe, expect, test } from 'vitest';
import { notified } from '../../src/contract/notifications.ts';
import { changeUser } from '../../src/server/features/account/index.ts';
import { notify } from '../../src/server/features/notifications/index.ts';
import { openWorld } from '../support/api.ts';
import { liveChat, openDevice, RETRY_MS, until, untilHeard, withTwilio } from '../support/services/device.ts';
import { PORTO } from '../support/world.ts';

async function withWebSocket() {
  const world = await openWorld();
  return { world, goDown: world.stop, comeBack: world.restart };
}

describe.for([
  ['WebSocket', withWebSocket],
  ['Twilio', withTwilio],
])('%s, from the server’s adapter to the app’s', ([, start]) => {
  test('both sides get each message whole and in order, and see typing; a stranger gets neither', async () => {
    const { world } = await start();
    const stranger = await openDevice(world, await world.person());
    const { traveller, expert, chat, mine, theirs } = await liveChat(world);
    const sent = [
      await traveller.send(chat, 'Olá, 世界 & <b>co</b>\nsecond line'),
      await expert.send(chat, { kind: 'location', ...PORTO }),
      await traveller.send(chat, 'message'),
    ];
    await until(() => expect([mine.heard('message'), theirs.heard('message')]).toEqual([sent, sent]));
    expect(theirs.heard('typing')[0]).toMatchObject({ conversationId: chat.id });
    expect(['message', 'typing', 'conversation'].flatMap(stranger.heard)).toEqual([]);
  });

  test('staff hear of their queue before they take part in anything', async () => {
    const { world } = await start();
    const expert = await openDevice(world, await world.person('local_expert'));
    await untilHeard(expert, 'queue', async () => (await world.person()).ask());
    expect(expert.heard('queue')[0]).toBeNull();
  });

  test('an urgent notification is still known to be urgent', async () => {
    const { world } = await start();
    const person = await world.person('operator');
    const device = await openDevice(world, person);
    const notification = { title: () => 'A request', body: () => 'Someone is waiting', path: '/', urgent: true };
    await untilHeard(device, notified.type, () =>
      world.ctx.db.write((tx) => notify(world.ctx, tx, [person.id], notification)),
    );
    expect(notified.data.parse(device.heard(notified.type)[0]).urgent).toBe(true);
  });

  test('an expert who is demoted hears no more of the chat', async () => {
    const { world } = await start();
    const { traveller, expert, chat, mine, theirs } = await liveChat(world);
    await world.ctx.db.write((tx) => changeUser(world.ctx, tx, expert.id, { role: 'traveller' }));
    await traveller.send(chat, 'Only for the next expert');
    await until(() => expect(mine.bodies()).toEqual(['Only for the next expert']));
    expect(theirs.bodies()).toEqual([]);
  });

  test('a lost connection is reported, comes back by itself, and delivers again', async () => {
    const { world, goDown, comeBack } = await start();
    const { expert, chat, mine } = await liveChat(world);
    await goDown();
    await until(() => expect(mine.isConnected).toBe(false));
    await comeBack();
    await until(() => expect(mine.connections).toBe(2));
    await untilHeard(mine, 'message', () => expert.send(chat, 'Back again').then(() => world.advance(RETRY_MS)));
  });
});
