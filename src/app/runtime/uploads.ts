import * as z from 'zod';
import { audioApi, MAX_AUDIO_BYTES } from '../../contract/audio.ts';
import { Unreachable } from '../../contract/client.ts';
import { msg } from '../../contract/language/words.ts';
import { checkPhotoSize, mediaApi } from '../../contract/media.ts';
import { invalid, Problem } from '../../contract/problem.ts';
import type { Recorder } from '../ports/device/audio.ts';
import { messageOf } from './errors.ts';
import type { Session } from './session.ts';
import { createStore, type Store } from './store.ts';

const PREFIX = 'upload ';
/** A failure makes the app check its connection and catch up, which must not bring the next try at once. */
const RETRY_AFTER_MS = 15_000;

const Target = z.object({
  /** The key of the draft that it belongs to, and the screen on which that is edited. */
  form: z.string(),
  path: z.string(),
  /** Where in the draft it goes. A place holds one upload of each kind. */
  place: z.string(),
  kind: z.enum(['audio', 'picture']),
});
export type UploadTarget = z.infer<typeof Target>;

const Upload = Target.extend({
  /** `delayed` is tried again by itself, `uploaded` waits for its form, and `refused` is a file that will never do. */
  state: z.enum(['recording', 'cutShort', 'sending', 'delayed', 'failed', 'refused', 'uploaded']),
  file: z.instanceof(Blob),
  /** Why the last try failed, and when. */
  error: z.string().optional(),
  failedAt: z.number().optional(),
  stored: z.object({ url: z.string(), durationSec: z.number().default(0) }).optional(),
});
export type Upload = z.infer<typeof Upload>;
export type Receiver = (target: UploadTarget, stored: NonNullable<Upload['stored']>) => void;

export interface Uploads {
  all: Store<Upload[]>;
  add(target: UploadTarget, file: Blob): void;
  /** Fails with a DeviceError. What is said is kept on the device as it comes. */
  record(target: UploadTarget): Promise<void>;
  finishRecording(target: UploadTarget): void;
  discard(target: UploadTarget): void;
  /** Hands a form what has been uploaded for it, now and until the result is called. */
  receive(form: string, receiver: Receiver): () => void;
  /** Ends the form's recordings and waits for its uploads. It resolves to those that are still not in the form. */
  settle(form: string): Promise<Upload[]>;
}

const keyOf = ({ form, place, kind }: UploadTarget): string => `${PREFIX}${form} ${place} ${kind}`;

export function needsAttention(state: Upload['state']): boolean {
  return state !== 'recording' && state !== 'sending' && state !== 'uploaded';
}

function stateAfter(error: unknown): Upload['state'] {
  if (error instanceof Unreachable) return 'delayed';
  const isFileAtFault = error instanceof Problem && error.status < 500 && error.errors[0]?.field === 'file';
  return isFileAtFault ? 'refused' : 'failed';
}

/** Recordings and pictures on their way into a draft. They outlive its screen, and the app. */
export function createUploads({ api, saved, device, live }: Session): Uploads {
  const all = createStore<Upload[]>([]);
  const receivers = new Map<string, Receiver>();
  const recorders = new Map<string, Recorder>();
  const attempts = new Map<string, { cancel: AbortController; done: Promise<void> }>();
  const without = (target: UploadTarget): Upload[] => all.get().filter((each) => keyOf(each) !== keyOf(target));

  function keep(upload: Upload): void {
    all.set([...without(upload), upload]);
    // On a full device it still goes up from memory.
    saved.set(keyOf(upload), upload).catch(() => undefined);
  }

  function halt(target: UploadTarget): void {
    attempts.get(keyOf(target))?.cancel.abort();
    const recorder = recorders.get(keyOf(target));
    recorders.delete(keyOf(target));
    void recorder?.stop();
  }

  function discard(target: UploadTarget): void {
    halt(target);
    all.set(without(target));
    saved.remove(keyOf(target)).catch(() => undefined);
  }

  function handOver(): void {
    for (const upload of all.get()) {
      const receiver = receivers.get(upload.form);
      if (!upload.stored || !receiver) continue;
      receiver(upload, upload.stored);
      discard(upload);
    }
  }

  async function store(kind: Upload['kind'], file: Blob, signal: AbortSignal): Promise<Upload['stored']> {
    if (kind === 'picture') {
      checkPhotoSize(file);
      return { url: (await api(mediaApi.upload, { file, signal })).url, durationSec: 0 };
    }
    if (file.size > MAX_AUDIO_BYTES)
      throw invalid('file', msg('Audio can be at most {megabytes} MB.', { megabytes: MAX_AUDIO_BYTES / 1e6 }));
    return api(audioApi.upload, { file, signal });
  }

  async function attempt(target: UploadTarget, content: Blob | Promise<Blob>, signal: AbortSignal): Promise<void> {
    const file = content instanceof Blob ? content : await content;
    const become = (how: Pick<Upload, 'state' | 'error' | 'failedAt' | 'stored'>): void =>
      signal.aborted ? undefined : keep({ ...Target.parse(target), file, ...how });
    become({ state: 'sending', error: all.get().find((each) => each.file === file)?.error });
    await store(target.kind, file, signal).then(
      (stored) => become({ state: 'uploaded', stored }),
      (error: unknown) => become({ state: stateAfter(error), error: messageOf(error), failedAt: Date.now() }),
    );
    handOver();
  }

  function send(target: UploadTarget, content: Blob | Promise<Blob>): void {
    halt(target);
    const cancel = new AbortController();
    attempts.set(keyOf(target), { cancel, done: attempt(target, content, cancel.signal) });
  }

  function finishRecording(target: UploadTarget): void {
    const recorder = recorders.get(keyOf(target));
    recorders.delete(keyOf(target));
    if (recorder) send(target, recorder.stop());
  }

  async function load(): Promise<void> {
    for (const upload of await saved.list(PREFIX, Upload)) {
      if (all.get().some((each) => keyOf(each) === keyOf(upload))) continue;
      if (upload.state === 'sending' || upload.state === 'delayed') send(upload, upload.file);
      // Half a take must not replace a whole one unasked.
      else all.set([...all.get(), upload.state === 'recording' ? { ...upload, state: 'cutShort' } : upload]);
    }
    handOver();
  }
  const loading = load().catch(() => undefined);

  function retryDelayed(uploads: Upload[]): void {
    for (const upload of uploads) if (upload.state === 'delayed') send(upload, upload.file);
  }
  live.onCatchUp(() =>
    retryDelayed(all.get().filter(({ failedAt = 0 }) => Math.abs(Date.now() - failedAt) > RETRY_AFTER_MS)),
  );

  return {
    all,
    add: send,
    discard,
    finishRecording,
    async record(target) {
      const onSound = (file: Blob): void => {
        if (recorders.get(keyOf(target)) === recorder) keep({ ...target, file, state: 'recording' });
      };
      const recorder = await device.startRecording(onSound);
      halt(target);
      recorders.set(keyOf(target), recorder);
      all.set([...without(target), { ...target, file: new Blob(), state: 'recording' }]);
    },
    receive(form, receiver) {
      receivers.set(form, receiver);
      handOver();
      return () => void (receivers.get(form) === receiver && receivers.delete(form));
    },
    async settle(form) {
      const own = (): Upload[] => all.get().filter((each) => each.form === form);
      await loading;
      retryDelayed(own());
      for (const upload of own()) finishRecording(upload);
      // Another may be begun during the wait.
      do await Promise.all(own().map((upload) => attempts.get(keyOf(upload))?.done));
      while (own().some(({ state }) => state === 'sending'));
      return own();
    },
  };
}
