import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { HEARTBEAT_INTERVAL_MS } from '../../src/contract/realtime.ts';
import { test } from '../support/api.ts';
import { openSocket } from '../support/people.ts';

test('each socket has a heartbeat in its own time, and one that misses it is dropped', async ({ world }) => {
  const token = await (await world.person()).getToken();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  async function connect(autoPong) {
    const { socket } = await openSocket(world.url, token, { autoPong });
    const pinged = vi.fn();
    socket.on('ping', pinged);
    return { socket, pinged };
  }
  /** Resolves once each side has read all that the other had sent. */
  async function flush({ socket }) {
    for (let round = 0; round < 2; round++) await once(socket.ping() ?? socket, 'pong');
  }

  const answering = await connect(true);
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS / 2);
  const silent = await connect(false);
  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS / 2);
  await Promise.all([answering, silent].map(flush));
  expect([answering, silent].map(({ pinged }) => pinged.mock.calls.length)).toEqual([1, 0]);

  vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS * 1.5);
  await Promise.all([once(silent.socket, 'close'), flush(answering)]);
  expect(answering.pinged).toHaveBeenCalledTimes(2);
});
