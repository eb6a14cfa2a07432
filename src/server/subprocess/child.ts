import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { Problem } from '../../contract/problem.ts';
import { adoptLanguage } from '../language.ts';
import type { ChildMessage, Task } from './run.ts';

function send(message: ChildMessage<unknown, unknown>): void {
  // It fails when the server was killed, which busy work may learn here first.
  process.send?.(message, (error: Error | null) => error && process.exit());
}

process.on('disconnect', () => process.exit());
try {
  const [{ input, isBackground, language = 'en' }] = await once(process, 'message');
  adoptLanguage(language);
  if (isBackground) setPriority(constants.priority.PRIORITY_LOW);
  const { run }: { run: Task<unknown, unknown, unknown> } = await import(process.argv[2] ?? '');
  send({ type: 'done', output: await run(input, (progress) => send({ type: 'progress', progress })) });
} catch (error) {
  if (error instanceof Problem) {
    send({ type: 'refused', status: error.status, code: error.code, detail: error.message, errors: error.errors });
  } else {
    send({ type: 'failed', error: error instanceof Error ? error : new Error(String(error)) });
  }
}
