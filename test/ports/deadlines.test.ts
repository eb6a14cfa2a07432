import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS, SECOND_MS } from '../../src/server/clock.ts';
import { DeadlineError, withoutStalls } from '../../src/server/deadline.ts';
import { withScratchFile } from '../../src/server/disk.ts';
import { download } from '../../src/server/features/map/download.ts';
import { createLog } from '../../src/server/log.ts';
import { createEsri } from '../../src/server/ports/basemap/esri.ts';
import { createSmtpMail } from '../../src/server/ports/mail/smtp.ts';
import { createS3Store } from '../../src/server/ports/media/s3.ts';
import { connectTwilio } from '../../src/server/ports/realtime/twilio-api.ts';
import { createSteadyClock } from '../../src/server/steady-clock.ts';
import { runCommand } from '../support/cli.ts';
import { startHungMail, startHungService } from '../support/hung.ts';

const HALF_A_BODY = 'content-length: 10\r\n\r\nhalf';
const UNAVAILABLE = { status: 503, code: 'store_unavailable', cause: expect.any(DeadlineError) };

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] }));
afterEach(() => void vi.useRealTimers());

/** Resolves with the error of a call that fails once `ms` have passed. One that is still waiting then hangs the test. */
async function failureWithin(ms, call, service = undefined) {
  const failure = call.then(
    () => 'It has not failed',
    (error) => error,
  );
  let hasEnded = false;
  void failure.then(() => {
    hasEnded = true;
  });
  await service?.asked();
  for (let passed = 0; passed < ms && !hasEnded; passed += 100) {
    await nextTurn();
    await vi.advanceTimersByTimeAsync(100);
  }
  return failure;
}

async function openStore(answer) {
  const s3 = await startHungService({ answer: () => answer });
  onTestFinished(s3.close);
  const keys = { region: 'auto', accessKeyId: 'id', secretAccessKey: 'secret' };
  return { s3, store: createS3Store({ url: `http://${s3.host}/media`, ...keys }) };
}

test.for([
  ['never answers', ''],
  ['stops in the middle of its reply', `HTTP/1.1 200 OK\r\n${HALF_A_BODY}`],
  ['stops in the middle of an error', `HTTP/1.1 403 Forbidden\r\n${HALF_A_BODY}`],
])('a store that %s is given up within ten seconds', async ([, answer]) => {
  for (const use of [(store) => store.put('key', Buffer.alloc(900_000)), (store) => store.read('key').then(buffer)]) {
    const { s3, store } = await openStore(answer);
    expect(await failureWithin(10 * SECOND_MS, use(store), s3)).toMatchObject(UNAVAILABLE);
  }
});

test('a store is asked for no compression, in a header that a proxy may rewrite', async () => {
  const { s3, store } = await openStore('HTTP/1.1 404 Not Found\r\n\r\n');
  await store.sizeOf('key');
  expect(s3.requests[0]).toContain('accept-encoding: identity');
  expect(s3.requests[0]).toContain('SignedHeaders=host;x-amz-content-sha256;x-amz-date,');
});

test('a mail server that greets and then hangs is given up, and fails its check', async () => {
  for (const use of [(mail) => mail.send({ to: 'a@example.org', subject: '', text: '' }), (mail) => mail.check()]) {
    const smtp = await startHungMail();
    onTestFinished(smtp.close);
    const mail = createSmtpMail(smtp.environment.SMTP_URL, 'help@example.org');
    expect(String(await failureWithin(21 * SECOND_MS, use(mail), smtp))).toContain('did not answer in time');
  }
});

test('the doctor fails on a mail server’s closed port', async () => {
  const smtp = await startHungMail();
  smtp.close();
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'travel-mail-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const { code, stdout } = await runCommand(['doctor'], { DATA_DIR, ...smtp.environment });
  expect([code, stdout]).toEqual([1, expect.stringMatching(/FIX +Mail .*ECONNREFUSED.*SMTP_URL/)]);
});

test('a download, or an answer of Esri’s or Twilio’s, that stops before or within its body is given up', async () => {
  const keys = { accountSid: 'AC1', apiKey: 'SK1', apiSecret: 'secret', serviceSid: 'IS1', socketUrl: '' };
  const calls = [
    [20 * SECOND_MS, (origin) => createEsri({ origin, apiKey: 'key' }, {}).check()],
    // Its wait for the body begins only after a look at the disk, which takes real time.
    [Number.POSITIVE_INFINITY, (url) => withScratchFile((file) => download({ url }, file, () => undefined))],
    [10 * SECOND_MS, (restUrl) => connectTwilio({ ...keys, restUrl }).removeUser('someone')],
  ] as const;
  for (const [ms, call] of calls) {
    for (const answer of ['', `HTTP/1.1 200 OK\r\n${HALF_A_BODY}`]) {
      const service = await startHungService({ answer: () => answer });
      onTestFinished(service.close);
      const failure = await failureWithin(ms, call(`http://${service.host}`), service);
      expect(String(failure)).toMatch(/did not answer in time|timeout/);
    }
  }
});

test('a body that trickles is given up, and one that is only long is not', async () => {
  function eachSecond(bytes) {
    let sent = 0;
    const pull = (body) =>
      new Promise((resolve) => setTimeout(resolve, SECOND_MS)).then(() =>
        sent++ < 30 ? body.enqueue(new Uint8Array(bytes)) : body.close(),
      );
    return buffer(withoutStalls(new ReadableStream({ pull }), 5 * SECOND_MS));
  }
  expect(await failureWithin(10 * SECOND_MS, eachSecond(1))).toBeInstanceOf(DeadlineError);
  const long = eachSecond(5000);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await long).toHaveLength(150_000);
});

test('the time that a machine slept is no jump of its clock', () => {
  let sleptMs = 0;
  const source = { wallMs: () => 1e12 + sleptMs, awakeMs: () => 5000, uptimeMs: () => 9000 + sleptMs };
  const clock = createSteadyClock(createLog('silent'), source);
  sleptMs = 600 * MINUTE_MS;
  expect(clock.now()).toBe(1e12 + sleptMs);
});
