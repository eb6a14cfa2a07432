import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { Problem } from '../../contract/problem.ts';
import { adoptLanguage, inEachLanguage } from '../language.ts';
import type { ChildMessage, Task } from './run.ts';

function send(message: ChildMessage<unknown, unknown>): void {
  // It fails when the server was killed, which busy work may learn here first.
  process.send?.(message, (error: Error | null) => error && process.exit());
}

process.on('disconnect', () => process.exit());
const [{ input, isBackground, language }] = await once(process, 'message');
try {
  if (language) adoptLanguage(language);
  if (isBackground) setPriority(constants.priority.PRIORITY_LOW);
  const { run }: { run: Task<unknown, unknown, unknown> } = await import(process.argv[2] ?? '');
  send({ type: 'done', output: await run(input, (progress) => send({ type: 'progress', progress })) });
} catch (error) {
  if (error instanceof Problem) {
    const { status, code, message: detail, errors, describe } = error;
    const translations = language ? undefined : inEachLanguage(describe);
    send({ type: 'refused', status, code, detail, errors, translations });
  } else {
    send({ type: 'failed', error: error instanceof Error ? error : new Error(String(error)) });
  }
}
