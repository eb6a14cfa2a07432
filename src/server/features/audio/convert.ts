import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { limitAsync } from 'es-toolkit';
import { AUDIO_BYTES_PER_SEC, MAX_RECORDING_MIN } from '../../../contract/audio.ts';
import { msg, type Words } from '../../../contract/language/words.ts';
import { fieldProblem, type Problem } from '../../../contract/problem.ts';
import { MINUTE_MS } from '../../clock.ts';
import { SetupError } from '../../setup-error.ts';

/** Ends each recording, so that a player which stops a moment late is still in silence. */
const SILENCE_SEC = 0.7;
const MAX_OUTPUT_BYTES = MAX_RECORDING_MIN * 60 * AUDIO_BYTES_PER_SEC;

// untranslated: for ffmpeg
const ARGUMENTS = [
  '-loglevel error',
  // An upload can name nothing else to read: ffmpeg may open only its standard input, and no kind of playlist.
  '-protocol_whitelist cache,pipe -format_whitelist mp3,aac,mov,wav,ogg,matroska',
  // The cache lets it seek, as it must in an M4A whose index is at the end.
  '-read_ahead_limit -1 -i cache:pipe:0',
  `-map 0:a:0 -map_metadata -1 -af apad=pad_dur=${SILENCE_SEC}`,
  `-ac 1 -ar 32000 -c:a libmp3lame -b:a ${AUDIO_BYTES_PER_SEC * 8} -write_xing 0 -id3v2_version 0 -f mp3 pipe:1`,
].flatMap((group) => group.split(' '));
const CHECK_ARGUMENTS = '-nostdin -f lavfi -i anullsrc -t 0.1 -c:a libmp3lame -f null -'.split(' ');

function refuse(message: Words): Problem {
  return fieldProblem(400, 'bad_audio', 'file', message);
}

function explain(error: { code?: unknown; killed?: boolean }, complaint: string): Problem {
  if (error.code === 'ENOENT' || /Unknown encoder/.test(complaint)) {
    const message = msg(
      'This server cannot convert audio. Ask its administrator to install ffmpeg, with MP3 encoding.',
    );
    return fieldProblem(501, 'no_ffmpeg', 'file', message);
  }
  if (error.code === 'ERR_CHILD_PROCESS_STDIO_MAXBUFFER' && complaint.length < MAX_OUTPUT_BYTES) {
    return fieldProblem(
      413,
      'too_large',
      'file',
      msg('The recording is longer than {minutes, plural, one {# minute} other {# minutes}}.', {
        minutes: MAX_RECORDING_MIN,
      }),
    );
  }
  if (error.killed) return refuse(msg('The audio took too long to convert. Try a shorter recording.'));
  if (complaint.includes('matches no streams')) return refuse(msg('That file has no sound in it.'));
  return refuse(msg('That file is not audio, or is damaged. Use an MP3, M4A, WAV, Ogg or WebM recording.'));
}

function runFfmpeg(input: Uint8Array): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    const limits = { maxBuffer: MAX_OUTPUT_BYTES, timeout: 4 * MINUTE_MS, killSignal: 'SIGKILL' } as const;
    const { stdin } = execFile('ffmpeg', ARGUMENTS, { encoding: 'buffer', ...limits }, (error, output, complaint) =>
      error ? reject(explain(error, complaint.toString())) : resolve(output),
    );
    // ffmpeg closes its input as soon as it refuses it, and says why through its exit.
    stdin?.on('error', () => undefined).end(input);
  });
}

const runInTurn = limitAsync(runFfmpeg, 2);

/** MP3 is the one format that every iPhone, Android phone and browser plays. */
export async function convertAudio(input: Uint8Array): Promise<Buffer> {
  const output = await runInTurn(input);
  if (output.length < (SILENCE_SEC + 0.2) * AUDIO_BYTES_PER_SEC) throw refuse(msg('That file has no sound in it.'));
  return output;
}

/** Converts a tenth of a second of silence, which also shows that this ffmpeg can write MP3. */
export async function checkFfmpeg(): Promise<string> {
  await promisify(execFile)('ffmpeg', CHECK_ARGUMENTS).catch(() => {
    throw new SetupError('Audio cannot be uploaded. Install ffmpeg, with MP3 encoding (libmp3lame), on the PATH.');
  });
  // untranslated: for the doctor command
  return 'Audio uploads can be converted.';
}
