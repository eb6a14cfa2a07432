import { CloseEvent, WebSocket } from 'undici';
import { expect, onTestFinished, vi } from 'vitest';
import { createTwilioRealtime } from '../../../src/app/ports/realtime/twilio.ts';
import { createWebSocketRealtime } from '../../../src/app/ports/realtime/websocket.ts';
import { systemApi } from '../../../src/contract/system.ts';
import { openWorld } from '../api.ts';
import { startTwilio } from './twilio.ts';
import { isTwilioNoise } from './twilio-noise.ts';

vi.stubGlobal('WebSocket', WebSocket);
vi.stubGlobal('CloseEvent', CloseEvent);
process.on('unhandledRejection', (error) => {
  if (!(error instanceof Error && isTwilioNoise(error))) throw error;
});

/** By then a job that failed is due again. */
export const RETRY_MS = 15_000;
export const until = (check, interval = 10) => vi.waitFor(check, { timeout: 30_000, interval });

/** The app's own adapter, connected as `person`. It notes each event, and counts what else it is told. */
export async function openDevice(world, person) {
  const device = { events: [], fetches: 0, connections: 0, isConnected: false };
  const { twilio } = await world.api(systemApi.settings);
  const realtime = twilio
    ? createTwilioRealtime(twilio, person.api)
    : createWebSocketRealtime(world.url, person.api, person);
  const ending = new AbortController();
  const end = () => ending.abort();
  onTestFinished(end);
  const link = realtime.connect(ending.signal, {
    onEvent: (event) => device.events.push(event),
    onMissed: () => device.fetches++,
    onConnected: () => Object.assign(device, { isConnected: true, connections: device.connections + 1 }),
    onLost: () => Object.assign(device, { isConnected: false }),
  });
  await until(() => expect(device.isConnected).toBe(true));
  const heard = (type) => device.events.filter((event) => event.type === type).map(({ data }) => data);
  return Object.assign(device, link, { end, heard, bodies: () => heard('message').map(({ body }) => body) });
}

/** A provider opens a conversation a moment after it is joined, so this repeats until something gets through. */
export function untilHeard(device, type, act) {
  return until(async () => {
    if (device.heard(type).length === 0) await act();
    expect(device.heard(type)).not.toEqual([]);
  }, 200);
}

/** An accepted chat, with a device on each side that has seen the other type. */
export async function liveChat(world, category = 'local') {
  const { traveller, expert, chat } = await world.activeChat(category);
  await world.advance();
  const [mine, theirs] = await Promise.all([openDevice(world, traveller), openDevice(world, expert)]);
  await Promise.all([
    untilHeard(theirs, 'typing', () => mine.signalTyping(chat.id)),
    untilHeard(mine, 'typing', () => theirs.signalTyping(chat.id)),
  ]);
  return { traveller, expert, chat, mine, theirs };
}

export async function withTwilio(options = {}) {
  const twilio = await startTwilio(options);
  onTestFinished(twilio.close);
  const world = await openWorld({ environment: twilio.environment });
  return { world, twilio, goDown: twilio.goDown, comeBack: twilio.comeBack };
}
