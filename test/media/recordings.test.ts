import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, vi } from 'vitest';
import { audioApi } from '../../src/contract/audio.ts';
import { mediaApi, mediaIdOf } from '../../src/contract/media.ts';
import { test } from '../support/api.ts';
import { sidewaysPhoto } from '../support/files.ts';
import { tone } from '../support/walks.ts';

const upload = (editor, bytes) => editor.api(audioApi.upload, { file: new Blob([bytes]) });

function encode(world, name, ...source) {
  const path = join(world.folder, name);
  execFileSync('ffmpeg', ['-v', 'error', '-f', 'lavfi', '-i', ...source, path]);
  return readFileSync(path);
}

test('MP3, M4A, WAV, Ogg and WebM all become the MP3 that every phone plays', async ({ world }) => {
  const editor = await world.person('editor');
  // Long enough that an M4A's index, at its end, is beyond what ffmpeg reads ahead.
  for (const format of ['mp3', 'm4a', 'wav', 'ogg', 'webm']) {
    const sound = encode(world, `in.${format}`, 'anoisesrc=d=12', '-ac', '2', '-metadata', 'title=Private note');
    const { url, durationSec } = await upload(editor, sound);
    const stored = Buffer.from(
      await (await editor.api(mediaApi.read, { params: { id: mediaIdOf(url) } })).arrayBuffer(),
    );
    const path = join(world.folder, 'stored');
    writeFileSync(path, stored);
    const { streams } = JSON.parse(
      String(execFileSync('ffprobe', ['-v', 'error', '-of', 'json', '-show_streams', path])),
    );
    expect(streams, format).toMatchObject([{ codec_name: 'mp3', channels: 1, sample_rate: '32000' }]);
    expect(Number(streams[0].duration)).toBeCloseTo(durationSec, 2);
    expect(Math.abs(durationSec - 12.75), format).toBeLessThan(0.1);
    expect(stored.includes('Private note')).toBe(false);
  }
});

test('what is not audio is refused with the cause', async ({ world }) => {
  const editor = await world.person('editor');
  const cases = [
    ['Some notes', /not audio/],
    ['', /not audio/],
    [await sidewaysPhoto(), /not audio/],
    [encode(world, 'cut.m4a', 'sine=d=2').subarray(0, 3000), /damaged/],
    [encode(world, 'silent.mp4', 'color=s=16x16:d=0.2'), /no sound/],
    [tone(1).subarray(0, 78), /no sound/],
  ];
  for (const [bytes, cause] of cases) await expect(upload(editor, bytes)).rejects.toThrow(cause);
});

test('a playlist is refused, and the file that it names is not read', async ({ world }) => {
  const editor = await world.person('editor');
  encode(world, 'other.mp3', 'sine=d=2');
  const other = join(world.folder, 'other.mp3');
  const playlists = [
    `ffconcat version 1.0\nfile '${other}'\n`,
    `#EXTM3U\n#EXT-X-TARGETDURATION:2\n#EXTINF:2,\nfile:${other}\n#EXT-X-ENDLIST\n`,
  ];
  for (const playlist of playlists) await expect(upload(editor, playlist)).rejects.toThrow(/not audio/);
});

test('a server without ffmpeg says so', async ({ world }) => {
  const editor = await world.person('editor');
  const sound = tone(1);
  vi.stubEnv('PATH', world.folder);
  onTestFinished(() => void vi.unstubAllEnvs());
  await expect(upload(editor, sound)).rejects.toMatchObject({
    code: 'no_ffmpeg',
    message: expect.stringContaining('install ffmpeg'),
  });
});
