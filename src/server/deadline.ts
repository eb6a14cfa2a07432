import { clamp } from 'es-toolkit';

export class DeadlineError extends Error {
  override name = 'DeadlineError';

  constructor() {
    super('it did not answer in time');
  }
}

/**
 * Fails after `ms` whether or not `call` heeds its signal, which is only there to free the connection. A signal alone
 * is not enough: Node's fetch follows it through a weak reference, which the garbage collector can cut.
 */
export async function withDeadline<Result>(
  ms: number,
  call: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const late = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const deadline = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      const error = new DeadlineError();
      reject(error);
      late.abort(error);
    }, ms);
  });
  try {
    return await Promise.race([call(late.signal), deadline]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * For a body of any length, which fails once it has fallen `ms` behind a pace of one byte each millisecond. So a trickle
 * ends as silence does. The time that its reader takes is not counted.
 */
export async function* withoutStalls(body: ReadableStream<Uint8Array>, ms: number): AsyncGenerator<Uint8Array> {
  const reader = body.getReader();
  try {
    for (let leftMs = ms; ; ) {
      const askedAt = performance.now();
      const { done, value } = await withDeadline(leftMs, () => reader.read());
      if (done) return;
      leftMs = clamp(leftMs - (performance.now() - askedAt) + value.length, 0, ms);
      yield value;
    }
  } finally {
    reader.cancel().catch(() => undefined);
  }
}
