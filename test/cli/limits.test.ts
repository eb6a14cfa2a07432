import { readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { gzipSync } from 'node:zlib';
import { range } from 'es-toolkit';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { deploy } from '../../bench/deployment.ts';
import { accountApi, accountChanged } from '../../src/contract/account.ts';
import { editingApi } from '../../src/contract/editing.ts';
import { osmImportApi } from '../../src/contract/map/osm-import.ts';
import { mediaApi } from '../../src/contract/media.ts';
import { draftsApi } from '../../src/contract/walkabouts/drafts.ts';
import { changeUser } from '../../src/server/features/account/index.ts';
import { expectProblem } from '../support/api.ts';
import { photoBlob } from '../support/files.ts';

const MAX_PEAK_MB = 400;
const MEGABYTE = Buffer.alloc(1_000_000, ' ');
const inPorto = { id: 'porto' };
const MULTIPART = 'multipart/form-data; boundary=edge';
const FILE_HEAD = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';

let server = null;
let editor = null;

/** Sends a request's head, and leaves its body to the caller. With no `length` the body is chunked. */
async function begin(line, { person = undefined, type = 'application/json', length = undefined } = {}) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => undefined);
  onTestFinished(() => void socket.destroy());
  const headers = [
    `${line} HTTP/1.1\r\nhost: localhost\r\ncontent-type: ${type}`,
    length ? `content-length: ${length}` : 'transfer-encoding: chunked',
    ...(person ? [`authorization: Bearer ${await person.getToken()}`] : []),
  ];
  socket.write(`${headers.join('\r\n')}\r\n\r\n`);
  const write = (bytes) => new Promise((resolve) => socket.write(bytes, resolve));
  const status = new Promise((resolve) => {
    socket.once('data', (text) => resolve(Number(String(text).split(' ')[1]))).once('close', () => resolve('cut off'));
  });
  async function send(bytes) {
    if (length) return write(bytes);
    for (const part of [`${bytes.length.toString(16)}\r\n`, bytes, '\r\n']) await write(part);
  }
  return { socket, send, status };
}

async function expectSmallAndServing() {
  const peakKb = Number(readFileSync(`/proc/${server.pid}/status`, 'utf8').match(/VmHWM:\s*(\d+)/)[1]);
  expect(peakKb / 1000).toBeLessThan(MAX_PEAK_MB);
  expect(await editor.api(mediaApi.upload, { file: await photoBlob() })).toMatchObject({ width: 200 });
}

// The peak is read from Linux. The cap on the heap holds for the server's subprocesses too.
describe.runIf(process.platform === 'linux')(`a server with a 192 MB heap stays under ${MAX_PEAK_MB} MB`, () => {
  beforeAll(async () => {
    server = await deploy('sqlite', { NODE_OPTIONS: '--max-old-space-size=192' });
    editor = await server.person('editor');
    await server.ctx.db.write((tx) => changeUser(server.ctx, tx, editor.id, { admin: true }));
  });
  afterAll(() => server.close());

  test('and refuses a body past its limit before any of it is sent', async () => {
    const uploads = server.ctx.features.flatMap(({ routes }) => routes).filter(({ endpoint }) => endpoint.upload);
    expect(uploads.length).toBeGreaterThanOrEqual(5);
    for (const { method, path, upload } of uploads.map(({ endpoint }) => endpoint)) {
      const line = `${method} /api${path.replace(':id', 'porto').replace(':index', '0')}`;
      const { status } = await begin(line, { person: editor, type: MULTIPART, length: upload.maxBytes + 20_000 });
      expect(await status, line).toBe(413);
    }
    expect(await (await begin('POST /api/auth/sign-in', { length: 1_000_001 })).status).toBe(413);
    const order = { from: 'file', sizeBytes: 2_000_000_001 };
    await expect(editor.api(osmImportApi.start, { params: inPorto, body: order })).rejects.toThrow('2 GB');
    await expectSmallAndServing();
  });

  test.for([
    ['POST /api/auth/sign-in', 'application/json', '', 2],
    ['POST /api/media', MULTIPART, FILE_HEAD, 26],
  ])('and refuses %s as soon as a body of no stated length passes the limit', async ([line, type, start, size]) => {
    const { send, status } = await begin(line, { person: editor, type });
    void send(Buffer.concat([Buffer.from(start), ...range(size).map(() => MEGABYTE)]));
    expect(await status).toBe(413);
    await expectSmallAndServing();
  });

  test('and refuses image bombs', async () => {
    const blank = { width: 11_000, height: 11_000, channels: 3, background: 'black' };
    const crowded = `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">${'<g/>'.repeat(900_000)}</svg>`;
    for (const [bytes, cause] of [
      [await sharp({ create: blank }).png({ compressionLevel: 1 }).toBuffer(), '120 megapixels'],
      [
        await sharp({ create: { ...blank, width: 70_000, height: 2 } })
          .png()
          .toBuffer(),
        '65,535 pixels',
      ],
      [crowded, 'not a photo'],
      [gzipSync(crowded), 'not a photo'],
    ]) {
      await expect(editor.api(mediaApi.upload, { file: new Blob([bytes]) })).rejects.toThrow(cause);
    }
    await expectSmallAndServing();
  });

  test('and takes a small file that has to be decoded whole', async () => {
    const bytes = await sharp({ create: { width: 8000, height: 8000, channels: 3, background: 'grey' } })
      .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
      .toBuffer();
    expect(await editor.api(mediaApi.upload, { file: new Blob([bytes]) })).toMatchObject({ width: 1600 });
    await expectSmallAndServing();
  });

  test.for([editingApi.importListings, draftsApi.readTrack])('and refuses XML and zip bombs at $path', async (to) => {
    const entities = range(1, 12).map((level) => `<!ENTITY e${level} "${`&e${level - 1};`.repeat(10)}">`);
    for (const [bytes, cause] of [
      [`<!DOCTYPE gpx [<!ENTITY e0 "ha">${entities.join('')}]><gpx>&e11;</gpx>`, 'entities'],
      [`<gpx>${'<a>'.repeat(3_000_000)}`, 'levels deep'],
      [zipSync({ 'doc.kml': Buffer.alloc(40_000_000, ' ') }, { level: 1 }), 'unpacks to more than'],
    ]) {
      await expect(editor.api(to, { params: inPorto, file: new Blob([bytes]) })).rejects.toThrow(cause);
    }
    await expectSmallAndServing();
  });

  test('while 500 JSON bodies stall just short of 1 MB, and cuts off the quietest', async () => {
    const stalled = [];
    for (const _ of range(500)) {
      stalled.push(await begin('POST /api/auth/sign-in', { length: MEGABYTE.length }));
      await stalled.at(-1).send(MEGABYTE.subarray(1));
    }
    expect(await stalled[0].status).toBe('cut off');
    await expectSmallAndServing();
  });

  test('while 3,000 long replies are asked for and never read', async () => {
    for (const _ of range(3)) {
      const socket = connect(Number(new URL(server.url).port), '127.0.0.1').on('error', () => undefined);
      socket.write('GET /api/openapi.json HTTP/1.1\r\nhost: localhost\r\n\r\n'.repeat(1000));
      // A socket that reads nothing learns of its end by writing.
      await expect.poll(() => !socket.write('\r\n') && socket.destroyed, { timeout: 40_000 }).toBe(true);
    }
    await expectSmallAndServing();
  });

  test('while 20 photos stall just short of 25 MB', async () => {
    for (const person of [await server.person(), await server.person()]) {
      for (const _ of range(10)) {
        const { send } = await begin('POST /api/media', { person, type: MULTIPART, length: 25_000_000 });
        for (const bytes of [FILE_HEAD, ...range(24).map(() => MEGABYTE)]) await send(bytes);
      }
    }
    await expectSmallAndServing();
  });

  test('and lets one account have 16 uploads under way, which end when their caller leaves', async () => {
    const person = await server.person();
    const upload = async () => person.api(mediaApi.upload, { file: await photoBlob() });
    for (const start of ['', FILE_HEAD, `${FILE_HEAD}some of a photo`]) {
      const uploads = await Promise.all(
        range(17).map(() => begin('POST /api/media', { person, type: MULTIPART, length: 1000 })),
      );
      expect(await Promise.race(uploads.map(({ status }) => status))).toBe(429);
      await expectProblem(upload(), 429, 'too_many_requests');
      for (const { socket } of uploads) socket.end(start);
      await expect.poll(() => upload().catch(String), { timeout: 20_000 }).toMatchObject({ width: 200 });
    }
  });

  test('and drops a socket that pings without reading the answers', async () => {
    const { socket, closed } = await editor.listen();
    socket.pause();
    const ping = () => new Promise((resolve) => socket.ping(Buffer.alloc(125), true, resolve));
    for (let sent = 0; sent < 400_000 && socket.readyState === socket.OPEN; sent += 1000) {
      await Promise.all(range(1000).map(ping));
    }
    expect(socket.readyState).not.toBe(socket.OPEN);
    socket.resume();
    await closed;
    await expectSmallAndServing();
  });

  test('and keeps an account’s 20 newest sockets, none of which may send a long frame', async () => {
    const person = await server.person();
    const sockets = [];
    for (const _ of range(21)) sockets.push(await person.listen());
    await sockets[0].closed;
    await person.api(accountApi.updateMe, { body: { displayName: 'Still here' } });
    sockets[2].socket.send(MEGABYTE);
    await sockets[2].closed;
    expect(await sockets[1].next(accountChanged)).toMatchObject({ displayName: 'Still here' });
    await expectSmallAndServing();
  });
});
