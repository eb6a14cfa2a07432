import type { Command } from 'commander';
import { createServer } from '../create.ts';
import { SetupError } from '../setup-error.ts';
import { addCommand, closeOnSignal, sayIfNew, settingsFrom } from './command.ts';

export function addServeCommand(program: Command): void {
  addCommand(program, 'serve', 'Serve the app and its API')
    .option('--port <n>', 'the port (default: PORT, or 8080)')
    .option('--host <address>', 'the address to listen on (default: HOST, or 127.0.0.1)')
    .action(async (options: { data?: string; port?: string; host?: string }) => {
      const settings = settingsFrom(options);
      if (settings.FIREBASE_AUTH_EMULATOR_HOST) {
        throw new SetupError('Unset FIREBASE_AUTH_EMULATOR_HOST. While it is set, anyone can forge a token.');
      }
      const server = await createServer(settings);
      sayIfNew(server.ctx);
      closeOnSignal(server);
      console.log(`Travel Assistant is ready at ${server.url}`);
    });
}
