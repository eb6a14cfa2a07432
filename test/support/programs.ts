import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

const START_WAIT_MS = 90_000;

/** Starts a server program, and resolves to a function that ends it once `isReady` says so. */
export async function startProgram(command, args, { isReady, signal = 'SIGKILL', ...options }) {
  const child = spawn(command, args, { stdio: ['ignore', 'ignore', 'pipe'], ...options });
  let said = '';
  child.stderr.on('data', (text) => {
    said = (said + text).slice(-2000);
  });
  const exited = once(child, 'exit');
  const kill = () => child.kill(signal);
  process.once('exit', kill);
  async function stop() {
    process.off('exit', kill);
    kill();
    await exited;
  }
  for (const deadline = Date.now() + START_WAIT_MS; !(await isReady().catch(() => false)); await delay(100)) {
    if (child.exitCode === null && Date.now() < deadline) continue;
    await stop();
    throw new Error(`${command} did not start:\n${said}`);
  }
  return stop;
}
