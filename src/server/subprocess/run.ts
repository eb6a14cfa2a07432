import { fork } from 'node:child_process';
import { basename, extname } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Language } from '../../contract/language/languages.ts';
import { currentVoice } from '../../contract/language/words.ts';
import { Problem } from '../../contract/problem.ts';
import { packagePath } from '../paths.ts';

/** The `run` export of a module that does heavy work. It throws a Problem for bad input. */
export type Task<Input, Output, Progress = never> = (
  input: Input,
  report: (progress: Progress) => void,
) => Promise<Output>;

type Description = ReturnType<Problem['describe']>;

interface Refusal extends Description {
  status: number;
  code: string;
  translations?: Record<Language, Description>;
}

export type ChildMessage<Output, Progress> =
  | { type: 'progress'; progress: Progress }
  | { type: 'done'; output: Output }
  | ({ type: 'refused' } & Refusal)
  | { type: 'failed'; error: Error };

interface SubprocessOptions<Progress> {
  onProgress?(progress: Progress): void;
  signal?: AbortSignal;
  /** The task words its refusals and results in it. Without it, a refusal comes back in every language. */
  language?: Language;
  /** It gets only the time that nothing else wants, so no request may be waiting for it. */
  isBackground?: boolean;
  /** An open file, as the task's standard input. Inside the input it would take memory in both processes. */
  fd?: number;
}

/** `npm run dev` runs tasks from the source. Tests ask for the built ones, which start several times sooner. */
const FROM_SOURCE = extname(import.meta.url) === '.ts' && !process.env.BUILT_SUBPROCESSES;
/** V8 would let the heap grow fourfold between collections, which doubles an import's peak memory. */
const COLLECT_EARLY = '--heap-growing-percent=50';

const addressOf = (module: URL): URL =>
  FROM_SOURCE ? new URL(`${module}.ts`) : pathToFileURL(packagePath(`dist/server/${basename(module.pathname)}.js`));

function toProblem({ status, code, detail, errors, translations }: Refusal): Problem {
  const problem = new Problem(status, code, detail, errors);
  if (translations) problem.describe = () => translations[currentVoice().language];
  return problem;
}

/**
 * Runs a task in a process of its own, so that it neither stalls chat nor leaves the server's
 * memory grown. `module` is a `new URL` of a neighbouring file, with no extension, which the build looks for.
 */
export function runInSubprocess<Input, Output, Progress = never>(
  module: URL,
  input: Input,
  options: SubprocessOptions<Progress> = {},
): Promise<Output> {
  const child = fork(addressOf(new URL('./child', import.meta.url)), [addressOf(module).href], {
    execArgv: [COLLECT_EARLY, ...(FROM_SOURCE ? ['--import', 'tsx'] : [])],
    serialization: 'advanced',
    signal: options.signal,
    stdio: [options.fd ?? 'ignore', 'inherit', 'inherit', 'ipc'],
  });
  return new Promise<Output>((resolve, reject) => {
    child.on('message', (message: ChildMessage<Output, Progress>) => {
      if (message.type === 'progress') return options.onProgress?.(message.progress);
      if (message.type === 'done') resolve(message.output);
      else if (message.type === 'failed') reject(message.error);
      else reject(toProblem(message));
      child.kill();
    });
    child.on('error', reject);
    child.on('close', (code, signal) => reject(new Error(`A subprocess ended early (${signal ?? code})`)));
    child.send({ input, isBackground: options.isBackground, language: options.language });
  });
}
