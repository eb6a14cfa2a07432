import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { packagePath } from '../../src/server/paths.ts';

export const COMMAND = packagePath('dist/server/cli/main.js');

/** Runs the built command to its end. */
export function runCommand(args, environment = {}) {
  return new Promise((resolve) => {
    const env = { PATH: process.env.PATH, ...environment };
    execFile(process.execPath, [COMMAND, ...args], { env, maxBuffer: 1e9 }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Starts `serve` or `demo` from the build, and resolves once it has printed its address. */
export async function startCommand(args, environment = {}) {
  const env = { PATH: process.env.PATH, LOG_LEVEL: 'error', ...environment };
  const child = spawn(process.execPath, [COMMAND, ...args], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', (text) => /ready at/.test(text) && resolve(String(text).match(/ready at (\S+)/)[1]));
    exited.then(([code]) => reject(new Error(`The server exited with ${code}`)), reject);
  });
  return { url, pid: child.pid, kill: (signal = 'SIGKILL') => child.kill(signal) && exited };
}
